import { inTransaction, type Context } from '../platform/context.ts';
import { emit } from '../platform/sockets/broadcast.ts';
import type { Viewer } from '../platform/viewer.ts';
import { getConversation } from './conversations.ts';
import { advanceReadMark, deleteMessageNotification, sumUnread } from './unread-queries.ts';

export function countUnread({ db }: Context, viewer: Viewer): Promise<{ count: number }> {
  return sumUnread(db, viewer.id);
}

export async function markRead(
  context: Context,
  viewer: Viewer,
  conversationId: string,
  seq: number,
): Promise<void> {
  await getConversation(context, viewer, conversationId);
  await inTransaction(context, async ({ db }) => {
    const stillUnread = await advanceReadMark(db, conversationId, viewer.id, seq);
    if (stillUnread === undefined) return;
    if (stillUnread === 0) await deleteMessageNotification(db, conversationId, viewer.id);
    await emit(db, [viewer.id], { type: 'conversation.read', data: { conversationId } });
  });
}
