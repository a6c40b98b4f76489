import { addHours } from 'date-fns/addHours';
import { expect, test } from 'vitest';
import { signedOut } from '../testing/client.ts';
import { finishJobs, runJob, setServerTime } from '../testing/controls.ts';
import { newOwner } from '../testing/owners.ts';
import { newPhoto } from '../testing/photos.ts';
import { serverForTests } from '../testing/server.ts';
import { photosOnDisk } from '../testing/stored.ts';
import { fileNameOf } from './file-names.ts';

const server = serverForTests();

const statusFor = async (viewer, key) => (await viewer.get(`/media/${key}`)).status;

async function cleanUpAfter(hours) {
  await setServerTime(addHours(Date.now(), hours));
  await runJob('delete-unused-photos');
  await finishJobs();
}

test('a dog’s photo is served to other owners, but not to the public', async () => {
  const [key] = (await newOwner()).dog.photoKeys;

  expect([await statusFor(await newOwner(), key), await statusFor(signedOut, key)]).toEqual([
    200, 401,
  ]);
});

test('a hidden dog’s photo is served to its owner alone', async () => {
  const owner = await newOwner({ dog: { visible: false } });
  const [key] = owner.dog.photoKeys;

  expect([await statusFor(owner, key), await statusFor(await newOwner(), key)]).toEqual([200, 404]);
});

test('a photo not yet attached is served to its uploader alone', async () => {
  const owner = await newOwner();
  const key = await newPhoto(owner);

  expect([await statusFor(owner, key), await statusFor(await newOwner(), key)]).toEqual([200, 404]);
});

test('an upload that is never attached lasts a day, then its files go', async () => {
  const owner = await newOwner();
  const key = await newPhoto(owner);

  await cleanUpAfter(23);
  expect(await photosOnDisk(server, [key])).toEqual([key]);

  await cleanUpAfter(25);
  expect(await photosOnDisk(server, [key])).toEqual([]);
  expect(await statusFor(owner, key)).toBe(404);
});

test('the cleanup keeps the photos of a hidden dog', async () => {
  const owner = await newOwner({ dog: { visible: false } });

  await cleanUpAfter(25);

  expect(await statusFor(owner, owner.dog.photoKeys[0])).toBe(200);
});

test('a photo whose file is missing is gone, not a fault', async () => {
  const owner = await newOwner();
  const [key] = owner.dog.photoKeys;

  await server.context.media.remove(fileNameOf(key, 'full'));

  expect(await statusFor(owner, key)).toBe(404);
});
