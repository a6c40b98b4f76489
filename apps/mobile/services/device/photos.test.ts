import { File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { photos } from './photos';

jest.mock('expo-image-picker');
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function ownerChooses(size, count = 1) {
  const image = { ...size, saveAsync: async ({ format }) => ({ uri: `file:///small.${format}` }) };
  const manipulator = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ ...image, release: jest.fn() }),
  };
  ImageManipulator.manipulate.mockReturnValue(manipulator);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: Array(count).fill({ uri: 'file:///original.heic' }),
  });
  return manipulator;
}

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 800, height: 600 }, []],
])('a photo of %j is at most 1600 pixels on its long edge', async (size, resizes) => {
  const { resize } = ownerChooses(size);

  await photos.pick('library', 1);

  expect(resize.mock.calls).toEqual(resizes);
});

test('gives no more JPEGs than the limit, which an old Android picker ignores', async () => {
  ownerChooses({ width: 800, height: 600 }, 5);

  expect(await photos.pick('library', 2)).toEqual(['file:///small.jpeg', 'file:///small.jpeg']);
});

test('canceling the picker gives no photos', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pick('library', 1)).toEqual([]);
});

test('refusing the camera is a denial', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photos.pick('camera', 1)).toBe('denied');
});

test('refusing the storage that Android 9’s camera needs is a denial too', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photos.pick('camera', 1)).toBe('denied');
});

test('a camera that fails is not taken for a denial', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error('No camera app'));

  await expect(photos.pick('camera', 1)).rejects.toThrow('No camera app');
});

test('uploads the photo as the multipart field “file”, with the token', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 201 });
  const [url, headers] = ['https://wagabout.example/media', { Authorization: 'Bearer secret' }];

  await photos.upload({ uri: 'file:///small.jpeg', url, headers });

  expect(upload).toHaveBeenCalledWith(
    url,
    expect.objectContaining({ uploadType: UploadType.MULTIPART, fieldName: 'file', headers }),
  );
});

test('clearing the cache removes picked and downloaded photos', async () => {
  const picked = new File(Paths.cache, 'ImagePicker', 'biscuit.jpg');
  picked.create({ intermediates: true });

  await photos.clearCache();

  expect(picked.exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
