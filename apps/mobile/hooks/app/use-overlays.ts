import {
  OverlayStoreContext,
  type MenuAction,
  type MenuItem,
  type Question,
} from '@/stores/overlay-store';
import { useProvided } from './use-provided';

interface Overlays {
  toast(message: string): void;
  confirm(question: Question): Promise<boolean>;
  /** Shows a menu, and resolves to the item picked, or undefined when it is dismissed. */
  choose<Item extends MenuItem>(title: string, items: Item[]): Promise<Item | undefined>;
  /** Shows a menu, and runs the action picked. */
  showMenu(title: string, actions: MenuAction[]): Promise<void>;
}

export function useOverlays(): Overlays {
  const { getState, setState } = useProvided(OverlayStoreContext);

  function confirm(question: Question): Promise<boolean> {
    return new Promise((resolve) => {
      function answer(confirmed: boolean): void {
        setState({ question: null });
        resolve(confirmed);
      }
      // Whoever asked the question that this one replaces would wait forever.
      getState().question?.answer(false);
      setState({ question: { ...question, answer } });
    });
  }

  function choose<Item extends MenuItem>(title: string, items: Item[]): Promise<Item | undefined> {
    return new Promise((resolve) => {
      function answer(index: number | null): void {
        setState({ menu: null });
        resolve(index === null ? undefined : items[index]);
      }
      getState().menu?.answer(null);
      setState({ menu: { title, items, answer } });
    });
  }

  async function showMenu(title: string, actions: MenuAction[]): Promise<void> {
    const action = await choose(title, actions);
    await action?.run();
  }

  return { toast: (message) => setState({ toast: { message } }), confirm, choose, showMenu };
}
