import { subDays } from 'date-fns/subDays';
import type { Expression, SqlBool } from 'kysely';
import { inTransaction, type Context } from '../platform/context.ts';
import type { Database } from '../platform/database/connection.ts';
import { EVERY_MINUTE, enqueue, repeatUntilDone, type Job } from '../platform/jobs/job.ts';
import { PHOTO_SIZES, fileNameOf } from './file-names.ts';
import { discardUnusedPhotos, takeDiscardedKeys, uploadedBefore } from './photo-queries.ts';

const PHOTOS_PER_TRANSACTION = 100;

/** Resolves to false when no photo is waiting. */
async function removeSomeFiles({ db, media }: Context): Promise<boolean> {
  const keys = await takeDiscardedKeys(db, PHOTOS_PER_TRANSACTION);
  for (const key of keys) {
    await Promise.all(PHOTO_SIZES.map((size) => media.remove(fileNameOf(key, size))));
  }
  return keys.length > 0;
}

/** Apart from the transaction that discards the photos, since a disk cannot roll back. */
export const removePhotoFilesJob: Job = {
  name: 'remove-photo-files',
  schedule: EVERY_MINUTE,
  run: (context) => repeatUntilDone(context, removeSomeFiles),
};

/** Of these photos, deletes the ones that no record shows. Call it inside a transaction. */
export async function discardPhotos(db: Database, among: Expression<SqlBool>): Promise<void> {
  await discardUnusedPhotos(db, among);
  await enqueue(db, removePhotoFilesJob);
}

export const deleteUnusedPhotosJob: Job = {
  name: 'delete-unused-photos',
  schedule: '20 9 * * *',
  run: (context) =>
    inTransaction(context, ({ db, clock }) =>
      discardPhotos(db, uploadedBefore(subDays(clock.now(), 1))),
    ),
};
