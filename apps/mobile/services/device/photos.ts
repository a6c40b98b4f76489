import { PHOTO_LIMITS } from '@wagabout/contract';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { Photos } from '../photos';

const JPEG_QUALITY = 0.85;

/** Where the picker and the manipulator leave their copies. */
const PICKED_PHOTO_FOLDERS = ['ImagePicker', 'ImageManipulator'];

async function toUploadableJpeg(uri: string): Promise<string> {
  const manipulator = ImageManipulator.manipulate(uri);
  // The picker's own sizes can be zero, or from before the photo was turned upright.
  const { width, height } = await manipulator.renderAsync();
  const edge = PHOTO_LIMITS.edgePixels;
  if (Math.max(width, height) > edge) {
    manipulator.resize(width > height ? { width: edge } : { height: edge });
  }
  const image = await manipulator.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export const photos: Photos = {
  async pick(source, limit) {
    // The system's library picker needs no permission: it hands over only what was chosen.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return 'denied';
    }
    const { assets } =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
        : await ImagePicker.launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: limit > 1,
            selectionLimit: limit,
          });

    // One at a time, since six full-size photos at once can exhaust a small phone's memory.
    const uris: string[] = [];
    for (const { uri } of assets?.slice(0, limit) ?? []) uris.push(await toUploadableJpeg(uri));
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
    for (const name of PICKED_PHOTO_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
