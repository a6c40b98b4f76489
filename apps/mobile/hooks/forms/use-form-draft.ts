import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSession } from '@/hooks/app/use-session';
import { changedFields } from '@/lib/changed-fields';
import { createDraftStore } from '@/stores/draft-store';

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

/**
 * Keeps only the changed fields, so that an old draft does not undo a newer edit of the rest.
 * A create that was sent keeps them all, since a default such as "now" would change its repeat.
 */
export function useFormDraft(name: string | undefined, defaults: FieldValues): FormDraft {
  const store = useSession().own(createDraftStore);
  const [restored] = useState(() => (name ? store.getState()[name] : undefined));
  const [untouched] = useState(defaults);
  const sentKey = useRef(restored?.sentKey);
  const isDropped = useRef(false);

  async function write(values: FieldValues): Promise<void> {
    if (!name || isDropped.current) return;
    const draft = Object.keys(values).length > 0 ? { values, sentKey: sentKey.current } : undefined;
    // A phone whose storage is full must still be able to save.
    await Promise.allSettled([store.setState({ [name]: draft })]);
  }

  return {
    restored: restored?.values,
    keep: (values) => void write(sentKey.current ? values : changedFields(untouched, values)),
    async claimKey(values) {
      const key = sentKey.current ?? randomUUID();
      sentKey.current = key;
      await write(values);
      return key;
    },
    forgetKey() {
      sentKey.current = undefined;
    },
    drop() {
      void write({});
      isDropped.current = true;
    },
  };
}
