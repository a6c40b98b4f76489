import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { chatWith, inboxOf, markRead, newChat, newMessage, unreadOf } from '../testing/chat.ts';
import { unshownOf } from '../testing/notifications.ts';
import { newOwner, signIn } from '../testing/owners.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';

const server = serverForTests();

const storedNotifications = () =>
  server.context.db.selectFrom('notifications').select('body').orderBy('body').execute();

test('only other owners’ messages count as unread', async () => {
  const { sam, priya, chat } = await newChat();
  for (const sender of [priya, sam, priya]) await newMessage(sender, chat, 'Hi');
  await chatWith(await newOwner(), sam);

  expect(await inboxOf(sam)).toMatchObject([{ unreadCount: 1 }, { unreadCount: 2 }]);
  expect(await unreadOf(sam)).toBe(3);
});

test('reading up to a message leaves the later ones unread, even as they arrive', async () => {
  const { sam, priya, chat } = await newChat();
  const first = await newMessage(priya, chat, 'One');

  await Promise.all([...range(5).map(() => newMessage(priya, chat, 'More')), markRead(sam, first)]);

  expect(await unreadOf(sam)).toBe(5);
});

test('a phone that is behind cannot make messages unread again', async () => {
  const { sam, priya, chat } = await newChat();
  const first = await newMessage(priya, chat, 'One');
  await markRead(sam, await newMessage(priya, chat, 'Two'));

  await markRead(sam, first);

  expect(await unreadOf(sam)).toBe(0);
});

test('a mark past the end does not keep later messages from being read', async () => {
  const { sam, priya, chat } = await newChat();
  await markRead(sam, { conversationId: chat.id, seq: 999 });

  await markRead(sam, await newMessage(priya, chat, 'One'));

  expect(await unreadOf(sam)).toBe(0);
});

test('reading on one phone tells the owner’s others', async () => {
  const { sam, priya, chat } = await newChat();
  const otherPhone = await openSocket(await signIn(sam.subject));

  await markRead(sam, await newMessage(priya, chat, 'Hi'));

  expect(await otherPhone.waitFor('conversation.read')).toEqual([{ conversationId: chat.id }]);
});

test('each message notifies its recipient', async () => {
  const { sam, priya, chat } = await newChat();
  const socket = await openSocket(sam);
  const subject = { type: 'conversation', id: chat.id };

  await newMessage(priya, chat, 'Park?');
  await socket.waitFor('notification.new');
  await newMessage(priya, chat, 'At ten');

  expect(await socket.waitFor('notification.new', 2)).toMatchObject([
    { kind: 'message', title: 'Priya', body: 'Park?', subject },
    { kind: 'message', title: 'Priya', body: 'At ten', subject },
  ]);
});

test('a conversation keeps one notification for each recipient', async () => {
  const { sam, priya, chat } = await newChat();

  for (const text of ['A', 'B', 'C']) await newMessage(priya, chat, text);
  for (const text of ['Y', 'Z']) await newMessage(sam, chat, text);

  expect(await storedNotifications()).toEqual([{ body: 'C' }, { body: 'Z' }]);
});

test('the reader’s notification is gone once they have read', async () => {
  const { sam, priya, chat } = await newChat();
  await newMessage(sam, chat, 'For Priya');

  await markRead(sam, await newMessage(priya, chat, 'For Sam'));

  expect(await storedNotifications()).toEqual([{ body: 'For Priya' }]);
});

test('a long message’s notification holds only its start, in whole characters', async () => {
  const { sam, priya, chat } = await newChat();

  await newMessage(priya, chat, '🐕‍🦺'.repeat(500));

  expect(await unshownOf(sam)).toMatchObject([{ body: `${'🐕‍🦺'.repeat(139)}…` }]);
});

test('with the Messages toggle off, a message arrives without a notification', async () => {
  const sam = await newOwner({ notifyPrefs: { messages: false } });

  await chatWith(await newOwner(), sam);

  expect(await unreadOf(sam)).toBe(1);
  expect(await unshownOf(sam)).toEqual([]);
});
