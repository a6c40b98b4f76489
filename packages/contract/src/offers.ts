import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import {
  idParamsSchema,
  idSchema,
  instantSchema,
  linkSchema,
  pageOf,
  pageQuerySchema,
} from './fields.ts';
import { line, orBlank, paragraph, required } from './text.ts';

export const OFFER_LIMITS = { title: 80, body: 500, code: 40 } as const;

export const offerFieldsSchema = z.object({
  title: required(line(OFFER_LIMITS.title), 'Give the offer a title.'),
  body: required(paragraph(OFFER_LIMITS.body), 'Say what owners get.'),
  code: orBlank(line(OFFER_LIMITS.code)).optional(),
  link: orBlank(linkSchema).optional(),
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type OfferFields = z.infer<typeof offerFieldsSchema>;

const offerSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    body: z.string(),
    code: z.string().nullable(),
    link: z.string().nullable(),
    startsAt: instantSchema,
    endsAt: instantSchema,
    partnerName: z.string(),
    status: z.enum(['scheduled', 'running', 'ended']),
  })
  .meta({ title: 'Offer' });
export type Offer = z.infer<typeof offerSchema>;

export const offerEndpoints = {
  running: {
    summary: 'Lists the offers that have started and not ended, newest first.',
    method: 'GET',
    path: '/offers',
    access: 'owner',
    query: pageQuerySchema,
    response: pageOf(offerSchema),
  },
  managed: {
    summary: 'Lists the offers that the caller may edit, latest start first.',
    method: 'GET',
    path: '/staff/offers',
    access: 'staff',
    query: pageQuerySchema,
    response: pageOf(offerSchema),
  },
  create: {
    summary: 'Adds an offer. Owners who turned offers on are told when it starts.',
    method: 'POST',
    path: '/staff/offers',
    access: 'staff',
    rateLimit: 'posts',
    body: offerFieldsSchema,
    response: offerSchema,
    status: 201,
    idempotent: true,
  },
  update: {
    summary: 'Changes the fields that are sent. For the partner’s own staff, and Wagabout’s.',
    method: 'PATCH',
    path: '/staff/offers/:id',
    access: 'staff',
    params: idParamsSchema,
    body: offerFieldsSchema.partial(),
    response: offerSchema,
  },
  remove: {
    summary: 'Deletes an offer. For the partner’s own staff, and Wagabout’s.',
    method: 'DELETE',
    path: '/staff/offers/:id',
    access: 'staff',
    params: idParamsSchema,
  },
} satisfies Endpoints;
