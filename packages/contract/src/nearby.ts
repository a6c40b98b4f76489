import { z } from 'zod';
import { radiusKmSchema } from './accounts.ts';
import { dogEnergySchema, dogSchema, dogSizeSchema } from './dogs.ts';
import type { Endpoints } from './endpoint.ts';
import { idParamsSchema, idSchema, pageOf, pageQuerySchema, queryListOf } from './fields.ts';
import { wagStandingSchema } from './wags.ts';

export const MATCHES_PER_DAY = 3;

/** A dog as one viewer sees it. */
const dogProfileSchema = dogSchema
  .extend({
    owner: z.object({ id: idSchema, displayName: z.string() }),
    /** To the owner's public point, in steps of 0.5. Null while either owner has no location. */
    distanceKm: z.number().nullable(),
    wags: wagStandingSchema,
  })
  .meta({ title: 'DogProfile' });
export type DogProfile = z.infer<typeof dogProfileSchema>;

/** A dog may have any of the values in a list. An empty list allows all. */
const dogFiltersSchema = z.object({
  size: queryListOf(dogSizeSchema),
  energy: queryListOf(dogEnergySchema),
});
export type DogFilters = z.infer<typeof dogFiltersSchema>;

const nearbyQuerySchema = dogFiltersSchema.extend({
  ...pageQuerySchema.shape,
  /** The account's radius when left out. */
  radiusKm: z.coerce.number<number>('Give the radius in km.').pipe(radiusKmSchema).optional(),
});
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;

export const nearbyEndpoints = {
  list: {
    summary: 'Lists other owners’ dogs within the radius, nearest first.',
    method: 'GET',
    path: '/dogs/nearby',
    access: 'owner',
    query: nearbyQuerySchema,
    response: pageOf(dogProfileSchema),
  },
  profile: {
    summary: 'Gives one dog. A hidden dog exists only to its owner.',
    method: 'GET',
    path: '/dogs/:id',
    access: 'owner',
    params: idParamsSchema,
    response: dogProfileSchema,
  },
  matches: {
    summary: 'Gives up to three dogs, picked once for the day that starts at 04:00 local time.',
    method: 'GET',
    path: '/matches/today',
    access: 'owner',
    response: pageOf(dogProfileSchema),
  },
} satisfies Endpoints;
