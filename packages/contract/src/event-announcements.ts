import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import { EVENT_LIMITS } from './event-fields.ts';
import { idParamsSchema, idSchema, instantSchema, pageOf, pageQuerySchema } from './fields.ts';
import { paragraph, required } from './text.ts';

export const announcementFieldsSchema = z.object({
  text: required(paragraph(EVENT_LIMITS.announcement), 'Write your announcement.'),
});

const announcementSchema = z
  .object({ id: idSchema, text: z.string(), createdAt: instantSchema })
  .meta({ title: 'Announcement' });
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementEndpoints = {
  list: {
    summary: 'Lists an event’s announcements, newest first.',
    method: 'GET',
    path: '/events/:id/announcements',
    access: 'owner',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: pageOf(announcementSchema),
  },
  create: {
    summary: 'Posts an announcement, and notifies those going or maybe.',
    method: 'POST',
    path: '/events/:id/announcements',
    access: 'owner',
    rateLimit: 'posts',
    params: idParamsSchema,
    body: announcementFieldsSchema,
    response: announcementSchema,
    status: 201,
    idempotent: true,
  },
} satisfies Endpoints;
