import { screen, waitFor } from '@testing-library/react-native';
import { allItems } from '@wagabout/api/testing/client';
import { setServerTime } from '@wagabout/api/testing/controls';
import { newEvent, newGuest, newOfficialEvent } from '@wagabout/api/testing/events';
import { newOwner, newPartner } from '@wagabout/api/testing/owners';
import { newPlace } from '@wagabout/api/testing/places';
import { openEventAs, textOf } from './support/events';
import { addPhoto, expectGone, isShown, shown, tap, tapThrough, type } from './support/gestures';
import { interceptRequests, loseConnection } from './support/network';
import { openAppAs } from './support/phone';

let dana;
beforeEach(async () => {
  dana = await newPartner();
});

test('a partner publishes an event, an owner joins it, and a colleague checks them in', async () => {
  const sam = await newOwner();
  const place = await newPlace(sam);
  await openAppAs(dana);
  await tapThrough('More', 'Staff', 'Official events', 'Publish an event');
  await type('Title', 'Adoption day');
  await type('Link', 'rescue.example/adopt');
  await addPhoto();
  await tapThrough('Place', place.name, 'Save');
  await shown('0 going');
  await screen.unmount();
  const [event] = await allItems(sam, '/events');
  expect(event).toMatchObject({
    official: true,
    coverKey: expect.any(String),
    link: 'https://rescue.example/adopt',
  });

  await openEventAs(sam, event);
  await tap('Going');
  await shown('1 going');
  await screen.unmount();

  await setServerTime(event.start);
  await openAppAs(await newPartner());
  await tapThrough('More', 'Staff', 'Official events', 'Adoption day', 'Check in', 'Check in Sam');
  await shown('Biscuit · Checked in');
  expect(await shown('1 checked in')).toBeOnTheScreen();
});

test('a check-in shows even while the roster cannot be reloaded', async () => {
  const event = await newOfficialEvent(dana);
  await newGuest(event);
  await setServerTime(event.start);
  await openEventAs(dana, event);
  await tap('Check in');
  await shown('Check in Sam');
  interceptRequests(({ method, send }) => (method === 'GET' ? loseConnection() : send()));

  await tap('Check in Sam');

  expect(await shown('Biscuit · Checked in')).toBeOnTheScreen();
});

test('the official filter leaves owners’ events out of Discover', async () => {
  const sam = await newOwner();
  await newEvent(sam);
  await newOfficialEvent(dana);
  await openAppAs(sam);
  await tap('Events');
  await shown('Saturday zoomies');

  await tap('Official only');

  await shown('Spring Rescue Walk');
  expect(isShown('Saturday zoomies')).toBe(false);
});

async function searchRosterForPepper() {
  const event = await newOfficialEvent(dana);
  await newGuest(event, 'going', { displayName: 'Zoë' });
  await newGuest(event, 'maybe', { displayName: 'Priya', dog: { name: 'Pepper' } });
  const phone = await openEventAs(dana, event);
  await tap('1 going');
  await shown('Zoë');

  await type('Search guests and dogs', 'pepper');
  await expectGone('Zoë');
  return phone;
}

test('an organizer finds a guest by their dog’s name', async () => {
  await searchRosterForPepper();

  expect(await shown('Priya')).toBeOnTheScreen();
});

test('the spreadsheet holds the whole roster, whatever was searched for', async () => {
  const phone = await searchRosterForPepper();

  await tap('Share guest list as a spreadsheet');

  await waitFor(() => expect(textOf(phone.shared[0])).toContain('"Zoë","Biscuit","Going","No"'));
});

test('another charity’s staff can join an event, and cannot manage it', async () => {
  await openEventAs(await newPartner('Paws of Austin'), await newOfficialEvent(dana));

  await shown('Maybe');

  expect(isShown('Edit event')).toBe(false);
});

test('a partner edits their page, which lists their events and opens their website', async () => {
  const phone = await openEventAs(dana, await newOfficialEvent(dana));
  await tapThrough('Hill Country Rescue', 'Edit organization');

  await type('Website', 'rescue.example');
  await tapThrough('Save', 'Visit website');

  await shown('Spring Rescue Walk');
  expect(phone.opened).toEqual(['https://rescue.example/']);
});
