import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import { idSchema, instantSchema, pageOf, pageQuerySchema } from './fields.ts';

const staffActionKindSchema = z.enum([
  'place_verified',
  'place_edited',
  'place_removed',
  'edit_accepted',
  'edit_declined',
  'dog_removed',
  'event_removed',
  'report_removed',
  'flags_dismissed',
  'owner_warned',
  'owner_suspended',
  'owner_reinstated',
  'event_published',
  'event_edited',
  'event_cancelled',
  'event_announced',
  'guests_changed',
  'partner_edited',
  'offer_added',
  'offer_edited',
  'offer_deleted',
  'ticket_answered',
  'ticket_closed',
]);
export type StaffActionKind = z.infer<typeof staffActionKindSchema>;

/** A name is null once its account is deleted. The title and reason go with the owner's. */
const staffActionSchema = z.object({
  id: idSchema,
  kind: staffActionKindSchema,
  actorName: z.string().nullable(),
  /** The organization that the actor worked for at the time. */
  partnerName: z.string(),
  /** The owner whom it concerned, if any. */
  ownerName: z.string().nullable(),
  /** What the place, dog, event or offer was called. */
  title: z.string().nullable(),
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type StaffAction = z.infer<typeof staffActionSchema>;

export const staffActionEndpoints = {
  list: {
    summary: 'Lists what staff have done, with who and when, newest first.',
    method: 'GET',
    path: '/staff/actions',
    access: 'operator',
    query: pageQuerySchema,
    response: pageOf(staffActionSchema),
  },
} satisfies Endpoints;
