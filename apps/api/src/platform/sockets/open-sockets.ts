import type { ServerFrame } from '@wagabout/contract';
import type { WebSocket } from 'ws';

export interface OpenSocket {
  userId: string;
  sessionId: string;
  socket: WebSocket;
}

/** A phone this far behind is cut off, and catches up over HTTP when it reconnects. */
const MAX_UNREAD_BYTES = 1024 * 1024;

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

/** The sockets that are connected to this process. */
export class OpenSockets {
  readonly #byUser = new Map<string, Set<OpenSocket>>();

  add(open: OpenSocket): void {
    const sockets = this.#byUser.get(open.userId) ?? new Set();
    this.#byUser.set(open.userId, sockets.add(open));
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
