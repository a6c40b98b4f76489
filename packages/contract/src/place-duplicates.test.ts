import { expect, test } from 'vitest';
import { findDuplicate } from './place-duplicates.ts';

const METERS_PER_DEGREE = 111_195;

const spot = (name, { metersAway = 0, category = 'cafe' } = {}) => ({
  name,
  category,
  point: { lat: 30 + metersAway / METERS_PER_DEGREE, lng: -97 },
});

test.each([
  ['Good Boy Cafe', 'Good Boy Coffee'],
  ['Goodboy', 'The Good Boy Cafe'],
  ['JOES CAFE', 'Joe’s Café'],
  ['Starbuks', 'Starbucks'],
  ['Bark & Brew', 'Bark and Brew Downtown'],
  ['Zilker Park', 'Zilker Metropolitan Park'],
  ['Dog park', 'Oak Dog Park'],
])('warns of %j beside %j', (name, existing) => {
  expect(findDuplicate(spot(name), [spot(existing, { metersAway: 49 })])?.name).toBe(existing);
});

test.each([
  ['Oak Dog Park', 'Elm Dog Park'],
  ['Cooper Park Small Dog Run', 'Cooper Park Large Dog Run'],
  ['Blue Bottle Coffee', 'Blue Dog Coffee'],
  ['Dog park', 'Pease Park'],
  ['', 'Good Boy Coffee'],
  ['🐕', 'Good Boy Coffee'],
  ['Good Boy Coffee', '🐕'],
])('does not warn of %j beside %j', (name, existing) => {
  expect(findDuplicate(spot(name), [spot(existing)])).toBeUndefined();
});

test('does not warn of the same name past 50 m', () => {
  expect(findDuplicate(spot('Merit'), [spot('Merit', { metersAway: 51 })])).toBeUndefined();
});

test('does not warn of the same name in another category', () => {
  expect(
    findDuplicate(spot('Driskill'), [spot('Driskill', { category: 'hotel' })]),
  ).toBeUndefined();
});
