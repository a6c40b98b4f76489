import { idSchema, instantSchema, type Page } from '@wagabout/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { invalid } from '../errors.ts';

export const PAGE_SIZE = 20;

/** A query asks for one row more than a page, to learn whether another page follows. */
export const ROWS_TO_FETCH = PAGE_SIZE + 1;

/** The same number as SQL text, since a limit that is a parameter keeps a plan from being reused. */
export const PAGE_LIMIT = sql.lit(ROWS_TO_FETCH);

/** The sort key of the last row that the caller has, or undefined for the first page. */
export function readCursor<Key>(
  keySchema: z.ZodType<Key>,
  cursor: string | undefined,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'This cursor did not come from this list.' });
  }
}

/** The sort key of a list that is in order of time. The id settles ties. */
export type TimeKey = [time: string, id: string];

const timeKeySchema = z.tuple([instantSchema, idSchema]);

export function readTimeCursor(cursor: string | undefined): TimeKey | undefined {
  return readCursor(timeKeySchema, cursor);
}

export function toPage<Row, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  sortKeyOf: (row: Row) => unknown,
  pageSize = PAGE_SIZE,
): Page<Item> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map((row) => toItem(row)),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(sortKeyOf(lastRow))).toString('base64url')
      : null,
  };
}

/** For a list that a limit elsewhere keeps short. */
export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
