import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import { pointQuerySchema, type Point } from './geo.ts';
import { line } from './text.ts';

export const compassPointSchema = z.enum(['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']);

const directionsSchema = z.object({
  /** In a straight line. */
  distanceKm: z.number(),
  heading: compassPointSchema,
  /** Each opens that platform's own maps app, and names only the destination. */
  links: z.object({ ios: z.string(), android: z.string() }),
});
export type Directions = z.infer<typeof directionsSchema>;

export function mapsLinksTo({ lat, lng }: Point, name: string): Directions['links'] {
  // Android reads the label from between parentheses, so it can hold none of its own.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return {
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
  };
}

const destinationSchema = pointQuerySchema.extend({ name: line(200) });
export type Destination = z.infer<typeof destinationSchema>;

export const directionsEndpoints = {
  get: {
    summary: 'Gives the way from the caller’s origin to a place, a venue or any other point.',
    method: 'GET',
    path: '/directions',
    access: 'owner',
    query: destinationSchema,
    response: directionsSchema,
  },
} satisfies Endpoints;
