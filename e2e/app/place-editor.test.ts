import { newOwner } from '@wagabout/api/testing/owners';
import { nearestPlaces, newPlace } from '@wagabout/api/testing/places';
import { kmNorth } from '@wagabout/api/testing/points';
import { field, shown, tap, tapThrough, type } from './support/gestures';
import { moveMapTo, openMapAs } from './support/map';

const ADDED = 'Thanks! It’s on the map for everyone.';
const GOOD_BOY = { name: 'Good Boy Coffee', category: 'cafe', policy: 'Patio only.' };

async function startAdding(name, category, existing) {
  const owner = await newOwner();
  if (existing) await newPlace(owner, existing);
  const phone = await openMapAs(owner);
  await tap('Add a place');
  await type('Name', name);
  await tapThrough('Category', category);
  return { owner, phone };
}

test('a dropped pin is saved where the map was left', async () => {
  const { owner } = await startAdding('Oak Dog Park', 'Park');

  await moveMapTo(kmNorth(0.3));
  await type('Pet policy', 'Off leash.');
  await tapThrough('Fenced', 'Save');

  await shown(ADDED);
  expect(await nearestPlaces(owner)).toMatchObject([
    { point: kmNorth(0.3), policy: 'Off leash.', amenities: ['fenced'] },
  ]);
});

test('a city’s center is never saved as the door', async () => {
  await startAdding('Oak Dog Park', 'Park');
  await moveMapTo(kmNorth(0.3));

  await type('Search an address', '12 Nowhere Ln, Denver, CO');
  await tapThrough('Denver, CO', 'Save');

  expect(await shown('Choose a location.')).toBeOnTheScreen();
  expect(await field('Search an address')).toHaveDisplayValue('12 Nowhere Ln, Denver, CO');
});

test('a pin dropped from high up asks for a closer look', async () => {
  await startAdding('Oak Dog Park', 'Park');

  await moveMapTo(kmNorth(30), 8);

  expect(await shown('Zoom in, then move the map to set the pin.')).toBeOnTheScreen();
});

test('the duplicate warning opens the other place, and the draft survives', async () => {
  await startAdding('Good Boy Cafe', 'Cafe', GOOD_BOY);
  await moveMapTo(kmNorth(0.02));
  await shown('“Good Boy Coffee” is already on the map, 20 m away.');

  await tap('View');
  await shown('Patio only.');
  await tap('Back');

  expect(await field('Name')).toHaveDisplayValue('Good Boy Cafe');
});

test('a likely duplicate can be saved anyway', async () => {
  const { owner } = await startAdding('Good Boy Cafe', 'Cafe', GOOD_BOY);
  await moveMapTo(kmNorth(0.02));

  await tapThrough('Save', 'Save anyway');

  await shown(ADDED);
  expect(await nearestPlaces(owner)).toHaveLength(2);
});

test('a neighbor under another name raises no question', async () => {
  await startAdding('Oak Dog Park', 'Park', { name: 'Elm Dog Park' });
  await moveMapTo(kmNorth(0.02));

  await tap('Save');

  expect(await shown(ADDED)).toBeOnTheScreen();
});

test('saving a place offline says so and keeps the draft', async () => {
  const { phone } = await startAdding('Oak Dog Park', 'Park');
  await moveMapTo(kmNorth(0.3));

  await phone.setOnline(false);
  await tap('Save');

  expect(await shown("You're offline — try again")).toBeOnTheScreen();
  expect(await field('Name')).toHaveDisplayValue('Oak Dog Park');
});
