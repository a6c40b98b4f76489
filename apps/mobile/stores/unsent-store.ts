import { mapValues } from 'es-toolkit/object/mapValues';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { MAX_STORED_BYTES, takeWhatFits } from '@/lib/cache/storage-limit';
import type { Session } from '@/lib/session';

/** Text or a photo that the server has not confirmed. */
export interface UnsentMessage {
  clientId: string;
  conversationId: string;
  status: 'uploading' | 'sending' | 'failed';
  text?: string;
  photoUri?: string;
  uploadedFraction?: number;
  imageKey?: string;
  /** Why it failed, when there is more to say than that it did. */
  problem?: string;
}

export interface Draft {
  text: string;
  /** Why Send left the text here, or the server gave it back. */
  problem?: string;
}

export interface UnsentState {
  /** By conversation. */
  drafts: Record<string, Draft>;
  messages: UnsentMessage[];
}

/** For when they no longer hold, as "You're offline" does not once the phone has reconnected. */
export function withoutProblems({ drafts, messages }: UnsentState): UnsentState {
  return {
    drafts: mapValues(drafts, ({ text }) => ({ text })),
    messages: messages.map((message) => ({ ...message, problem: undefined })),
  };
}

/** Nothing is on its way after a restart, and nothing is sent again by itself. */
function restore(saved: UnsentState, current: UnsentState): UnsentState {
  const { drafts, messages } = withoutProblems(saved);
  const failed = messages.map((message): UnsentMessage => ({ ...message, status: 'failed' }));
  return { drafts: { ...drafts, ...current.drafts }, messages: [...failed, ...current.messages] };
}

/** One enormous paste stays in memory only, or no draft at all could be read back. */
function partToSave({ drafts, messages }: UnsentState): UnsentState {
  return {
    drafts: Object.fromEntries(takeWhatFits(Object.entries(drafts), MAX_STORED_BYTES / 2)),
    messages: takeWhatFits(messages, MAX_STORED_BYTES / 2),
  };
}

/** Drafts and bubbles are saved as one value, so text moving between them is always in one. */
export function createUnsentStore({ storage }: Session): StoreApi<UnsentState> {
  return createStore<UnsentState>()(
    persist((): UnsentState => ({ drafts: {}, messages: [] }), {
      name: 'unsent-chat',
      storage: createJSONStorage(() => storage),
      partialize: partToSave,
      merge: (saved, current) => (saved ? restore(saved as UnsentState, current) : current),
    }),
  );
}
