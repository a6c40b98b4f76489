import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import { pageOf, pageQuerySchema, queryListOf } from './fields.ts';
import { pointQuerySchema, pointSchema, type Bounds } from './geo.ts';
import { amenitySchema, placeCategorySchema, placeSchema } from './places.ts';
import { line } from './text.ts';

/** The most whole places in one reply, on the map or in a page of the list. */
export const MAX_PLACES_PER_REPLY = 200;

const BBOX_FORMAT = 'Give the box as west,south,east,north.';

const decimalSchema = z.string().trim().min(1, BBOX_FORMAT).pipe(z.coerce.number(BBOX_FORMAT));

/** A map that is panned over the date line reports longitudes past 180. */
function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** In the result, west is greater than east when the box lies over the date line. */
const bboxSchema = z
  .string(BBOX_FORMAT)
  .transform((text) => text.split(','))
  .pipe(z.tuple([decimalSchema, decimalSchema, decimalSchema, decimalSchema], BBOX_FORMAT))
  .refine(([, south, , north]) => -90 <= south && south <= north && north <= 90, BBOX_FORMAT)
  .transform(([west, south, east, north]): Bounds =>
    east - west >= 360
      ? { west: -180, south, east: 180, north }
      : { west: wrapLongitude(west), south, east: wrapLongitude(east), north },
  );

const placeFiltersSchema = z.object({
  /** A place may be in any of these. */
  category: queryListOf(placeCategorySchema),
  /** A place must have all of these. */
  amenity: queryListOf(amenitySchema),
  /** Words of its name, address or city. Any may be unfinished. */
  q: line(200).default(''),
});
export type PlaceFilters = z.infer<typeof placeFiltersSchema>;

const placeMapQuerySchema = placeFiltersSchema.extend({
  bbox: bboxSchema.prefault('-180,-90,180,90'),
});
export type PlaceMapQuery = z.infer<typeof placeMapQuerySchema>;

const placeClusterSchema = z.object({
  point: pointSchema,
  count: z.int(),
  /** The box around its places. When that is one point, list the places nearest to it. */
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
});
export type PlaceCluster = z.infer<typeof placeClusterSchema>;

const placeMapSchema = z.object({
  items: z.array(placeSchema),
  clusters: z.array(placeClusterSchema),
});
export type PlaceMap = z.infer<typeof placeMapSchema>;

const nearestPlacesQuerySchema = placeFiltersSchema
  .extend({
    ...pageQuerySchema.shape,
    ...pointQuerySchema.partial().shape,
    limit: z.coerce
      .number<number>(`Ask for 1 to ${MAX_PLACES_PER_REPLY} places.`)
      .int()
      .min(1)
      .max(MAX_PLACES_PER_REPLY)
      .default(20),
  })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'Give both a latitude and a longitude.',
  );
export type NearestPlacesQuery = z.infer<typeof nearestPlacesQuerySchema>;

const nearPlaceSchema = placeSchema.extend({ distanceKm: z.number() });
export type NearPlace = z.infer<typeof nearPlaceSchema>;

export const placeSearchEndpoints = {
  map: {
    summary: 'Gives every place in a box: whole when they are few, else counted in clusters.',
    method: 'GET',
    path: '/places',
    access: 'owner',
    query: placeMapQuerySchema,
    response: placeMapSchema,
  },
  nearest: {
    summary: 'Lists or searches places by distance from a point, or else from the caller’s origin.',
    method: 'GET',
    path: '/places/nearest',
    access: 'owner',
    query: nearestPlacesQuerySchema,
    response: pageOf(nearPlaceSchema),
  },
} satisfies Endpoints;
