import type { WagStanding } from '@wagabout/contract';
import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import type { DogRow } from '../dogs/dog-queries.ts';
import type { Database } from '../platform/database/connection.ts';
import type { Wags } from '../platform/database/tables.ts';

/**
 * The dog that is wagged at and all the sender's dogs, held unchanged until the transaction ends.
 * Wags between two owners take turns, so the later of two that cross sees the earlier.
 */
export async function lockDogsForWag(
  db: Database,
  senderId: string,
  toDogId: string,
): Promise<DogRow[]> {
  await sql`
    select from users where id in (${senderId}, (select owner_id from dogs where id = ${toDogId}))
    order by id for no key update
  `.execute(db);
  return db
    .selectFrom('dogs')
    .selectAll()
    .where((eb) => eb.or({ id: toDogId, ownerId: senderId }))
    .forShare()
    .execute();
}

/** Resolves to undefined when the pair already has a wag that day. */
export function insertWag(
  db: Database,
  wag: Insertable<Wags>,
): Promise<(Selectable<Wags> & { becameMutual: boolean }) | undefined> {
  // These read the table as it was before the insert.
  const hasWagged = (fromId: string, toId: string): RawBuilder<boolean> =>
    sql`exists (select from wags where from_dog_id = ${fromId} and to_dog_id = ${toId})`;
  const becameMutual = sql<boolean>`${hasWagged(wag.toDogId, wag.fromDogId)}
    and not ${hasWagged(wag.fromDogId, wag.toDogId)}`;

  return db
    .insertInto('wags')
    .values(wag)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .returning(becameMutual.as('becameMutual'))
    .executeTakeFirst();
}

/** What has passed between a row of `dogs` and this owner's dogs. */
export function wagStandingWith(ownerId: string, today: string): RawBuilder<WagStanding> {
  return sql`(
    with pairs as materialized (
      select own.id,
        (select max(day) from wags where from_dog_id = own.id and to_dog_id = dogs.id) as sent_on,
        (select max(day) from wags where from_dog_id = dogs.id and to_dog_id = own.id) as received_on
      from dogs as own where own.owner_id = ${ownerId}
    )
    select json_build_object(
      'receivedBy', array(select id from pairs where received_on is not null),
      'sentTodayBy', array(select id from pairs where sent_on = ${today}),
      'mutual', exists (select from pairs where sent_on is not null and received_on is not null)
    )
  )`;
}

/** True of the `dogs` that any of this owner's dogs has ever wagged at. */
export function wasWaggedBy(ownerId: string): RawBuilder<boolean> {
  return sql`dogs.id in (
    select to_dog_id from wags join dogs as own on own.id = from_dog_id
    where own.owner_id = ${ownerId}
  )`;
}
