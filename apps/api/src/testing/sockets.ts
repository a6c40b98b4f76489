import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { until } from './until.ts';

/** An owner's socket, which records what it receives and closes when the test ends. */
export async function openSocket(owner, serverUrl = process.env.TEST_SERVER_URL) {
  const socket = new WebSocket(`${serverUrl}/ws`, {
    headers: owner.token ? { authorization: `Bearer ${owner.token}` } : {},
  });
  const frames = [];
  socket.on('message', (bytes) => frames.push(JSON.parse(String(bytes))));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  const received = (type) => frames.filter((frame) => frame.type === type).map(({ data }) => data);
  return {
    socket,
    closeCode,
    received,
    send: (type, data = {}) => socket.send(JSON.stringify({ type, data })),
    /** The data of every frame of that type, once there are that many. */
    async waitFor(type, count = 1) {
      await until(() => received(type).length >= count, { interval: 5 });
      return received(type);
    },
  };
}
