import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage, TokenStorage } from '../storage';

const TOKEN_KEY = 'session-token';

export const tokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY),
  // The background task reads the token while the phone is locked.
  save: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
    }),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};

export const storage: KeyValueStorage = {
  ...AsyncStorage,
  // AsyncStorage.clear() rejects on iOS when nothing has been stored yet.
  clear: async () => AsyncStorage.multiRemove(await AsyncStorage.getAllKeys()),
};
