import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { newChat, newMessage } from '../testing/chat.ts';
import { newEvent, newPrivateEvent } from '../testing/events.ts';
import { newOwner, newStaff } from '../testing/owners.ts';
import { newPlace } from '../testing/places.ts';
import { newReport } from '../testing/reports.ts';
import { block, flag, newFlag } from '../testing/safety.ts';
import { serverForTests } from '../testing/server.ts';

const server = serverForTests();

async function flaggedSeqs() {
  const rows = await server.context.db
    .selectFrom('flaggedMessages')
    .select('seq')
    .orderBy('seq')
    .execute();
  return rows.map(({ seq }) => seq);
}

describe.each([
  ['dog', (owner) => owner.dog],
  ['user', (owner) => owner],
  ['place', newPlace],
  ['event', newEvent],
  ['report', newReport],
])('a flag on a target of type %s', (targetType, targetOf) => {
  test('is stored as open', async () => {
    const target = await targetOf(await newOwner());

    const reply = await flag(await newOwner(), targetType, target);

    expect(reply).toMatchObject({ status: 201, body: { targetId: target.id, status: 'open' } });
  });

  test('is refused when it is the reporter’s own', async () => {
    const owner = await newOwner();

    expect((await flag(owner, targetType, await targetOf(owner))).status).toBe(422);
  });

  test('is refused when there is no such thing', async () => {
    expect((await flag(await newOwner(), targetType, { id: randomUUID() })).status).toBe(404);
  });
});

test('a hidden dog cannot be flagged', async () => {
  const { dog } = await newOwner({ dog: { visible: false } });

  expect((await flag(await newOwner(), 'dog', dog)).status).toBe(404);
});

test('only a guest can flag a private event', async () => {
  const guest = await newOwner();
  const event = await newPrivateEvent(await newOwner(), [guest]);

  expect((await flag(await newOwner(), 'event', event)).status).toBe(404);
  expect((await flag(guest, 'event', event)).status).toBe(201);
});

test('the author of a verified place can report that it closed', async () => {
  const author = await newOwner();
  const place = await newPlace(author);
  await (await newStaff()).post(`/staff/places/${place.id}/verify`);

  expect((await flag(author, 'place', place, { reason: 'Closed' })).status).toBe(201);
});

test('one owner flagging three times at once makes one flag, and hides no place', async () => {
  const place = await newPlace(await newOwner());
  const sam = await newOwner();

  const flags = await Promise.all(range(3).map(() => newFlag(sam, 'place', place)));

  expect(flags).toEqual(Array(3).fill(flags[0]));
  expect((await sam.get(`/places/${place.id}`)).status).toBe(200);
});

test('a second reason is added to the open flag', async () => {
  const [sam, priya] = [await newOwner(), await newOwner()];
  const { id } = await newFlag(sam, 'user', priya, { reason: 'Spam' });

  const second = await newFlag(sam, 'user', priya, { reason: 'Threats' });

  expect(second).toMatchObject({ id, reason: 'Spam\n\nThreats' });
});

test('a flag from a chat takes its last 20 messages, and none sent later', async () => {
  const { sam, priya, chat } = await newChat();
  for (const n of range(22)) await newMessage(priya, chat, `Message ${n}`);

  await newFlag(sam, 'user', priya, { conversationId: chat.id });
  await newMessage(priya, chat, 'Later');

  expect(await flaggedSeqs()).toEqual(range(3, 23));
});

test('nobody can send staff a chat that they are not in', async () => {
  const { priya, chat } = await newChat();
  await newMessage(priya, chat, 'Private');

  const reply = await flag(await newOwner(), 'user', priya, { conversationId: chat.id });

  expect(reply.status).toBe(404);
  expect(await flaggedSeqs()).toEqual([]);
});

test('blocking someone does not stop them flagging the chat', async () => {
  const { sam, priya, chat } = await newChat();
  await block(priya, sam);

  expect((await flag(sam, 'user', priya, { conversationId: chat.id })).status).toBe(201);
});

test.each([' ', 'x'.repeat(1001)])('refuses a blank or overlong reason (%#)', async (reason) => {
  const reply = await flag(await newOwner(), 'user', await newOwner(), { reason });

  expect(reply).toMatchObject({ status: 422, body: { fields: { reason: expect.any(String) } } });
});
