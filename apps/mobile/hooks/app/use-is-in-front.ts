import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function useIsInFront(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
