import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { signIn } from '../testing/owners.ts';
import { startProcess } from '../testing/processes.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';

const DROPPED = 1006;

const server = serverForTests();

/** Its rejection quotes the id, so the answer is as long as the frame. */
const REFUSED_SEND = JSON.stringify({ type: 'message.send', data: { clientId: '犬'.repeat(100) } });

test.each([
  ['frames', (socket, onWritten) => socket.send(REFUSED_SEND, onWritten)],
  ['protocol pings', (socket, onWritten) => socket.ping('x'.repeat(125), true, onWritten)],
])('a socket that sends %s and never reads is dropped, with memory flat', async (_what, send) => {
  const running = await startProcess(server);
  const { socket, closeCode } = await openSocket(await signIn(), running.url);
  const before = await running.megabytesHeld();
  socket.pause();

  while (socket.readyState === socket.OPEN) {
    await Promise.all(range(5000).map(() => new Promise((resolve) => send(socket, resolve))));
    expect((await running.megabytesHeld()) - before).toBeLessThan(20);
  }

  socket.resume();
  expect(await closeCode).toBe(DROPPED);
});

test('a frame nested 60,000 deep is rejected', async () => {
  const phone = await openSocket(await signIn());
  const text = '['.repeat(60_000) + ']'.repeat(60_000);

  phone.socket.send(`{"type":"message.send","data":{"text":${text}}}`);

  expect(await phone.waitFor('message.rejected')).toMatchObject([{ code: 'invalid' }]);
});

test('an account’s 21st socket drops its oldest, and no other', async () => {
  const owner = await signIn();
  const [oldest, next] = [await openSocket(owner), await openSocket(owner)];

  await Promise.all(range(19).map(() => openSocket(owner)));

  expect(await oldest.closeCode).toBe(DROPPED);
  next.send('ping');
  expect(await next.waitFor('pong')).toHaveLength(1);
});
