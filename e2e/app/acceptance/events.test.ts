import { screen } from '@testing-library/react-native';
import { chatWith } from '@wagabout/api/testing/chat';
import { eventSeenBy, newEvent, newGuest } from '@wagabout/api/testing/events';
import { newOwner } from '@wagabout/api/testing/owners';
import { newPlace } from '@wagabout/api/testing/places';
import { openEventAs } from '../support/events';
import { isShown, shown, tap, tapThrough, type } from '../support/gestures';
import { openAppAs } from '../support/phone';

test('check 5: a private event is under Mine for its invitee, and absent for anyone else', async () => {
  const [a, b, c] = [await newOwner(), await newOwner({ displayName: 'Priya' }), await newOwner()];
  const place = await newPlace(a);
  await chatWith(a, b);

  await openAppAs(a);
  await tapThrough('Events', 'Host an event');
  await type('Title', 'Backyard fetch');
  await tapThrough('Place', place.name, 'Invite friends', 'Priya', 'Done', 'Save');
  await shown('You’re hosting');
  await screen.unmount();

  await openAppAs(c);
  await tap('Events');
  await shown('No events near you yet');
  await tap('Mine');
  await shown('Nothing planned yet');
  expect(isShown('Backyard fetch')).toBe(false);
  await screen.unmount();

  await openAppAs(b);
  await tapThrough('Events', 'Mine');
  expect(await shown('Backyard fetch')).toBeOnTheScreen();
});

test('check 6: Going is refused with "Event is full" once the host and one guest fill it', async () => {
  const event = await newEvent(await newOwner(), { capacity: 2 });
  await newGuest(event);
  const third = await newOwner();
  await openEventAs(third, event);

  await tap('Going');

  expect(await shown('Event is full')).toBeOnTheScreen();
  expect(await eventSeenBy(third, event)).toMatchObject({ rsvp: null, goingCount: 2 });
});
