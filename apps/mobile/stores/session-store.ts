import { accountEndpoints, type Account } from '@wagabout/contract';
import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { keyOf } from '@/lib/cache/query-keys';
import { openSession, type Session } from '@/lib/session';
import type { Services } from '@/services/services';
import { createDraftStore } from './draft-store';

const PENDING_LINK_KEY = 'pending-link';

export interface SessionState {
  /** Undefined while the stored token is being read, and null when signed out. */
  session: Session | null | undefined;
  /** A link that waits for the owner to reach Home. It outlasts signing in, and a restart. */
  pendingLink: string | null;
  setPendingLink(link: string | null): Promise<void>;
  restore(): Promise<void>;
  begin(token: string, account: Account): Promise<void>;
  end(): Promise<void>;
  /** Ends a session that the server still honors, setting its token aside to be revoked. */
  signOut(): Promise<void>;
}

export const SessionStoreContext = createContext<StoreApi<SessionState> | null>(null);

export function createSessionStore(services: Services): StoreApi<SessionState> {
  const { tokenStorage, oldTokenStorage, storage, photos, push, sharing } = services;

  return createStore((set, get) => {
    const open = (token: string): Session => openSession(services, token, () => void get().end());

    async function emptyPhone(): Promise<void> {
      await Promise.all([
        tokenStorage.clear(),
        storage.clear(),
        photos.clearCache(),
        sharing.clearCache(),
        push.unregister(),
      ]);
      await get().setPendingLink(get().pendingLink);
    }

    return {
      session: undefined,
      pendingLink: null,
      setPendingLink(link) {
        set({ pendingLink: link });
        return link
          ? storage.setItem(PENDING_LINK_KEY, link)
          : storage.removeItem(PENDING_LINK_KEY);
      },
      async restore() {
        const token = await tokenStorage.read().catch(() => null);
        const keptLink = await storage.getItem(PENDING_LINK_KEY).catch(() => null);
        const session = token ? open(token) : null;
        await session?.own(createDraftStore).persist.rehydrate();
        set({ session, pendingLink: get().pendingLink ?? keptLink });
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
      async signOut() {
        const token = await tokenStorage.read();
        if (token) await oldTokenStorage.save(token);
        await get().end();
      },
    };
  });
}
