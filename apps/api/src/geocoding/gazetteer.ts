import path from 'node:path';
import { wordsOf, type Point } from '@wagabout/contract';
import { once, uniqBy } from 'es-toolkit';
import { cachedOutputOf } from './cached-output.ts';
import { indexPoints, type PointIndex } from './point-index.ts';
import { nameKey } from './spellings.ts';
import { toStreetAddress, type StreetAddress } from './street-address.ts';

/**
 * The data packages hold the whole world, and a process never gives back the 300 MB that importing
 * them takes. So this script picks out the United States in a process of its own.
 */
const US_DATA_SCRIPT = path.join(import.meta.dirname, 'print-us-data.ts');
const CACHE_FOLDER = path.join(import.meta.dirname, '../../.cache');

/** The middle of a town or a ZIP code, under the town's name. */
export interface Locality extends Point {
  name: string;
  state: string;
}

export interface Town extends Locality {
  /** The name as `nameKey` writes it. */
  key: string;
  /** Zero for a neighborhood, and for a town that only the post office lists. */
  population: number;
}

export interface Gazetteer {
  towns: Town[];
  /** The same towns, by the first character of their key. */
  townsByInitial: Map<string, Town[]>;
  townsNear: PointIndex<Town>;
  postcodes: Map<string, Locality>;
  postcodesNear: PointIndex<Locality>;
  /** By state code. */
  stateNames: Map<string, string>;
  addresses: StreetAddress[];
}

/** What the script prints. */
export interface UsData {
  /** Largest first. */
  cities: Omit<Town, 'key'>[];
  postcodes: [postcode: string, locality: Locality][];
  stateNames: [code: string, name: string][];
  addresses: { line: string; point: Point; town: string; state: string; postcode: string }[];
}

function toTown({ name, state, lat, lng }: Locality, population: number): Town {
  return { name, state, lat, lng, population, key: nameKey(wordsOf(name)) };
}

function toGazetteer({ cities, postcodes, stateNames, addresses }: UsData): Gazetteer {
  const towns = uniqBy(
    [
      ...cities.map((city) => toTown(city, city.population)),
      ...postcodes.map(([, locality]) => toTown(locality, 0)),
    ],
    ({ key, state }) => `${key} ${state}`,
  );
  return {
    towns,
    townsByInitial: Map.groupBy(towns, ({ key }) => key.charAt(0)),
    townsNear: indexPoints(towns),
    postcodes: new Map(postcodes),
    postcodesNear: indexPoints(postcodes.map(([, locality]) => locality)),
    stateNames: new Map(stateNames),
    addresses: addresses.map(({ line, point, ...locality }) => ({
      ...toStreetAddress(line, point),
      ...locality,
    })),
  };
}

/** The server calls this before it listens, so no request has to wait for it. */
export const loadGazetteer = once(async (): Promise<Gazetteer> => {
  const json = await cachedOutputOf(US_DATA_SCRIPT, CACHE_FOLDER);
  return toGazetteer(JSON.parse(json) as UsData);
});
