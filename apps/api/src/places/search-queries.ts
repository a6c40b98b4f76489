import { searchTerms, type Bounds, type PlaceFilters, type Point } from '@wagabout/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { hasEveryWordOf } from '../geocoding/search-words.ts';
import type { Database } from '../platform/database/connection.ts';
import { isAnyOf } from '../platform/database/expressions.ts';
import { isInBounds, isWithinKm, kmFrom } from '../platform/database/geo.ts';
import { planAfresh } from '../platform/database/prepared-statements.ts';
import type { DB } from '../platform/database/tables.ts';
import { PLACE_POINT, type PlaceRow } from './place-queries.ts';

type PlacesQuery = SelectQueryBuilder<DB, 'places', object>;

/** The point is the mean of the cell's places, and the bounds are the box around them. */
export type CellRow = Point & Bounds & { count: number };
export type NearPlaceRow = PlaceRow & { distanceKm: number };

interface Ring {
  center: Point;
  after: [distanceKm: number, id: string] | undefined;
  outerKm: number;
}

function matchingPlaces(db: Database, { category, amenity, q }: PlaceFilters): PlacesQuery {
  const terms = searchTerms(q);
  // PostgreSQL takes `@>` to be cheap, and would test it before the category.
  const hasEachAmenity = amenity.map((one) => sql<boolean>`${one} = any(amenities)`);
  return db
    .selectFrom('places')
    .where((eb) => eb.ref('listed'))
    .$if(category.length > 0, (query) => query.where(isAnyOf('category', category)))
    .where(({ and }) => and(hasEachAmenity))
    .$if(terms !== '', (query) => query.where(hasEveryWordOf(terms)));
}

function placesInBox(db: Database, filters: PlaceFilters, box: Bounds): PlacesQuery {
  const sidesOfDateLine =
    box.west <= box.east
      ? [box]
      : [
          { ...box, east: 180 },
          { ...box, west: -180 },
        ];
  return matchingPlaces(db, filters).where(({ or }) =>
    or(sidesOfDateLine.map((side) => isInBounds(PLACE_POINT, side))),
  );
}

export function selectPlacesInBox(
  db: Database,
  filters: PlaceFilters,
  box: Bounds,
  limit: number,
): Promise<PlaceRow[]> {
  return placesInBox(db, filters, box).selectAll().limit(limit).execute();
}

/** The same as `avg`, which spends longer on each row to track a variance too. */
function meanOf(column: keyof Point): RawBuilder<number> {
  return sql`sum(${sql.ref(column)}) / count(*)`;
}

export function selectCells(
  db: Database,
  filters: PlaceFilters,
  box: Bounds,
  cellDegrees: number,
): Promise<CellRow[]> {
  // Asking for the index's order keeps a wide box from scanning the table, which is slower.
  const points = placesInBox(db, filters, box).select(['lat', 'lng']).orderBy('lat');
  return db
    .selectFrom(points.as('points'))
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      meanOf('lat').as('lat'),
      meanOf('lng').as('lng'),
      fn.min('lng').as('west'),
      fn.min('lat').as('south'),
      fn.max('lng').as('east'),
      fn.max('lat').as('north'),
    ])
    .groupBy([sql`floor(lat / ${cellDegrees})`, sql`floor(lng / ${cellDegrees})`])
    .modifyEnd(planAfresh)
    .execute();
}

export function selectPlacesAt(
  db: Database,
  filters: PlaceFilters,
  points: Point[],
): Promise<PlaceRow[]> {
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  return matchingPlaces(db, filters)
    .selectAll()
    .where(sql<boolean>`(lat, lng) in (select * from unnest(${lats}::float8[], ${lngs}::float8[]))`)
    .execute();
}

export function selectPlacesInRing(
  db: Database,
  filters: PlaceFilters,
  { center, after, outerKm }: Ring,
  limit: number,
): Promise<NearPlaceRow[]> {
  const distance = kmFrom(PLACE_POINT, center);
  // The map's index alone can give these, so a wide ring reads only the rows that it returns.
  const nearestIds = matchingPlaces(db, filters)
    .select('id')
    .where(isWithinKm(PLACE_POINT, center, outerKm))
    .where(after ? sql<boolean>`(${distance}, id) > (${sql.join(after)})` : sql.lit(true))
    .orderBy(distance)
    .orderBy('id')
    .limit(limit);
  return db
    .selectFrom('places')
    .selectAll()
    .select(distance.as('distanceKm'))
    .where(sql<boolean>`id = any(array${nearestIds})`)
    .orderBy('distanceKm')
    .orderBy('id')
    .execute();
}
