import { distanceKm, type GeocodeResult, type Point } from '@wagabout/contract';
import { sortBy } from 'es-toolkit';
import type { Gazetteer, Locality } from './gazetteer.ts';
import { toTownResult } from './towns.ts';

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
