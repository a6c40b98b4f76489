import { SESSION_ENDED_CLOSE_CODE, type PhoneFrame, type ServerFrame } from '@wagabout/contract';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
const PING_AFTER_MS = 25_000;
const ANSWER_WITHIN_MS = 10_000;

interface SocketListener {
  onOpen?(): void;
  onFrame?(frame: ServerFrame): void;
  onClose?(): void;
  onSessionEnded?(): void;
}

export interface LiveSocket {
  isOpen(): boolean;
  /** False when the socket is not open, and nothing was sent. */
  send(frame: PhoneFrame): boolean;
  listen(listener: SocketListener): () => void;
  /** Connects, and keeps reconnecting until it is stopped. */
  start(): void;
  /** Cuts short the wait for the next ping or the next try. A stopped socket stays stopped. */
  wake(): void;
  stop(): void;
}

export function createLiveSocket(open: () => WebSocket): LiveSocket {
  const listeners = new Set<SocketListener>();
  let socket: WebSocket | undefined;
  let isOpen = false;
  let failures = 0;
  // One timer is enough: the next step is always one of a ping, giving up, or reconnecting.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stepOnWaking: (() => void) | undefined;

  function rest(step: () => void, afterMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(step, afterMs);
    stepOnWaking = step;
  }

  function awaitAnswer(): void {
    rest(retryLater, ANSWER_WITHIN_MS);
    stepOnWaking = undefined;
  }

  function send(frame: PhoneFrame): boolean {
    if (isOpen) socket?.send(JSON.stringify(frame));
    return isOpen;
  }

  function ping(): void {
    send({ type: 'ping', data: {} });
    awaitAnswer();
  }

  function stop(): void {
    clearTimeout(timer);
    stepOnWaking = undefined;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
    isOpen = false;
    for (const listener of listeners) listener.onClose?.();
  }

  function retryLater(): void {
    stop();
    const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
    // Jitter keeps every phone from coming back at the same moment after a restart.
    rest(connect, longest * (0.5 + Math.random() / 2));
  }

  function connect(): void {
    stop();
    socket = open();
    awaitAnswer();
    socket.onopen = () => {
      isOpen = true;
      rest(ping, PING_AFTER_MS);
      for (const listener of listeners) listener.onOpen?.();
    };
    socket.onmessage = ({ data }) => {
      // Not on opening: a server that accepts and then drops us still needs to be backed away from.
      failures = 0;
      rest(ping, PING_AFTER_MS);
      const frame = JSON.parse(String(data)) as ServerFrame;
      for (const listener of listeners) listener.onFrame?.(frame);
    };
    socket.onclose = ({ code }) => {
      retryLater();
      if (code !== SESSION_ENDED_CLOSE_CODE) return;
      for (const listener of listeners) listener.onSessionEnded?.();
    };
  }

  return {
    isOpen: () => isOpen,
    send,
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start() {
      failures = 0;
      connect();
    },
    wake() {
      failures = 0;
      stepOnWaking?.();
    },
    stop,
  };
}
