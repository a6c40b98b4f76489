import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Ends a list, so that its last rows can scroll clear of the keyboard, which covers the screen. */
export function KeyboardRoom(): ReactNode {
  const height = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return <View style={{ height }} />;
}
