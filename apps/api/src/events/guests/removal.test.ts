import { beforeEach, expect, test } from 'vitest';
import { bodyOf } from '../../testing/client.ts';
import { setServerTime } from '../../testing/controls.ts';
import { newEvent, newGuest, newPrivateEvent } from '../../testing/events.ts';
import { activityOf, noticesOf } from '../../testing/notifications.ts';
import { newOwner } from '../../testing/owners.ts';
import { block } from '../../testing/safety.ts';
import { serverForTests } from '../../testing/server.ts';

serverForTests();

let host, event;

beforeEach(async () => {
  await setServerTime('2027-03-01T12:00:00Z');
  host = await newOwner();
  event = await newEvent(host, { start: '2027-03-07T21:00:00Z', capacity: 2 });
});

const remove = async (guest, { id } = event) =>
  bodyOf(await host.delete(`/events/${id}/guests/${guest.id}`));

test.each(['going', 'maybe', 'waitlisted'])(
  'a removed guest who was %s is told, with nothing to open',
  async (response) => {
    if (response === 'waitlisted') await newGuest(event);
    const guest = await newGuest(event, response);

    await remove(guest);

    expect(await activityOf(guest)).toMatchObject([
      {
        kind: 'event_changed',
        title: 'Saturday zoomies',
        body: 'You’re no longer on the guest list for Sun, Mar 7, 3:00 – 5:00 PM CST.',
        subject: null,
      },
    ]);
  },
);

test('the other guests are not told of a removal', async () => {
  const [stays, leaves] = [await newGuest(event), await newGuest(event, 'maybe')];

  await remove(leaves);

  expect(await activityOf(stays)).toEqual([]);
});

test('a removed guest who had said no is not told', async () => {
  const guest = await newGuest(event, 'no');

  await remove(guest);

  expect(await activityOf(guest)).toEqual([]);
});

test('a removed guest who had not answered is not told', async () => {
  const invitee = await newOwner();
  const playDate = await newPrivateEvent(host, [invitee], { start: event.start });

  await remove(invitee, playDate);

  expect(await noticesOf(invitee, 'event_changed')).toEqual([]);
});

test.each([
  ['has ended', () => setServerTime('2027-03-08T12:00:00Z')],
  ['was cancelled', () => host.post(`/events/${event.id}/cancel`)],
])('a guest removed from an event that %s is not told', async (_, finish) => {
  const guest = await newGuest(event);
  await finish();

  await remove(guest);

  expect(await noticesOf(guest, 'event_changed')).toEqual([]);
});

test('a guest who loses their seat to a block is not told, even once it is lifted', async () => {
  const guest = await newGuest(event);

  await block(host, guest);
  bodyOf(await host.delete(`/me/blocks/${guest.id}`));

  expect(await activityOf(guest)).toEqual([]);
});
