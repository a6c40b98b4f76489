import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../platform/database/connection.ts';

/** Deletions take turns, since two friends leaving at once would each wait for the other's rows. */
export async function lockDeletions(db: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('account deletions'))`.execute(db);
}

/** The owner's id, and the id of each record that goes with their account. */
function recordsOf(userId: string): RawBuilder<string> {
  return sql`any(array(
    select ${userId}::uuid
    union all select id from dogs where owner_id = ${userId}
    union all select id from reports where reporter_id = ${userId}
    union all select id from tickets where user_id = ${userId}
  ))`;
}

export async function deleteFlagsAboutOwner(db: Database, userId: string): Promise<void> {
  const hosted = db
    .selectFrom('events')
    .select('id')
    .where('hostId', '=', userId)
    .where('partnerId', 'is', null);
  await db.deleteFrom('flags').where('targetId', '=', recordsOf(userId)).execute();
  await db.deleteFrom('flags').where('targetId', 'in', hosted).execute();
}

/** Also deletes those that only this owner received, since their text may name the owner. */
export async function deleteNotificationsAboutOwner(db: Database, userId: string): Promise<void> {
  const theirsAlone = sql<string>`(
    select notification_id from notification_recipients as theirs
    where user_id = ${userId} and not exists (
      select from notification_recipients
      where notification_id = theirs.notification_id and user_id <> ${userId}
    )
  )`;
  await db.deleteFrom('notifications').where('subjectId', '=', recordsOf(userId)).execute();
  await db.deleteFrom('notifications').where('id', 'in', theirsAlone).execute();
}

export async function detachImagesSentBy(db: Database, userId: string): Promise<void> {
  await db
    .updateTable('messages')
    .set({ imageKey: null })
    .where('senderId', '=', userId)
    .where('imageKey', 'is not', null)
    .execute();
}

export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
