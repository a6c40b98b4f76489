import type { FlagTarget, PlaceRemoval, Ruling } from '@wagabout/contract';
import { canActFor } from '../partners/partners.ts';
import { requireStatus } from '../places/review.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { conflict, forbidden, invalid, notFound, type Refusal } from '../platform/errors.ts';
import { isOperator, type Viewer } from '../platform/viewer.ts';
import { penalize } from './penalties.ts';
import { closeFlags, wasEverFlagged } from './queue-queries.ts';
import { recordStaffAction } from './staff-actions.ts';
import { suspendOwner } from './suspensions.ts';
import { selectTarget, type Target } from './target-queries.ts';

function ownCase(): Refusal {
  return forbidden('You can’t rule on a flag against yourself or your organization.');
}

export function canUphold(viewer: Viewer, { partnerId }: Target): boolean {
  return partnerId === null || canActFor(viewer, partnerId);
}

async function settleFlags(
  { db }: Context,
  viewer: Viewer,
  flagged: FlagTarget,
  status: 'actioned' | 'dismissed',
  through?: string,
): Promise<Target> {
  const target = await selectTarget(db, viewer, flagged);
  // Comes first, so that nobody learns whether they have been flagged.
  if (target?.isOwnCase) throw ownCase();
  if ((target?.isPrivate && !isOperator(viewer)) || !(await wasEverFlagged(db, flagged))) {
    throw notFound('This isn’t in your queue.');
  }
  if (!target || (await closeFlags(db, viewer, flagged, status, through)) === 0) {
    throw conflict('This has already been settled.', 'settled');
  }
  return target;
}

export function dismissFlags(
  context: Context,
  viewer: Viewer,
  flagged: FlagTarget,
  through?: string,
): Promise<void> {
  return inTransaction(context, async (context) => {
    const { title, authorId } = await settleFlags(context, viewer, flagged, 'dismissed', through);
    await recordStaffAction(context, viewer, 'flags_dismissed', { title, ownerId: authorId });
  });
}

export function upholdFlags(
  context: Context,
  viewer: Viewer,
  flagged: FlagTarget,
  { reason, suspend }: Ruling,
): Promise<void> {
  return inTransaction(context, async (context) => {
    const target = await settleFlags(context, viewer, flagged, 'actioned');
    if (!canUphold(viewer, target)) {
      throw forbidden('Only Wagabout staff can remove another organization’s event.');
    }
    if (suspend) {
      if (!target.authorId) throw invalid({ suspend: 'This has no author to suspend.' });
      await suspendOwner(context, viewer, target.authorId, reason);
    }
    const isPastWarning = suspend && target.targetType === 'user';
    if (!isPastWarning) await penalize(context, viewer, target, reason);
  });
}

/** A place needs no flag to be removed. Any that it has are settled with it. */
export function removePlace(
  context: Context,
  viewer: Viewer,
  id: string,
  { reason, status }: PlaceRemoval,
): Promise<void> {
  return inTransaction(context, async (context) => {
    const place = await selectTarget(context.db, viewer, { targetType: 'place', id });
    if (!place) throw notFound('This place isn’t on the map.');
    const flagCount = await closeFlags(context.db, viewer, place, 'actioned');
    if (flagCount > 0 && place.isOwnCase) throw ownCase();
    await requireStatus(context, viewer, id, status);
    await penalize(context, viewer, place, reason);
  });
}
