import { z } from 'zod';
import { ownerCardSchema } from './accounts.ts';
import type { Endpoints } from './endpoint.ts';
import { idParamsSchema, idSchema, instantSchema, pageOf, pageQuerySchema } from './fields.ts';
import { photoKeySchema } from './photos.ts';
import { flagTargetTypeSchema } from './safety.ts';
import { paragraph, required } from './text.ts';

/** A count stops at `count`, and a flagged item carries no more than `flags` of its flags. */
export const MODERATION_LIMITS = { reason: 500, count: 100, flags: 20 } as const;

const waitingCountsSchema = z.object({
  /** Pending places that owners added. */
  pendingPlaces: z.int(),
  /** Pending places that came from a file. */
  importedPlaces: z.int(),
  suggestedEdits: z.int(),
  flagged: z.int(),
  openTickets: z.int(),
});
export type WaitingCounts = z.infer<typeof waitingCountsSchema>;

const reportedMessageSchema = z.object({
  id: idSchema,
  senderName: z.string().nullable(),
  text: z.string().nullable(),
  imageKey: photoKeySchema.nullable(),
});

const queuedFlagSchema = z.object({
  id: idSchema,
  reason: z.string(),
  reporterName: z.string().nullable(),
  messages: z.array(reportedMessageSchema),
  createdAt: instantSchema,
});
export type QueuedFlag = z.infer<typeof queuedFlagSchema>;

const flagTargetSchema = z
  .object({ targetType: flagTargetTypeSchema, id: idSchema })
  .meta({ title: 'FlagTarget' });
export type FlagTarget = z.infer<typeof flagTargetSchema>;

/** It carries the content itself, since staff cannot open a private event or a hidden dog. */
const flaggedItemSchema = flagTargetSchema.extend({
  title: z.string(),
  /** A dog's breed, a place's or event's address, or a report's contact text. */
  detail: z.string().nullable(),
  /** The bio, policy or description. An event's also has its link and latest announcements. */
  text: z.string(),
  photoKeys: z.array(photoKeySchema),
  /** Null for an official event, an imported place, and once the author's account is deleted. */
  author: ownerCardSchema.nullable(),
  partnerName: z.string().nullable(),
  isPrivate: z.boolean(),
  /** Owners cannot find it at present, as with a place that has three flags. */
  isHidden: z.boolean(),
  flags: z.array(queuedFlagSchema),
  flagCount: z.int(),
  lastFlaggedAt: instantSchema,
  canDismiss: z.boolean(),
  /** Null when the caller may uphold the flags. */
  whyNotUphold: z.string().nullable(),
  canSuspend: z.boolean(),
});
export type FlaggedItem = z.infer<typeof flaggedItemSchema>;

export const rulingSchema = z.object({
  reason: required(paragraph(MODERATION_LIMITS.reason), 'Give a reason.'),
  /** Also suspends the author, which only operator staff may do. */
  suspend: z.boolean().optional(),
});
export type Ruling = z.infer<typeof rulingSchema>;

const reasonSchema = rulingSchema.pick({ reason: true });

const placeRemovalSchema = reasonSchema.extend({
  /** The status that the caller saw, so that they cannot undo a colleague's Verify unawares. */
  status: z.enum(['pending', 'verified']).default('pending'),
});
export type PlaceRemoval = z.infer<typeof placeRemovalSchema>;

const suspendedOwnerSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  reason: z.string(),
  suspendedAt: instantSchema,
});
export type SuspendedOwner = z.infer<typeof suspendedOwnerSchema>;

export const moderationEndpoints = {
  counts: {
    summary: `Counts what waits for the caller. Each count stops at ${MODERATION_LIMITS.count}.`,
    method: 'GET',
    path: '/staff/counts',
    access: 'staff',
    response: waitingCountsSchema,
  },
  flagged: {
    summary: 'Lists the flagged items that the caller may rule on, oldest first.',
    method: 'GET',
    path: '/staff/flags',
    access: 'staff',
    query: pageQuerySchema,
    response: pageOf(flaggedItemSchema),
  },
  dismiss: {
    summary:
      'Dismisses an item’s flags, up to `through`. Answers 409 `settled` when a colleague was first.',
    method: 'POST',
    path: '/staff/flags/:targetType/:id/dismiss',
    access: 'staff',
    params: flagTargetSchema,
    body: z.object({ through: instantSchema.optional() }),
  },
  uphold: {
    summary:
      'Removes a flagged item, or warns a flagged owner, and tells the author why. Answers 409 `settled` when a colleague was first.',
    method: 'POST',
    path: '/staff/flags/:targetType/:id/uphold',
    access: 'staff',
    params: flagTargetSchema,
    body: rulingSchema,
  },
  removePlace: {
    summary:
      'Removes a place and tells its author why. Answers 409 `settled` when it no longer has that `status`.',
    method: 'POST',
    path: '/staff/places/:id/remove',
    access: 'staff',
    params: idParamsSchema,
    body: placeRemovalSchema,
  },
} satisfies Endpoints;

export const suspensionEndpoints = {
  list: {
    summary: 'Lists suspended owners, latest first.',
    method: 'GET',
    path: '/staff/suspensions',
    access: 'operator',
    query: pageQuerySchema,
    response: pageOf(suspendedOwnerSchema),
  },
  suspend: {
    summary: 'Suspends an owner, closes their sockets, and hides their dogs, events and reports.',
    method: 'POST',
    path: '/staff/users/:id/suspend',
    access: 'operator',
    params: idParamsSchema,
    body: reasonSchema,
  },
  reinstate: {
    summary: 'Lifts a suspension. The owner’s dogs, events and reports return.',
    method: 'POST',
    path: '/staff/users/:id/reinstate',
    access: 'operator',
    params: idParamsSchema,
  },
} satisfies Endpoints;
