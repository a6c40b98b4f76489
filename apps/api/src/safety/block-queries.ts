import type { OwnerCard } from '@wagabout/contract';
import { sql, type Insertable } from 'kysely';
import { ownerCardOf } from '../accounts/account-queries.ts';
import type { Database } from '../platform/database/connection.ts';
import { PAGE_LIMIT } from '../platform/database/paging.ts';
import type { Blocks } from '../platform/database/tables.ts';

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
  before: [createdAt: string, blockedId: string] | undefined,
): Promise<{ owner: OwnerCard; createdAt: Date }[]> {
  let blocks = db
    .selectFrom('blocks')
    .select([ownerCardOf('blocks.blockedId').$notNull().as('owner'), 'createdAt'])
    .where('blockerId', '=', blockerId);
  if (before) blocks = blocks.where(sql<boolean>`(created_at, blocked_id) < (${sql.join(before)})`);
  return blocks
    .orderBy('createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
}
