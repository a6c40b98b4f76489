import type { PlaceCategory, PlaceFields, Point } from '@wagabout/contract';
import { sql } from 'kysely';
import { PLACE_POINT } from '../places/place-queries.ts';
import type { Database } from '../platform/database/connection.ts';
import { isWithinKm } from '../platform/database/geo.ts';

export interface KnownPlaceRow extends Point {
  id: string;
  name: string;
  category: PlaceCategory;
  reachKm: number;
  amenities: string[];
  sourceCredit: string | null;
}

/** Makes two imports take turns until the transaction ends, so that each sees the other's places. */
export async function lockImports(db: Database): Promise<void> {
  await sql`lock table place_imports in share row exclusive mode`.execute(db);
}

/** Each place as it is now, removed or not, and again as it was when it was imported. */
export function selectKnownPlaces(
  db: Database,
  center: Point,
  km: number,
): Promise<KnownPlaceRow[]> {
  const asImported = db
    .selectFrom('placeImports as imports')
    .innerJoin('places', 'places.id', 'imports.placeId')
    .select(['imports.name', 'imports.category', 'imports.lat', 'imports.lng', 'reachKm'])
    .select(['id', 'amenities', 'sourceCredit'])
    .where(isWithinKm({ lat: 'imports.lat', lng: 'imports.lng' }, center, km));
  return db
    .selectFrom('places')
    .select(['name', 'category', 'lat', 'lng', sql<number>`0`.as('reachKm')])
    .select(['id', 'amenities', 'sourceCredit'])
    .where(isWithinKm(PLACE_POINT, center, km))
    .unionAll(asImported)
    .execute();
}

export async function insertPlaceImport(
  db: Database,
  placeId: string,
  { name, category, point, reachKm }: PlaceFields & { reachKm: number },
): Promise<void> {
  await db
    .insertInto('placeImports')
    .values({ placeId, name, category, ...point, reachKm })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
