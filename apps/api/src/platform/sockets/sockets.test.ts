import { EventEmitter } from 'node:events';
import { SESSION_ENDED_CLOSE_CODE } from '@wagabout/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { markSuspended } from '../../testing/controls.ts';
import { cutListeners } from '../../testing/locks.ts';
import { signIn } from '../../testing/owners.ts';
import { serverForTests } from '../../testing/server.ts';
import { openSocket } from '../../testing/sockets.ts';
import { emit } from './broadcast.ts';
import { dropWhenSilent } from './heartbeat.ts';

const server = serverForTests();

test('a handshake without a valid session gets 401', async () => {
  await expect(openSocket({ token: 'made-up' })).rejects.toThrow('401');
});

test('a suspended owner’s handshake gets 403', async () => {
  const owner = await signIn();
  await markSuspended(owner);

  await expect(openSocket(owner)).rejects.toThrow('403');
});

test('a ping is answered', async () => {
  const phone = await openSocket(await signIn());

  phone.send('ping');

  expect(await phone.waitFor('pong')).toEqual([{}]);
});

test.each([
  ['text that is not JSON', 'hello', 'A frame is JSON with a type and data.'],
  ['JSON that is not an object', 'null', 'A frame is JSON with a type and data.'],
  ['bytes', Buffer.from([0xff, 0x00]), 'A frame is JSON with a type and data.'],
  ['an unknown type', '{"type":"fetch"}', 'This type of frame is not known.'],
])('%s gets an error, and the socket goes on', async (_name, frame, message) => {
  const phone = await openSocket(await signIn());

  phone.socket.send(frame);
  phone.send('ping');

  await phone.waitFor('pong');
  expect(phone.received('error')).toMatchObject([{ code: 'invalid', message }]);
});

test('a frame over 128 KB closes the socket as too big', async () => {
  const phone = await openSocket(await signIn());

  phone.socket.send('x'.repeat(128 * 1024 + 1));

  expect(await phone.closeCode).toBe(1009);
});

test('signing out closes that session’s socket and no other', async () => {
  const owner = await signIn();
  const [leaving, staying] = [
    await openSocket(owner),
    await openSocket(await signIn(owner.subject)),
  ];

  await owner.delete('/auth/session');

  expect(await leaving.closeCode).toBe(SESSION_ENDED_CLOSE_CODE);
  staying.send('ping');
  expect(await staying.waitFor('pong')).toHaveLength(1);
});

test('a server that stops hearing broadcasts makes its phones reconnect, then hears again', async () => {
  const { db } = server.context;
  const owner = await signIn();
  const before = await openSocket(owner);

  await cutListeners(server);

  expect(await before.closeCode).toBe(1013);
  const after = await openSocket(owner);
  await emit(db, [owner.id], { type: 'pong', data: {} });
  expect(await after.waitFor('pong')).toHaveLength(1);
});

test.each([
  ['keeps a socket that answers', true, 0],
  ['drops a socket that is silent', false, 1],
])('within a minute the heartbeat %s', (_name, answers, drops) => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const socket = Object.assign(new EventEmitter(), { ping: vi.fn(), terminate: vi.fn() });
  dropWhenSilent(socket);

  vi.advanceTimersByTime(30_000);
  if (answers) socket.emit('pong');
  vi.advanceTimersByTime(30_000);

  expect(socket.terminate).toHaveBeenCalledTimes(drops);
});
