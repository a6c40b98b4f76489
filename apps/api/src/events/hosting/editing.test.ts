import { beforeEach, expect, test } from 'vitest';
import { setServerTime } from '../../testing/controls.ts';
import { eventSeenBy, newEvent, newGuest, newPrivateEvent, rsvp } from '../../testing/events.ts';
import { noticesOf } from '../../testing/notifications.ts';
import { newOwner } from '../../testing/owners.ts';
import { newPlace } from '../../testing/places.ts';
import { kmNorth } from '../../testing/points.ts';
import { serverForTests } from '../../testing/server.ts';
import { openSocket } from '../../testing/sockets.ts';

serverForTests();

let host, event;

beforeEach(async () => {
  await setServerTime('2027-03-01T12:00:00Z');
  host = await newOwner();
  event = await newEvent(host, { start: '2027-03-07T21:00:00Z', end: '2027-03-07T23:00:00Z' });
});

const edit = (changes, { id } = event) => host.patch(`/events/${id}`, changes);
const cancel = () => host.post(`/events/${event.id}/cancel`);

test.each(['going', 'maybe'])('tells a guest who said %s the new time', async (response) => {
  const guest = await newGuest(event, response);

  await edit({ start: '2027-03-07T22:00:00Z' });

  expect(await noticesOf(guest, 'event_changed')).toMatchObject([
    { title: 'Saturday zoomies has changed', body: 'New time: Sun, Mar 7, 4:00 – 5:00 PM CST.' },
  ]);
});

test('tells a guest on the waitlist the new time and place', async () => {
  await edit({ capacity: 2 });
  await newGuest(event);
  const waiting = await newGuest(event, 'waitlisted');

  await edit({ start: '2027-03-07T22:00:00Z', point: kmNorth(2), address: '9 Elm St' });

  expect(await noticesOf(waiting, 'event_changed')).toMatchObject([
    { body: 'New time: Sun, Mar 7, 4:00 – 5:00 PM CST. New place: 9 Elm St.' },
  ]);
});

test('does not tell a guest who said no of a new time', async () => {
  const guest = await newGuest(event, 'no');

  await edit({ start: '2027-03-07T22:00:00Z' });

  expect(await noticesOf(guest, 'event_changed')).toEqual([]);
});

test('tells guests the new place', async () => {
  const guest = await newGuest(event);
  const place = await newPlace(host, { name: 'Zilker Park', address: '2207 Lou Neff Rd' });

  await edit({ placeId: place.id });

  expect(await noticesOf(guest, 'event_changed')).toMatchObject([
    { body: 'New place: Zilker Park, 2207 Lou Neff Rd.' },
  ]);
});

test('a corrected typo notifies nobody, even when the whole form is sent', async () => {
  const guest = await newGuest(event);

  const reply = await edit({
    ...event,
    start: '2027-03-07T15:00:00-06:00',
    title: 'Sunday zoomies',
    address: '2100 Shore Drive',
  });

  expect(reply.body.address).toBe('2100 Shore Drive');
  expect(await noticesOf(guest, 'event_changed')).toEqual([]);
});

test('moving from a place to an address leaves the place’s name behind', async () => {
  await edit({ placeId: (await newPlace(host)).id });

  const reply = await edit({ point: kmNorth(5), address: '9 Elm St' });

  expect(reply.body).toMatchObject({ placeId: null, venueName: null, address: '9 Elm St' });
});

test('checks an edit against the whole event, not only the fields sent', async () => {
  const reply = await edit({ start: '2027-03-07T23:30:00Z' });

  expect(reply.body.fields).toEqual({ end: 'The end must be after the start.' });
});

test('the host can correct the description of an event that has begun', async () => {
  await setServerTime('2027-03-07T21:30:00Z');

  expect((await edit({ description: 'Bring water' })).body.description).toBe('Bring water');
});

test('refuses to move the start into the past', async () => {
  const reply = await edit({ start: '2027-02-28T21:00:00Z' });

  expect(reply.body.fields).toEqual({ start: 'The start can’t be in the past.' });
});

test('refuses a capacity below the number going', async () => {
  await Promise.all([newGuest(event), newGuest(event)]);

  expect((await edit({ capacity: 2 })).body.fields.capacity).toMatch('3 are already going');
});

test('a private event can turn public while no guest has answered', async () => {
  const playDate = await newPrivateEvent(host, [await newOwner()], { start: event.start });

  expect((await edit({ visibility: 'public' }, playDate)).body.visibility).toBe('public');
});

test('a private event cannot turn public once a guest has answered', async () => {
  const guest = await newOwner();
  const playDate = await newPrivateEvent(host, [guest], { start: event.start });
  await rsvp(guest, playDate, 'maybe');

  expect((await edit({ visibility: 'public' }, playDate)).body.fields).toHaveProperty('visibility');
});

test.each(['going', 'maybe', 'waitlisted'])(
  'cancelling tells a guest who is %s',
  async (response) => {
    await edit({ capacity: 2 });
    if (response === 'waitlisted') await newGuest(event);
    const guest = await newGuest(event, response);

    await cancel();

    expect(await noticesOf(guest, 'event_cancelled')).toHaveLength(1);
  },
);

test('cancelling twice tells the guests once', async () => {
  const guest = await newGuest(event);

  const replies = [await cancel(), await cancel()];

  expect(replies.map(({ body }) => body.status)).toEqual(['cancelled', 'cancelled']);
  expect(await noticesOf(guest, 'event_cancelled')).toMatchObject([
    { title: 'Saturday zoomies was cancelled' },
  ]);
});

test('a cancelled event cannot be edited', async () => {
  await cancel();

  expect(await edit({ title: 'Back on' })).toMatchObject({
    status: 409,
    body: { code: 'event_cancelled' },
  });
});

test('an event has ended once its end has passed', async () => {
  await setServerTime(event.end);

  expect((await eventSeenBy(host, event)).status).toBe('ended');
});

test('an ended event cannot be cancelled', async () => {
  await setServerTime(event.end);

  expect((await cancel()).status).toBe(409);
});

test('a guest’s phone hears of an edit and of a cancellation', async () => {
  const guest = await newOwner();
  const socket = await openSocket(guest);
  await rsvp(guest, event, 'going');

  await edit({ title: 'Sunday zoomies' });
  await cancel();

  expect(await socket.waitFor('event.updated', 3)).toEqual(Array(3).fill({ eventId: event.id }));
});
