import { z } from 'zod';
import type { NotifyPrefs } from './accounts.ts';
import { idSchema, instantSchema } from './fields.ts';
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
