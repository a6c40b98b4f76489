import { expect, test } from 'vitest';
import { allItems } from '../testing/client.ts';
import { giveRole, setServerTime } from '../testing/controls.ts';
import {
  eventFields,
  eventSeenBy,
  eventTitles,
  newEvent,
  newGuest,
  newOfficialEvent,
} from '../testing/events.ts';
import { deleteAccount, newOwner, newPartner, newStaff } from '../testing/owners.ts';
import { newPhoto } from '../testing/photos.ts';
import { serverForTests } from '../testing/server.ts';
import { hoursFromNow } from '../testing/times.ts';

serverForTests();

const rename = (caller, event) => caller.patch(`/events/${event.id}`, { title: 'Adoption day' });

test('Discover shows the badge, cover and partner, and not who published it', async () => {
  const partner = await newPartner('Hill Country Rescue');
  const coverKey = await newPhoto(partner);
  await newOfficialEvent(partner, { coverKey, link: 'rescue.example/walk' });

  expect(await allItems(await newOwner(), '/events?view=discover')).toMatchObject([
    {
      official: true,
      partnerName: 'Hill Country Rescue',
      coverKey,
      link: 'https://rescue.example/walk',
      host: null,
      hostId: null,
    },
  ]);
});

test('whoever publishes an official event takes no seat', async () => {
  expect(await newOfficialEvent(await newPartner())).toMatchObject({ goingCount: 0, rsvp: null });
});

test('the operator’s own events appear under Wagabout', async () => {
  expect((await newOfficialEvent(await newStaff())).partner).toMatchObject({
    name: 'Wagabout',
    isOperator: true,
  });
});

test('an owner cannot get the badge by creating, editing or hosting again', async () => {
  const owner = await newOwner();
  const { id } = await newEvent(owner);

  expect((await owner.post('/events', eventFields({ official: true }))).status).toBe(403);
  expect((await owner.patch(`/events/${id}`, { official: true })).body.official).toBe(false);
  expect((await owner.post(`/events/${id}/host-again`, { official: true })).body.official).toBe(
    false,
  );
});

test.each([
  ['visibility', 'private'],
  ['link', 'http://rescue.example'],
  ['link', 'javascript:alert(1)'],
  ['coverKey', '00000000-0000-4000-8000-000000000000'],
])('an official event refuses a %s of %s', async (field, value) => {
  const partner = await newPartner();
  const event = await newOfficialEvent(partner);

  const reply = await partner.patch(`/events/${event.id}`, { [field]: value });

  expect(reply.body.fields).toHaveProperty(field);
});

test.each([
  ['a colleague', 200, () => newPartner('Hill Country Rescue')],
  ['operator staff', 200, () => newStaff()],
  ['another charity', 403, () => newPartner('Gulf Coast Paws')],
  ['an owner', 403, () => newOwner()],
])('an edit by %s gives %i', async (_, status, newCaller) => {
  const partner = await newPartner('Hill Country Rescue');
  const event = await newOfficialEvent(partner, { coverKey: await newPhoto(partner) });

  expect((await rename(await newCaller(), event)).status).toBe(status);
});

test('operator staff cannot manage an owner’s event', async () => {
  expect((await rename(await newStaff(), await newEvent(await newOwner()))).status).toBe(403);
});

test('a lost role ends access at once', async () => {
  const partner = await newPartner();
  const event = await newOfficialEvent(partner);

  await giveRole(partner, 'owner');

  expect((await rename(partner, event)).status).toBe(403);
  expect((await partner.get(`/events/${event.id}/attendees.csv`)).status).toBe(403);
  expect(await eventTitles(partner, '/events?view=mine')).toEqual([]);
});

test.each([
  ['loses the role', (partner) => giveRole(partner, 'owner')],
  ['deletes their account', (partner) => deleteAccount(partner)],
])('an official event goes on when its publisher %s', async (_, leave) => {
  const [partner, colleague] = [await newPartner(), await newPartner()];
  const coverKey = await newPhoto(partner);
  const event = await newOfficialEvent(partner, { coverKey });

  await leave(partner);

  expect(await eventSeenBy(colleague, event)).toMatchObject({
    status: 'scheduled',
    canManage: true,
    address: event.address,
    coverKey,
  });
});

test('hosted again by operator staff, an event stays the charity’s and keeps its cover', async () => {
  const partner = await newPartner('Hill Country Rescue');
  const event = await newOfficialEvent(partner, { coverKey: await newPhoto(partner) });

  const reply = await (await newStaff()).post(`/events/${event.id}/host-again`);

  expect(reply.body).toMatchObject({
    partnerName: 'Hill Country Rescue',
    coverKey: event.coverKey,
  });
});

test('organizers see the going, maybe and waitlist counts of their own events', async () => {
  const event = await newOfficialEvent(await newPartner(), { capacity: 2 });
  await newOfficialEvent(await newPartner('Gulf Coast Paws'));
  for (const response of ['going', 'going', 'maybe', 'waitlisted']) await newGuest(event, response);

  expect(await allItems(await newPartner(), '/staff/events')).toMatchObject([
    { id: event.id, goingCount: 2, maybeCount: 1, waitlistCount: 1 },
  ]);
});

test('operator staff list the events of every organization', async () => {
  await newOfficialEvent(await newPartner());
  await newOfficialEvent(await newPartner('Gulf Coast Paws'));

  expect(await allItems(await newStaff(), '/staff/events')).toHaveLength(2);
});

test('a past event moves to the organizer’s past list and leaves the partner’s page', async () => {
  const partner = await newPartner();
  const past = await newOfficialEvent(partner, { title: 'Past', start: hoursFromNow(1) });
  await newOfficialEvent(partner, { title: 'Upcoming' });

  await setServerTime(past.end);

  expect(await eventTitles(partner, '/staff/events?when=past')).toEqual(['Past']);
  expect(await eventTitles(partner, '/staff/events?when=upcoming')).toEqual(['Upcoming']);
  expect(await eventTitles(await newOwner(), `/partners/${partner.partnerId}/events`)).toEqual([
    'Upcoming',
  ]);
});
