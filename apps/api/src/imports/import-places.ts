import path from 'node:path';
import { placeFieldsSchema, type PlaceCategory } from '@wagabout/contract';
import { insertPlace } from '../places/place-queries.ts';
import { toPlaceColumns } from '../places/place-rows.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { insertPlaceImport, lockImports } from './imported-place-queries.ts';
import { findKnownPlace, type ImportedPlace } from './known-places.ts';
import { NAME_COLUMN, describeListedPlace, soundsLikeAPark } from './listed-places.ts';
import { OSM_CREDIT, describeOsmFeature, isOsmFeature } from './osm-places.ts';
import type { PlaceDescription } from './place-description.ts';
import { positionOf } from './position.ts';
import { readRecords } from './read-records.ts';
import { runImport, type ImportReport, type OnProgress } from './run-import.ts';
import { Skip, type LeaveOut, type SourceRecord } from './source-record.ts';
import { wholeFile } from './text-file.ts';

const BATCH_SIZE = 200;

type ImportContext = Pick<Context, 'db' | 'clock'>;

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

function savePlaces(
  context: ImportContext,
  places: ImportedPlace[],
  verified = false,
): Promise<number> {
  return inTransaction(context, async ({ db, clock }) => {
    await lockImports(db);
    let added = 0;
    for (const place of places) {
      const known = await findKnownPlace(db, place);
      // An owner added it first, and staff may yet rename or move it.
      if (known?.sourceCredit === null) await insertPlaceImport(db, known.id, place);
      if (known) continue;

      const { id } = await insertPlace(db, {
        ...(await toPlaceColumns(place)),
        status: verified ? 'verified' : 'pending',
        sourceCredit: place.sourceCredit,
        createdAt: clock.now(),
      });
      await insertPlaceImport(db, id, place);
      added += 1;
    }
    return added;
  });
}

export async function importPlaces(
  context: ImportContext,
  file: string,
  { category, verified, credit }: PlaceImportOptions = {},
  onProgress?: OnProgress,
): Promise<ImportReport> {
  const records: SourceRecord[] = [];
  for await (const record of readRecords(await wholeFile(file), NAME_COLUMN)) records.push(record);
  const source = sourceOf(file, records, credit);
  return runImport(
    records,
    {
      batchSize: BATCH_SIZE,
      read: (record, leaveOut) => readPlace(record, leaveOut, source, category),
      save: (batch) => savePlaces(context, batch, verified),
    },
    onProgress,
  );
}
