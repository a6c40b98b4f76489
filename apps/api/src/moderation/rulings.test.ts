import { expect, test } from 'vitest';
import { newEvent, newGuest, newOfficialEvent } from '../testing/events.ts';
import { dismiss, flagged, queueOf, removePlace, uphold } from '../testing/moderation.ts';
import { activityOf } from '../testing/notifications.ts';
import { dogFields, newOwner, newPartner, newStaff } from '../testing/owners.ts';
import { mapOf, newPlace, verifiedPlace } from '../testing/places.ts';
import { newReport } from '../testing/reports.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests();

const refusalsAmong = async (replies) =>
  (await Promise.all(replies)).filter(({ status }) => status >= 300);

test.each([
  ['dog', (sam) => sam.dog, 'Staff removed Biscuit’s profile'],
  ['place', newPlace, 'Staff removed Cedar Creek Dog Run from the map'],
  ['event', newEvent, 'Staff removed your event, Saturday zoomies'],
  ['report', newReport, 'Staff removed your lost dog report'],
])('removes a flagged %s and tells its author why', async (type, make, title) => {
  const [sam, neighbor, partner] = [await newOwner(), await newOwner(), await newPartner()];
  const target = await flagged(type, await make(sam));

  await uphold(partner, type, target, { reason: 'No advertising, please.' });

  expect((await neighbor.get(`/${type}s/${target.id}`)).status).toBe(404);
  expect(await activityOf(sam)).toMatchObject([
    { kind: 'moderation', title, body: 'No advertising, please.', actorId: null },
  ]);
  expect(await queueOf(partner)).toEqual([]);
});

test('lets an owner neither show a removed dog again nor reuse its photos', async () => {
  const sam = await newOwner();
  await uphold(await newStaff(), 'dog', await flagged('dog', sam.dog));

  const { id, photoKeys } = sam.dog;
  expect((await sam.patch(`/dogs/${id}`, { visible: true })).status).toBe(404);
  expect((await sam.post('/dogs', await dogFields(sam, { photoKeys }))).status).toBe(422);
});

test('tells a removed event’s guests, and takes its announcements out of their Activity', async () => {
  const sam = await newOwner();
  const event = await flagged('event', await newEvent(sam));
  const guest = await newGuest(event);
  await sam.post(`/events/${event.id}/announcements`, { text: 'Wire me $50' });

  await uphold(await newStaff(), 'event', event);

  expect(await activityOf(guest)).toMatchObject([{ title: 'Saturday zoomies was removed' }]);
});

test('warns a flagged owner, who keeps their account', async () => {
  const sam = await flagged('user', await newOwner());

  await uphold(await newPartner(), 'user', sam, { reason: 'Be kind.' });

  expect(await activityOf(sam)).toMatchObject([
    { title: 'A warning from Wagabout', body: 'Be kind.' },
  ]);
});

test('suspends the author along with a removal', async () => {
  const sam = await newOwner();

  await uphold(await newStaff(), 'dog', await flagged('dog', sam.dog), {
    reason: 'A scam',
    suspend: true,
  });

  expect((await sam.get('/me')).body.suspensionReason).toBe('A scam');
});

test('refuses a partner who would also suspend, and leaves the flag open', async () => {
  const [{ dog }, partner] = [await newOwner(), await newPartner()];

  const reply = await uphold(partner, 'dog', await flagged('dog', dog), { suspend: true });

  expect(reply.status).toBe(403);
  expect(await queueOf(partner)).toMatchObject([{ id: dog.id, canSuspend: false }]);
});

test('refuses a removal with no reason', async () => {
  const dog = await flagged('dog', (await newOwner()).dog);

  const reply = await uphold(await newStaff(), 'dog', dog, { reason: ' ' });

  expect(reply).toMatchObject({ status: 422, body: { fields: { reason: 'Give a reason.' } } });
});

test('returns a place to the map when its three flags are dismissed', async () => {
  const sam = await newOwner();
  const place = await newPlace(sam);
  await Promise.all([1, 2, 3].map(() => flagged('place', place)));

  await dismiss(await newPartner(), 'place', place);

  expect((await mapOf(sam)).items).toMatchObject([{ id: place.id }]);
});

test('leaves open a flag that arrived after staff read the queue', async () => {
  const [{ dog }, staff] = [await newOwner(), await newStaff()];
  await flagged('dog', dog, { reason: 'Fake' });
  const [{ lastFlaggedAt }] = await queueOf(staff);
  await flagged('dog', dog, { reason: 'Mistreated' });

  await dismiss(staff, 'dog', dog, { through: lastFlaggedAt });

  expect(await queueOf(staff)).toMatchObject([{ flags: [{ reason: 'Mistreated' }] }]);
});

test('refuses a partner who would remove another organization’s event', async () => {
  const other = await newPartner('Paws United');
  const event = await flagged('event', await newOfficialEvent(await newPartner()));

  expect((await uphold(other, 'event', event)).status).toBe(403);
  expect(await queueOf(other)).toMatchObject([
    { id: event.id, whyNotUphold: 'Only Wagabout staff can remove another organization’s event.' },
  ]);
});

test('tells all of an organization’s staff why its event was removed', async () => {
  const [dana, colleague] = [await newPartner(), await newPartner()];
  const event = await flagged('event', await newOfficialEvent(dana));

  await uphold(await newStaff(), 'event', event, { reason: 'The park is closed.' });

  expect(await activityOf(colleague)).toMatchObject([{ body: 'The park is closed.' }]);
});

test('tells the second of two who rule at once that it is settled', async () => {
  const [staff, partner] = [await newStaff(), await newPartner()];
  const dog = await flagged('dog', (await newOwner()).dog);

  const refusals = await refusalsAmong([uphold(staff, 'dog', dog), dismiss(partner, 'dog', dog)]);

  expect(refusals).toMatchObject([{ status: 409, body: { code: 'settled' } }]);
});

test('deletes an account while staff rule on what it posted', { repeats: 8 }, async () => {
  const [sam, staff] = [await newOwner(), await newStaff()];
  const report = await flagged('report', await newReport(sam, { dogId: sam.dog.id }));
  await Promise.all([flagged('dog', sam.dog), flagged('user', sam)]);

  const refusals = await refusalsAmong([
    uphold(staff, 'dog', sam.dog, { suspend: true }),
    uphold(staff, 'report', report),
    sam.delete('/me'),
  ]);

  expect(refusals.filter(({ status }) => status !== 404)).toEqual([]);
});

test('lets only one of Verify and Remove through for a pending place', async () => {
  const [staff, place] = [await newStaff(), await newPlace(await newOwner())];

  const refusals = await refusalsAmong([
    removePlace(staff, place),
    staff.post(`/staff/places/${place.id}/verify`),
  ]);

  expect(refusals).toMatchObject([{ status: 409, body: { code: 'settled' } }]);
});

test('removes a verified place that nobody flagged', async () => {
  const staff = await newStaff();

  await removePlace(staff, await verifiedPlace(staff), { status: 'verified' });

  expect((await mapOf(staff)).items).toEqual([]);
});

test('refuses to remove a dog that nobody flagged', async () => {
  expect((await uphold(await newPartner(), 'dog', (await newOwner()).dog)).status).toBe(404);
});
