import { sql } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import { isUnblocked } from './conversation-queries.ts';

export function sumUnread(db: Database, userId: string): Promise<{ count: number }> {
  return db
    .selectFrom('conversationMembers')
    .select(sql<number>`coalesce(sum(unread_count), 0)`.as('count'))
    .where('userId', '=', userId)
    .where('unreadCount', '>', sql.lit(0))
    .where(isUnblocked)
    .executeTakeFirstOrThrow();
}

/** Resolves to how many are still unread, or to undefined when they had already read that far. */
export async function advanceReadMark(
  db: Database,
  conversationId: string,
  userId: string,
  seq: number,
): Promise<number | undefined> {
  // The lock waits out a send, whose message the count would otherwise miss.
  const { lastSeq } = await db
    .selectFrom('conversations')
    .select('lastSeq')
    .where('id', '=', conversationId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const readSeq = Math.min(seq, lastSeq);
  const unreadCount = sql<number>`(
    select count(*) from messages
    where conversation_id = ${conversationId} and seq > ${readSeq}
      and sender_id is distinct from ${userId}
  )`;
  const row = await db
    .updateTable('conversationMembers')
    .set({ readSeq, unreadCount })
    .where((eb) => eb.and({ conversationId, userId }))
    .where('readSeq', '<', readSeq)
    .returning('unreadCount')
    .executeTakeFirst();
  return row?.unreadCount;
}

export async function deleteMessageNotification(
  db: Database,
  conversationId: string,
  recipientId: string,
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('kind', '=', 'message')
    .where('subjectId', '=', conversationId)
    .where('actorId', '<>', recipientId)
    .execute();
}
