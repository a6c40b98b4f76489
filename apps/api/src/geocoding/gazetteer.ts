import { once as nextEvent } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Point } from '@wagabout/contract';
import { once } from 'es-toolkit';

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

export interface BundledAddress extends Point {
  line: string;
  town: string;
  state: string;
  postcode: string;
}

export interface Gazetteer {
  towns: Town[];
  postcodes: Map<string, Locality>;
  /** By state code. */
  stateNames: Map<string, string>;
  addresses: BundledAddress[];
}

/**
 * Read at first use. The packages hold the whole world, and a module once imported is never
 * freed, so a worker picks out the United States and exits.
 */
export const loadGazetteer = once(async (): Promise<Gazetteer> => {
  const worker = new Worker(new URL('./gazetteer-worker.ts', import.meta.url));
  const [gazetteer] = await nextEvent(worker, 'message');
  return gazetteer as Gazetteer;
});
