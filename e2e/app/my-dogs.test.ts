import { allItems } from '@wagabout/api/testing/client';
import { newOwner } from '@wagabout/api/testing/owners';
import { addPhoto, expectGone, field, shown, tap, tapThrough, type } from './support/gestures';
import { openAppAs } from './support/phone';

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
