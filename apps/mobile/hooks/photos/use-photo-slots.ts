import { without } from 'es-toolkit/array/without';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '@/hooks/app/use-session';
import { isInvalid, messageOf } from '@/lib/api/api-error';
import { usePhotoPicker } from './use-photo-picker';

export interface PhotoSlot {
  /** The photo's key if it came with the form, and its local address if it was picked here. */
  id: string;
  isLocal: boolean;
  /** Null until the upload has finished. */
  key: string | null;
  progress: number;
  problem: string | null;
  /** The server will not take this file, so sending it again is no use. */
  isUnusable?: boolean;
}

export interface PhotoSlots {
  slots: PhotoSlot[];
  add(): Promise<void>;
  retry(slot: PhotoSlot): void;
  makeFirst(slot: PhotoSlot): void;
  remove(slot: PhotoSlot): void;
}

/** Stands for a photo with no key yet. No schema accepts it, so a form cannot save without it. */
const NOT_UPLOADED = 'not-uploaded';

/** A form's photos, each uploaded as soon as it is picked. */
export function usePhotoSlots(
  keys: string[],
  limit: number,
  onChange: (keys: string[]) => void,
): PhotoSlots {
  const { api } = useSession();
  const pickPhotos = usePhotoPicker();
  const [slots, setSlots] = useState<PhotoSlot[]>(() =>
    // A draft may have been kept in the middle of an upload.
    without(keys, NOT_UPLOADED).map((key) => ({
      id: key,
      isLocal: false,
      key,
      progress: 1,
      problem: null,
    })),
  );

  const tellForm = useEffectEvent((slotKeys: string[]) => {
    if (slotKeys.join() !== keys.join()) onChange(slotKeys);
  });
  useEffect(() => tellForm(slots.map((slot) => slot.key ?? NOT_UPLOADED)), [slots]);

  function upload(uri: string): void {
    const change = (changes: Partial<PhotoSlot>): void =>
      setSlots((all) => all.map((slot) => (slot.id === uri ? { ...slot, ...changes } : slot)));
    change({ progress: 0, problem: null });
    api
      .uploadPhoto(uri, (progress) => change({ progress }))
      .then(
        (key) => change({ key }),
        (error: unknown) => change({ problem: messageOf(error), isUnusable: isInvalid(error) }),
      );
  }

  return {
    slots,
    async add() {
      for (const uri of await pickPhotos(limit - slots.length)) {
        const slot = { id: uri, isLocal: true, key: null, progress: 0, problem: null };
        setSlots((all) => [...all, slot]);
        upload(uri);
      }
    },
    retry: ({ id }) => upload(id),
    makeFirst: ({ id }) =>
      setSlots((all) => [
        ...all.filter((slot) => slot.id === id),
        ...all.filter((slot) => slot.id !== id),
      ]),
    remove: ({ id }) => setSlots((all) => all.filter((slot) => slot.id !== id)),
  };
}
