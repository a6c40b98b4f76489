import { z } from 'zod';

export const compassPointSchema = z.enum(['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']);

export const directionsSchema = z.object({
  /** In a straight line. */
  distanceKm: z.number(),
  heading: compassPointSchema,
  /** Each opens that platform's own maps app, and names only the destination. */
  links: z.object({ ios: z.string(), android: z.string() }),
});
export type Directions = z.infer<typeof directionsSchema>;
