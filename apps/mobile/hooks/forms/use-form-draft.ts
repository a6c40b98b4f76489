import { IDEMPOTENCY_KEY_DAYS } from '@wagabout/contract';
import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSession } from '@/hooks/app/use-session';
import { changedFields } from '@/lib/changed-fields';
import { createDraftStore, type Draft } from '@/stores/draft-store';

/** Saved once the server has forgotten its key, a draft that was sent could add a second record. */
const SENT_DRAFT_DAYS = IDEMPOTENCY_KEY_DAYS - 1;

interface FormDraft {
  /** What the form held when the app last closed. */
  restored: FieldValues | undefined;
  keep(values: FieldValues): void;
  /** Resolves to the draft's idempotency key, once a restart would find it. */
  claimKey(values: FieldValues): Promise<string>;
  /** Lets the next save add a record of its own. */
  forgetKey(): void;
  /** Deletes the draft. A later `keep` is ignored, since a closing form may still call it. */
  drop(): void;
}

function unlessExpired(draft: Draft | undefined): Draft | undefined {
  return draft?.sent && addDays(draft.sent.at, SENT_DRAFT_DAYS) < new Date() ? undefined : draft;
}

/**
 * Keeps only the changed fields, so that an old draft does not undo a newer edit of the rest.
 * A create that was sent keeps them all, since a default such as "now" would change its repeat.
 */
export function useFormDraft(name: string | undefined, defaults: FieldValues): FormDraft {
  const store = useSession().own(createDraftStore);
  const [restored] = useState(() => (name ? unlessExpired(store.getState()[name]) : undefined));
  const [untouched] = useState(defaults);
  const sent = useRef(restored?.sent);
  const isDropped = useRef(false);

  async function write(values: FieldValues): Promise<void> {
    if (!name || isDropped.current) return;
    const draft = Object.keys(values).length > 0 ? { values, sent: sent.current } : undefined;
    // A phone whose storage is full must still be able to save.
    await Promise.allSettled([store.setState({ [name]: draft })]);
  }

  return {
    restored: restored?.values,
    keep: (values) => void write(sent.current ? values : changedFields(untouched, values)),
    async claimKey(values) {
      sent.current = sent.current ?? { key: randomUUID(), at: Date.now() };
      const { key } = sent.current;
      await write(values);
      return key;
    },
    forgetKey() {
      sent.current = undefined;
    },
    drop() {
      void write({});
      isDropped.current = true;
    },
  };
}
