import { inTransaction, type Context } from '../platform/context.ts';
import { lockPlace, updatePlace } from './place-queries.ts';
import { closeOpenEdits } from './suggested-edit-queries.ts';

/** The row stays, so that events keep their venue and no import brings the place back. */
export function takeDownPlace(context: Context, placeId: string): Promise<void> {
  return inTransaction(context, async ({ db }) => {
    if (!(await lockPlace(db, placeId))) return;
    await updatePlace(db, placeId, { status: 'removed' });
    await closeOpenEdits(db, { placeId }, 'declined');
  });
}
