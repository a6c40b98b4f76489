import { expect, test } from 'vitest';
import { allItems, signedOut } from '../../testing/client.ts';
import { runJob, setServerTime } from '../../testing/controls.ts';
import {
  eventSeenBy,
  eventTitles,
  newEvent,
  newGuest,
  newOfficialEvent,
  rsvp,
} from '../../testing/events.ts';
import { noticesOf } from '../../testing/notifications.ts';
import { deleteAccount, newOwner, newPartner } from '../../testing/owners.ts';
import { block } from '../../testing/safety.ts';
import { serverForTests } from '../../testing/server.ts';
import { tablesHolding } from '../../testing/stored.ts';
import { hoursAfter } from '../../testing/times.ts';
import { takeDownEvent } from './take-down.ts';

const server = serverForTests();

test('deleting the host’s account cancels the event and tells guests without naming them', async () => {
  const host = await newOwner({ displayName: 'Maya' });
  const event = await newEvent(host);
  const guest = await newGuest(event);

  await deleteAccount(host);

  expect(await eventSeenBy(guest, event)).toMatchObject({ status: 'cancelled', host: null });
  expect(await noticesOf(guest, 'event_cancelled')).toMatchObject([
    {
      title: 'Saturday zoomies was cancelled',
      body: expect.not.stringContaining('Maya'),
      actorId: null,
    },
  ]);
});

test('a deleted host’s address and words leave their event', async () => {
  const host = await newOwner();
  const event = await newEvent(host, { address: '9 Elm St', description: 'Gate code 1234' });
  const guest = await newGuest(event);
  await host.post(`/events/${event.id}/announcements`, { text: 'Call me on 555-0100' });

  await deleteAccount(host);

  expect(await eventSeenBy(guest, event)).toMatchObject({
    address: 'Address removed',
    description: '',
    point: { lat: 30.3, lng: -97.7 },
  });
  expect(await allItems(guest, `/events/${event.id}/announcements`)).toEqual([]);
});

test('a deleted host’s address does not stay behind in a guest’s reminder', async () => {
  const host = await newOwner();
  const event = await newEvent(host, { address: '9 Elm St' });
  await newGuest(event);
  await setServerTime(hoursAfter(event.start, -2));
  await runJob('send-event-reminders');
  expect(await tablesHolding(server, '9 Elm St')).toContain('notifications');

  await deleteAccount(host);

  expect(await tablesHolding(server, '9 Elm St')).toEqual([]);
});

test.each([
  ['deletes their account', (guest) => deleteAccount(guest)],
  ['blocks the host', (guest, host) => block(guest, host)],
  ['is blocked by the host', (guest, host) => block(host, guest)],
])('the seat of a guest who %s goes to the first in line', async (_, depart) => {
  const host = await newOwner();
  const event = await newEvent(host, { capacity: 2 });
  const [seated, waiting] = [await newGuest(event), await newGuest(event, 'waitlisted')];

  await depart(seated, host);

  expect(await eventSeenBy(waiting, event)).toMatchObject({
    goingCount: 2,
    rsvp: { response: 'going' },
  });
});

test('blocking whoever published an official event costs no seat and no announcement', async () => {
  const partner = await newPartner();
  const event = await newOfficialEvent(partner);
  const guest = await newGuest(event);

  await block(guest, partner);
  await partner.post(`/events/${event.id}/announcements`, { text: 'North gate' });

  expect((await eventSeenBy(guest, event)).rsvp.response).toBe('going');
  expect(await noticesOf(guest, 'event_announcement')).toHaveLength(1);
});

test('an event that staff take down is gone from every list and route', async () => {
  const event = await newEvent(await newOwner());
  const guest = await newGuest(event);

  await takeDownEvent(server.context, event.id);

  expect(await eventTitles(guest, '/events?view=discover')).toEqual([]);
  expect(await eventTitles(guest, '/events?view=mine')).toEqual([]);
  expect((await rsvp(guest, event, 'maybe')).status).toBe(404);
  expect((await signedOut.get(`/e/${event.id}`)).status).toBe(404);
});

test('guests are told once that an event was taken down', async () => {
  const event = await newEvent(await newOwner());
  const guest = await newGuest(event);

  await takeDownEvent(server.context, event.id);
  await takeDownEvent(server.context, event.id);

  expect(await noticesOf(guest, 'event_cancelled')).toMatchObject([
    { title: 'Saturday zoomies was removed' },
  ]);
});
