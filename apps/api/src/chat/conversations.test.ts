import { randomUUID } from 'node:crypto';
import { RATE_LIMITS } from '@wagabout/contract';
import { expect, test } from 'vitest';
import { chatWith, inboxOf, newChat, newConversation, newMessage } from '../testing/chat.ts';
import { newOwner, signIn } from '../testing/owners.ts';
import { serverForTests } from '../testing/server.ts';

const server = serverForTests();

test('a conversation shows the other owner and their dog', async () => {
  const { sam, priya, chat } = await newChat();

  expect(chat).toMatchObject({
    memberIds: [sam.id, priya.id].sort(),
    otherOwner: { id: priya.id, displayName: 'Priya', dog: { name: 'Pepper' } },
    canSend: true,
    lastMessage: null,
  });
});

test('two owners who open a chat at the same moment get one conversation', async () => {
  const [sam, priya] = [await newOwner(), await newOwner()];

  const opened = await Promise.all(
    [1, 2, 3].flatMap(() => [newConversation(sam, priya), newConversation(priya, sam)]),
  );

  expect(new Set(opened.map(({ id }) => id)).size).toBe(1);
});

test('an owner cannot message themselves', async () => {
  const sam = await newOwner();

  const reply = await sam.post('/conversations', { userId: sam.id });

  expect(reply).toMatchObject({ status: 422, body: { message: 'You can’t message yourself.' } });
});

test('there is no chat with an owner who does not exist', async () => {
  const reply = await (await newOwner()).post('/conversations', { userId: randomUUID() });

  expect(reply.status).toBe(404);
});

test.each([
  ['get', ''],
  ['get', '/messages'],
  ['put', '/read', { seq: 1 }],
])('to anyone else, %s /conversations/:id%s does not exist', async (method, path, ...body) => {
  const { chat } = await newChat();
  const stranger = await newOwner();

  const reply = await stranger[method](`/conversations/${chat.id}${path}`, ...body);

  expect(reply.status).toBe(404);
});

test('past the rate limit a new chat is refused, and an old one still opens', async () => {
  const { sam, priya } = await newChat();
  for (let n = 1; n < RATE_LIMITS.conversations.count; n++) {
    await server.context.rateLimiter.count('conversations', sam.id);
  }

  expect((await sam.post('/conversations', { userId: (await signIn()).id })).status).toBe(429);
  expect((await sam.post('/conversations', { userId: priya.id })).status).toBe(200);
});

test('a chat with no message yet is not in the other’s Inbox', async () => {
  const { priya } = await newChat();

  expect(await inboxOf(priya)).toEqual([]);
});

test('Inbox puts the latest message first', async () => {
  const { sam, priya, chat } = await newChat();
  await newMessage(priya, chat, 'First');
  await chatWith(await newOwner(), sam, 'Second');
  const third = await newMessage(sam, chat, 'Third');

  expect(await inboxOf(sam)).toMatchObject([
    { lastMessage: third, lastMessageAt: third.createdAt },
    { lastMessage: { text: 'Second' } },
  ]);
});

test('paging through chats of the same moment loses and repeats none', async () => {
  const sam = await newOwner();
  const now = new Date();
  server.context.clock = { now: () => now };
  const ids = [];
  for (let n = 0; n < 23; n++) ids.push((await chatWith(sam, await signIn())).id);

  expect((await inboxOf(sam)).map(({ id }) => id).sort()).toEqual(ids.sort());
});

test('hiding a dog keeps the chat, and takes the dog off it', async () => {
  const { sam, priya, chat } = await newChat();
  await priya.patch(`/dogs/${priya.dog.id}`, { visible: false });

  await newMessage(priya, chat, 'Still here');

  expect(await inboxOf(sam)).toMatchObject([{ otherOwner: { displayName: 'Priya', dog: null } }]);
});
