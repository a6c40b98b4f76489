import { boundsAround, type Point } from '@wagabout/contract';
import { sql, type RawBuilder } from 'kysely';
import { kmFrom } from '../platform/database/geo.ts';
import { noBlockBetween } from '../safety/block-queries.ts';

type SortKey = [km: number, id: string];

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
export const BEFORE_ALL: SortKey = [0, LOWEST_ID];

export interface DogSearch {
  /** A condition on size and energy, which the index can test. */
  traits?: RawBuilder<boolean>;
  /** Any further condition on `dogs`. */
  condition?: RawBuilder<boolean>;
  after?: SortKey;
  limit: number;
}

interface Circle {
  center: Point;
  radiusKm: number;
}

/**
 * The public points that hold a dog, in the box around the circle, nearest first. Everyone who
 * gives only a city shares its center, so this hops through the index from one point to the next
 * and never reads a whole crowd.
 */
function occupiedPoints(
  { center, radiusKm }: Circle,
  traits: RawBuilder<boolean>,
): RawBuilder<unknown> {
  const { west, south, east, north } = boundsAround(center, radiusKm);
  return sql`(
    with recursive points (lat, lng) as (
      select ${south}::float8, ${west}::float8
      union all
      select following.* from points, lateral (
        select lat, lng from dogs
        where (lat, lng) > (points.lat, points.lng)
          and lat <= ${north} and lng between ${west} and ${east} and listed and ${traits}
        order by lat, lng limit 1
      ) as following
    )
    select lat, lng, ${kmFrom({ lat: 'lat', lng: 'lng' }, center)} as km from points order by km
  )`;
}

/** The ids of the nearest dogs that the viewer may meet, in the order of their sort keys. */
export function nearestDogIds(
  viewerId: string,
  circle: Circle,
  { traits = sql`true`, condition = sql`true`, after = BEFORE_ALL, limit }: DogSearch,
): RawBuilder<string[]> {
  const [afterKm, afterId] = after;
  // Stops at the point that fills the page, and any other that is exactly as near.
  const nearest = sql`(
    select point.km, dog.id from ${occupiedPoints(circle, traits)} as point, lateral (
      select id from dogs
      where lat = point.lat and lng = point.lng and listed and ${traits}
        and id > case when point.km = ${afterKm} then ${afterId}::uuid else ${LOWEST_ID} end
        and owner_id <> ${viewerId} and ${noBlockBetween(viewerId, sql.ref('dogs.ownerId'))}
        and ${condition}
      order by id limit ${limit}
    ) as dog
    where point.km between ${afterKm} and ${circle.radiusKm}
    order by point.km fetch first (${limit}) rows with ties
  )`;
  return sql`array(select id from ${nearest} as nearest order by km, id limit ${limit})`;
}
