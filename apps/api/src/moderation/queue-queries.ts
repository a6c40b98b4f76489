import { MODERATION_LIMITS } from '@wagabout/contract';
import type { FlagTarget, OwnerCard, QueuedFlag, WaitingCounts } from '@wagabout/contract';
import { sql, type RawBuilder } from 'kysely';
import { ownerCardOf } from '../accounts/account-queries.ts';
import type { Database } from '../platform/database/connection.ts';
import { PAGE_LIMIT, type TimeKey } from '../platform/database/paging.ts';
import { isOperator, type Viewer } from '../platform/viewer.ts';
import { isOwnCase, targets, type Case } from './target-queries.ts';

export interface FlaggedRow extends Case {
  author: OwnerCard | null;
  flags: QueuedFlag[];
  flagCount: number;
  firstFlagId: string;
  firstFlaggedAt: Date;
  lastFlaggedAt: Date;
}

/** A flag that carries messages is for operator staff alone. */
function isOpenTo(viewer: Viewer, table: string): RawBuilder<boolean> {
  const flag = sql.table(table);
  if (isOperator(viewer)) return sql`${flag}.status = 'open'`;
  return sql`${flag}.status = 'open'
    and not exists (select from flagged_messages where flag_id = ${flag}.id)`;
}

/** The flags on the same target as `first`. */
function fromItsFlags(viewer: Viewer): RawBuilder<unknown> {
  return sql`from flags where flags.target_type = first.target_type
    and flags.target_id = first.target_id and ${isOpenTo(viewer, 'flags')}`;
}

/** Nobody else can mend or cancel the operator's event, so its staff read the flags on it. */
function isTheirsToMend(viewer: Viewer, now: Date): RawBuilder<boolean> {
  if (!isOperator(viewer)) return sql`false`;
  return sql`target.partner_id = ${viewer.partnerId} and exists (
    select from events where id = target.id and cancelled_at is null and ends_at > ${now}
  )`;
}

/** A target stands in the queue by its first flag, so that a page needs no grouping of them all. */
function fromQueue(viewer: Viewer, now: Date): RawBuilder<unknown> {
  return sql`from flags as first
    cross join lateral (
      select * from ${targets}
      where target.target_type = first.target_type and target.id = first.target_id limit 1
    ) as target
    where ${isOpenTo(viewer, 'first')}
      and (not ${isOwnCase(viewer)} or (${isTheirsToMend(viewer, now)}))
      and (${isOperator(viewer)} or not target.is_private)
      and not exists (
        select ${fromItsFlags(viewer)}
        and (flags.created_at, flags.id) < (first.created_at, first.id)
      )`;
}

const flagWithMessages = sql`json_build_object(
  'id', flags.id, 'reason', flags.reason, 'createdAt', flags.created_at,
  'reporterName', (select display_name from users where id = flags.reporter_id),
  'messages', array(
    select json_build_object(
      'id', id, 'text', text, 'imageKey', image_key,
      'senderName', (select display_name from users where id = sender_id)
    )
    from flagged_messages join messages using (conversation_id, seq)
    where flag_id = flags.id order by seq
  )
)`;

export async function selectFlagged(
  db: Database,
  viewer: Viewer,
  now: Date,
  after: TimeKey | undefined,
): Promise<FlaggedRow[]> {
  const { rows } = await sql<FlaggedRow>`
    select target.*, ${ownerCardOf('target.authorId')} as author,
      first.id as first_flag_id, first.created_at as first_flagged_at,
      (select max(created_at) ${fromItsFlags(viewer)}) as last_flagged_at,
      (select count(*) ${fromItsFlags(viewer)}) as flag_count,
      (select every(reporter_id = ${viewer.id} is true) ${fromItsFlags(viewer)}) as is_sole_flagger,
      ${isOwnCase(viewer)} as is_own_case,
      array(
        select ${flagWithMessages} ${fromItsFlags(viewer)}
        order by flags.created_at, flags.id limit ${MODERATION_LIMITS.flags}
      ) as flags
    ${fromQueue(viewer, now)}
      and ${after ? sql`(first.created_at, first.id) > (${sql.join(after)})` : true}
    order by first.created_at, first.id
    limit ${PAGE_LIMIT}
  `.execute(db);
  return rows;
}

function cappedCount(from: RawBuilder<unknown>): RawBuilder<number> {
  return sql`(select count(*) from (select ${from} limit ${MODERATION_LIMITS.count}) as counted)`;
}

export function selectWaitingCounts(
  db: Database,
  viewer: Viewer,
  now: Date,
): Promise<WaitingCounts> {
  // Owners' places come first in the index, so this never reads through a large import.
  const fromOwnersPlaces = sql`from (
    select source_credit from places where status = 'pending'
    order by source_credit is not null limit ${MODERATION_LIMITS.count}
  ) as head where source_credit is null`;
  const fromImports = sql`from places where status = 'pending' and source_credit is not null`;
  return db
    .selectNoFrom([
      cappedCount(fromOwnersPlaces).as('pendingPlaces'),
      cappedCount(fromImports).as('importedPlaces'),
      cappedCount(sql`from suggested_edits where status = 'open'`).as('suggestedEdits'),
      cappedCount(fromQueue(viewer, now)).as('flagged'),
      cappedCount(sql`from tickets where status = 'open'`).as('openTickets'),
    ])
    .executeTakeFirstOrThrow();
}

export async function wasEverFlagged(
  db: Database,
  { targetType, id }: FlagTarget,
): Promise<boolean> {
  const flag = await db
    .selectFrom('flags')
    .select('id')
    .where(({ and }) => and({ targetType, targetId: id }))
    .limit(1)
    .executeTakeFirst();
  return flag !== undefined;
}

/** Resolves to those that were still open. A colleague who comes second waits, and finds none. */
export function closeFlags(
  db: Database,
  viewer: Viewer,
  { targetType, id }: FlagTarget,
  status: 'actioned' | 'dismissed',
  through?: string,
): Promise<{ reporterId: string | null }[]> {
  let query = db
    .updateTable('flags')
    .set({ status })
    .where(({ and }) => and({ targetType, targetId: id }))
    .where(isOpenTo(viewer, 'flags'));
  if (through) query = query.where('createdAt', '<=', new Date(through));
  return query.returning('reporterId').execute();
}
