import { z } from 'zod';
import { ownerCardSchema } from './accounts.ts';
import type { Endpoints } from './endpoint.ts';
import { errorBodySchema } from './errors.ts';
import { idParamsSchema, idSchema, instantSchema, pageOf, pageQuerySchema } from './fields.ts';
import { photoKeySchema } from './photos.ts';
import { paragraph, required } from './text.ts';

export const CHAT_LIMITS = { text: 2000, messagesPerPage: 50 } as const;

export const messageTextSchema = required(paragraph(CHAT_LIMITS.text), 'Write a message first.');

/** The `data` of `message.send`. */
export const outgoingMessageSchema = z
  .object({
    conversationId: idSchema,
    text: messageTextSchema.nullish(),
    imageKey: photoKeySchema.nullish(),
    /** Made on the phone. Sending it again gives the message that is already stored. */
    clientId: idSchema.optional(),
  })
  .refine(({ text, imageKey }) => !text !== !imageKey, {
    path: ['text'],
    error: 'Send either text or a photo.',
  });
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

export const messageSchema = z.object({
  id: idSchema,
  /** Runs 1, 2, 3… in each conversation, with no gaps. */
  seq: z.int(),
  conversationId: idSchema,
  /** Null once the sender has deleted their account. */
  senderId: idSchema.nullable(),
  text: z.string().nullable(),
  /** When the text is null too, this was a photo that went with its sender's account. */
  imageKey: photoKeySchema.nullable(),
  clientId: idSchema,
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const messageRejectionSchema = errorBodySchema.extend({
  clientId: z.string().nullable(),
  /** Given with the code `too_fast`. */
  retryAfterSeconds: z.int().optional(),
});

const conversationSchema = z
  .object({
    id: idSchema,
    memberIds: z.array(idSchema),
    /** Null once they have deleted their account. */
    otherOwner: ownerCardSchema.nullable(),
    canSend: z.boolean(),
    lastMessage: messageSchema.nullable(),
    lastMessageAt: instantSchema.nullable(),
    unreadCount: z.int(),
  })
  .meta({ title: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;

const seqSchema = z.int32('Give a message’s number.').min(0);
const seqQuerySchema = z.coerce.number<number>('Give a message’s number.').pipe(seqSchema);

/** The messages between two numbers, neither included. */
export const messageRangeSchema = z.object({
  after: seqQuerySchema.optional(),
  before: seqQuerySchema.optional(),
});
export type MessageRange = z.infer<typeof messageRangeSchema>;

export const chatEndpoints = {
  open: {
    summary: 'Gives the caller’s one conversation with an owner, starting it if there is none.',
    method: 'POST',
    path: '/conversations',
    access: 'owner',
    body: z.object({ userId: idSchema }),
    response: conversationSchema,
  },
  list: {
    summary: 'Lists the caller’s conversations that have a message, latest first.',
    method: 'GET',
    path: '/conversations',
    access: 'owner',
    query: pageQuerySchema,
    response: pageOf(conversationSchema),
  },
  unread: {
    summary: 'Counts the caller’s unread messages.',
    method: 'GET',
    path: '/conversations/unread',
    access: 'owner',
    response: z.object({ count: z.int() }),
  },
  get: {
    summary: 'Gives one of the caller’s conversations.',
    method: 'GET',
    path: '/conversations/:id',
    access: 'owner',
    params: idParamsSchema,
    response: conversationSchema,
  },
  messages: {
    summary: 'Pages forward from `after`, or else back from `before` or the end. Oldest is first.',
    method: 'GET',
    path: '/conversations/:id/messages',
    access: 'owner',
    params: idParamsSchema,
    query: messageRangeSchema.extend(pageQuerySchema.shape),
    response: pageOf(messageSchema),
  },
  markRead: {
    summary: 'Marks a conversation read up to a message, on all of the caller’s phones.',
    method: 'PUT',
    path: '/conversations/:id/read',
    access: 'owner',
    params: idParamsSchema,
    body: z.object({ seq: seqSchema }),
  },
} satisfies Endpoints;
