import { subDays } from 'date-fns/subDays';
import { inTransaction } from '../platform/context.ts';
import { enqueue, type Job } from '../platform/jobs/job.ts';
import { PHOTO_SIZES, fileNameOf } from './file-names.ts';
import { deleteUnusedPhotos } from './photo-queries.ts';

/** Queued by the transaction that deletes the rows, since a disk cannot roll back. */
export const removePhotoFilesJob: Job<{ keys: string[] }> = {
  name: 'remove-photo-files',
  async run({ media }, { keys }) {
    for (const key of keys) {
      await Promise.all(PHOTO_SIZES.map((size) => media.remove(fileNameOf(key, size))));
    }
  },
};

export const deleteUnusedPhotosJob: Job = {
  name: 'delete-unused-photos',
  schedule: '20 9 * * *',
  run: (context) =>
    inTransaction(context, async ({ db, clock }) => {
      const keys = await deleteUnusedPhotos(db, subDays(clock.now(), 1));
      await enqueue(db, removePhotoFilesJob, { keys });
    }),
};
