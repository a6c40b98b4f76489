import { idSchema, instantSchema } from '@wagabout/contract';
import type { Page, PageQuery, PendingPlace, PlaceDetail } from '@wagabout/contract';
import { z } from 'zod';
import { recordStaffAction } from '../moderation/staff-actions.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { readCursor, toPage } from '../platform/database/paging.ts';
import { conflict } from '../platform/errors.ts';
import type { Viewer } from '../platform/viewer.ts';
import { lockPlace, updatePlace } from './place-queries.ts';
import { toPlace } from './place-rows.ts';
import { requireVisible, toPlaceDetail } from './places.ts';
import { selectPendingPlaces } from './review-queries.ts';

const sortKeySchema = z.tuple([z.boolean(), instantSchema, idSchema]);

export async function listPendingPlaces(
  { db }: Context,
  { cursor }: PageQuery,
): Promise<Page<PendingPlace>> {
  return toPage(
    await selectPendingPlaces(db, readCursor(sortKeySchema, cursor)),
    (row) => ({ ...toPlace(row), author: row.author }),
    (row) => [row.sourceCredit !== null, row.createdAt, row.id],
  );
}

/** Locks the place, and refuses if a colleague has ruled on it since the viewer saw it. */
export async function requireStatus(
  context: Context,
  viewer: Viewer,
  id: string,
  seen: PlaceDetail['status'],
): Promise<void> {
  const { status } = requireVisible(viewer, await lockPlace(context.db, id));
  if (status !== seen) throw conflict(`This place is already ${status}.`, 'settled');
}

export function verifyPlace(context: Context, viewer: Viewer, id: string): Promise<PlaceDetail> {
  return inTransaction(context, async (context) => {
    await requireStatus(context, viewer, id, 'pending');
    const row = await updatePlace(context.db, id, { status: 'verified' });
    await recordStaffAction(context, viewer, 'place_verified', { title: row.name });
    return toPlaceDetail(context, viewer, row);
  });
}
