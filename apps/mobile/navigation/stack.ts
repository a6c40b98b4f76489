import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Routes } from '@/lib/routes';

export const Stack = createNativeStackNavigator<Routes>();

export const PUSHED: NativeStackNavigationOptions = { headerShown: false };

/** Rises like a modal but stays a card: a native modal would cover our sheets and dialogs on iOS. */
export const EDITOR: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
