import { PHOTO_LIMITS, type PhotoSize } from '@wagabout/contract';
import pLimit from 'p-limit';
import sharp, { type Metadata, type ResizeOptions } from 'sharp';
import { invalid } from '../platform/errors.ts';

/** The bytes, or the path of a file that holds them. */
export type Upload = Buffer | string;

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 50;
const THUMB_PIXELS = 400;

/** Optimized coding saves a few percent of the file, but holds the whole photo in memory to do it. */
const JPEG_OPTIONS = { quality: 82, optimizeCoding: false };

// Decoded photos are large, so only one is in memory at a time and none is cached.
const oneAtATime = pLimit(1);
sharp.cache(false);
sharp.concurrency(1);

function refuseUnreadable(): never {
  throw invalid({ file: 'This file isn’t a photo we can read. Use a JPEG, PNG or WebP.' });
}

function requireAcceptable({ format, compression, width, height }: Metadata): void {
  if (!ACCEPTED_FORMATS.includes(format)) {
    const name = compression === 'hevc' ? 'HEIC' : format.toUpperCase();
    throw invalid({ file: `${name} files aren’t supported. Use a JPEG, PNG or WebP.` });
  }
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw invalid({ file: `Choose a photo of ${MAX_MEGAPIXELS} megapixels or less.` });
  }
}

/** sharp writes sRGB and leaves out all metadata unless told otherwise. */
function toJpeg(photo: Upload, edge: number, fit: ResizeOptions['fit']): Promise<Buffer> {
  return sharp(photo, { autoOrient: true, failOn: 'error' })
    .resize(edge, edge, { fit, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}

export async function encodePhoto(upload: Upload): Promise<Record<PhotoSize, Buffer>> {
  requireAcceptable(
    await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseUnreadable),
  );
  return oneAtATime(async () => {
    const full = await toJpeg(upload, PHOTO_LIMITS.edgePixels, 'inside').catch(refuseUnreadable);
    return { full, thumb: await toJpeg(full, THUMB_PIXELS, 'outside') };
  });
}
