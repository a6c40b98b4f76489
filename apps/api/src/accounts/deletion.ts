import { withdrawFromEvents } from '../events/removals/departures.ts';
import { discardPhotos } from '../photos/cleanup.ts';
import { selectUploadedKeys } from '../photos/photo-queries.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { isAnyOf } from '../platform/database/expressions.ts';
import { publish, sessionEndedBroadcast } from '../platform/sockets/broadcast.ts';
import type { Viewer } from '../platform/viewer.ts';
import {
  deleteFlagsAboutOwner,
  deleteNotificationsAboutOwner,
  deleteUser,
  detachImagesSentBy,
  lockDeletions,
} from './deletion-queries.ts';

/** Foreign keys remove or anonymize most of what an owner leaves. This removes the rest. */
export function deleteAccount(context: Context, { id: userId }: Viewer): Promise<void> {
  return inTransaction(context, async (context) => {
    const { db } = context;
    await lockDeletions(db);
    await withdrawFromEvents(context, userId);
    await deleteFlagsAboutOwner(db, userId);
    await deleteNotificationsAboutOwner(db, userId);
    await detachImagesSentBy(db, userId);

    const photoKeys = await selectUploadedKeys(db, userId);
    await deleteUser(db, userId);
    await discardPhotos(db, isAnyOf('key', photoKeys));
    await publish(db, sessionEndedBroadcast, { userId });
  });
}
