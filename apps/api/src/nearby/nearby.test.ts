import { expect, test } from 'vitest';
import { allItems } from '../testing/client.ts';
import { nearbyNames, neighbor, newPack } from '../testing/nearby.ts';
import { newDog, newOwner, signIn } from '../testing/owners.ts';
import { kmNorth } from '../testing/points.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests();

test('lists another owner’s dog with its distance and owner, and not the viewer’s own', async () => {
  const priya = await neighbor(3, 'Pepper');

  const dogs = await allItems(await newOwner(), '/dogs/nearby');

  expect(dogs).toMatchObject([
    { name: 'Pepper', distanceKm: 3, owner: { id: priya.id, displayName: 'Priya' } },
  ]);
});

test('sorts by distance across the whole radius', async () => {
  for (const km of [30, 0.3, 49, 8, 2, 51]) await neighbor(km, `At ${km}`);

  const names = await nearbyNames(await newOwner(), 'radiusKm=50');

  expect(names).toEqual(['At 0.3', 'At 2', 'At 8', 'At 30', 'At 49']);
});

test('uses the account’s radius when none is given', async () => {
  await neighbor(4, 'Inside');
  await neighbor(6, 'Outside');

  expect(await nearbyNames(await newOwner({ radiusKm: 5 }))).toEqual(['Inside']);
});

test('follows an owner who has moved', async () => {
  const visitor = await neighbor(200, 'Visitor');

  await visitor.put('/me/location', kmNorth(2));

  expect(await nearbyNames(await newOwner())).toEqual(['Visitor']);
});

test.each([
  ['size=small', ['Miso', 'Pip']],
  ['size=small,giant&energy=low', ['Miso', 'Moose']],
  ['size=&energy=high', ['Pip']],
])('filters by %s', async (query, names) => {
  await neighbor(1, 'Miso', { size: 'small', energy: 'low' });
  await neighbor(2, 'Pip', { size: 'small', energy: 'high' });
  await neighbor(2, 'Moose', { size: 'giant', energy: 'low' });

  expect(await nearbyNames(await newOwner(), query)).toEqual(names);
});

test('paging through many dogs at the same distance loses and repeats none', async () => {
  const packs = [await newPack(2, 45), await newPack(7, 18)];

  const dogs = await allItems(await newOwner(), '/dogs/nearby');

  expect(dogs.map(({ id }) => id)).toEqual(
    packs.flatMap((pack) => pack.map(({ id }) => id).sort()),
  );
});

const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

test.each([
  ['radiusKm', '/dogs/nearby?radiusKm=0'],
  ['radiusKm', '/dogs/nearby?radiusKm=51'],
  ['radiusKm', '/dogs/nearby?radiusKm=far'],
  ['size.0', '/dogs/nearby?size=huge'],
  ['cursor', '/dogs/nearby?cursor=nonsense'],
  ['cursor', `/dogs/nearby?cursor=${cursorOf([1, 'Pepper'])}`],
  ['id', '/dogs/pepper'],
])('names %s when refusing %s', async (field, path) => {
  const { status, body } = await (await newOwner()).get(path);

  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});

test('asks an owner with no location for their home city', async () => {
  const reply = await (await signIn()).get('/dogs/nearby');

  expect(reply).toMatchObject({ status: 422, body: { message: 'Choose your home city first.' } });
});

test('a profile has no distance while either owner has no location', async () => {
  const [settled, newcomer] = [await newOwner(), await signIn()];
  const { id } = await newDog(newcomer);

  expect((await settled.get(`/dogs/${id}`)).body.distanceKm).toBeNull();
  expect((await newcomer.get(`/dogs/${settled.dog.id}`)).body.distanceKm).toBeNull();
});
