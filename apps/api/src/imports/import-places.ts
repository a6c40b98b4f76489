import path from 'node:path';
import { placeFieldsSchema, type PlaceCategory } from '@wagabout/contract';
import { attempt, compact, noop } from 'es-toolkit';
import { contentsOf, type ImportedPlace } from './known-places.ts';
import { NAME_COLUMN, describeListedPlace, soundsLikeAPark } from './listed-places.ts';
import { OSM_CREDIT, describeOsmFeature, isOsmFeature } from './osm-places.ts';
import type { PlaceDescription } from './place-description.ts';
import { positionOf } from './position.ts';
import { readRecords } from './read-records.ts';
import { runImport, type ImportReport, type OnProgress } from './run-import.ts';
import { savePlaces, type ImportContext } from './save-places.ts';
import { Skip, type LeaveOut, type SourceRecord } from './source-record.ts';
import { textFile } from './text-file.ts';

const BATCH_SIZE = 200;

export interface PlaceImportOptions {
  /** For the places whose kind the file does not give. */
  category?: PlaceCategory;
  verified?: boolean;
  credit?: string;
}

interface Source {
  describe(record: SourceRecord, leaveOut: LeaveOut): PlaceDescription;
  credit: string;
}

/** Owners read the credit, so "Seattle_Parks.csv" gives "Seattle Parks". */
function titleOf(file: string): string {
  return path
    .basename(file)
    .replace(/\.\w+(\.gz)?$/i, '')
    .replace(/[_-]+/g, ' ');
}

/** In an OpenStreetMap extract most features have nothing to do with dogs. In a list, all do. */
function sourceOf(file: string, records: SourceRecord[], credit: string | undefined): Source {
  return records.some(isOsmFeature)
    ? { describe: describeOsmFeature, credit: OSM_CREDIT }
    : { describe: describeListedPlace, credit: credit?.trim() || titleOf(file) };
}

function readPlace(
  record: SourceRecord,
  leaveOut: LeaveOut,
  source: Source,
  category?: PlaceCategory,
): ImportedPlace {
  const described = source.describe(record, leaveOut);
  if (described.name === '') throw new Skip('no name');

  const { point, reachKm } = positionOf(record);
  const { data: fields, error } = placeFieldsSchema.safeParse({
    ...described,
    point,
    category: described.category ?? category ?? (soundsLikeAPark(described) ? 'park' : 'other'),
  });
  if (error)
    throw new Skip(error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`).join(' '));
  return { ...fields, reachKm, sourceCredit: source.credit };
}

function placesIn(records: SourceRecord[], source: Source): ImportedPlace[] {
  const attempts = records.map((record) => attempt(() => readPlace(record, noop, source)));
  return compact(attempts.map(([, place]) => place));
}

export async function importPlaces(
  context: ImportContext,
  file: string,
  { category, verified, credit }: PlaceImportOptions = {},
  onProgress?: OnProgress,
): Promise<ImportReport> {
  const records: SourceRecord[] = [];
  for await (const record of readRecords(await textFile(file), NAME_COLUMN)) records.push(record);
  const source = sourceOf(file, records, credit);
  const contents = contentsOf(placesIn(records, source));
  return runImport(
    records,
    {
      batchSize: BATCH_SIZE,
      read: (record, leaveOut) => readPlace(record, leaveOut, source, category),
      save: (batch) => savePlaces(context, batch, { verified, contents }),
    },
    onProgress,
  );
}
