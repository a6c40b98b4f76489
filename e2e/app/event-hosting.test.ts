import { waitFor } from '@testing-library/react-native';
import { chatWith } from '@wagabout/api/testing/chat';
import { allItems } from '@wagabout/api/testing/client';
import {
  eventSeenBy,
  eventTitles,
  newEvent,
  newGuest,
  newPrivateEvent,
} from '@wagabout/api/testing/events';
import { activityOf } from '@wagabout/api/testing/notifications';
import { newOwner } from '@wagabout/api/testing/owners';
import { newPlace } from '@wagabout/api/testing/places';
import { openEventAs } from './support/events';
import { expectGone, field, isShown, shown, tap, tapThrough, type } from './support/gestures';
import { openAppAs } from './support/phone';

const PRIYA = { displayName: 'Priya', dog: { name: 'Pepper' } };

let sam;
beforeEach(async () => {
  sam = await newOwner();
});

test('an owner invites a dog to a play date from its profile', async () => {
  const priya = await newOwner(PRIYA);
  const place = await newPlace(sam);
  await openAppAs(sam);

  await tapThrough('Pepper', 'Invite to play date', 'Place', place.name, 'Save');

  await shown('You’re hosting');
  expect(await allItems(priya, '/events?view=mine')).toMatchObject([
    {
      title: 'Biscuit and Pepper’s play date',
      visibility: 'private',
      placeId: place.id,
      rsvp: { response: 'pending' },
    },
  ]);
});

test('Play date here starts at that place, which then lists the event', async () => {
  const place = await newPlace(sam);
  await openEventAs(sam, await newEvent(await newOwner(), { placeId: place.id }));
  await tapThrough(place.name, 'Play date here');

  await type('Title', 'Evening fetch');
  await shown(place.name);
  await tap('Save');
  await shown('You’re hosting');
  await tap('Back');

  await shown('Coming up here');
  expect(await shown('Evening fetch')).toBeOnTheScreen();
});

test('an empty form says all that is missing at once', async () => {
  await openAppAs(sam);

  await tapThrough('Events', 'Host an event', 'Save');

  await shown('Give the event a title.');
  expect(isShown('Choose a place or an address.')).toBe(true);
});

test('saving offline says so and keeps the draft', async () => {
  const phone = await openEventAs(sam, await newEvent(sam));
  await tap('Edit event');
  await type('Title', 'Sunday zoomies');

  await phone.setOnline(false);
  await tap('Save');

  await shown("You're offline — try again");
  expect(await field('Title')).toHaveDisplayValue('Sunday zoomies');
});

test('the host finds a friend by their dog’s name and invites them later', async () => {
  const priya = await newOwner(PRIYA);
  await chatWith(sam, priya);
  await chatWith(sam, await newOwner({ displayName: 'Jordan' }));
  const event = await newPrivateEvent(sam);
  await openEventAs(sam, event, 'Mine');
  await tap('Invite');
  await shown('Jordan');

  await type('Search owners and dogs', 'pep');
  await expectGone('Jordan');
  await tapThrough('Priya', 'Send invitations');

  await shown(/1 unanswered/);
  expect(await eventTitles(priya, '/events?view=mine')).toEqual([event.title]);
});

test('a shared invite link stops working once the host revokes it', async () => {
  const phone = await openEventAs(sam, await newPrivateEvent(sam), 'Mine');
  await tap('Share invite');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  const code = phone.shared[0].split('/').at(-1);
  const accept = async () => (await (await newOwner()).post(`/invite-links/${code}/accept`)).status;
  expect(await accept()).toBe(200);

  await shown(/1 unanswered/);
  await tapThrough('More actions', 'Revoke invite link', 'Revoke');

  await shown('The link no longer works.');
  expect(await accept()).toBe(404);
});

test('an announcement stays on the event and reaches its guests', async () => {
  const event = await newEvent(sam);
  const guest = await newGuest(event);
  await openEventAs(sam, event);

  await tap('New announcement');
  await type('Announcement', 'Bring a towel');
  await tap('Save');

  await shown('Bring a towel');
  expect((await activityOf(guest))[0].body).toBe('Bring a towel');
});

test('the host removes a guest', async () => {
  const event = await newEvent(sam);
  await newGuest(event, 'going', PRIYA);
  await openEventAs(sam, event);

  await tapThrough('2 going', 'Priya', 'Remove from event', 'Remove');

  await shown('Going · 1');
  expect((await eventSeenBy(sam, event)).goingCount).toBe(1);
});

test('the host cancels, and is offered Host again', async () => {
  await openEventAs(sam, await newEvent(sam));

  await tapThrough('More actions', 'Cancel event', 'Yes, cancel it');

  await shown('This event was cancelled.');
  expect(isShown('Host again')).toBe(true);
});
