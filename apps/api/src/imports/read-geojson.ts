import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { attempt, mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { SourceRecord } from './source-record.ts';
import type { TextFile } from './text-file.ts';

const featureSchema = z.object({
  type: z.literal('Feature'),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().default(null),
});

const collectionSchema = z.object({ features: z.array(z.unknown()) });

function toRecord(value: unknown, where: string): SourceRecord {
  const { data: feature } = featureSchema.safeParse(value);
  if (!feature) return { where, values: {}, fault: 'not a GeoJSON feature' };

  const values = mapValues(feature.properties ?? {}, (property) => String(property ?? ''));
  return { where, values, geometry: feature.geometry };
}

async function* readLines(file: TextFile): AsyncGenerator<SourceRecord> {
  const input = file.open();
  let lineNumber = 0;
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      lineNumber += 1;
      if (line.trim() === '') continue;
      const [, value] = attempt((): unknown => JSON.parse(line));
      yield toRecord(value, `line ${lineNumber}`);
    }
  } finally {
    input.destroy();
  }
}

/** OpenAddresses names its line files .geojson too, so there the first line has to tell. */
async function hasOneFeatureALine(file: TextFile): Promise<boolean> {
  if (/(jsonl|ndjson)(\.gz)?$/i.test(file.name)) return true;
  for await (const first of readLines(file)) return first.fault === undefined;
  return false;
}

async function readCollection(file: TextFile): Promise<SourceRecord[]> {
  const document = await json(file.open()).catch((error: Error) => {
    throw new Error(`The file can’t be read as JSON: ${error.message}`);
  });
  const { data: collection } = collectionSchema.safeParse(document);
  if (!collection) throw new Error('The file is not GeoJSON: it has no "features" list.');
  return collection.features.map((feature, index) => toRecord(feature, `feature ${index + 1}`));
}

export async function* readGeoJson(file: TextFile): AsyncGenerator<SourceRecord> {
  yield* (await hasOneFeatureALine(file)) ? readLines(file) : await readCollection(file);
}
