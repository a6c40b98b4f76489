import { distanceKm, type GeocodeResult, type Point } from '@wagabout/contract';
import { findKey, sortBy } from 'es-toolkit';
import type { Gazetteer, Locality } from './gazetteer.ts';
import { toTownResult } from './towns.ts';

/** The bundled data places none of these, so they tell only the territory. */
const TERRITORY_POSTCODES = {
  PR: /^00[679]/,
  VI: /^008/,
  AS: /^96799/,
  GU: /^969[123]/,
  MP: /^9695/,
};

export function territoryOf(postcode: string): string | undefined {
  return findKey(TERRITORY_POSTCODES, (pattern) => pattern.test(postcode));
}

/** The ZIP codes that begin with the digits, nearest first. */
export function findPostcodes(
  { postcodes }: Gazetteer,
  digits: string,
  origin: Point | null,
): GeocodeResult[] {
  if (digits === '') return [];
  const matches: [string, Locality][] = [];
  postcodes.forEach((locality, postcode) => {
    if (postcode.startsWith(digits)) matches.push([postcode, locality]);
  });
  return sortBy(matches, [
    ([, locality]) => (origin ? distanceKm(origin, locality) : 0),
    ([postcode]) => postcode,
  ]).map(([postcode, locality]) => {
    const { label, point } = toTownResult(locality);
    return { label: `${label} ${postcode}`, point, precision: 'postcode' };
  });
}
