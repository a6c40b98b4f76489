import type { Selectable } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import type { CalendarLinks } from '../../platform/database/tables.ts';

type CalendarLink = Selectable<CalendarLinks>;

export async function upsertCalendarLink(db: Database, link: CalendarLink): Promise<void> {
  await db
    .insertInto('calendarLinks')
    .values(link)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(link))
    .execute();
}

export function selectLiveCalendarLink(
  db: Database,
  code: string,
  now: Date,
): Promise<CalendarLink | undefined> {
  return db
    .selectFrom('calendarLinks')
    .selectAll()
    .where('code', '=', code)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}
