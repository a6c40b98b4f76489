import type { WebSocket } from 'ws';
import type { SocketAction } from './socket-action.ts';

const HEARTBEAT_MS = 30_000;

/** Drops a socket whose phone has vanished without closing it. */
export function dropWhenSilent(socket: WebSocket): void {
  let answered = true;
  const timer = setInterval(() => {
    if (answered) socket.ping();
    else socket.terminate();
    answered = false;
  }, HEARTBEAT_MS);
  socket.on('pong', () => (answered = true));
  socket.once('close', () => clearInterval(timer));
}

/** The phone's own heartbeat, since its JavaScript cannot see protocol pings. */
export const pingAction: SocketAction = {
  type: 'ping',
  run: ({ reply }) => reply({ type: 'pong', data: {} }),
};
