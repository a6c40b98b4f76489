import { FLAG_LIMITS } from '@wagabout/contract';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import type { Flags } from '../platform/database/tables.ts';
import { noBlockBetween } from './block-queries.ts';

/** Far more than anyone types, so that endless repeats cannot grow one flag without bound. */
const MAX_STORED_REASON_LENGTH = 20_000;

/** A repeat adds its reason to the reporter's open flag, unless the flag already says it. */
export function upsertFlag(db: Database, flag: Insertable<Flags>): Promise<Selectable<Flags>> {
  const reason = sql<string>`case
    when strpos(flags.reason, excluded.reason) > 0 then flags.reason
    else left(flags.reason || ${'\n\n'} || excluded.reason, ${MAX_STORED_REASON_LENGTH})
  end`;
  return db
    .insertInto('flags')
    .values(flag)
    .onConflict((conflict) =>
      conflict
        .columns(['targetType', 'targetId', 'reporterId'])
        .where('status', '=', sql.lit('open' as const))
        .doUpdateSet({ reason }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function isChatBetween(
  db: Database,
  conversationId: string,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const member = await db
    .selectFrom('conversationMembers')
    .select('userId')
    .where((eb) => eb.and({ conversationId, userId, otherUserId }))
    .executeTakeFirst();
  return member !== undefined;
}

export async function attachLastMessages(
  db: Database,
  flagId: string,
  conversationId: string,
): Promise<void> {
  const lastMessages = db
    .selectFrom('messages')
    .select([sql.val(flagId).as('flagId'), 'conversationId', 'seq'])
    .where('conversationId', '=', conversationId)
    .orderBy('seq', 'desc')
    .limit(FLAG_LIMITS.messages);
  await db
    .insertInto('flaggedMessages')
    .columns(['flagId', 'conversationId', 'seq'])
    .expression(lastMessages)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function selectOwnerOfVisibleDog(
  db: Database,
  viewerId: string,
  dogId: string,
): Promise<{ ownerId: string } | undefined> {
  return db
    .selectFrom('dogs')
    .select('ownerId')
    .where((eb) => eb.and({ id: dogId, listed: true }))
    .where((eb) => noBlockBetween(viewerId, eb.ref('dogs.ownerId')))
    .executeTakeFirst();
}

export function selectOwnerOfVisibleReport(
  db: Database,
  reportId: string,
): Promise<{ ownerId: string } | undefined> {
  return db
    .selectFrom('reports')
    .select('reporterId as ownerId')
    .where('id', '=', reportId)
    .where('status', '<>', 'removed')
    .executeTakeFirst();
}
