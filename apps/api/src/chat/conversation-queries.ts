import type { OwnerCard } from '@wagabout/contract';
import { sql, type RawBuilder } from 'kysely';
import { ownerCardOf } from '../accounts/account-queries.ts';
import type { Database } from '../platform/database/connection.ts';
import { PAGE_LIMIT } from '../platform/database/paging.ts';
import { noBlockBetween } from '../safety/block-rule.ts';
import type { MessageRow } from './message-queries.ts';

/** A conversation as one of its members sees it. */
export interface ConversationRow {
  id: string;
  userId: string;
  otherOwner: OwnerCard | null;
  isOtherInGoodStanding: boolean;
  isUnblocked: boolean;
  unreadCount: number;
  lastMessage: MessageRow | null;
  lastMessageAt: Date | null;
}

/** A condition on `conversation_members`. */
export const isUnblocked = noBlockBetween(sql.ref('user_id'), sql.ref('other_user_id'));

function conversationsOf(userId: string): RawBuilder<ConversationRow> {
  return sql`
    select conversation_id as id, user_id, unread_count, last_message_at,
      ${ownerCardOf('other_user_id')} as other_owner,
      ${isUnblocked} as is_unblocked,
      exists (select from users where id = other_user_id and suspension_reason is null)
        as is_other_in_good_standing,
      (
        select to_json(messages) from messages
        where conversation_id = conversation_members.conversation_id order by seq desc limit 1
      ) as last_message
    from conversation_members where user_id = ${userId}`;
}

export async function selectConversation(
  db: Database,
  userId: string,
  id: string,
): Promise<ConversationRow | undefined> {
  const query = sql<ConversationRow>`${conversationsOf(userId)} and conversation_id = ${id}`;
  return (await query.execute(db)).rows[0];
}

export async function selectInbox(
  db: Database,
  userId: string,
  after?: [lastMessageAt: string, id: string],
): Promise<ConversationRow[]> {
  const isOnPage = after
    ? sql`(last_message_at, conversation_id) < (${sql.join(after)})`
    : sql`last_message_at is not null`;
  const { rows } = await sql<ConversationRow>`
    ${conversationsOf(userId)} and ${isOnPage} and ${isUnblocked}
    order by last_message_at desc, conversation_id desc limit ${PAGE_LIMIT}
  `.execute(db);
  return rows;
}

export async function selectConversationId(
  db: Database,
  userId: string,
  otherUserId: string,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('conversationMembers')
    .select('conversationId')
    .where((eb) => eb.and({ userId, otherUserId }))
    .executeTakeFirst();
  return row?.conversationId;
}

export async function insertConversation(
  db: Database,
  oneId: string,
  otherId: string,
  createdAt: Date,
): Promise<string> {
  const { id } = await db
    .insertInto('conversations')
    .values({ createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('conversationMembers')
    .values([
      { conversationId: id, userId: oneId, otherUserId: otherId },
      { conversationId: id, userId: otherId, otherUserId: oneId },
    ])
    .execute();
  return id;
}
