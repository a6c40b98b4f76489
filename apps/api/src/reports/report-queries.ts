import { sql, type Insertable, type RawBuilder, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import type { Reports } from '../platform/database/tables.ts';

export type ReportRow = Selectable<Reports>;

export function isOpen(now: Date): RawBuilder<boolean> {
  return sql<boolean>`(reports.status = 'open' and reports.expires_at > ${now})`;
}

export function insertReport(db: Database, report: Insertable<Reports>): Promise<ReportRow> {
  return db.insertInto('reports').values(report).returningAll().executeTakeFirstOrThrow();
}

export function lockReport(db: Database, id: string): Promise<ReportRow | undefined> {
  return db.selectFrom('reports').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export async function updateReport(
  db: Database,
  id: string,
  changes: Updateable<Reports>,
): Promise<void> {
  await db.updateTable('reports').set(changes).where('id', '=', id).execute();
}

export async function countOpenReports(
  db: Database,
  reporterId: string,
  now: Date,
): Promise<number> {
  const { count } = await db
    .selectFrom('reports')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('reporterId', '=', reporterId)
    .where(isOpen(now))
    .executeTakeFirstOrThrow();
  return count;
}
