import type { ServerFrame } from '@wagabout/contract';
import type { WebSocket } from 'ws';

export interface OpenSocket {
  userId: string;
  sessionId: string;
  socket: WebSocket;
}

export const TRY_AGAIN_CLOSE_CODE = 1013;

/** One more drops the oldest, which is the likeliest to be dead. */
const MAX_SOCKETS_PER_OWNER = 20;

/** A phone this far behind is cut off, and catches up over HTTP when it reconnects. */
const MAX_UNREAD_BYTES = 1024 * 1024;

function dropIfBehind(socket: WebSocket): void {
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  socket.send(JSON.stringify(frame));
  dropIfBehind(socket);
}

/** The sockets that are connected to this process. */
export class OpenSockets {
  readonly #byUser = new Map<string, Set<OpenSocket>>();

  add(open: OpenSocket): void {
    const sockets = this.#byUser.get(open.userId) ?? new Set();
    this.#byUser.set(open.userId, sockets.add(open));
    for (const oldest of [...sockets].slice(0, -MAX_SOCKETS_PER_OWNER)) oldest.socket.terminate();

    // The pongs that ws sends by itself pile up too.
    open.socket.on('ping', () => dropIfBehind(open.socket));
    open.socket.once('close', () => {
      sockets.delete(open);
      if (sockets.size === 0) this.#byUser.delete(open.userId);
    });
  }

  userIds(): string[] {
    return [...this.#byUser.keys()];
  }

  has(userId: string): boolean {
    return this.#byUser.has(userId);
  }

  of(userId: string): OpenSocket[] {
    return [...(this.#byUser.get(userId) ?? [])];
  }

  all(): OpenSocket[] {
    return this.userIds().flatMap((userId) => this.of(userId));
  }

  send(userIds: string[], frame: ServerFrame): void {
    for (const { socket } of userIds.flatMap((userId) => this.of(userId))) sendFrame(socket, frame);
  }
}
