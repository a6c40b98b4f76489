import { PHOTO_LIMITS } from '@wagabout/contract';
import type { Photos } from '@/services/photos';

function chooseFiles(limit: number): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: limit > 1 });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])].slice(0, limit));
    input.click();
  });
}

async function shrink(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_LIMITS.edgePixels / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/webp' });
}

export const photos: Photos = {
  async pick(_source, limit) {
    const files = await chooseFiles(limit);
    // What the browser cannot decode goes up as it is, and the server says what is wrong with it.
    const blobs = await Promise.all(files.map((file) => shrink(file).catch(() => file)));
    return blobs.map((blob) => URL.createObjectURL(blob));
  },

  async upload({ uri, url, headers, signal }) {
    const body = new FormData();
    body.append('file', await (await fetch(uri)).blob());
    const reply = await fetch(url, { method: 'POST', headers, body, signal });
    return { status: reply.status, body: await reply.text() };
  },

  // The browser's own cache is keyed by the Authorization header.
  clearCache: async () => undefined,
};
