import type { FlagTarget, PlaceRemoval, Ruling } from '@wagabout/contract';
import { placeNotFound } from '../places/places.ts';
import { requireStatus } from '../places/review.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { conflict, forbidden, invalid, notFound } from '../platform/errors.ts';
import { canActFor, isOperator, type Viewer } from '../platform/viewer.ts';
import { penalize } from './penalties.ts';
import { closeFlags, wasEverFlagged } from './queue-queries.ts';
import { recordStaffAction } from './staff-actions.ts';
import { suspendOwner } from './suspensions.ts';
import { lockTarget, type Case } from './target-queries.ts';

const OWN_CASE = 'You can’t rule on a flag against yourself or your organization.';

export function whyNotUphold(
  viewer: Viewer,
  { partnerId, isOwnCase, isSoleFlagger }: Case,
): string | null {
  if (isOwnCase) return OWN_CASE;
  if (partnerId !== null && !canActFor(viewer, partnerId)) {
    return 'Only Wagabout staff can remove another organization’s event.';
  }
  // Or one volunteer could flag any dog and then delete it.
  if (isSoleFlagger && !isOperator(viewer)) {
    return 'Someone else has to act on a flag that only you raised.';
  }
  return null;
}

async function settleFlags(
  { db }: Context,
  viewer: Viewer,
  flagged: FlagTarget,
  status: 'actioned' | 'dismissed',
  through?: string,
): Promise<Case> {
  const target = await lockTarget(db, viewer, flagged);
  // Comes first, so that nobody learns whether they have been flagged.
  if (target?.isOwnCase) throw forbidden(OWN_CASE);
  if ((target?.isPrivate && !isOperator(viewer)) || !(await wasEverFlagged(db, flagged))) {
    throw notFound('This isn’t in your queue.');
  }
  const flags = await closeFlags(db, viewer, flagged, status, through);
  if (!target || flags.length === 0) throw conflict('This has already been settled.', 'settled');
  return { ...target, isSoleFlagger: flags.every(({ reporterId }) => reporterId === viewer.id) };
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
    const objection = whyNotUphold(viewer, target);
    if (objection) throw forbidden(objection);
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
    const place = await lockTarget(context.db, viewer, { targetType: 'place', id });
    if (!place) throw placeNotFound();
    const flags = await closeFlags(context.db, viewer, place, 'actioned');
    if (flags.length > 0 && place.isOwnCase) throw forbidden(OWN_CASE);
    await requireStatus(context, viewer, id, status);
    await penalize(context, viewer, place, reason);
  });
}
