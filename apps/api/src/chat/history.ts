import { CHAT_LIMITS, messageRangeSchema } from '@wagabout/contract';
import type { Message, MessageRange, Page, PageQuery } from '@wagabout/contract';
import type { Context } from '../platform/context.ts';
import { readCursor, toPage } from '../platform/database/paging.ts';
import type { Viewer } from '../platform/viewer.ts';
import { getConversation } from './conversations.ts';
import { selectMessages } from './message-queries.ts';
import { toMessage } from './message-view.ts';

/** A page is oldest first whichever way it was reached, and its cursor goes on the same way. */
export async function listMessages(
  context: Context,
  viewer: Viewer,
  conversationId: string,
  { cursor, ...asked }: MessageRange & PageQuery,
): Promise<Page<Message>> {
  await getConversation(context, viewer, conversationId);
  const range = readCursor(messageRangeSchema, cursor) ?? asked;
  const goesForward = range.after !== undefined;

  const rows = await selectMessages(context.db, conversationId, range, {
    direction: goesForward ? 'asc' : 'desc',
    limit: CHAT_LIMITS.messagesPerPage + 1,
  });
  const page = toPage(
    rows,
    toMessage,
    ({ seq }) => (goesForward ? { ...range, after: seq } : { before: seq }),
    CHAT_LIMITS.messagesPerPage,
  );
  return goesForward ? page : { ...page, items: page.items.toReversed() };
}
