import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { messageOf } from '@/lib/api/api-error';
import { OverlayStoreContext } from '@/stores/overlay-store';
import { useOverlays } from './use-overlays';
import { useProvided } from './use-provided';

/** May return a promise, and the control is then busy until it settles. */
export type PressHandler = () => unknown;

/** Keeps a working control from firing twice, and shows why its work failed. */
export function usePress(onPress: PressHandler): { press(): void; isBusy: boolean } {
  const { toast } = useOverlays();
  const [isBusy, setIsBusy] = useState(false);
  const overlays = useProvided(OverlayStoreContext);
  const waitsForOwner = useStore(
    overlays,
    ({ question, menu }) => isBusy && Boolean(question ?? menu),
  );
  // A second tap can land before the render that shows the first.
  const isWorking = useRef(false);

  function press(): void {
    if (isWorking.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;

    isWorking.current = true;
    setIsBusy(true);
    void work
      .catch((error: unknown) => toast(messageOf(error)))
      .then(() => {
        isWorking.current = false;
        setIsBusy(false);
      });
  }

  return { press, isBusy: isBusy && !waitsForOwner };
}
