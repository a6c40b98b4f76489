import { screen } from '@testing-library/react-native';
import { eventSeenBy, newEvent, newOfficialEvent } from '@wagabout/api/testing/events';
import { removePlace } from '@wagabout/api/testing/moderation';
import { newOwner, newPartner, newStaff } from '@wagabout/api/testing/owners';
import { newPlace } from '@wagabout/api/testing/places';
import { kmNorth } from '@wagabout/api/testing/points';
import { hoursAfter } from '@wagabout/api/testing/times';
import { openEventAs } from './support/events';
import { expectGone, shown, tap, tapThrough, type } from './support/gestures';
import { moveMapTo } from './support/map';

test('correcting a title does not undo the move that a colleague made meanwhile', async () => {
  const [dana, colleague] = [await newPartner(), await newPartner()];
  const event = await newOfficialEvent(dana);
  await openEventAs(dana, event);
  await tap('Edit event');
  await type('Title', 'Adoption day');
  const moved = { start: event.end, end: hoursAfter(event.end, 2), address: '9 Elm St' };
  await colleague.patch(`/events/${event.id}`, moved);

  await tap('Save');

  await expectGone('Save');
  expect(await eventSeenBy(dana, event)).toMatchObject({ ...moved, title: 'Adoption day' });
});

test('editing a partner’s website does not undo a colleague’s description', async () => {
  const [dana, colleague] = [await newPartner(), await newPartner()];
  const event = await newOfficialEvent(dana);
  await openEventAs(dana, event);
  await tapThrough('Hill Country Rescue', 'Edit organization');
  await type('Website', 'rescue.example');
  await colleague.patch(`/staff/partners/${event.partner.id}`, { description: 'We foster.' });

  await tap('Save');

  await shown('Visit website');
  expect(await shown('We foster.')).toBeOnTheScreen();
});

test('moving only the pin keeps the venue’s name and address', async () => {
  const sam = await newOwner();
  const event = await newEvent(sam, { venueName: 'Our backyard' });
  await openEventAs(sam, event, 'Mine');
  await tapThrough('Edit event', 'Place', 'Use an address or a pin');

  await moveMapTo(kmNorth(1));
  await tap('Save');
  await shown('Capacity');
  await tap('Save');

  await expectGone('Save');
  expect(await eventSeenBy(sam, event)).toMatchObject({
    venueName: 'Our backyard',
    address: event.address,
    point: { lat: expect.closeTo(kmNorth(1).lat, 3) },
  });
});

test('a place that left the map while the editor was open is marked at its row', async () => {
  const sam = await newOwner();
  const place = await newPlace(sam);
  await openEventAs(sam, await newEvent(sam), 'Mine');
  await tapThrough('Edit event', 'Place', place.name);
  await removePlace(await newStaff(), place);

  await tap('Save');

  await shown(/no longer on the map/);
  expect(screen.getAllByText(/no longer on the map/)).toHaveLength(2);
});
