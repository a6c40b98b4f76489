import { z } from 'zod';

export const EARTH_RADIUS_KM = 6371.0088;
const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

/** Half a kilometer corner to corner, which is all that anyone can learn of a home. */
const GRID_SQUARE_KM = 0.35;
const DISTANCE_STEP_KM = 0.5;

const LATITUDE_RANGE = 'Latitude must be between -90 and 90.';
const LONGITUDE_RANGE = 'Longitude must be between -180 and 180.';

/** PostgreSQL fails on a number too small to square, as a distance needs to. */
function zeroIfTiny(degrees: number): number {
  return Math.abs(degrees) < 1e-9 ? 0 : degrees;
}

export const pointSchema = z.object(
  {
    lat: z.number(LATITUDE_RANGE).min(-90).max(90).overwrite(zeroIfTiny),
    lng: z.number(LONGITUDE_RANGE).min(-180).max(180).overwrite(zeroIfTiny),
  },
  'Choose a location.',
);
export type Point = z.infer<typeof pointSchema>;

/** A point in a query string, where numbers arrive as text. */
export const pointQuerySchema = z.object({
  lat: z.coerce.number<number>('Give a latitude.').pipe(pointSchema.shape.lat),
  lng: z.coerce.number<number>('Give a longitude.').pipe(pointSchema.shape.lng),
});

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine great-circle distance. */
export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A box that holds the whole circle. Over a pole or the date line it spans every longitude. */
export function boundsAround(center: Point, radiusKm: number): Bounds {
  const latSpan = radiusKm / KM_PER_DEGREE;
  const farthestLat = Math.min(90, Math.abs(center.lat) + latSpan);
  const lngSpan = latSpan / Math.cos(toRadians(farthestLat));
  const wraps = Math.abs(center.lng) + lngSpan > 180;
  return {
    west: wraps ? -180 : center.lng - lngSpan,
    south: Math.max(-90, center.lat - latSpan),
    east: wraps ? 180 : center.lng + lngSpan,
    north: Math.min(90, center.lat + latSpan),
  };
}

function middleOfStep(value: number, step: number, limit: number): number {
  const middle = (Math.floor(value / step) + 0.5) * step;
  return Math.max(-limit, Math.min(limit, middle));
}

/** The center of the fixed grid square that holds the point. */
export function publicPointOf(point: Point): Point {
  const latStep = GRID_SQUARE_KM / KM_PER_DEGREE;
  const lat = middleOfStep(point.lat, latStep, 90);
  // The row's own latitude sets the width, so every point in a square shares one grid.
  return { lat, lng: middleOfStep(point.lng, latStep / Math.cos(toRadians(lat)), 180) };
}

/** The distance to another owner, as anyone is told it. */
export function roundOwnerDistance(km: number): number {
  return Math.max(DISTANCE_STEP_KM, Math.round(km / DISTANCE_STEP_KM) * DISTANCE_STEP_KM);
}

export function isInside({ lat, lng }: Point, { west, south, east, north }: Bounds): boolean {
  return west <= lng && lng <= east && south <= lat && lat <= north;
}
