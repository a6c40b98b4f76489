import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { expect, test } from 'vitest';
import { allItems } from './testing/client.ts';
import { runJob, setServerTime } from './testing/controls.ts';
import { dogFields, newOwner } from './testing/owners.ts';
import { serverForTests } from './testing/server.ts';

serverForTests();

/** An owner with no dog yet, whose every save carries the same key. */
async function ownerAtTheDogEditor(key = randomUUID()) {
  const owner = await newOwner({ dog: null });
  const fields = await dogFields(owner, { name: 'Pepper' });
  return {
    save: (changes) => owner.post('/dogs', { ...fields, ...changes }, { 'idempotency-key': key }),
    dogNames: async () => (await allItems(owner, '/me/dogs')).map(({ name }) => name),
  };
}

test('a repeated key gets the first reply', async () => {
  const { save } = await ownerAtTheDogEditor();
  const first = await save();

  expect(await save()).toMatchObject({ status: 201, body: first.body });
});

test('five saves at once with one key make one record', async () => {
  const { save, dogNames } = await ownerAtTheDogEditor();

  await Promise.all([save(), save(), save(), save(), save()]);

  expect(await dogNames()).toEqual(['Pepper']);
});

test('a repeated key with other fields is told that they were not saved', async () => {
  const { save, dogNames } = await ownerAtTheDogEditor();
  await save();

  const reply = await save({ name: 'Salt' });

  expect(reply).toMatchObject({ status: 409, body: { code: 'already_saved' } });
  expect(await dogNames()).toEqual(['Pepper']);
});

test('a refused save does not use up its key', async () => {
  const { save } = await ownerAtTheDogEditor();
  expect((await save({ birthDate: '2199-01-01' })).status).toBe(422);

  expect((await save()).status).toBe(201);
});

test('one owner’s key means nothing to another', async () => {
  const key = randomUUID();
  const [sam, priya] = [await ownerAtTheDogEditor(key), await ownerAtTheDogEditor(key)];
  await sam.save();

  await priya.save({ name: 'Salt' });

  expect(await priya.dogNames()).toEqual(['Salt']);
});

test('a malformed key is refused by name', async () => {
  const { save } = await ownerAtTheDogEditor('first-try');

  expect((await save()).body.fields).toHaveProperty('idempotency-key');
});

test('a key is forgotten after a week', async () => {
  const { save } = await ownerAtTheDogEditor();
  await save();

  await setServerTime(addDays(Date.now(), 8));
  await runJob('delete-old-receipts');

  expect((await save({ name: 'Salt' })).status).toBe(201);
});
