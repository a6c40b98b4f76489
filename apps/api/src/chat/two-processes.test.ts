import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { messagesOf, newChat } from '../testing/chat.ts';
import { startProcess } from '../testing/processes.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';

const server = serverForTests();

test('two server processes on one database deliver to each other’s sockets, in order', async () => {
  const { sam, priya, chat } = await newChat();
  const sockets = [
    await openSocket(sam),
    await openSocket(priya, (await startProcess(server)).url),
  ];

  for (const n of range(25)) {
    for (const socket of sockets) {
      socket.send('message.send', { conversationId: chat.id, text: `Number ${n}` });
    }
  }

  const heard = await Promise.all(sockets.map((socket) => socket.waitFor('message.new', 50)));
  const stored = await messagesOf(sam, chat);
  expect(stored.map(({ seq }) => seq)).toEqual(range(1, 51));
  expect(heard).toEqual([stored, stored]);
});
