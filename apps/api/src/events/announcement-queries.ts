import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import { PAGE_LIMIT } from '../platform/database/paging.ts';
import type { EventAnnouncements } from '../platform/database/tables.ts';

export type AnnouncementRow = Selectable<EventAnnouncements>;

export function insertAnnouncement(
  db: Database,
  announcement: Insertable<EventAnnouncements>,
): Promise<AnnouncementRow> {
  return db
    .insertInto('eventAnnouncements')
    .values(announcement)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function selectAnnouncements(
  db: Database,
  eventId: string,
  before?: [createdAt: string, id: string],
): Promise<AnnouncementRow[]> {
  let query = db.selectFrom('eventAnnouncements').selectAll().where('eventId', '=', eventId);
  if (before) query = query.where(sql<boolean>`(created_at, id) < (${sql.join(before)})`);
  return query.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(PAGE_LIMIT).execute();
}
