import type { FlaggedItem, Page, PageQuery, WaitingCounts } from '@wagabout/contract';
import type { Context } from '../platform/context.ts';
import { readTimeCursor, toPage } from '../platform/database/paging.ts';
import type { Viewer } from '../platform/viewer.ts';
import { selectFlagged, selectWaitingCounts, type FlaggedRow } from './queue-queries.ts';
import { whyNotUphold } from './rulings.ts';
import { canSuspend } from './suspensions.ts';

function toFlaggedItem(viewer: Viewer, row: FlaggedRow): FlaggedItem {
  return {
    ...row,
    flags: row.flags.map((flag) => ({
      ...flag,
      createdAt: new Date(flag.createdAt).toISOString(),
    })),
    lastFlaggedAt: row.lastFlaggedAt.toISOString(),
    canDismiss: !row.isOwnCase,
    whyNotUphold: whyNotUphold(viewer, row),
    canSuspend: canSuspend(viewer, row.authorRole) && !row.isAuthorSuspended,
  };
}

export async function listFlagged(
  { db, clock }: Context,
  viewer: Viewer,
  { cursor }: PageQuery,
): Promise<Page<FlaggedItem>> {
  return toPage(
    await selectFlagged(db, viewer, clock.now(), readTimeCursor(cursor)),
    (row) => toFlaggedItem(viewer, row),
    (row) => [row.firstFlaggedAt, row.firstFlagId],
  );
}

export function countWaiting({ db, clock }: Context, viewer: Viewer): Promise<WaitingCounts> {
  return selectWaitingCounts(db, viewer, clock.now());
}
