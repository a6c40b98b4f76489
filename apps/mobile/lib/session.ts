import type { QueryClient } from '@tanstack/react-query';
import { SOCKET_PATH, accountEndpoints } from '@wagabout/contract';
import { createContext } from 'react';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';
import { createApiClient, type ApiClient } from './api/client';
import { createQueryClient } from './cache/query-client';
import { keyOf } from './cache/query-keys';
import { createLiveSocket, type LiveSocket } from './live-socket';

/** All that belongs to one sign-in. The next account gets a new one, and sees nothing of this. */
export interface Session {
  api: ApiClient;
  queryClient: QueryClient;
  socket: LiveSocket;
  storage: KeyValueStorage;
  /** The session's one copy of whatever `create` makes, such as a store. */
  own<Value>(create: (session: Session) => Value): Value;
  close(): void;
}

export const SessionContext = createContext<Session | null>(null);

export function openSession(services: Services, token: string, onRejected: () => void): Session {
  const socketUrl = services.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
  const owned = new Map<unknown, unknown>();
  // Once closed, a late reply or a delayed save must not touch the next account.
  let isClosed = false;

  const session: Session = {
    api: createApiClient(services, {
      token,
      onRejected() {
        if (!isClosed) onRejected();
      },
      // The account carries the reason, and decides which screens show.
      onSuspended: () =>
        void session.queryClient.invalidateQueries({ queryKey: keyOf(accountEndpoints.get) }),
    }),
    queryClient: createQueryClient(),
    socket: createLiveSocket(() => services.openSocket(socketUrl, token)),
    storage: {
      ...services.storage,
      async setItem(key, value) {
        if (!isClosed) await services.storage.setItem(key, value);
      },
    },
    own<Value>(create: (session: Session) => Value): Value {
      if (!owned.has(create)) owned.set(create, create(session));
      return owned.get(create) as Value;
    },
    close() {
      isClosed = true;
      session.socket.stop();
    },
  };
  return session;
}
