import { randomUUID } from 'node:crypto';
import type { PhotoSize } from '@wagabout/contract';
import type { Context } from '../platform/context.ts';
import type { Database } from '../platform/database/connection.ts';
import { invalid, notFound } from '../platform/errors.ts';
import type { FileReply } from '../platform/http/route.ts';
import type { Viewer } from '../platform/viewer.ts';
import { encodePhoto, type Upload } from './encode.ts';
import { PHOTO_SIZES, fileNameOf } from './file-names.ts';
import { insertPhoto, isPhotoVisibleTo, lockOwnPhotos } from './photo-queries.ts';

export async function uploadPhoto(
  { db, clock, media }: Context,
  viewer: Viewer,
  upload: Upload,
): Promise<{ key: string }> {
  const encoded = await encodePhoto(upload);
  const key = randomUUID();
  // The row comes first, so that the cleanup job knows of every file, even after a crash.
  await insertPhoto(db, { key, uploaderId: viewer.id, createdAt: clock.now() });
  await Promise.all(PHOTO_SIZES.map((size) => media.save(fileNameOf(key, size), encoded[size])));
  return { key };
}

function refuseAsGone(): never {
  throw notFound('This photo is gone.');
}

export async function readPhoto(
  { media, log }: Context,
  key: string,
  size: PhotoSize,
): Promise<Buffer> {
  const content = await media.read(fileNameOf(key, size));
  if (content) return content;
  log.warn({ key }, 'a photo’s file is missing');
  refuseAsGone();
}

export async function getPhoto(
  context: Context,
  viewer: Viewer,
  key: string,
  size: PhotoSize,
): Promise<FileReply> {
  if (!(await isPhotoVisibleTo(context.db, viewer, key))) refuseAsGone();
  return {
    content: await readPhoto(context, key, size),
    headers: { 'cache-control': 'private, max-age=31536000, immutable', vary: 'authorization' },
  };
}

/** Only its uploader can attach a photo. `field` is the one to blame when they did not. */
export async function requireOwnPhotos(
  db: Database,
  uploaderId: string,
  keys: string[],
  field: string,
): Promise<void> {
  const ownKeys = await lockOwnPhotos(db, uploaderId, keys);
  if (!keys.every((key) => ownKeys.includes(key))) {
    throw invalid({ [field]: 'A photo is no longer available. Add it again.' });
  }
}
