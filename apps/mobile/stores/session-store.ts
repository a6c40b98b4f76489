import { accountEndpoints, type Account } from '@wagabout/contract';
import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { keyOf } from '@/lib/cache/query-keys';
import { openSession, type Session } from '@/lib/session';
import type { Services } from '@/services/services';

export interface SessionState {
  /** Undefined while the stored token is being read, and null when signed out. */
  session: Session | null | undefined;
  restore(): Promise<void>;
  begin(token: string, account: Account): Promise<void>;
  end(): Promise<void>;
}

export const SessionStoreContext = createContext<StoreApi<SessionState> | null>(null);

export function createSessionStore(services: Services): StoreApi<SessionState> {
  const { tokenStorage, storage, photos, push } = services;

  async function emptyPhone(): Promise<void> {
    await Promise.all([
      tokenStorage.clear(),
      storage.clear(),
      photos.clearCache(),
      push.unregister(),
    ]);
  }

  return createStore((set, get) => {
    const open = (token: string): Session => openSession(services, token, () => void get().end());
    return {
      session: undefined,
      async restore() {
        const token = await tokenStorage.read().catch(() => null);
        set({ session: token ? open(token) : null });
      },
      async begin(token, account) {
        // Again here, in case the app was killed halfway through the last sign-out.
        await emptyPhone();
        await tokenStorage.save(token);
        const session = open(token);
        session.queryClient.setQueryData(keyOf(accountEndpoints.get, {}), account);
        set({ session });
      },
      async end() {
        get().session?.close();
        set({ session: null });
        await emptyPhone();
      },
    };
  });
}
