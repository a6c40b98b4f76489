import { subDays } from 'date-fns/subDays';
import type { Expression, SqlBool } from 'kysely';
import { inTransaction } from '../platform/context.ts';
import type { Database } from '../platform/database/connection.ts';
import { enqueue, type Job } from '../platform/jobs/job.ts';
import { PHOTO_SIZES, fileNameOf } from './file-names.ts';
import { deleteUnusedPhotos, uploadedBefore } from './photo-queries.ts';

/** Queued by the transaction that deletes the rows, since a disk cannot roll back. */
export const removePhotoFilesJob: Job<{ keys: string[] }> = {
  name: 'remove-photo-files',
  async run({ media }, { keys }) {
    for (const key of keys) {
      await Promise.all(PHOTO_SIZES.map((size) => media.remove(fileNameOf(key, size))));
    }
  },
};

/** Of these photos, deletes the ones that no record shows. Call it inside a transaction. */
export async function discardPhotos(db: Database, among: Expression<SqlBool>): Promise<void> {
  await enqueue(db, removePhotoFilesJob, { keys: await deleteUnusedPhotos(db, among) });
}

export const deleteUnusedPhotosJob: Job = {
  name: 'delete-unused-photos',
  schedule: '20 9 * * *',
  run: (context) =>
    inTransaction(context, ({ db, clock }) =>
      discardPhotos(db, uploadedBefore(subDays(clock.now(), 1))),
    ),
};
