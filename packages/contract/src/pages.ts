import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import { idParamsSchema, idSchema } from './fields.ts';

export const signedOutGet = { method: 'GET', access: 'public', rateLimit: 'signedOut' } as const;

/** What every web page's endpoint has in common. */
export const webPage = {
  ...signedOutGet,
  response: { contentType: 'text/html; charset=utf-8' },
} as const;

export const pageEndpoints = {
  landing: { ...webPage, summary: 'The page that introduces Wagabout.', path: '/' },
  terms: { ...webPage, summary: 'The terms of use.', path: '/terms' },
  privacy: { ...webPage, summary: 'The privacy policy.', path: '/privacy' },
  credits: { ...webPage, summary: 'The credits that open data is owed.', path: '/credits' },
  icon: {
    ...signedOutGet,
    summary: 'The app’s icon, for web pages and link previews.',
    path: '/icon.png',
    response: { contentType: 'image/png' },
  },
} satisfies Endpoints;

export const eventPageEndpoints = {
  event: {
    ...webPage,
    summary: 'The page that a shared public event opens. It names no owner.',
    path: '/e/:id',
    // Any text, so that a link that was cut short gets a page too.
    params: z.object({ id: z.string() }),
  },
  cover: {
    ...signedOutGet,
    summary: 'An official event’s cover photo.',
    path: '/e/:id/cover.jpg',
    params: idParamsSchema,
    response: { contentType: 'image/jpeg' },
  },
  calendar: {
    ...signedOutGet,
    summary: 'An official event as a calendar file.',
    path: '/e/:id/calendar.ics',
    params: idParamsSchema,
    response: { contentType: 'text/calendar; charset=utf-8' },
  },
  linkedCalendar: {
    ...signedOutGet,
    summary: 'The calendar file behind a calendar link, or a page once the link has expired.',
    path: '/calendar-links/:code',
    params: z.object({ code: idSchema }),
    response: { contentType: 'text/calendar; charset=utf-8' },
  },
  invite: {
    ...webPage,
    summary: 'The page that an invite link opens. It shows nothing of the event.',
    path: '/i/:code',
    params: z.object({ code: z.string() }),
  },
} satisfies Endpoints;
