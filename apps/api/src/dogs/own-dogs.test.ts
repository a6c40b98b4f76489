import { expect, test } from 'vitest';
import { allItems } from '../testing/client.ts';
import { setServerTime } from '../testing/controls.ts';
import { dogFields, newOwner } from '../testing/owners.ts';
import { newPhoto } from '../testing/photos.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests();

const addDog = async (owner, fields) => owner.post('/dogs', await dogFields(owner, fields));

test('returns the dog that was added', async () => {
  const reply = await addDog(await newOwner(), { name: ' Pepper ', birthDate: '2023-05-04' });

  expect(reply).toMatchObject({
    status: 201,
    body: { name: 'Pepper', birthDate: '2023-05-04', visible: true },
  });
});

test.each(['', undefined])('takes a dog whose breed is %j', async (breed) => {
  const reply = await addDog(await newOwner(), { breed });

  expect(reply).toMatchObject({ status: 201, body: { breed: '' } });
});

test.each([
  ['name', '   '],
  ['name', 'x'.repeat(31)],
  ['name', 'Rex\u0000'],
  ['name', 'Shithead'],
  ['breed', 'Little bastard'],
  ['bio', 'x'.repeat(301)],
  ['birthDate', '2023-02-30'],
  ['size', 'huge'],
  ['photoKeys', []],
])('names the field when %s is %j', async (field, value) => {
  const reply = await addDog(await newOwner(), { [field]: value });

  expect(reply).toMatchObject({ status: 422, body: { fields: { [field]: expect.any(String) } } });
});

test('a name of 30 emoji fits', async () => {
  expect((await addDog(await newOwner(), { name: '🐕‍🦺'.repeat(30) })).status).toBe(201);
});

test.each([
  [6, 201],
  [7, 422],
])('a dog with %d photos gets %d', async (length, status) => {
  const owner = await newOwner();
  const photoKeys = await Promise.all(Array.from({ length }, () => newPhoto(owner)));

  expect((await addDog(owner, { photoKeys })).status).toBe(status);
});

test('an owner stops at 50 dogs, even when adding several at once', async () => {
  const owner = await newOwner();
  const addAnother = () => addDog(owner, { photoKeys: owner.dog.photoKeys });
  for (let count = 1; count < 49; count++) await addAnother();

  await Promise.all([addAnother(), addAnother(), addAnother()]);

  expect(await allItems(owner, '/me/dogs')).toHaveLength(50);
});

test('refuses a birth date that is still tomorrow where the owner lives', async () => {
  await setServerTime('2027-03-08T02:00:00Z');

  const reply = await addDog(await newOwner(), { birthDate: '2027-03-08' });

  expect(reply.body.fields).toEqual({ birthDate: 'The birth date can’t be in the future.' });
});

test('refuses a photo that someone else uploaded', async () => {
  const photoKeys = [await newPhoto(await newOwner())];

  const reply = await addDog(await newOwner(), { photoKeys });

  expect(reply).toMatchObject({ status: 422, body: { fields: { photoKeys: expect.any(String) } } });
});

test('an edit keeps the fields it does not send', async () => {
  const owner = await newOwner({ dog: { bio: 'Loves puddles.', visible: false } });

  const reply = await owner.patch(`/dogs/${owner.dog.id}`, { name: 'Waffles' });

  expect(reply.body).toMatchObject({ name: 'Waffles', bio: 'Loves puddles.', visible: false });
});

test.each(['patch', 'delete'])('another owner cannot %s a dog', async (method) => {
  const { dog } = await newOwner();
  const stranger = await newOwner();

  const reply = await stranger[method](`/dogs/${dog.id}`, {});

  expect(reply.status).toBe(404);
});

test('a deleted dog leaves its owner’s list', async () => {
  const owner = await newOwner();

  await owner.delete(`/dogs/${owner.dog.id}`);

  expect(await allItems(owner, '/me/dogs')).toEqual([]);
});

test('deleting the last dog does not restart onboarding', async () => {
  const owner = await newOwner();

  await owner.delete(`/dogs/${owner.dog.id}`);

  expect((await owner.get('/me')).body.onboardingStep).toBe('done');
});
