import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { boundsAround, distanceKm, publicPointOf, roundOwnerDistance } from './geo.ts';

const pointInTheCountry = fc.record({
  lat: fc.double({ min: 18, max: 71, noNaN: true }),
  lng: fc.double({ min: -170, max: -65, noNaN: true }),
});

test('measures 3,936 km from New York to Los Angeles', () => {
  const km = distanceKm({ lat: 40.7128, lng: -74.006 }, { lat: 34.0522, lng: -118.2437 });

  expect(Math.round(km)).toBe(3936);
});

test('keeps the public point under 0.25 km from the true one', () => {
  fc.assert(
    fc.property(pointInTheCountry, (home) => {
      expect(distanceKm(home, publicPointOf(home))).toBeLessThan(0.25);
    }),
    { seed: 1 },
  );
});

test('leaves a public point where it is', () => {
  fc.assert(
    fc.property(pointInTheCountry, (home) => {
      expect(publicPointOf(publicPointOf(home))).toEqual(publicPointOf(home));
    }),
    { seed: 1 },
  );
});

test('spans every longitude when a circle crosses the date line', () => {
  expect(boundsAround({ lat: 51.9, lng: 179.9 }, 25)).toMatchObject({ west: -180, east: 180 });
});

test.each([
  [0, 0.5],
  [2.76, 3],
  [3.24, 3],
  [3.26, 3.5],
])('tells %d km as %d km', (exact, told) => {
  expect(roundOwnerDistance(exact)).toBe(told);
});
