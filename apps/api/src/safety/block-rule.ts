import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import { forbidden, type Refusal } from '../platform/errors.ts';

/** An id, or a column that holds one. */
type Owner = string | Expression<string | null>;

/** True when neither owner has blocked the other. Every query that shows owners uses this. */
export function noBlockBetween(one: Owner, other: Owner): RawBuilder<boolean> {
  return sql<boolean>`(
    not exists (select from blocks where blocker_id = ${one} and blocked_id = ${other})
    and not exists (select from blocks where blocked_id = ${one} and blocker_id = ${other})
  )`;
}

/** Neutral on purpose: an owner is never told that they were blocked. */
export function ownerUnavailable(): Refusal {
  return forbidden('This owner isn’t available.', 'unavailable');
}

export async function requireNoBlock(db: Database, oneId: string, otherId: string): Promise<void> {
  const { allowed } = await db
    .selectNoFrom(noBlockBetween(oneId, otherId).as('allowed'))
    .executeTakeFirstOrThrow();
  if (!allowed) throw ownerUnavailable();
}
