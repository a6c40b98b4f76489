import type { PageQuery } from '@wagabout/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import { isAnyOf } from '../platform/database/expressions.ts';
import { newestFirst } from '../platform/database/newest-first.ts';
import type { DB } from '../platform/database/tables.ts';
import { noBlockBetween } from '../safety/block-queries.ts';
import { KIND_THAT_CROSSES_BLOCKS, type NotificationRow } from './notification-queries.ts';

/** The two lists that an owner's notifications are read through. */
const LISTS = {
  activity: sql<boolean>`kind <> 'message'`,
  unshown: sql<boolean>`read_at is null and shown_at is null`,
};
export type ListName = keyof typeof LISTS;

export interface Stretch extends PageQuery {
  since?: Date;
  pageSize: number;
}

/** An event's reminder has no actor, yet it is still news of that event's host. */
const ownerBehindIt = sql<string | null>`coalesce(actor_id, (
  select host_id from events
  where subject_type = 'event' and events.id = subject_id and partner_id is null
))`;

function receivedBy(
  db: Database,
  userId: string,
  list: ListName,
): SelectQueryBuilder<DB, 'notificationRecipients' | 'notifications', object> {
  return db
    .selectFrom('notificationRecipients')
    .innerJoin('notifications', 'id', 'notificationId')
    .where('userId', '=', userId)
    .where(LISTS[list])
    .where((eb) =>
      eb('kind', '=', KIND_THAT_CROSSES_BLOCKS).or(noBlockBetween(userId, ownerBehindIt)),
    );
}

export function selectReceived(
  db: Database,
  userId: string,
  list: ListName,
  { since, cursor, pageSize }: Stretch,
): Promise<(NotificationRow & { readAt: Date | null })[]> {
  let received = receivedBy(db, userId, list).selectAll('notifications').select('readAt');
  if (since) received = received.where('notificationRecipients.createdAt', '>=', since);
  return newestFirst(
    received,
    ['notificationRecipients.createdAt', 'notificationId'],
    cursor,
    pageSize,
  ).execute();
}

export function selectUnreadCount(db: Database, userId: string): Promise<{ count: number }> {
  return receivedBy(db, userId, 'activity')
    .select(sql<number>`count(*)::int`.as('count'))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

export async function updateReadThrough(
  db: Database,
  userId: string,
  through: Date,
  readAt: Date,
): Promise<void> {
  await db
    .updateTable('notificationRecipients')
    .from('notifications')
    .set({ readAt })
    .whereRef('id', '=', 'notificationId')
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where('notificationRecipients.createdAt', '<=', through)
    .where(LISTS.activity)
    .execute();
}

export async function updateShown(
  db: Database,
  userId: string,
  ids: string[],
  shownAt: Date,
): Promise<void> {
  await db
    .updateTable('notificationRecipients')
    .set({ shownAt })
    .where('userId', '=', userId)
    .where(isAnyOf('notificationId', ids))
    .where('shownAt', 'is', null)
    .execute();
}
