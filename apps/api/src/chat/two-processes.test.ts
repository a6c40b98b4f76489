import { fork } from 'node:child_process';
import { once } from 'node:events';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { messagesOf, newChat } from '../testing/chat.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';

const server = serverForTests();

async function startSecondProcess() {
  const entry = new URL('../testing/second-process.ts', import.meta.url);
  const child = fork(entry, [JSON.stringify(server.context.settings)], { execArgv: [] });
  onTestFinished(() => child.disconnect());
  const [url] = await once(child, 'message');
  return url;
}

test('two server processes on one database deliver to each other’s sockets, in order', async () => {
  const { sam, priya, chat } = await newChat();
  const sockets = [await openSocket(sam), await openSocket(priya, await startSecondProcess())];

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
