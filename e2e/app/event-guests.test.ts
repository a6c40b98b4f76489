import {
  guestsSeenBy,
  newEvent,
  newGuest,
  newPrivateEvent,
  rsvp,
} from '@wagabout/api/testing/events';
import { newDog, newOwner } from '@wagabout/api/testing/owners';
import { openEventAs } from './support/events';
import { expectGone, isShown, shown, tap, tapThrough, type } from './support/gestures';

let host;
beforeEach(async () => {
  globalThis.setTimeZone('America/Chicago');
  host = await newOwner({ displayName: 'Priya', dog: { name: 'Pepper', bio: 'Herds picnics.' } });
});

async function watchAsGuest(fields, response = 'going') {
  const event = await newEvent(host, fields);
  const phone = await openEventAs(await newGuest(event, response), event, 'Mine');
  await shown('Bringing');
  return { event, phone };
}

test('an invitee accepts, and the host sees them going with their dog', async () => {
  const sam = await newOwner();
  const event = await newPrivateEvent(host, [sam]);
  await openEventAs(sam, event, 'Mine');
  await shown('You’re invited. Can you make it?');

  await tap('Going');

  await shown('2 going');
  expect((await guestsSeenBy(host, event))[1]).toMatchObject({
    response: 'going',
    dogs: [{ name: 'Biscuit' }],
  });
});

test('an invitee cannot pass a private event on', async () => {
  const sam = await newOwner();
  await openEventAs(sam, await newPrivateEvent(host, [sam]), 'Mine');

  await shown('More actions');

  expect(isShown('Share invite')).toBe(false);
});

test('an owner of two dogs is asked which is coming', async () => {
  const sam = await newOwner();
  await newDog(sam, { name: 'Waffles' });
  const event = await newEvent(host);
  await openEventAs(sam, event);

  await tap('Going');
  await shown('Who’s coming with you?');
  await tapThrough('Biscuit', 'Done');

  await expectGone('Who’s coming with you?');
  expect((await guestsSeenBy(host, event))[1].dogs).toMatchObject([{ name: 'Waffles' }]);
});

test('a guest sees a changed time without refreshing', async () => {
  const { event } = await watchAsGuest({ start: '2094-03-07T21:00:00Z' });
  await shown('3:00 PM – 5:00 PM');

  await host.patch(`/events/${event.id}`, { start: '2094-03-07T22:00:00Z' });

  expect(await shown('4:00 PM – 5:00 PM')).toBeOnTheScreen();
});

test('a guest sees a cancellation without refreshing, and can no longer answer', async () => {
  const { event } = await watchAsGuest();

  await host.post(`/events/${event.id}/cancel`);

  await shown('This event was cancelled.');
  expect(isShown('Maybe')).toBe(false);
});

test('a guest sees an announcement without refreshing', async () => {
  const { event } = await watchAsGuest();

  await host.post(`/events/${event.id}/announcements`, { text: 'Look for the green tent' });

  expect(await shown('Look for the green tent')).toBeOnTheScreen();
});

test('an owner who is turned away joins the waitlist, and gets the seat that comes free', async () => {
  const event = await newEvent(host, { capacity: 2 });
  const seated = await newGuest(event);
  const sam = await newOwner();
  await openEventAs(sam, event);

  await tapThrough('Going', 'Join waitlist');
  await shown(/^You’re next on the waitlist/);
  await rsvp(seated, event, 'no');

  await expectGone(/waitlist/i);
  expect((await guestsSeenBy(sam, event))[1]).toMatchObject({ id: sam.id, response: 'going' });
});

test('giving up a seat that someone is waiting for asks first', async () => {
  const { event } = await watchAsGuest({ capacity: 2 });
  await newGuest(event, 'waitlisted');
  await shown(/1 on the waitlist/);

  await tap('No');

  expect(await shown('Give up your spot?')).toBeOnTheScreen();
});

test('the guest list opens a dog’s profile', async () => {
  await watchAsGuest();

  await tapThrough('2 going', 'Host · Pepper');

  expect(await shown('Herds picnics.')).toBeOnTheScreen();
});

test('offline, an event that was only ever listed still opens', async () => {
  await newEvent(host, { title: 'Pups and pints', description: 'The big table in the yard.' });
  const { phone } = await watchAsGuest();
  await tapThrough('Back', 'Discover');
  await shown('Pups and pints');

  await phone.setOnline(false);
  await tap('Pups and pints');

  await shown('The big table in the yard.');
  expect(isShown(/^You’re offline. Last updated/)).toBe(true);
});

test('a dog renamed by way of the guest list has its new name there', async () => {
  await watchAsGuest();
  await tap('2 going');
  await shown('Host · Pepper');
  await tapThrough('Biscuit', 'Edit dog');
  await type('Name', 'Waffles');

  await tap('Save');
  await expectGone('Save');
  await tap('Back');

  await shown('Host · Pepper');
  expect(await shown('Waffles')).toBeOnTheScreen();
});
