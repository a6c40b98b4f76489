import { z } from 'zod';
import { ownerCardSchema } from './accounts.ts';
import type { Endpoints } from './endpoint.ts';
import { idSchema, instantSchema, pageOf, pageQuerySchema } from './fields.ts';
import { paragraph, required } from './text.ts';

/** `messages` is how many of a chat's last messages go with a flag. */
export const FLAG_LIMITS = { reason: 1000, messages: 20 } as const;

export const flagTargetTypeSchema = z.enum(['dog', 'place', 'event', 'report', 'user']);
export type FlagTargetType = z.infer<typeof flagTargetTypeSchema>;

const flagFieldsSchema = z.object({
  targetType: flagTargetTypeSchema,
  targetId: idSchema,
  reason: required(paragraph(FLAG_LIMITS.reason), 'Say what is wrong.'),
  /** The caller's chat with the flagged owner. Staff can then read its last messages. */
  conversationId: idSchema.optional(),
});
export type FlagFields = z.infer<typeof flagFieldsSchema>;

const flagSchema = z.object({
  id: idSchema,
  targetType: flagTargetTypeSchema,
  targetId: idSchema,
  reporterId: idSchema.nullable(),
  reason: z.string(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: instantSchema,
});
export type Flag = z.infer<typeof flagSchema>;

const blockedOwnerSchema = ownerCardSchema.extend({
  /** The caller's chat with them, to send with a flag. Null unless it has messages. */
  conversationId: idSchema.nullable(),
});
export type BlockedOwner = z.infer<typeof blockedOwnerSchema>;

const userIdParamsSchema = z.object({ userId: idSchema });

export const safetyEndpoints = {
  blocked: {
    summary: 'Lists the owners whom the caller has blocked, latest first.',
    method: 'GET',
    path: '/me/blocks',
    access: 'owner',
    query: pageQuerySchema,
    response: pageOf(blockedOwnerSchema),
  },
  block: {
    summary: 'Hides the caller and this owner from each other. The owner is not told.',
    method: 'PUT',
    path: '/me/blocks/:userId',
    access: 'owner',
    params: userIdParamsSchema,
  },
  unblock: {
    summary: 'Lifts the caller’s block. One that the other owner made stays.',
    method: 'DELETE',
    path: '/me/blocks/:userId',
    access: 'owner',
    params: userIdParamsSchema,
  },
  flag: {
    summary: 'Flags something for staff. Flagging it again adds to the caller’s open flag.',
    method: 'POST',
    path: '/flags',
    access: 'owner',
    rateLimit: 'flags',
    body: flagFieldsSchema,
    response: flagSchema,
    status: 201,
  },
} satisfies Endpoints;
