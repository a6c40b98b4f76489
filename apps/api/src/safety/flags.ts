import type { Flag, FlagFields } from '@wagabout/contract';
import { selectAccount } from '../accounts/account-queries.ts';
import { conversationNotFound } from '../chat/conversations.ts';
import { findEvent } from '../events/access.ts';
import { selectPlace } from '../places/place-queries.ts';
import { requireVisible } from '../places/places.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { invalid, notFound } from '../platform/errors.ts';
import type { Viewer } from '../platform/viewer.ts';
import {
  attachLastMessages,
  isChatBetween,
  selectOwnerOfVisibleDog,
  selectOwnerOfVisibleReport,
  upsertFlag,
} from './flag-queries.ts';

/** Finds the target only if the viewer can see it. */
async function findTarget(
  context: Context,
  viewer: Viewer,
  { targetType, targetId }: FlagFields,
): Promise<{ ownerId: string | null } | undefined> {
  const { db } = context;
  switch (targetType) {
    case 'dog':
      return selectOwnerOfVisibleDog(db, viewer.id, targetId);
    case 'report':
      return selectOwnerOfVisibleReport(db, targetId);
    case 'event':
      return { ownerId: (await findEvent(context, viewer, targetId)).hostId };
    case 'place': {
      // Once verified, a place is no longer its author's to edit, so they flag it like anyone.
      const place = requireVisible(viewer, await selectPlace(db, targetId));
      return { ownerId: place.status === 'pending' ? place.addedBy : null };
    }
    case 'user':
      // Also across a block, or blocking their victim would shield an owner from being flagged.
      return (await selectAccount(db, targetId)) && { ownerId: targetId };
  }
}

export function raiseFlag(context: Context, viewer: Viewer, fields: FlagFields): Promise<Flag> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    const { conversationId, ...flag } = fields;

    const target = await findTarget(context, viewer, fields);
    if (!target) throw notFound('This isn’t available anymore.');
    if (target.ownerId === viewer.id)
      throw invalid({ targetId: 'You can’t report what’s your own.' });
    if (conversationId && !(await isChatBetween(db, conversationId, viewer.id, flag.targetId))) {
      throw conversationNotFound();
    }

    const row = await upsertFlag(db, { ...flag, reporterId: viewer.id, createdAt: clock.now() });
    if (conversationId) await attachLastMessages(db, row.id, conversationId);
    return { ...row, createdAt: row.createdAt.toISOString() };
  });
}
