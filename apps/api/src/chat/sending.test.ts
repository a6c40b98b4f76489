import { randomUUID } from 'node:crypto';
import { RATE_LIMITS } from '@wagabout/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { messagesOf, newChat, newMessage, trySending, unreadOf } from '../testing/chat.ts';
import { newOwner, signIn } from '../testing/owners.ts';
import { newPhoto } from '../testing/photos.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';

const server = serverForTests();

test('a message reaches every phone of both members', async () => {
  const { sam, priya, chat } = await newChat();
  const phones = [sam, await signIn(sam.subject), priya];
  const sockets = await Promise.all(phones.map((phone) => openSocket(phone)));

  sockets[0].send('message.send', { conversationId: chat.id, text: ' Hi! ' });

  for (const socket of sockets) {
    expect(await socket.waitFor('message.new')).toMatchObject([
      { conversationId: chat.id, seq: 1, senderId: sam.id, text: 'Hi!', imageKey: null },
    ]);
  }
});

test('eight quick sends keep their order', async () => {
  const { sam, priya, chat } = await newChat();
  const [sending, receiving] = [await openSocket(sam), await openSocket(priya)];
  const expected = range(1, 9).map((seq) => ({ seq, text: `Number ${seq}` }));

  for (const { text } of expected) sending.send('message.send', { conversationId: chat.id, text });

  expect(await receiving.waitFor('message.new', 8)).toMatchObject(expected);
  expect(await messagesOf(priya, chat)).toMatchObject(expected);
});

test('a repeated id is answered with the message already stored', async () => {
  const { sam, priya, chat } = await newChat();
  const original = await newMessage(sam, chat, 'Once');

  const repeat = await newMessage(sam, chat, { text: 'Once', clientId: original.clientId });

  expect(repeat).toEqual(original);
  expect(await unreadOf(priya)).toBe(1);
});

test('the same id sent five times at once leaves one message and no gap', async () => {
  const { sam, chat } = await newChat();
  const content = { text: 'Once', clientId: randomUUID() };

  await Promise.all(range(5).map(() => newMessage(sam, chat, content)));
  await newMessage(sam, chat, 'Next');

  expect(await messagesOf(sam, chat)).toMatchObject([{ seq: 1 }, { seq: 2, text: 'Next' }]);
});

test('2,000 emoji arrive live', async () => {
  const { sam, priya, chat } = await newChat();
  const receiving = await openSocket(priya);
  const text = '👩🏽‍❤️‍💋‍👨🏻'.repeat(2000);

  await newMessage(sam, chat, text);

  expect(await receiving.waitFor('message.new')).toMatchObject([{ text }]);
});

test('a short message does not overtake a long one', async () => {
  const { sam, priya, chat } = await newChat();
  const [sending, receiving] = [await openSocket(sam), await openSocket(priya)];

  for (const text of ['🐕'.repeat(2000), 'Hi']) {
    sending.send('message.send', { conversationId: chat.id, text });
  }

  expect(await receiving.waitFor('message.new', 2)).toMatchObject([{ seq: 1 }, { seq: 2 }]);
});

test.each([
  ['blank text', { text: ' \n ' }, 'Write a message first.'],
  ['2,001 characters', { text: 'a'.repeat(2001) }, 'Use 2000 characters or fewer.'],
  ['a control character', { text: 'a\u0000b' }, 'Remove the hidden control characters.'],
  ['nothing', {}, 'Send either text or a photo.'],
  ['text and a photo', { text: 'Hi', imageKey: randomUUID() }, 'Send either text or a photo.'],
  ['a malformed conversation', { text: 'Hi', conversationId: '7' }, 'This is not a valid id.'],
  ['a malformed id', { text: 'Hi', clientId: 'first' }, 'This is not a valid id.'],
])('a send with %s is rejected in words', async (_name, content, message) => {
  const { sam, chat } = await newChat();

  const answer = await trySending(sam, chat, content);

  expect(answer).toMatchObject({ type: 'message.rejected', data: { code: 'invalid', message } });
});

test('a stranger cannot write into a conversation', async () => {
  const { sam, chat } = await newChat();

  const answer = await trySending(await newOwner(), chat, 'Let me in');

  expect(answer.data.code).toBe('not_found');
  expect(await messagesOf(sam, chat)).toEqual([]);
});

test('the rate limit’s rejection says when to try again', async () => {
  const { sam, chat } = await newChat();
  const { count } = RATE_LIMITS.messages;
  await Promise.all(range(count).map(() => server.context.rateLimiter.count('messages', sam.id)));

  const { data } = await trySending(sam, chat, 'One too many');

  expect(data.code).toBe('too_fast');
  expect(data.message).toMatch(/Try again in (\d+ seconds|1 minute)\./);
  expect(data.retryAfterSeconds).toBeGreaterThan(0);
});

test('a chat photo is served to the two members only', async () => {
  const { sam, priya, chat } = await newChat();

  const { imageKey } = await newMessage(sam, chat, { imageKey: await newPhoto(sam) });

  expect((await priya.get(`/media/${imageKey}`)).status).toBe(200);
  expect((await (await newOwner()).get(`/media/${imageKey}`)).status).toBe(404);
});

test('only its uploader can send a photo', async () => {
  const { sam, priya, chat } = await newChat();

  const answer = await trySending(sam, chat, { imageKey: await newPhoto(priya) });

  expect(answer).toMatchObject({ type: 'message.rejected', data: { code: 'invalid' } });
});
