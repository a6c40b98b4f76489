import type { FieldValues } from 'react-hook-form';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Session } from '@/lib/session';

interface Draft {
  values: FieldValues;
  /** The idempotency key under which the form was sent. */
  sentKey?: string;
}

/** Each unfinished form, under its draft's name. */
type Drafts = Record<string, Draft | undefined>;

type DraftStore = Mutate<StoreApi<Drafts>, [['zustand/persist', unknown]]>;

export function createDraftStore({ storage }: Session): DraftStore {
  return createStore<Drafts>()(
    persist((): Drafts => ({}), {
      name: 'form-drafts',
      storage: createJSONStorage(() => storage),
      // A form reads its draft as it opens, so the session loads them all before any screen shows.
      skipHydration: true,
    }),
  );
}
