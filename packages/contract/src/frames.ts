import { z } from 'zod';
import { messageRejectionSchema, messageSchema, outgoingMessageSchema } from './chat.ts';
import { errorBodySchema } from './errors.ts';
import { idSchema } from './fields.ts';
import { notificationSchema } from './notifications.ts';

export const SOCKET_PATH = '/ws';

/** The close code that, like a 401, tells the phone its session is over. */
export const SESSION_ENDED_CLOSE_CODE = 4401;

/** The `data` of each frame that the server sends, by `type`. */
export const serverFrameSchemas = {
  pong: z.object({}),
  /** The answer to a frame that could not be read. */
  error: errorBodySchema,
  'message.new': messageSchema,
  'message.rejected': messageRejectionSchema,
  /** The owner has read it, perhaps on another of their phones. */
  'conversation.read': z.object({ conversationId: idSchema }),
  'notification.new': notificationSchema,
  /** The owner read their Activity, perhaps on another phone. */
  'activity.read': z.object({}),
  /** `dogId` and `ownerId` are the other side's. */
  'wag.mutual': z.object({ dogId: idSchema, ownerId: idSchema }),
  'event.updated': z.object({ eventId: idSchema }),
};

export type ServerFrameType = keyof typeof serverFrameSchemas;
export type ServerFrameData<Type extends ServerFrameType> = z.infer<
  (typeof serverFrameSchemas)[Type]
>;
export type ServerFrame = {
  [Type in ServerFrameType]: { type: Type; data: ServerFrameData<Type> };
}[ServerFrameType];

/** The `data` of each frame that the phone sends, by `type`. */
export const phoneFrameSchemas = {
  ping: z.object({}),
  'message.send': outgoingMessageSchema,
};

export type PhoneFrameType = keyof typeof phoneFrameSchemas;
export type PhoneFrame = {
  [Type in PhoneFrameType]: { type: Type; data: z.input<(typeof phoneFrameSchemas)[Type]> };
}[PhoneFrameType];
