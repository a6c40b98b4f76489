import { allItems } from '@wagabout/api/testing/client';
import { newOwner } from '@wagabout/api/testing/owners';
import { format } from 'date-fns/format';
import {
  addPhoto,
  expectGone,
  field,
  isShown,
  setSwitch,
  shown,
  tap,
  tapThrough,
  type,
} from './support/gestures';
import { openAppAs } from './support/phone';

const LAST_YEAR = new Date().getFullYear() - 1;

async function openEditor(owner, entry) {
  const phone = await openAppAs(owner);
  await tapThrough('More', 'My dogs', entry);
  return phone;
}

test('an owner adds a second dog and sees it listed', async () => {
  const owner = await newOwner();
  await openEditor(owner, 'Add a dog');

  await addPhoto();
  await type('Name', 'Pepper');
  await type('Breed', 'Border Collie');
  await tapThrough('Female', 'Size', 'Small', 'Energy', 'High', 'Save');

  expect(await shown('Pepper')).toBeOnTheScreen();
  expect((await allItems(owner, '/me/dogs'))[1]).toMatchObject({ size: 'small', energy: 'high' });
});

test.each([
  [
    'by year, month and day is saved',
    format(new Date(LAST_YEAR, 2, 14), 'EEEE, MMMM d'),
    `${LAST_YEAR}-03-14`,
  ],
  ['without a day is the first of its month', 'Close', `${LAST_YEAR}-03-01`],
])('a birth date picked %s', async (_how, lastTap, birthDate) => {
  const owner = await newOwner();
  await openEditor(owner, 'Golden Retriever');

  await tapThrough('Birth date', `${LAST_YEAR}`, `March ${LAST_YEAR}`);
  await shown('Next month');
  await tapThrough(lastTap, 'Save');

  await shown('Add a dog');
  expect(await allItems(owner, '/me/dogs')).toMatchObject([{ birthDate }]);
});

test('a blank name is explained under its field', async () => {
  await openEditor(await newOwner(), 'Golden Retriever');

  await type('Name', '  ');
  await tap('Save');

  expect(await shown('Enter your dog’s name.')).toBeOnTheScreen();
});

test('saving offline says so and keeps what was typed', async () => {
  const phone = await openEditor(await newOwner(), 'Golden Retriever');
  await type('Bio', 'Loves puddles.');

  await phone.setOnline(false);
  await tap('Save');

  expect(await shown("You're offline — try again")).toBeOnTheScreen();
  expect(await field('Bio')).toHaveDisplayValue('Loves puddles.');
});

test('a failed upload can be retried', async () => {
  const owner = await newOwner();
  const phone = await openEditor(owner, 'Golden Retriever');
  phone.services.photos.upload.mockRejectedValueOnce(new Error('Connection lost'));
  await addPhoto();

  await tap('Retry upload');
  await expectGone(/^Uploading/);
  await tap('Save');

  await shown('My dogs');
  expect((await allItems(owner, '/me/dogs'))[0].photoKeys).toHaveLength(2);
});

test('a photo that the server refuses is explained, and offers no retry', async () => {
  const phone = await openEditor(await newOwner(), 'Golden Retriever');
  const refusal = { code: 'invalid', message: 'Choose a photo of 5 MB or less.' };
  phone.services.photos.upload.mockResolvedValueOnce({
    status: 422,
    body: JSON.stringify(refusal),
  });

  await addPhoto();

  await shown(refusal.message);
  expect(isShown('Retry upload')).toBe(false);
  await tap('Remove photo');
  await expectGone(refusal.message);
});

test('any photo can be made the main one', async () => {
  const owner = await newOwner();
  await openEditor(owner, 'Golden Retriever');
  await addPhoto();

  await tapThrough('Photo 2', 'Make this the main photo', 'Save');

  await expectGone('Save');
  expect((await allItems(owner, '/me/dogs'))[0].photoKeys[1]).toBe(owner.dog.photoKeys[0]);
});

test('a hidden dog is marked in the list', async () => {
  await openEditor(await newOwner(), 'Golden Retriever');

  await setSwitch('Show in Nearby', false);
  await tap('Save');

  expect(await shown('Hidden')).toBeOnTheScreen();
});

test('closing a changed form asks first', async () => {
  await openEditor(await newOwner(), 'Golden Retriever');
  await type('Name', 'Waffles');

  await tapThrough('Close', 'Keep editing');

  expect(await field('Name')).toHaveDisplayValue('Waffles');
});

test('deleting the last dog leaves the owner in the app', async () => {
  await openEditor(await newOwner(), 'Golden Retriever');

  await tapThrough('Delete dog', 'Delete');

  expect(await shown('Add your dog to wag and be found nearby.')).toBeOnTheScreen();
});
