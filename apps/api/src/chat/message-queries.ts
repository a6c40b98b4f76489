import type { Message, MessageRange } from '@wagabout/contract';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import type { Messages } from '../platform/database/tables.ts';
import { noBlockBetween } from '../safety/block-queries.ts';

/** The time is text when the row came nested in JSON. */
export type MessageRow = Omit<Selectable<Messages>, 'createdAt'> & { createdAt: Date | string };

interface Turn {
  lastSeq: number;
  senderName: string;
  recipientId: string;
}

/**
 * Makes a conversation's sends take turns, and keeps both accounts from being deleted meanwhile.
 * Gives nothing when this sender may not write here.
 */
export function lockForSending(
  db: Database,
  conversationId: string,
  senderId: string,
): Promise<Turn | undefined> {
  return db
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .innerJoin('users as sender', 'sender.id', 'userId')
    .innerJoin('users as recipient', 'recipient.id', 'otherUserId')
    .select(['lastSeq', 'sender.displayName as senderName', 'recipient.id as recipientId'])
    .where((eb) => eb.and({ conversationId, userId: senderId }))
    .where('sender.suspensionReason', 'is', null)
    .where('recipient.suspensionReason', 'is', null)
    .where((eb) => noBlockBetween(senderId, eb.ref('otherUserId')))
    .forNoKeyUpdate('conversations')
    .forKeyShare(['sender', 'recipient'])
    .executeTakeFirst();
}

/**
 * Stores and announces the message, updates both Inboxes and drops the notification of the
 * sender's previous one. False, with nothing changed, when its `clientId` is already stored.
 */
export async function appendMessage(
  db: Database,
  message: Message,
  announcement: RawBuilder<unknown>,
): Promise<boolean> {
  const { id, conversationId, seq, senderId, clientId, text, imageKey, createdAt } = message;
  const { numAffectedRows } = await sql`
    with stored as (
      insert into messages
        (id, conversation_id, seq, sender_id, client_id, text, image_key, created_at)
      values (${sql.join([id, conversationId, seq, senderId, clientId, text, imageKey, createdAt])})
      on conflict (sender_id, conversation_id, client_id) do nothing
      returning conversation_id, seq, sender_id, created_at
    ), inboxes as (
      update conversation_members as member
      set last_message_at = stored.created_at,
        unread_count = unread_count + (user_id <> sender_id)::integer
      from stored where member.conversation_id = stored.conversation_id
    ), superseded as (
      delete from notifications using stored
      where kind = 'message' and subject_id = conversation_id and actor_id = sender_id
    )
    update conversations set last_seq = seq from stored where id = conversation_id
    returning ${announcement}
  `.execute(db);
  return numAffectedRows === 1n;
}

type MessageKey = { conversationId: string } & (
  { seq: number } | { senderId: string; clientId: string }
);

export function selectMessage(db: Database, key: MessageKey): Promise<MessageRow | undefined> {
  return db
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

export function selectMessages(
  db: Database,
  conversationId: string,
  { after = 0, before }: MessageRange,
  { direction, limit }: { direction: 'asc' | 'desc'; limit: number },
): Promise<MessageRow[]> {
  const messages = db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('seq', '>', after)
    .orderBy('seq', direction)
    .limit(limit);
  return (before === undefined ? messages : messages.where('seq', '<', before)).execute();
}
