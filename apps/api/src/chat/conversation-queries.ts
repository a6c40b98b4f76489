import type { OwnerCard } from '@wagabout/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { ownerCardOf } from '../accounts/account-queries.ts';
import type { Database } from '../platform/database/connection.ts';
import { newestFirst } from '../platform/database/newest-first.ts';
import type { DB } from '../platform/database/tables.ts';
import { noBlockBetween } from '../safety/block-queries.ts';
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

const isOtherInGoodStanding = sql<boolean>`exists (
  select from users where id = other_user_id and suspension_reason is null
)`;

const lastMessage = sql<MessageRow | null>`(
  select to_json(messages) from messages
  where conversation_id = conversation_members.conversation_id order by seq desc limit 1
)`;

function conversationsOf(
  db: Database,
  userId: string,
): SelectQueryBuilder<DB, 'conversationMembers', ConversationRow> {
  return db
    .selectFrom('conversationMembers')
    .select(['conversationId as id', 'userId', 'unreadCount', 'lastMessageAt'])
    .select([
      ownerCardOf('otherUserId').as('otherOwner'),
      isUnblocked.as('isUnblocked'),
      isOtherInGoodStanding.as('isOtherInGoodStanding'),
      lastMessage.as('lastMessage'),
    ])
    .where('userId', '=', userId);
}

export function selectConversation(
  db: Database,
  userId: string,
  id: string,
): Promise<ConversationRow | undefined> {
  return conversationsOf(db, userId).where('conversationId', '=', id).executeTakeFirst();
}

export function selectInbox(
  db: Database,
  userId: string,
  cursor: string | undefined,
): Promise<ConversationRow[]> {
  const inbox = conversationsOf(db, userId)
    .where('lastMessageAt', 'is not', null)
    .where(isUnblocked);
  return newestFirst(inbox, ['lastMessageAt', 'conversationId'], cursor).execute();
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
