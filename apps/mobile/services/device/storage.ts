import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage, TokenStorage } from '../storage';

export function createTokenStorage(key: string): TokenStorage {
  return {
    read: () => SecureStore.getItemAsync(key),
    // The background task reads the token while the phone is locked.
    save: (token) =>
      SecureStore.setItemAsync(key, token, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
      }),
    clear: () => SecureStore.deleteItemAsync(key),
  };
}

export const storage: KeyValueStorage = {
  ...AsyncStorage,
  // AsyncStorage.clear() rejects on iOS when nothing has been stored yet.
  clear: async () => AsyncStorage.multiRemove(await AsyncStorage.getAllKeys()),
};
