import type { Message } from '@wagabout/contract';
import type { Broadcast } from '../platform/sockets/broadcast.ts';
import { selectMessage } from './message-queries.ts';
import { toMessage } from './message-view.ts';

/** Leaves room for the rest of the news within a broadcast's 8,000 bytes. */
const MAX_ENCLOSED_BYTES = 7000;

interface MessageNews {
  conversationId: string;
  seq: number;
  memberIds: string[];
  /** The message itself when it fits, which spares each process a query. */
  enclosed?: Message;
}

export function newsOf(message: Message, memberIds: string[]): MessageNews {
  const { conversationId, seq } = message;
  const fits = Buffer.byteLength(JSON.stringify(message)) <= MAX_ENCLOSED_BYTES;
  return { conversationId, seq, memberIds, enclosed: fits ? message : undefined };
}

export const messageBroadcast: Broadcast<MessageNews> = {
  name: 'message',
  orderKey: ({ conversationId }) => conversationId,
  async deliver({ db }, sockets, { conversationId, seq, memberIds, enclosed }) {
    if (!memberIds.some((userId) => sockets.has(userId))) return;
    const row = enclosed ?? (await selectMessage(db, { conversationId, seq }));
    if (row) sockets.send(memberIds, { type: 'message.new', data: toMessage(row) });
  },
};
