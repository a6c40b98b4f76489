import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { isScheduled, type EventRow } from '../event-queries.ts';

function hostedBy(userIds: string[]): RawBuilder<string> {
  return sql`(select id from events where host_id = any(${userIds}) and partner_id is null)`;
}

// Always in id order, so that two transactions cannot each wait for the other.
function lockScheduled(db: Database, ids: RawBuilder<string>, now: Date): Promise<EventRow[]> {
  return db
    .selectFrom('events')
    .selectAll()
    .where('id', 'in', ids)
    .where('removedAt', 'is', null)
    .where(isScheduled(now))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function lockEventsHostedBy(
  db: Database,
  userIds: string[],
  now: Date,
): Promise<EventRow[]> {
  return lockScheduled(db, hostedBy(userIds), now);
}

/** A host is a guest of their own events, so those are among them. */
export function lockEventsOfGuest(db: Database, userId: string, now: Date): Promise<EventRow[]> {
  return lockScheduled(db, sql`(select event_id from event_guests where user_id = ${userId})`, now);
}

/** Takes the host's words off their events, and any address that they typed, often their home. */
export async function eraseHostDetails(db: Database, hostId: string): Promise<void> {
  const theirs = hostedBy([hostId]);
  await db.deleteFrom('eventAnnouncements').where('eventId', 'in', theirs).execute();
  // A reminder quotes the address, and has no actor whose deletion would remove it.
  await db
    .deleteFrom('notifications')
    .where('kind', '=', 'event_reminder')
    .where('subjectId', 'in', theirs)
    .execute();
  await db
    .updateTable('events')
    .set({ description: '', inviteCode: null })
    .where('id', 'in', theirs)
    .execute();
  await db
    .updateTable('events')
    .set({
      venueName: null,
      address: 'Address removed',
      lat: sql`round(lat::numeric, 1)`,
      lng: sql`round(lng::numeric, 1)`,
    })
    .where('id', 'in', theirs)
    .where('placeId', 'is', null)
    .execute();
}
