import { range, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { addParksAt } from '../testing/controls.ts';
import { newOwner } from '../testing/owners.ts';
import { mapOf, nearestPlaces, newPlace } from '../testing/places.ts';
import { AUSTIN, kmNorth } from '../testing/points.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests();

const names = (places) => places.map((place) => place.name);

test('leaves out the places beyond the box', async () => {
  const owner = await newOwner();
  await newPlace(owner, { name: 'Inside' });
  await newPlace(owner, { name: 'Outside', point: kmNorth(20) });

  const map = await mapOf(owner, { bbox: '-97.8,30.2,-97.7,30.3' });

  expect(map).toMatchObject({ items: [{ name: 'Inside' }], clusters: [] });
});

test('counts every one of 3,000 places in at most 200 pins', async () => {
  await addParksAt(
    range(3000).map((n) => ({ lat: 25 + (n % 50) * 0.48, lng: -120 + (n / 50) * 0.4 })),
  );

  const { items, clusters } = await mapOf(await newOwner(), { bbox: '-120,25,-96,49' });

  expect(items.length + sumBy(clusters, (cluster) => cluster.count)).toBe(3000);
  expect(items.length + clusters.length).toBeLessThanOrEqual(200);
});

test('clusters a crowded district too', async () => {
  await addParksAt(Array(201).fill(AUSTIN));

  const map = await mapOf(await newOwner(), { bbox: '-97.8,30.2,-97.7,30.3' });

  expect(map).toMatchObject({ items: [], clusters: [{ count: 201 }] });
});

test('gives a place that stands alone whole, beside the clusters', async () => {
  const owner = await newOwner();
  await addParksAt(Array(201).fill(AUSTIN));
  await newPlace(owner, { name: 'Alone', point: { lat: 47.6, lng: -122.3 } });

  expect(await mapOf(owner)).toMatchObject({
    items: [{ name: 'Alone' }],
    clusters: [{ count: 201 }],
  });
});

test.each(['140,10,-150,25', '140,10,210,25', '-220,10,-150,25'])(
  'finds both sides of the date line in %s',
  async (bbox) => {
    const owner = await newOwner();
    await newPlace(owner, { name: 'Guam', point: { lat: 13.4, lng: 144.7 } });
    await newPlace(owner, { name: 'Oahu', point: { lat: 21.3, lng: -157.8 } });
    await newPlace(owner, { name: 'San Juan', point: { lat: 18.4, lng: -66.1 } });

    const { items } = await mapOf(owner, { bbox });

    expect(names(items).sort()).toEqual(['Guam', 'Oahu']);
  },
);

test.each(['1,2,3', 'a,b,c,d', ',,,', '0,50,1,40', '0,0,1,91'])(
  'refuses the box %s',
  async (bbox) => {
    const reply = await (await newOwner()).get(`/places?bbox=${bbox}`);

    expect(reply).toMatchObject({
      status: 422,
      body: { message: 'Give the box as west,south,east,north.' },
    });
  },
);

test('keeps the places in any chosen category', async () => {
  const owner = await newOwner();
  for (const category of ['bar', 'cafe', 'vet'])
    await newPlace(owner, { name: category, category });

  const { items } = await mapOf(owner, { category: 'bar,cafe' });

  expect(names(items).sort()).toEqual(['bar', 'cafe']);
});

test('keeps only the places with every chosen amenity', async () => {
  const owner = await newOwner();
  await newPlace(owner, { name: 'Both', amenities: ['fenced', 'off_leash_area', 'treats'] });
  await newPlace(owner, { name: 'One', amenities: ['fenced'] });

  const { items } = await mapOf(owner, { amenity: 'fenced,off_leash_area' });

  expect(names(items)).toEqual(['Both']);
});

test.each(['joes cafe', 'CAF', '86 Rainey Street', 'rainey stre', 'Austin, Texas'])(
  'finds a place by %j',
  async (q) => {
    const owner = await newOwner();
    await newPlace(owner, { name: 'Joe’s Café', address: '86 Rainey St' });
    await newPlace(owner, { name: 'Elsewhere', address: '', point: { lat: 47.6, lng: -122.3 } });

    expect(names(await nearestPlaces(owner, { q }))).toEqual(['Joe’s Café']);
  },
);

test.each([
  ['Seattle', { lat: 47.685, lng: -122.253 }],
  ['Staten Island', { lat: 40.5, lng: -74.25 }],
  ['Brooklyn', { lat: 40.697, lng: -73.996 }],
  ['Washington Heights', { lat: 40.847, lng: -73.941 }],
  ['San Juan', { lat: 18.466, lng: -66.11 }],
])('finds a place in %s whose address names no town', async (q, point) => {
  const owner = await newOwner();
  const place = await newPlace(owner, { address: '', point });

  expect(names(await nearestPlaces(owner, { q }))).toEqual([place.name]);
});

test('finds a place by a word of 27 letters', async () => {
  const owner = await newOwner();
  const place = await newPlace(owner, { name: 'Lake Chargoggagoggmanchauggagogg' });

  const found = await nearestPlaces(owner, { q: 'chargoggagoggmanchauggagogg' });

  expect(names(found)).toEqual([place.name]);
});

test.each([
  ['dog parks', 'Genesee'],
  ['dog runs', 'Genesee'],
  ['Dog-friendly hotels in Austin', 'Hound & Hare'],
  ['fenced dog park', 'Genesee'],
  ['park with an off-leash area', 'Genesee'],
  ['hotels near me', 'Hound & Hare'],
  ['the hound and hare', 'Hound & Hare'],
])('takes %j to mean %s', async (q, name) => {
  const owner = await newOwner();
  await newPlace(owner, { name: 'Genesee', amenities: ['off_leash_area', 'fenced'] });
  await newPlace(owner, { name: 'Rose Garden' });
  await newPlace(owner, { name: 'Hound & Hare', category: 'hotel' });

  expect(names(await nearestPlaces(owner, { q }))).toEqual([name]);
});

test.each(['%', "' | !x:*", '\\'])('takes %j as text that matches nothing', async (q) => {
  const owner = await newOwner();
  await newPlace(owner);

  expect(await nearestPlaces(owner, { q })).toEqual([]);
});

test('finds a place under its new name', async () => {
  const owner = await newOwner();
  const place = await newPlace(owner);
  await owner.patch(`/places/${place.id}`, { name: 'Pecan Grove' });

  expect(names(await nearestPlaces(owner, { q: 'pecan' }))).toEqual(['Pecan Grove']);
});

test('pages through places by distance, however far', async () => {
  await addParksAt([3000, 0.5, 40, 5, 300].map((km) => kmNorth(km)));

  const places = await nearestPlaces(await newOwner(), { limit: 2 });

  expect(places.map((place) => place.distanceKm)).toEqual(
    [0.5, 5, 40, 300, 3000].map((km) => expect.closeTo(km, 1)),
  );
});

test('lists each of many places at one point once', async () => {
  await addParksAt(Array(250).fill(kmNorth(1)));

  const places = await nearestPlaces(await newOwner(), { limit: 100 });

  expect(places).toHaveLength(250);
  expect(new Set(places.map((place) => place.id)).size).toBe(250);
});

test('measures from the caller’s origin when no point is given', async () => {
  const owner = await newOwner({ homePoint: kmNorth(7) });
  await newPlace(owner);

  const { body } = await owner.get('/places/nearest');

  expect(body.items).toMatchObject([{ distanceKm: expect.closeTo(7) }]);
});

test('refuses half a point', async () => {
  expect((await (await newOwner()).get('/places/nearest?lat=30')).status).toBe(422);
});
