import { useOverlays } from './use-overlays';
import { useServices } from './use-services';

/** Returns a function that puts text on the clipboard, and says so. */
export function useCopy(): (text: string, confirmation: string) => Promise<void> {
  const { sharing } = useServices();
  const { toast } = useOverlays();
  return async (text, confirmation) => {
    await sharing.copyText(text);
    toast(confirmation);
  };
}
