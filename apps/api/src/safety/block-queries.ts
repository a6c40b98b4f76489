import type { OwnerCard } from '@wagabout/contract';
import { sql, type Expression, type Insertable, type RawBuilder } from 'kysely';
import { ownerCardOf } from '../accounts/account-queries.ts';
import type { Database } from '../platform/database/connection.ts';
import { newestFirst } from '../platform/database/newest-first.ts';
import type { Blocks } from '../platform/database/tables.ts';

/** An id, or a column that holds one. */
type Owner = string | Expression<string | null>;

/** True when neither owner has blocked the other. Every query that shows owners uses this. */
export function noBlockBetween(one: Owner, other: Owner): RawBuilder<boolean> {
  return sql<boolean>`(
    not exists (select from blocks where blocker_id = ${one} and blocked_id = ${other})
    and not exists (select from blocks where blocked_id = ${one} and blocker_id = ${other})
  )`;
}

export async function hasBlockBetween(
  db: Database,
  oneId: string,
  otherId: string,
): Promise<boolean> {
  const { isUnblocked } = await db
    .selectNoFrom(noBlockBetween(oneId, otherId).as('isUnblocked'))
    .executeTakeFirstOrThrow();
  return !isUnblocked;
}

export async function insertBlock(db: Database, block: Insertable<Blocks>): Promise<void> {
  await db
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .execute();
}

export function selectBlocks(
  db: Database,
  blockerId: string,
  cursor: string | undefined,
): Promise<{ owner: OwnerCard; conversationId: string | null; createdAt: Date }[]> {
  const blocks = db
    .selectFrom('blocks')
    .select([ownerCardOf('blocks.blockedId').$notNull().as('owner'), 'createdAt'])
    .select((eb) =>
      eb
        .selectFrom('conversationMembers')
        .select('conversationId')
        .where('userId', '=', blockerId)
        .whereRef('otherUserId', '=', 'blocks.blockedId')
        .where('lastMessageAt', 'is not', null)
        .as('conversationId'),
    )
    .where('blockerId', '=', blockerId);
  return newestFirst(blocks, ['createdAt', 'blockedId'], cursor).execute();
}
