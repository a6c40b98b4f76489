import { EARTH_RADIUS_KM, boundsAround, toRadians } from '@wagabout/contract';
import type { Bounds, Point } from '@wagabout/contract';
import { sql, type RawBuilder } from 'kysely';

/** The columns that hold a point, such as `{ lat: 'dogs.lat', lng: 'dogs.lng' }`. */
export interface PointColumns {
  lat: string;
  lng: string;
}

export function toPoint(lat: number | null, lng: number | null): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** The haversine great-circle distance. */
export function kmFrom(columns: PointColumns, point: Point): RawBuilder<number> {
  const [lat, lng] = [sql.ref(columns.lat), sql.ref(columns.lng)];
  return sql<number>`(${sql.lit(2 * EARTH_RADIUS_KM)}::float8 * asin(least(1, sqrt(
    sin(radians(${lat} - ${point.lat}) / 2) ^ 2
    + ${Math.cos(toRadians(point.lat))} * cos(radians(${lat}))
      * sin(radians(${lng} - ${point.lng}) / 2) ^ 2
  ))))`;
}

export function isInBounds(columns: PointColumns, bounds: Bounds): RawBuilder<boolean> {
  return sql<boolean>`(${sql.ref(columns.lat)} between ${bounds.south} and ${bounds.north}
    and ${sql.ref(columns.lng)} between ${bounds.west} and ${bounds.east})`;
}

/** Tests the bounding box first, so that an index on the columns can serve. */
export function isWithinKm(columns: PointColumns, center: Point, km: number): RawBuilder<boolean> {
  return sql<boolean>`(${isInBounds(columns, boundsAround(center, km))}
    and ${kmFrom(columns, center)} <= ${km})`;
}
