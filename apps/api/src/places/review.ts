import { idSchema, instantSchema } from '@wagabout/contract';
import type {
  Page,
  PageQuery,
  PendingPlace,
  PlaceDetail,
  PlaceReviewCounts,
} from '@wagabout/contract';
import { z } from 'zod';
import { inTransaction, type Context } from '../platform/context.ts';
import { readCursor, toPage } from '../platform/database/paging.ts';
import { conflict } from '../platform/errors.ts';
import type { Viewer } from '../platform/viewer.ts';
import { lockPlace, updatePlace } from './place-queries.ts';
import { toPlace } from './place-rows.ts';
import { requireVisible, toPlaceDetail } from './places.ts';
import { countPendingPlaces, selectPendingPlaces } from './review-queries.ts';
import { countOpenEdits } from './suggested-edit-queries.ts';

const sortKeySchema = z.tuple([z.boolean(), instantSchema, idSchema]);

export async function countWaiting({ db }: Context): Promise<PlaceReviewCounts> {
  const [pending, suggestedEdits] = await Promise.all([countPendingPlaces(db), countOpenEdits(db)]);
  return { pending, suggestedEdits };
}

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

export function verifyPlace(context: Context, viewer: Viewer, id: string): Promise<PlaceDetail> {
  return inTransaction(context, async (context) => {
    const { status } = requireVisible(viewer, await lockPlace(context.db, id));
    if (status !== 'pending') throw conflict(`This place has already been ${status}.`, 'settled');
    const row = await updatePlace(context.db, id, { status: 'verified' });
    return toPlaceDetail(context, viewer, row);
  });
}
