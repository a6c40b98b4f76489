import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { deserialize } from 'node:v8';
import type { Point } from '@wagabout/contract';
import type { StreetAddress } from './street-address.ts';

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
  postcodes: Map<string, Locality>;
  /** By state code. */
  stateNames: Map<string, string>;
  addresses: StreetAddress[];
}

/**
 * The data packages hold the whole world, and a process never gives back the 300 MB that importing
 * them takes. So another process picks out the United States, and exits.
 */
async function readGazetteer(): Promise<Gazetteer> {
  const script = path.join(import.meta.dirname, 'write-gazetteer.ts');
  const options = { encoding: 'buffer', maxBuffer: Infinity } as const;
  const { stdout } = await promisify(execFile)(process.execPath, [script], options);
  return deserialize(stdout) as Gazetteer;
}

let gazetteer: Promise<Gazetteer> | undefined;

/** The first use takes seconds, so call it before a transaction opens. A failure is not kept. */
export function loadGazetteer(): Promise<Gazetteer> {
  gazetteer ??= readGazetteer().catch((error: unknown) => {
    gazetteer = undefined;
    throw error;
  });
  return gazetteer;
}
