import type { OwnerCard } from '@wagabout/contract';
import { sql } from 'kysely';
import { ownerCardOf } from '../accounts/account-queries.ts';
import type { Database } from '../platform/database/connection.ts';
import { PAGE_LIMIT } from '../platform/database/paging.ts';
import type { PlaceRow } from './place-queries.ts';

/** Owners' places come first, so that one large import cannot bury them. */
const QUEUE_ORDER = sql`source_credit is not null, created_at, id`;

export function selectPendingPlaces(
  db: Database,
  after: [isImported: boolean, createdAt: string, id: string] | undefined,
): Promise<(PlaceRow & { author: OwnerCard | null })[]> {
  const query = db
    .selectFrom('places')
    .selectAll()
    .select(ownerCardOf('places.addedBy').as('author'))
    .where('status', '=', 'pending')
    .orderBy(QUEUE_ORDER)
    .limit(PAGE_LIMIT);
  if (!after) return query.execute();
  return query.where(sql<boolean>`(${QUEUE_ORDER}) > (${sql.join(after)})`).execute();
}
