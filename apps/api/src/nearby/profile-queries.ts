import type { WagStanding } from '@wagabout/contract';
import { sql, type RawBuilder } from 'kysely';
import type { DogRow } from '../dogs/dog-queries.ts';
import type { Database } from '../platform/database/connection.ts';
import { kmFrom } from '../platform/database/geo.ts';
import type { Viewer } from '../platform/viewer.ts';
import { noBlockBetween } from '../safety/block-queries.ts';
import { wagStandingWith } from '../wags/wag-queries.ts';

export interface ProfileRow extends DogRow {
  ownerName: string;
  /** To the public point, and not yet rounded. */
  km: number | null;
  wags: WagStanding;
}

/** A list of ids, or a query that finds one. */
export type DogIds = string[] | RawBuilder<string[]>;

/** Those of the dogs that the viewer may see, in the order given. */
export function selectProfiles(
  db: Database,
  viewer: Viewer,
  today: string,
  ids: DogIds,
): Promise<ProfileRow[]> {
  const wanted = sql<{ id: string; place: number }>`unnest(${ids}::uuid[]) with ordinality`;
  const km: RawBuilder<number | null> = viewer.origin
    ? kmFrom({ lat: 'dogs.lat', lng: 'dogs.lng' }, viewer.origin)
    : sql`null`;
  return db
    .selectFrom(wanted.as<'wanted'>(sql`wanted (id, place)`))
    .innerJoin('dogs', 'dogs.id', 'wanted.id')
    .selectAll('dogs')
    .select([
      sql<string>`(select display_name from users where id = dogs.owner_id)`.as('ownerName'),
      sql<number | null>`case when dogs.lat is not null then ${km} end`.as('km'),
      wagStandingWith(viewer.id, today).as('wags'),
    ])
    .where((eb) =>
      eb.or([
        eb('dogs.ownerId', '=', viewer.id),
        eb.and([eb.ref('dogs.listed'), noBlockBetween(viewer.id, eb.ref('dogs.ownerId'))]),
      ]),
    )
    .orderBy('wanted.place')
    .execute();
}
