import { z } from 'zod';
import { dogCardSchema } from './accounts.ts';
import { DOG_LIMITS } from './dogs.ts';
import type { Endpoints } from './endpoint.ts';
import { eventSchema, guestResponseSchema } from './events.ts';
import { idParamsSchema, idSchema, pageOf, pageQuerySchema } from './fields.ts';
import { line } from './text.ts';

const rsvpSchema = z.object({
  /** `waitlisted` joins the line for a full event, or takes a seat if one has just come free. */
  response: guestResponseSchema.exclude(['pending'], 'Answer going, maybe or no.'),
  /** Left out, it keeps the earlier choice, which starts as all of the owner's visible dogs. */
  dogIds: z.array(idSchema).max(DOG_LIMITS.perOwner).optional(),
});
export type Rsvp = z.infer<typeof rsvpSchema>;

const guestSchema = z
  .object({
    /** The owner's id. */
    id: idSchema,
    displayName: z.string(),
    isHost: z.boolean(),
    response: guestResponseSchema,
    /** The visible dogs that they are bringing. */
    dogs: z.array(dogCardSchema),
    /** Always false to someone who cannot manage the event. */
    checkedIn: z.boolean(),
  })
  .meta({ title: 'Guest' });
export type Guest = z.infer<typeof guestSchema>;

const guestsQuerySchema = pageQuerySchema.extend({
  /** Part of a guest's name, or of their dog's. */
  q: line(100).default(''),
  response: guestResponseSchema.optional(),
});
export type GuestsQuery = z.infer<typeof guestsQuerySchema>;

const guestParamsSchema = idParamsSchema
  .extend({ userId: idSchema })
  .meta({ title: 'GuestParams' });
export type GuestParams = z.infer<typeof guestParamsSchema>;

export const eventGuestEndpoints = {
  rsvp: {
    summary: 'Answers an event. Going is a 409 with the code `event_full` when no seat is free.',
    method: 'PUT',
    path: '/events/:id/rsvp',
    access: 'owner',
    rateLimit: 'posts',
    params: idParamsSchema,
    body: rsvpSchema,
    response: eventSchema,
  },
  list: {
    summary: 'Lists those going or maybe. The host also gets the waitlist, unanswered and no.',
    method: 'GET',
    path: '/events/:id/guests',
    access: 'owner',
    params: idParamsSchema,
    query: guestsQuerySchema,
    response: pageOf(guestSchema),
  },
  remove: {
    summary:
      'Removes a guest, who cannot come back unless the host invites them again. ' +
      'One who is going, maybe or waiting is told, unless the event is over or cancelled.',
    method: 'DELETE',
    path: '/events/:id/guests/:userId',
    access: 'owner',
    params: guestParamsSchema,
  },
  checkIn: {
    summary: 'Checks a guest in on the day, or undoes it.',
    method: 'PUT',
    path: '/events/:id/guests/:userId/check-in',
    access: 'owner',
    params: guestParamsSchema,
    body: z.object({ checkedIn: z.boolean() }),
    response: guestSchema,
  },
  roster: {
    summary: 'Gives the host a spreadsheet of names, dogs, answers and check-in.',
    method: 'GET',
    path: '/events/:id/attendees.csv',
    access: 'owner',
    params: idParamsSchema,
    response: { contentType: 'text/csv; charset=utf-8' },
  },
} satisfies Endpoints;
