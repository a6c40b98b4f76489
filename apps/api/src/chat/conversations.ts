import type { Conversation, Page, PageQuery } from '@wagabout/contract';
import { lockUser, selectAccount } from '../accounts/account-queries.ts';
import { ownerNotFound } from '../accounts/accounts.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { toPage } from '../platform/database/paging.ts';
import { invalid, notFound, type Refusal } from '../platform/errors.ts';
import type { Viewer } from '../platform/viewer.ts';
import { ownerUnavailable, requireNoBlock } from '../safety/block-rule.ts';
import {
  insertConversation,
  selectConversation,
  selectConversationId,
  selectInbox,
  type ConversationRow,
} from './conversation-queries.ts';
import { toMessage } from './message-view.ts';

export function conversationNotFound(): Refusal {
  return notFound('This chat isn’t available.');
}

function toConversation(row: ConversationRow): Conversation {
  const { id, userId, otherOwner, unreadCount } = row;
  return {
    id,
    memberIds: otherOwner ? [userId, otherOwner.id].toSorted() : [userId],
    otherOwner,
    canSend: row.isOtherInGoodStanding,
    lastMessage: row.lastMessage && toMessage(row.lastMessage),
    lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
    unreadCount,
  };
}

export async function getConversation(
  { db }: Context,
  viewer: Pick<Viewer, 'id'>,
  id: string,
): Promise<Conversation> {
  const row = await selectConversation(db, viewer.id, id);
  if (!row) throw conversationNotFound();
  if (!row.isUnblocked) throw ownerUnavailable();
  return toConversation(row);
}

export async function listConversations(
  { db }: Context,
  viewer: Viewer,
  { cursor }: PageQuery,
): Promise<Page<Conversation>> {
  const rows = await selectInbox(db, viewer.id, cursor);
  return toPage(rows, toConversation, ({ lastMessageAt, id }) => [lastMessageAt, id]);
}

function startConversation(context: Context, viewer: Viewer, otherId: string): Promise<string> {
  return inTransaction(context, async ({ db, clock, rateLimiter }) => {
    // Both owners may tap Message at once. Locked in one order, they take turns.
    for (const userId of [viewer.id, otherId].toSorted()) await lockUser(db, userId);
    const startedMeanwhile = await selectConversationId(db, viewer.id, otherId);
    if (startedMeanwhile) return startedMeanwhile;

    const other = await selectAccount(db, otherId);
    if (!other) throw ownerNotFound();
    if (other.suspensionReason !== null) throw ownerUnavailable();
    await requireNoBlock(db, viewer.id, otherId);
    await rateLimiter.count('conversations', viewer.id);
    return insertConversation(db, viewer.id, otherId, clock.now());
  });
}

export async function openConversation(
  context: Context,
  viewer: Viewer,
  otherId: string,
): Promise<Conversation> {
  if (otherId === viewer.id) throw invalid({ userId: 'You can’t message yourself.' });
  const id =
    (await selectConversationId(context.db, viewer.id, otherId)) ??
    (await startConversation(context, viewer, otherId));
  return getConversation(context, viewer, id);
}
