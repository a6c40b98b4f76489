import { z } from 'zod';
import type { NotifyPrefs } from './accounts.ts';
import type { Endpoints } from './endpoint.ts';
import { idSchema, instantSchema, pageOf, pageQuerySchema } from './fields.ts';
import { photoKeySchema } from './photos.ts';

/** Every kind of notification, with the toggle that stops it. Those with none always arrive. */
export const NOTIFICATION_TOGGLES = {
  wag: 'wags',
  mutual_wag: 'wags',
  message: 'messages',
  event_invitation: 'events',
  event_changed: 'events',
  event_cancelled: 'events',
  event_announcement: 'events',
  event_reminder: 'events',
  event_seat: 'events',
  alert: 'alerts',
  offer: 'offers',
  support_reply: null,
  moderation: null,
} as const satisfies Record<string, keyof NotifyPrefs | null>;
export type NotificationKind = keyof typeof NOTIFICATION_TOGGLES;

/** What opens when the notification is tapped. */
export const subjectSchema = z.object({
  type: z.enum(['dog', 'conversation', 'event', 'place', 'report', 'offer', 'ticket']),
  id: idSchema,
});
export type Subject = z.infer<typeof subjectSchema>;

export const notificationSchema = z.object({
  id: idSchema,
  kind: z.enum(Object.keys(NOTIFICATION_TOGGLES) as NotificationKind[]),
  title: z.string(),
  body: z.string(),
  photoKey: photoKeySchema.nullable(),
  subject: subjectSchema.nullable(),
  /** The owner who caused it, if one did. */
  actorId: idSchema.nullable(),
  readAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

/** How many notifications a phone fetches, or acknowledges, in one call. */
export const NOTIFICATION_BATCH_SIZE = 100;

export const notificationEndpoints = {
  activity: {
    summary: 'Lists the caller’s Activity, newest first. Chat messages are left out.',
    method: 'GET',
    path: '/notifications',
    access: 'owner',
    query: pageQuerySchema,
    response: pageOf(notificationSchema),
  },
  unreadCount: {
    summary: 'Counts what is unread in the caller’s Activity.',
    method: 'GET',
    path: '/notifications/unread-count',
    access: 'owner',
    response: z.object({ count: z.int() }),
  },
  markRead: {
    summary: 'Marks Activity as read, up to the time of the newest notification seen.',
    method: 'POST',
    path: '/notifications/read',
    access: 'owner',
    body: z.object({ through: instantSchema }),
  },
  unshown: {
    summary: 'Lists the recent, unread notifications that no phone has shown yet, newest first.',
    method: 'GET',
    path: '/notifications/unshown',
    access: 'owner',
    query: pageQuerySchema,
    response: pageOf(notificationSchema),
  },
  acknowledge: {
    summary: 'Records that a phone has shown these notifications.',
    method: 'POST',
    path: '/notifications/shown',
    access: 'owner',
    body: z.object({ ids: z.array(idSchema).max(NOTIFICATION_BATCH_SIZE) }),
  },
} satisfies Endpoints;
