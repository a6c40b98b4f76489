import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import { pageOf } from './fields.ts';
import { pointSchema } from './geo.ts';
import { line } from './text.ts';

const geocodeResultSchema = z.object({
  label: z.string(),
  point: pointSchema,
  /** Only `address` is a door. The other two are the middle of an area. */
  precision: z.enum(['address', 'postcode', 'city']),
});
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

const geocodeQuerySchema = z.object({
  q: line(200).default(''),
  /** `towns` leaves street addresses out, for choosing a home city. */
  scope: z.enum(['all', 'towns']).default('all'),
});
export type GeocodeQuery = z.infer<typeof geocodeQuerySchema>;

export const geocodingEndpoints = {
  search: {
    summary: 'Finds an address, ZIP code or town, best first.',
    method: 'GET',
    path: '/geocode',
    access: 'owner',
    query: geocodeQuerySchema,
    response: pageOf(geocodeResultSchema),
  },
} satisfies Endpoints;
