import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import { dateSchema, idParamsSchema, idSchema, instantSchema } from './fields.ts';

/** What has passed between a dog and the caller's dogs. */
export const wagStandingSchema = z.object({
  /** The caller's dogs that it has wagged at. */
  receivedBy: z.array(idSchema),
  /** The caller's dogs that have wagged at it today. */
  sentTodayBy: z.array(idSchema),
  mutual: z.boolean(),
});
export type WagStanding = z.infer<typeof wagStandingSchema>;

const wagSchema = z.object({
  id: idSchema,
  fromDogId: idSchema,
  toDogId: idSchema,
  day: dateSchema,
  createdAt: instantSchema,
  /** True of the one wag that made the pair mutual. */
  becameMutual: z.boolean(),
});
export type Wag = z.infer<typeof wagSchema>;

export const wagEndpoints = {
  send: {
    summary: 'Wags at a dog, once a day for each pair. With one visible dog, no body is needed.',
    method: 'POST',
    path: '/dogs/:id/wag',
    access: 'owner',
    rateLimit: 'wags',
    params: idParamsSchema,
    body: z.object({ fromDogId: idSchema.optional() }),
    response: wagSchema,
    status: 201,
  },
} satisfies Endpoints;
