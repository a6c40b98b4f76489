import { expect, test } from 'vitest';
import { inboxOf, messagesOf, newChat, newMessage, unreadOf } from '../testing/chat.ts';
import { markSuspended } from '../testing/controls.ts';
import { deleteAccount, newOwner } from '../testing/owners.ts';
import { block, unblock } from '../testing/safety.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';
import { sendMessage } from './sending.ts';

const server = serverForTests();

test.each([
  ['the sender has blocked the other', ({ sam, priya }) => block(sam, priya)],
  ['the sender has been blocked', ({ sam, priya }) => block(priya, sam)],
  ['the other is suspended', ({ priya }) => markSuspended(priya)],
  ['the other has deleted their account', ({ priya }) => deleteAccount(priya)],
])('a socket already open cannot send once %s', async (_name, change) => {
  const { sam, priya, chat } = await newChat();
  const socket = await openSocket(sam);
  await change({ sam, priya });

  socket.send('message.send', { conversationId: chat.id, text: 'Hello?' });

  expect(await socket.waitFor('message.rejected')).toEqual([
    { clientId: null, code: 'unavailable', message: 'This owner isn’t available.' },
  ]);
});

// Called directly, since over a socket the refusal would race with the server's closing of it.
test('a send that comes in before a suspended owner’s socket closes is refused', async () => {
  const { sam, chat } = await newChat();
  await markSuspended(sam);

  const sending = sendMessage(server.context, sam.id, { conversationId: chat.id, text: 'Hello?' });

  await expect(sending).rejects.toMatchObject({ body: { code: 'unavailable' } });
});

test('a retry of what was stored before a block still learns that it was sent', async () => {
  const { sam, priya, chat } = await newChat();
  const sent = await newMessage(sam, chat, 'Hi');
  await block(priya, sam);

  expect(await newMessage(sam, chat, { text: 'Hi', clientId: sent.clientId })).toEqual(sent);
});

test('a blocked conversation leaves Inbox and its count for both', async () => {
  const { sam, priya, chat } = await newChat();
  for (const sender of [sam, priya]) await newMessage(sender, chat, 'Hi');

  await block(sam, priya);

  for (const owner of [sam, priya]) {
    expect(await inboxOf(owner)).toEqual([]);
    expect(await unreadOf(owner)).toBe(0);
    expect((await owner.get(`/conversations/${chat.id}/messages`)).status).toBe(403);
  }
});

test('unblocking brings the conversation back', async () => {
  const { sam, priya, chat } = await newChat();
  await newMessage(priya, chat, 'Hi');
  await block(sam, priya);

  await unblock(sam, priya);

  expect(await inboxOf(sam)).toMatchObject([{ id: chat.id, lastMessage: { text: 'Hi' } }]);
});

test.each([
  ['has blocked you', block],
  ['is suspended', (other) => markSuspended(other)],
])('no chat starts with an owner who %s', async (_name, change) => {
  const [sam, other] = [await newOwner(), await newOwner()];
  await change(other, sam);

  const reply = await sam.post('/conversations', { userId: other.id });

  expect(reply).toMatchObject({ status: 403, body: { code: 'unavailable' } });
});

test('a deleted owner’s chat keeps its text and nothing that names them', async () => {
  const { sam, priya, chat } = await newChat();
  await newMessage(priya, chat, 'Thanks for the tip!');

  await deleteAccount(priya);

  expect(await inboxOf(sam)).toMatchObject([
    { memberIds: [sam.id], otherOwner: null, canSend: false },
  ]);
  expect(await messagesOf(sam, chat)).toMatchObject([
    { senderId: null, text: 'Thanks for the tip!' },
  ]);
});
