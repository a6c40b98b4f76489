import { z } from 'zod';
import { ownerCardSchema } from './accounts.ts';
import type { Endpoints } from './endpoint.ts';
import { inviteeIdsSchema } from './event-fields.ts';
import { eventSchema } from './events.ts';
import { idParamsSchema, idSchema, pageOf, pageQuerySchema } from './fields.ts';
import { line } from './text.ts';

const inviteesQuerySchema = pageQuerySchema.extend({
  /** Part of an owner's name, or of their dog's. */
  q: line(100).default(''),
  /** Leaves out those who are already guests of this event. */
  eventId: idSchema.optional(),
});
export type InviteesQuery = z.infer<typeof inviteesQuerySchema>;

export const inviteCodeSchema = line(100);

export const invitationEndpoints = {
  candidates: {
    summary: 'Lists the owners whom the caller has chatted with or wagged, by name.',
    method: 'GET',
    path: '/invitees',
    access: 'owner',
    query: inviteesQuerySchema,
    response: pageOf(ownerCardSchema),
  },
  invite: {
    summary: 'Invites more owners. Those who are already guests stay as they are.',
    method: 'POST',
    path: '/events/:id/invitations',
    access: 'owner',
    rateLimit: 'posts',
    params: idParamsSchema,
    body: z.object({ inviteeIds: inviteeIdsSchema }),
    response: eventSchema,
  },
  makeLink: {
    summary: 'Gives the host the link to share, making a private event’s if it has none.',
    method: 'POST',
    path: '/events/:id/invite-link',
    access: 'owner',
    params: idParamsSchema,
    response: z.object({ url: z.string() }),
  },
  revokeLink: {
    summary: 'Stops a private event’s invite link from working. Its guests stay.',
    method: 'DELETE',
    path: '/events/:id/invite-link',
    access: 'owner',
    params: idParamsSchema,
  },
  acceptLink: {
    summary: 'Makes the caller an invitee of the event behind an invite link.',
    method: 'POST',
    path: '/invite-links/:code/accept',
    access: 'owner',
    rateLimit: 'posts',
    params: z.object({ code: inviteCodeSchema }),
    response: eventSchema,
  },
} satisfies Endpoints;
