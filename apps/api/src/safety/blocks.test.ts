import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { newChat, newMessage } from '../testing/chat.ts';
import { allItems } from '../testing/client.ts';
import { finishJobs } from '../testing/controls.ts';
import { activityOf } from '../testing/notifications.ts';
import { newOwner, signIn } from '../testing/owners.ts';
import { newReport } from '../testing/reports.ts';
import { block, unblock } from '../testing/safety.ts';
import { serverForTests } from '../testing/server.ts';
import { wag } from '../testing/wags.ts';

serverForTests();

const blockedBy = (owner) => allItems(owner, '/me/blocks');

test('lists a blocked owner once, and only to the blocker', async () => {
  const [sam, priya] = [await newOwner(), await newOwner({ displayName: 'Priya' })];

  await Promise.all([block(sam, priya), block(sam, priya)]);

  expect(await blockedBy(sam)).toMatchObject([{ id: priya.id, displayName: 'Priya' }]);
  expect(await blockedBy(priya)).toEqual([]);
});

test('names the blocker’s own chat with a blocked owner, and nobody else’s', async () => {
  const [{ sam, priya, chat }, stranger] = [await newChat(), await newOwner()];
  await newMessage(priya, chat, 'Hi!');

  await Promise.all([block(sam, priya), block(stranger, priya)]);

  expect(await blockedBy(sam)).toMatchObject([{ conversationId: chat.id }]);
  expect(await blockedBy(stranger)).toMatchObject([{ conversationId: null }]);
});

test('pages through many blocks without losing any', async () => {
  const sam = await newOwner();
  const others = await Promise.all(range(25).map(() => signIn()));
  await Promise.all(others.map((other) => block(sam, other)));

  const ids = (await blockedBy(sam)).map(({ id }) => id);

  expect(ids.sort()).toEqual(others.map(({ id }) => id).sort());
});

test('refuses a block of oneself', async () => {
  const sam = await newOwner();

  expect((await sam.put(`/me/blocks/${sam.id}`)).status).toBe(422);
});

test('refuses a block of nobody', async () => {
  const sam = await newOwner();

  expect((await sam.put(`/me/blocks/${randomUUID()}`)).status).toBe(404);
});

test('a blocked owner cannot lift the block', async () => {
  const [sam, priya] = [await newOwner(), await newOwner()];
  await block(sam, priya);

  await unblock(priya, sam);

  expect((await wag(priya, sam)).status).toBe(403);
});

test('hides each from the other’s Activity until the block is lifted', async () => {
  const [sam, priya] = [await newOwner(), await newOwner()];
  await wag(sam, priya);
  await wag(priya, sam);

  await block(sam, priya);

  expect([await activityOf(sam), await activityOf(priya)]).toEqual([[], []]);
  expect((await priya.get('/notifications/unread-count')).body).toEqual({ count: 0 });
  await unblock(sam, priya);
  expect(await activityOf(sam)).toMatchObject([{ kind: 'mutual_wag' }]);
});

test('a lost-dog alert still arrives across a block', async () => {
  const [sam, priya] = [await newOwner(), await newOwner()];
  await block(sam, priya);

  await newReport(priya);
  await finishJobs();

  expect(await activityOf(sam)).toMatchObject([{ kind: 'alert' }]);
});
