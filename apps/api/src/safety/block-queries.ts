import type { OwnerCard } from '@wagabout/contract';
import type { Insertable } from 'kysely';
import { ownerCardOf } from '../accounts/account-queries.ts';
import type { Database } from '../platform/database/connection.ts';
import { newestFirst } from '../platform/database/newest-first.ts';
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
  cursor: string | undefined,
): Promise<{ owner: OwnerCard; createdAt: Date }[]> {
  const blocks = db
    .selectFrom('blocks')
    .select([ownerCardOf('blocks.blockedId').$notNull().as('owner'), 'createdAt'])
    .where('blockerId', '=', blockerId);
  return newestFirst(blocks, ['createdAt', 'blockedId'], cursor).execute();
}
