import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { allItems, signedOut } from '../testing/client.ts';
import { flagged } from '../testing/moderation.ts';
import { newOwner, newPartner, newStaff } from '../testing/owners.ts';
import { mapOf, newPlace, verifiedPlace } from '../testing/places.ts';
import { serverForTests } from '../testing/server.ts';
import { takeDownPlace } from './take-down.ts';

const server = serverForTests();

const flagByOwners = (count, place) => Promise.all(range(count).map(() => flagged('place', place)));

test('verifies a pending place for everyone', async () => {
  const owner = await newOwner();
  const place = await newPlace(owner);

  await (await newStaff()).post(`/staff/places/${place.id}/verify`);

  expect((await mapOf(owner)).items).toMatchObject([{ status: 'verified' }]);
});

test('tells the slower of two colleagues that the place is settled', async () => {
  const place = await newPlace(await newOwner());
  const colleagues = [await newStaff(), await newPartner()];

  const replies = await Promise.all(
    colleagues.map((one) => one.post(`/staff/places/${place.id}/verify`)),
  );

  expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'settled',
    'verified',
  ]);
});

test('lists the pending places with their authors', async () => {
  const [author, staff] = [await newOwner({ displayName: 'Jordan' }), await newStaff()];
  await Promise.all(range(21).map(() => newPlace(author)));
  await verifiedPlace(staff);

  const pending = await allItems(staff, '/staff/places');

  expect(pending.map((place) => place.author.displayName)).toEqual(Array(21).fill('Jordan'));
});

test('keeps a place with two flags on the map', async () => {
  const owner = await newOwner();
  await flagByOwners(2, await newPlace(owner));

  expect((await mapOf(owner)).items).toHaveLength(1);
});

test('hides a place that three owners flag at once', async () => {
  const owner = await newOwner();
  const place = await newPlace(owner);

  await flagByOwners(3, place);

  expect((await mapOf(owner)).items).toEqual([]);
  expect((await owner.get(`/places/${place.id}`)).status).toBe(404);
  expect((await signedOut.get(`/p/${place.id}`)).status).toBe(404);
});

test('lets staff open a place that flags have hidden', async () => {
  const place = await newPlace(await newOwner());
  await flagByOwners(3, place);

  const reply = await (await newStaff()).get(`/places/${place.id}`);

  expect(reply.body).toMatchObject({ hiddenByFlags: true, canEdit: true });
});

test('does not let Verify bring back a removed place', async () => {
  const staff = await newStaff();
  const place = await newPlace(await newOwner());
  await takeDownPlace(server.context, place.id);

  const reply = await staff.post(`/staff/places/${place.id}/verify`);

  expect(reply).toMatchObject({ status: 409, body: { code: 'settled' } });
  expect((await mapOf(staff)).items).toEqual([]);
});
