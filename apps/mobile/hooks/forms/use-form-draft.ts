import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSession } from '@/hooks/app/use-session';
import { changedFields } from '@/lib/changed-fields';
import { createDraftStore } from '@/stores/draft-store';

interface FormDraft {
  /** The changes that the form held when the app last closed. */
  restored: FieldValues | undefined;
  keep(values: FieldValues): void;
  /** Deletes the draft. A later `keep` is ignored, since a closing form may still call it. */
  drop(): void;
}

/** Keeps only the changed fields, so that an old draft does not undo a newer edit of the rest. */
export function useFormDraft(name: string | undefined, defaults: FieldValues): FormDraft {
  const store = useSession().own(createDraftStore);
  const [restored] = useState(() => (name ? store.getState()[name] : undefined));
  const [untouched] = useState(defaults);
  const isDropped = useRef(false);

  function write(changes: FieldValues | undefined): void {
    if (name && !isDropped.current) store.setState({ [name]: changes });
  }

  return {
    restored,
    keep(values) {
      const changes = changedFields(untouched, values);
      write(Object.keys(changes).length > 0 ? changes : undefined);
    },
    drop() {
      write(undefined);
      isDropped.current = true;
    },
  };
}
