import { useStore } from 'zustand';
import { SessionContext, type Session } from '@/lib/session';
import { SessionStoreContext, type SessionState } from '@/stores/session-store';
import { useProvided } from './use-provided';

export function useSessionState(): SessionState {
  return useStore(useProvided(SessionStoreContext));
}

/** For any screen past Sign-in. */
export function useSession(): Session {
  return useProvided(SessionContext);
}
