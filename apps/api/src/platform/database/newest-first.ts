import { idSchema, instantSchema } from '@wagabout/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { PAGE_SIZE, readCursor } from './paging.ts';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

/** Narrows a query to one page, latest time first. Give `toPage` the same columns and size. */
export function newestFirst<DB, Tables extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Tables, Row>,
  [timeColumn, idColumn]: [string, string],
  cursor: string | undefined,
  pageSize = PAGE_SIZE,
): SelectQueryBuilder<DB, Tables, Row> {
  const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const before = readCursor(sortKeySchema, cursor);
  const rest = before ? query.where(sql<boolean>`(${time}, ${id}) < (${sql.join(before)})`) : query;
  return rest
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(sql.lit(pageSize + 1));
}
