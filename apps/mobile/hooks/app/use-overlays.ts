import { OverlayStoreContext, type MenuItem, type Question } from '@/stores/overlay-store';
import { useProvided } from './use-provided';

interface Overlays {
  toast(message: string): void;
  confirm(question: Question): Promise<boolean>;
  /** Shows a menu, and resolves to the item picked, or undefined when it is dismissed. */
  choose<Item extends MenuItem>(title: string, items: Item[]): Promise<Item | undefined>;
}

export function useOverlays(): Overlays {
  const { getState, setState } = useProvided(OverlayStoreContext);

  return {
    toast: (message) => setState({ toast: { message } }),

    confirm: (question) =>
      new Promise((resolve) => {
        function answer(confirmed: boolean): void {
          setState({ question: null });
          resolve(confirmed);
        }
        // Whoever asked the question that this one replaces would wait forever.
        getState().question?.answer(false);
        setState({ question: { ...question, answer } });
      }),

    choose: (title, items) =>
      new Promise((resolve) => {
        function answer(index: number | null): void {
          setState({ menu: null });
          resolve(index === null ? undefined : items[index]);
        }
        getState().menu?.answer(null);
        setState({ menu: { title, items, answer } });
      }),
  };
}
