import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage, TokenStorage } from '../storage';

/** An iPhone's keychain outlives the app. This mark does not, so a new install starts signed out. */
const SAVED_HERE_KEY = 'token-saved-by-this-install';

export function createTokenStorage(key: string): TokenStorage {
  return {
    async read() {
      const wasSavedHere = await AsyncStorage.getItem(SAVED_HERE_KEY);
      return wasSavedHere ? SecureStore.getItemAsync(key) : null;
    },
    async save(token) {
      // The background task reads the token while the phone is locked.
      await SecureStore.setItemAsync(key, token, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await AsyncStorage.setItem(SAVED_HERE_KEY, 'yes');
    },
    clear: () => SecureStore.deleteItemAsync(key),
  };
}

export const storage: KeyValueStorage = {
  ...AsyncStorage,
  async clear() {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key !== SAVED_HERE_KEY));
  },
};
