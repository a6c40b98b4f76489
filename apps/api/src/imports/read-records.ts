import type { Columns } from './columns.ts';
import { readCsv } from './read-csv.ts';
import { readGeoJson } from './read-geojson.ts';
import type { SourceRecord } from './source-record.ts';
import type { TextFile } from './text-file.ts';

/** A CSV must have the required columns and a position. */
export function readRecords(file: TextFile, required: Columns): AsyncIterable<SourceRecord> {
  if (/\.(csv|tsv|txt)(\.gz)?$/i.test(file.name)) return readCsv(file, required);
  if (/\.(geo|nd)?jsonl?(\.gz)?$/i.test(file.name)) return readGeoJson(file);
  throw new Error('Give a .csv, .geojson or .geojsonl file, which may be gzipped (.gz).');
}
