import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { signIn } from '../testing/owners.ts';
import { newPhoto, upload } from '../testing/photos.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests();

const FIVE_MB = 5 * 1024 * 1024;
let owner;

beforeEach(async () => {
  owner = await signIn();
});

const picture = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

/** Decoders ignore what follows the end of a JPEG. */
const jpegOf = async (bytes) => Buffer.concat([await picture(8, 8).jpeg().toBuffer()], bytes);

async function served(image, size = 'full') {
  const key = await newPhoto(owner, await image.toBuffer());
  return sharp((await owner.get(`/media/${key}?size=${size}`)).body);
}

const colorOf = async (image) => [...(await image.raw().toBuffer()).subarray(0, 3)];

test('a photo taken sideways is stored upright', async () => {
  const photo = await served(picture(60, 40).jpeg().withMetadata({ orientation: 6 }));

  expect(await photo.metadata()).toMatchObject({ width: 40, height: 60 });
});

test.each(['full', 'thumb'])('the %s copy says nothing of where it was taken', async (size) => {
  const tagged = picture(60, 40)
    .jpeg()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 2/1' } });
  expect(await sharp(await tagged.toBuffer()).metadata()).toHaveProperty('exif');

  expect(await (await served(tagged, size)).metadata()).not.toHaveProperty('exif');
});

test('a clear ground turns white, not black', async () => {
  const photo = await served(picture(8, 8, '#00000000').png());

  expect(await colorOf(photo)).toEqual([255, 255, 255]);
});

test('a red CMYK photo is served red, in sRGB', async () => {
  const photo = await served(picture(8, 8, 'red').removeAlpha().toColourspace('cmyk').jpeg());

  expect((await photo.metadata()).space).toBe('srgb');
  const [red, green, blue] = await colorOf(photo);
  expect(red - Math.max(green, blue)).toBeGreaterThan(150);
});

test.each([
  ['full', { width: 1600, height: 1200 }],
  ['thumb', { width: 533, height: 400 }],
])('the %s copy of a 2400 × 1800 photo is %j', async (size, dimensions) => {
  const photo = await served(picture(2400, 1800).jpeg(), size);

  expect(await photo.metadata()).toMatchObject(dimensions);
});

test('a photo of exactly 5 MB is taken', async () => {
  expect((await upload(owner, await jpegOf(FIVE_MB))).status).toBe(201);
});

test.each([
  ['a photo over 5 MB', () => jpegOf(FIVE_MB + 1), '5 MB or less'],
  ['a text file named .jpg', () => 'Dear diary', 'isn’t a photo'],
  ['an empty file', () => '', 'isn’t a photo'],
  ['a photo that was cut short', () => jpegOf(100), 'isn’t a photo'],
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>', 'SVG files'],
])('refuses %s and says why', async (_file, content, reason) => {
  expect(await upload(owner, await content())).toMatchObject({
    status: 422,
    body: { fields: { file: expect.stringContaining(reason) } },
  });
});

test('a request with no file says how to send one', async () => {
  expect(await owner.post('/media', {})).toMatchObject({
    status: 422,
    body: { message: 'Send one photo in the multipart field “file”.' },
  });
});
