import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from './use-services';

/** Tells react-query when the phone is online and when the app is in front. */
export function useDeviceSignals(): void {
  const { connectivity } = useServices();

  useEffect(
    () => connectivity.onChange((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
