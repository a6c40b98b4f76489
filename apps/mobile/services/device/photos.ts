import { PHOTO_LIMITS } from '@wagabout/contract';
import { File, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { Photos } from '../photos';
import { cacheFolder } from './cache-folder';

const JPEG_QUALITY = 0.85;

/** Where the picker and the manipulator leave their copies. */
const PICKED_PHOTO_FOLDERS = [cacheFolder('ImagePicker'), cacheFolder('ImageManipulator')];

async function toUploadableJpeg(uri: string): Promise<string> {
  const manipulator = ImageManipulator.manipulate(uri);
  // The picker's own sizes can be zero, or from before the photo was turned upright.
  const original = await manipulator.renderAsync();
  const { width, height } = original;
  const edge = PHOTO_LIMITS.edgePixels;
  if (Math.max(width, height) > edge) {
    manipulator.resize(width > height ? { width: edge } : { height: edge });
  }
  const image = await manipulator.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Each holds a decoded photo, which would otherwise wait for the garbage collector.
  for (const holder of [original, image, manipulator]) holder.release();
  return jpeg.uri;
}

async function openCamera(): Promise<ImagePicker.ImagePickerResult | 'denied'> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images' }).catch(
    (error: { code?: string }) => {
      // Up to Android 9, the camera asks for storage too as it opens.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied' as const;
      throw error;
    },
  );
}

/** The system's picker needs no permission: it hands over only what was chosen. */
function openLibrary(limit: number): Promise<ImagePicker.ImagePickerResult> {
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
}

export const photos: Photos = {
  async pick(source, limit) {
    const picked = source === 'camera' ? await openCamera() : await openLibrary(limit);
    if (picked === 'denied') return picked;
    const assets = picked.assets?.slice(0, limit) ?? [];

    // One at a time, since six full-size photos at once can exhaust a small phone's memory.
    const uris: string[] = [];
    for (const { uri } of assets) uris.push(await toUploadableJpeg(uri));
    return uris;
  },

  upload: ({ uri, url, headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      // A background session would wait for the network instead of failing.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    for (const folder of PICKED_PHOTO_FOLDERS) folder.remove();
  },
};
