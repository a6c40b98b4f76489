import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While something is open on this screen, Android's back button closes it instead of leaving. */
export function useBackButton(isOpen: boolean, close: () => void): void {
  const isFocused = useIsFocused();
  const onBack = useEffectEvent(close);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isOpen || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, isFocused]);
}
