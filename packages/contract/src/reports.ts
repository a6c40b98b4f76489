import { z } from 'zod';
import { dogSchema } from './dogs.ts';
import type { Endpoints } from './endpoint.ts';
import { idParamsSchema, idSchema, instantSchema, pageOf, pageQuerySchema } from './fields.ts';
import { pointSchema } from './geo.ts';
import { photoKeySchema } from './photos.ts';
import { line, orBlank, paragraph, required } from './text.ts';

export const REPORT_LIMITS = { description: 500, contactText: 100, open: 3, lifeDays: 30 } as const;
export const ALERT_RADIUS_KM = 25;

export const reportTypeSchema = z.enum(['lost', 'found'], 'Choose lost or found.');

export const reportFieldsSchema = z.object({
  type: reportTypeSchema,
  photoKey: photoKeySchema,
  description: required(paragraph(REPORT_LIMITS.description), 'Describe the dog.'),
  lastSeenPoint: pointSchema,
  lastSeenAt: instantSchema,
  contactText: orBlank(line(REPORT_LIMITS.contactText)).optional(),
  dogId: idSchema.nullish(),
});
export type ReportFields = z.infer<typeof reportFieldsSchema>;

const reportSchema = z
  .object({
    id: idSchema,
    type: reportTypeSchema,
    reporterId: idSchema,
    reporterName: z.string(),
    /** Null when the caller may not open the dog's profile. */
    dogId: idSchema.nullable(),
    dog: dogSchema.pick({ name: true, breed: true, sex: true, size: true }).nullable(),
    photoKey: photoKeySchema,
    description: z.string(),
    lastSeenPoint: pointSchema,
    lastSeenAt: instantSchema,
    /** From the caller's origin to the last-seen point. */
    distanceKm: z.number().nullable(),
    /** Other owners receive it only while the report is open. */
    contactText: z.string().nullable(),
    canMessage: z.boolean(),
    status: z.enum(['open', 'expired', 'resolved']),
    expiresAt: instantSchema,
    createdAt: instantSchema,
  })
  .meta({ title: 'Report' });
export type Report = z.infer<typeof reportSchema>;

const oneReport = { access: 'owner', params: idParamsSchema, response: reportSchema } as const;

export const reportEndpoints = {
  nearby: {
    summary: `Lists the open reports within ${ALERT_RADIUS_KM} km, newest first.`,
    method: 'GET',
    path: '/reports',
    access: 'owner',
    query: pageQuerySchema,
    response: pageOf(reportSchema),
  },
  mine: {
    summary: 'Lists the caller’s open and expired reports, wherever they are.',
    method: 'GET',
    path: '/me/reports',
    access: 'owner',
    response: pageOf(reportSchema),
  },
  create: {
    summary: `Reports a lost or found dog, and alerts the owners within ${ALERT_RADIUS_KM} km.`,
    method: 'POST',
    path: '/reports',
    access: 'owner',
    rateLimit: 'posts',
    body: reportFieldsSchema,
    response: reportSchema,
    status: 201,
    idempotent: true,
  },
  get: { ...oneReport, summary: 'Gives a report.', method: 'GET', path: '/reports/:id' },
  resolve: {
    ...oneReport,
    summary: 'Marks one of the caller’s reports resolved.',
    method: 'POST',
    path: '/reports/:id/resolve',
  },
  renew: {
    ...oneReport,
    summary: `Adds ${REPORT_LIMITS.lifeDays} days to one of the caller’s reports. Nobody is alerted again.`,
    method: 'POST',
    path: '/reports/:id/renew',
  },
} satisfies Endpoints;
