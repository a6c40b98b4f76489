import { expect, test } from 'vitest';
import { signedOut } from '../testing/client.ts';
import {
  eventSeenBy,
  eventTitles,
  newEvent,
  newGuest,
  newInviteCode,
  newPrivateEvent,
  rsvp,
} from '../testing/events.ts';
import { newOwner, newStaff } from '../testing/owners.ts';
import { newPlace } from '../testing/places.ts';
import { block } from '../testing/safety.ts';
import { serverForTests } from '../testing/server.ts';
import { eventsArea } from './area.ts';

serverForTests();

const VALID_BODY = { response: 'going', text: 'Hello', inviteeIds: [], checkedIn: true };

/** The status of every route that takes an event's id, keyed by method and path. */
async function statusesFor(caller, event) {
  const statuses = {};
  for (const { method, path } of eventsArea.routes.map(({ endpoint }) => endpoint)) {
    if (!/^\/(events|e)\/:id/.test(path)) continue;
    const url = path.replace(':id', event.id).replace(':userId', event.hostId);
    const reply = await caller[method.toLowerCase()](
      url,
      method === 'GET' ? undefined : VALID_BODY,
    );
    statuses[`${method} ${path}`] = reply.status;
  }
  return statuses;
}

const accept = (owner, code) => owner.post(`/invite-links/${code}/accept`);

async function eventWithLink() {
  const host = await newOwner();
  const event = await newPrivateEvent(host);
  return { host, event, code: await newInviteCode(host, event) };
}

test('a private event is absent for an outsider, and under Mine for its invitee', async () => {
  const [host, invitee, outsider] = await Promise.all([newOwner(), newOwner(), newOwner()]);
  await newPrivateEvent(host, [invitee], { title: 'Play date' });

  expect(await eventTitles(outsider, '/events?view=discover')).toEqual([]);
  expect(await eventTitles(outsider, '/events?view=mine')).toEqual([]);
  expect(await eventTitles(invitee, '/events?view=mine')).toEqual(['Play date']);
});

test('a place lists a private event to its invitees only', async () => {
  const [host, invitee, outsider] = await Promise.all([newOwner(), newOwner(), newOwner()]);
  const place = await newPlace(host);
  await newPrivateEvent(host, [invitee], { title: 'Play date', placeId: place.id });

  expect(await eventTitles(outsider, `/places/${place.id}/events`)).toEqual([]);
  expect(await eventTitles(invitee, `/places/${place.id}/events`)).toEqual(['Play date']);
});

test.each([
  ['an outsider', newOwner],
  ['staff', newStaff],
])('a private event is a 404 to %s on every route', async (_, newCaller) => {
  const event = await newPrivateEvent(await newOwner());

  const statuses = await statusesFor(await newCaller(), event);

  expect(new Set(Object.values(statuses))).toEqual(new Set([404]));
});

test('a guest can read and answer an event, and nothing more', async () => {
  const event = await newEvent(await newOwner());

  const statuses = await statusesFor(await newGuest(event), event);

  expect(Object.keys(statuses).filter((route) => statuses[route] < 400)).toEqual([
    'GET /events/:id',
    'GET /events/:id/calendar.ics',
    'POST /events/:id/calendar-link',
    'PUT /events/:id/rsvp',
    'GET /events/:id/guests',
    'GET /events/:id/announcements',
    'GET /e/:id',
  ]);
});

test('a public event that turns private keeps its guests, but not a passer-by who said no', async () => {
  const host = await newOwner();
  const event = await newEvent(host);
  const [guest, passerBy] = [await newGuest(event), await newGuest(event, 'no')];

  await host.patch(`/events/${event.id}`, { visibility: 'private' });

  expect((await guest.get(`/events/${event.id}`)).status).toBe(200);
  expect((await passerBy.get(`/events/${event.id}`)).status).toBe(404);
});

test('opening the invite link makes an owner an invitee', async () => {
  const { event, code } = await eventWithLink();

  const reply = await accept(await newOwner(), code);

  expect(reply.body).toMatchObject({ id: event.id, rsvp: { response: 'pending' } });
});

test('opening the link again keeps the answer', async () => {
  const [{ event, code }, guest] = [await eventWithLink(), await newOwner()];
  await accept(guest, code);
  await rsvp(guest, event, 'going');

  expect((await accept(guest, code)).body.rsvp.response).toBe('going');
});

test('only the host is given the invite link', async () => {
  const { host, event, code } = await eventWithLink();

  expect((await accept(await newOwner(), code)).body.shareUrl).toBeNull();
  expect((await eventSeenBy(host, event)).shareUrl).toBe(`https://wagabout.example/i/${code}`);
});

test('sharing twice gives the same link', async () => {
  const { host, event, code } = await eventWithLink();

  expect(await newInviteCode(host, event)).toBe(code);
});

test('a revoked link says so, even after the host has made a new one', async () => {
  const { host, event, code } = await eventWithLink();

  await host.delete(`/events/${event.id}/invite-link`);
  await newInviteCode(host, event);

  expect(await accept(await newOwner(), code)).toMatchObject({
    status: 404,
    body: { message: expect.stringContaining('revoked') },
  });
  expect(await signedOut.get(`/i/${code}`)).toMatchObject({
    status: 404,
    body: expect.stringContaining('revoked'),
  });
});

test('the invite page opens the app and shows nothing of the event', async () => {
  const { event, code } = await eventWithLink();

  const { body } = await signedOut.get(`/i/${code}`);

  expect(body).toContain(`href="wagabout://i/${code}"`);
  for (const secret of [event.id, event.title, event.address, event.host.displayName]) {
    expect(body).not.toContain(secret);
  }
});

test.each([
  ['removes', (host, guest, event) => host.delete(`/events/${event.id}/guests/${guest.id}`)],
  ['blocks', (host, guest) => block(host, guest)],
])('a guest whom the host %s loses the event and cannot rejoin by the link', async (_, expel) => {
  const [{ host, event, code }, guest] = [await eventWithLink(), await newOwner()];
  await accept(guest, code);

  await expel(host, guest, event);

  expect((await accept(guest, code)).status).toBe(404);
  expect((await guest.get(`/events/${event.id}`)).status).toBe(404);
  expect((await eventSeenBy(host, event)).hostCounts.pending).toBe(0);
});

test('the link of a cancelled event shows a newcomer no address', async () => {
  const { host, event, code } = await eventWithLink();
  await host.post(`/events/${event.id}/cancel`);
  const newcomer = await newOwner();

  expect((await accept(newcomer, code)).body).toEqual({
    code: 'event_cancelled',
    message: 'This event was cancelled.',
  });
  expect((await newcomer.get(`/events/${event.id}`)).status).toBe(404);
});
