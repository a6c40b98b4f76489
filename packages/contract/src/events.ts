import { z } from 'zod';
import { ownerCardSchema } from './accounts.ts';
import type { Endpoints } from './endpoint.ts';
import { eventChangesSchema, eventFieldsSchema, eventVisibilitySchema } from './event-fields.ts';
import { idParamsSchema, idSchema, instantSchema, pageOf, pageQuerySchema } from './fields.ts';
import { pointQuerySchema, pointSchema } from './geo.ts';
import { partnerCardSchema } from './partners.ts';
import { photoKeySchema } from './photos.ts';

export const DISCOVER_DAYS = 60;

/** In the order of a guest list. `pending` is an invitation that has not been answered. */
export const guestResponseSchema = z.enum(['going', 'maybe', 'waitlisted', 'pending', 'no']);
export type GuestResponse = z.infer<typeof guestResponseSchema>;

/** An event as one viewer sees it. */
export const eventSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  start: instantSchema,
  end: instantSchema,
  /** The venue's. Times are typed and shown in it. */
  timeZone: z.string(),
  status: z.enum(['scheduled', 'cancelled', 'ended']),
  visibility: eventVisibilitySchema,

  /** Null at a plain address, and once the place has left the map. */
  placeId: idSchema.nullable(),
  venueName: z.string().nullable(),
  address: z.string(),
  point: pointSchema,
  distanceKm: z.number().nullable(),

  /** An official event has a partner and shows no host. */
  official: z.boolean(),
  hostId: idSchema.nullable(),
  host: ownerCardSchema.nullable(),
  partnerName: z.string().nullable(),
  partner: partnerCardSchema.nullable(),
  coverKey: photoKeySchema.nullable(),
  link: z.string().nullable(),

  capacity: z.int(),
  goingCount: z.int(),
  maybeCount: z.int(),
  waitlistCount: z.int(),
  /** Up to four of the dogs that are going. */
  attendeePhotoKeys: z.array(photoKeySchema),

  /** The viewer's own answer. Null when they have none and were not invited. */
  rsvp: z
    .object({
      response: guestResponseSchema,
      dogIds: z.array(idSchema),
      /** 1 is next in line. */
      waitlistPlace: z.int().nullable(),
    })
    .nullable(),
  /** True for the host, or for an official event's organizers. */
  canManage: z.boolean(),
  /** Null unless the viewer can manage the event. */
  hostCounts: z.object({ pending: z.int(), no: z.int(), checkedIn: z.int() }).nullable(),
  /** False once a guest has answered a private event. */
  canTurnPublic: z.boolean(),
  /** Whether it is the day of the event, at the venue. */
  checkInOpen: z.boolean(),
  /** A public event's page. For a private one, its invite link, which only the host receives. */
  shareUrl: z.string().nullable(),
});
export type Event = z.infer<typeof eventSchema>;

const eventsQuerySchema = pageQuerySchema.extend({
  view: z.enum(['discover', 'mine']).default('discover'),
  /** Keeps Discover to official events. */
  official: z.union([z.boolean(), z.stringbool()]).default(false),
});
export type EventsQuery = z.infer<typeof eventsQuerySchema>;

const organizedQuerySchema = pageQuerySchema.extend({
  when: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type OrganizedQuery = z.infer<typeof organizedQuerySchema>;

export const eventEndpoints = {
  list: {
    summary:
      'Discover: public events in the radius and the next 60 days, soonest first. ' +
      'Mine: unanswered invitations, then the other scheduled events, then ended and cancelled ones.',
    method: 'GET',
    path: '/events',
    access: 'owner',
    query: eventsQuerySchema,
    response: pageOf(eventSchema),
  },
  atPlace: {
    summary: 'Lists the events coming up at a place that the caller may see.',
    method: 'GET',
    path: '/places/:id/events',
    access: 'owner',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: pageOf(eventSchema),
  },
  ofPartner: {
    summary: 'Lists a partner’s upcoming events.',
    method: 'GET',
    path: '/partners/:id/events',
    access: 'owner',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: pageOf(eventSchema),
  },
  organized: {
    summary: 'Lists the official events that the caller can manage. Past includes cancelled.',
    method: 'GET',
    path: '/staff/events',
    access: 'staff',
    query: organizedQuerySchema,
    response: pageOf(eventSchema),
  },
  get: {
    summary: 'Gives an event.',
    method: 'GET',
    path: '/events/:id',
    access: 'owner',
    params: idParamsSchema,
    response: eventSchema,
  },
  create: {
    summary: 'Schedules an event and invites its guests. Only staff may make it official.',
    method: 'POST',
    path: '/events',
    access: 'owner',
    rateLimit: 'posts',
    body: eventFieldsSchema,
    response: eventSchema,
    status: 201,
    idempotent: true,
  },
  update: {
    summary:
      'Changes the fields that are sent. `inviteeIds` invites more, and removes nobody. ' +
      'Those going, maybe or waiting are told of a new time or place.',
    method: 'PATCH',
    path: '/events/:id',
    access: 'owner',
    rateLimit: 'posts',
    params: idParamsSchema,
    body: eventChangesSchema,
    response: eventSchema,
  },
  cancel: {
    summary: 'Cancels an event and tells its guests.',
    method: 'POST',
    path: '/events/:id/cancel',
    access: 'owner',
    params: idParamsSchema,
    response: eventSchema,
  },
  hostAgain: {
    summary:
      'Copies an event a week on at the same local time, and invites its guests. ' +
      'Fields that are sent replace the copied ones.',
    method: 'POST',
    path: '/events/:id/host-again',
    access: 'owner',
    rateLimit: 'posts',
    params: idParamsSchema,
    body: eventChangesSchema,
    response: eventSchema,
    status: 201,
    idempotent: true,
  },
  calendar: {
    summary: 'Gives the event as a calendar file, whose UID stays the same through edits.',
    method: 'GET',
    path: '/events/:id/calendar.ics',
    access: 'owner',
    params: idParamsSchema,
    response: { contentType: 'text/calendar; charset=utf-8' },
  },
  calendarLink: {
    summary: 'Gives a link that serves the calendar file for a few minutes, without a session.',
    method: 'POST',
    path: '/events/:id/calendar-link',
    access: 'owner',
    rateLimit: 'posts',
    params: idParamsSchema,
    response: z.object({ url: z.string() }),
  },
  timeZone: {
    summary: 'Gives the time zone at a point, so that the editor can take times in the venue’s.',
    method: 'GET',
    path: '/time-zone',
    access: 'owner',
    query: pointQuerySchema,
    response: z.object({ timeZone: z.string() }),
  },
} satisfies Endpoints;
