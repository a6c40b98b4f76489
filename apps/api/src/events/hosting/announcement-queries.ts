import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { newestFirst } from '../../platform/database/newest-first.ts';
import type { EventAnnouncements } from '../../platform/database/tables.ts';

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
  cursor: string | undefined,
): Promise<AnnouncementRow[]> {
  const query = db.selectFrom('eventAnnouncements').selectAll().where('eventId', '=', eventId);
  return newestFirst(query, ['createdAt', 'id'], cursor).execute();
}
