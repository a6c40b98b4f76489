import { randomUUID } from 'node:crypto';
import { outgoingMessageSchema, shorten } from '@wagabout/contract';
import type { Message, OutgoingMessage } from '@wagabout/contract';
import { z } from 'zod';
import { notify } from '../notifications/notify.ts';
import { requireOwnPhotos } from '../photos/photos.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { Refusal, parseOrRefuse } from '../platform/errors.ts';
import { publishing } from '../platform/sockets/broadcast.ts';
import type { SocketAction } from '../platform/sockets/socket-action.ts';
import { ownerUnavailable } from '../safety/block-rule.ts';
import { getConversation } from './conversations.ts';
import { messageBroadcast, newsOf } from './delivery.ts';
import { appendMessage, lockForSending, selectMessage } from './message-queries.ts';
import { toMessage } from './message-view.ts';

const PREVIEW_LENGTH = 140;

/** False when nothing was stored: the sender may not write here, or has sent this already. */
function store(context: Context, senderId: string, outgoing: OutgoingMessage): Promise<boolean> {
  const { conversationId, clientId = randomUUID(), text = null, imageKey = null } = outgoing;

  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    const turn = await lockForSending(db, conversationId, senderId);
    if (!turn) return false;
    if (imageKey) await requireOwnPhotos(db, senderId, [imageKey], 'imageKey');

    const message: Message = {
      id: randomUUID(),
      seq: turn.lastSeq + 1,
      conversationId,
      senderId,
      text,
      imageKey,
      clientId,
      createdAt: clock.now().toISOString(),
    };
    const news = newsOf(message, [senderId, turn.recipientId]);
    if (!(await appendMessage(db, message, publishing(messageBroadcast, news)))) return false;

    await notify(context, {
      to: [turn.recipientId],
      kind: 'message',
      title: turn.senderName,
      body: text === null ? 'Sent you a photo' : shorten(text, PREVIEW_LENGTH),
      subject: { type: 'conversation', id: conversationId },
      actorId: senderId,
    });
    return true;
  });
}

/** Sends a message to both members. A repeat goes to nobody, and resolves to the original. */
export async function sendMessage(
  context: Context,
  senderId: string,
  outgoing: OutgoingMessage,
): Promise<Message | undefined> {
  if (await store(context, senderId, outgoing)) return undefined;

  const { conversationId, clientId } = outgoing;
  const original =
    clientId && (await selectMessage(context.db, { conversationId, senderId, clientId }));
  if (original) return toMessage(original);

  await getConversation(context, { id: senderId }, conversationId);
  throw ownerUnavailable();
}

/** Even a send that cannot be read is refused by its id, so that its text finds its way back. */
const namedSendSchema = z.object({ clientId: z.string().max(100) });

export const sendMessageAction: SocketAction = {
  type: 'message.send',
  async run({ context, userId, data, reply }) {
    try {
      await context.rateLimiter.count('messages', userId);
      const outgoing = parseOrRefuse(outgoingMessageSchema, data, 'data');
      const original = await sendMessage(context, userId, outgoing);
      if (original) reply({ type: 'message.new', data: original });
    } catch (error) {
      // After a fault the message may yet be stored, so the phone is left to retry with its id.
      if (!(error instanceof Refusal)) throw error;
      const { body, retryAfterSeconds } = error;
      const clientId = namedSendSchema.safeParse(data).data?.clientId ?? null;
      reply({ type: 'message.rejected', data: { ...body, clientId, retryAfterSeconds } });
    }
  },
};
