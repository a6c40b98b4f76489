import { wordsOf } from '@wagabout/contract';
import { mapValues, memoize } from 'es-toolkit';
import { Skip, type SourceRecord } from './source-record.ts';

/** The names that each field's column goes by, best first, in lower case without punctuation. */
export type Columns<Field extends string = string> = Record<Field, RegExp[]>;

/** In a file of two encodings, the "ñ" of one comes out as a replacement character or as "Ã±". */
const GARBLED_LETTER = /\uFFFD|[ÂÃ]\P{ASCII}|â€/u;

function findColumn(patterns: RegExp[], names: string[]): string | undefined {
  return patterns.flatMap((pattern) =>
    names.filter((name) => pattern.test(wordsOf(name).join(''))),
  )[0];
}

export function missingColumns(columns: Columns, names: string[]): string[] {
  return Object.entries(columns)
    .filter(([, patterns]) => findColumn(patterns, names) === undefined)
    .map(([field]) => field);
}

export function cleanText(cell = ''): string {
  if (GARBLED_LETTER.test(cell) || !cell.isWellFormed()) {
    throw new Skip('unreadable letters; save the file as UTF-8');
  }
  return cell.replace(/[\s\p{Cc}\u200B]+/gu, ' ').trim();
}

/** Makes a function that gives each field of a record as one line of text, empty if it has none. */
export function fieldReader<Field extends string>(
  columns: Columns<Field>,
): (record: SourceRecord) => Record<Field, string> {
  const columnsAmong = memoize(
    (names: string[]) => mapValues(columns, (patterns) => findColumn(patterns, names)),
    { getCacheKey: String },
  );
  return ({ values }) =>
    mapValues(columnsAmong(Object.keys(values)), (name) => cleanText(name && values[name]));
}
