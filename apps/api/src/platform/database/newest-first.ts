import { sql, type SelectQueryBuilder } from 'kysely';
import { PAGE_SIZE, readTimeCursor } from './paging.ts';

/** Narrows a query to one page, latest time first. Give `toPage` the same columns and size. */
export function newestFirst<DB, Tables extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Tables, Row>,
  [timeColumn, idColumn]: [string, string],
  cursor: string | undefined,
  pageSize = PAGE_SIZE,
): SelectQueryBuilder<DB, Tables, Row> {
  const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const before = readTimeCursor(cursor);
  const rest = before ? query.where(sql<boolean>`(${time}, ${id}) < (${sql.join(before)})`) : query;
  return rest
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(sql.lit(pageSize + 1));
}
