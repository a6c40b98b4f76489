import type { PhotoSize } from '@wagabout/contract';

export const PHOTO_SIZES: PhotoSize[] = ['full', 'thumb'];

export function fileNameOf(key: string, size: PhotoSize): string {
  return `${key}.${size}.jpg`;
}
