import type { Point } from '@wagabout/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import { isAnyOf } from '../platform/database/expressions.ts';
import { kmFrom } from '../platform/database/geo.ts';
import { hasEveryWordOf } from './search-words.ts';
import { completionsOf, keywordOf, standardWordsOf } from './spellings.ts';
import type { StreetAddress } from './street-address.ts';

/** The country has thousands of "100 Main", so only the nearest are looked at closely. */
const MAX_CANDIDATES = 100;

function kmFromNearestOf(points: Point[]): RawBuilder<number> {
  const distances = points.map((point) => kmFrom({ lat: 'lat', lng: 'lng' }, point));
  return sql<number>`least(${sql.join([...distances, sql`'infinity'::float8`])})`;
}

export function selectAddresses(
  db: Database,
  number: string,
  keyword: string,
  near: Point[],
): Promise<StreetAddress[]> {
  return db
    .selectFrom('addresses')
    .select(['number', 'street', 'town', 'state', 'postcode', 'lat', 'lng'])
    .where('number', '=', number)
    .where((eb) =>
      eb.or([eb('keyword', 'like', `${keyword}%`), isAnyOf('keyword', completionsOf(keyword))]),
    )
    .orderBy(kmFromNearestOf(near))
    .limit(MAX_CANDIDATES)
    .execute();
}

export function selectPlaceAddresses(
  db: Database,
  number: string,
  keyword: string,
  near: Point[],
): Promise<(Point & { address: string })[]> {
  return db
    .selectFrom('places')
    .select(['address', 'lat', 'lng'])
    .where('listed', '=', true)
    .where(hasEveryWordOf(`${number} ${keyword}`))
    .where('address', 'ilike', `${number} %`)
    .orderBy(kmFromNearestOf(near))
    .limit(MAX_CANDIDATES)
    .execute();
}

/** Resolves to how many were new. */
export async function insertAddresses(db: Database, addresses: StreetAddress[]): Promise<number> {
  const rows = addresses.map((address) => {
    const words = standardWordsOf(address.street);
    return { ...address, street_key: words.join(' '), keyword: keywordOf(words) };
  });
  const { numAffectedRows } = await sql`
    insert into addresses
    select * from json_populate_recordset(null::addresses, ${JSON.stringify(rows)})
    on conflict do nothing
  `.execute(db);
  return Number(numAffectedRows);
}
