import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { createTokenStorage, storage } from './storage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, on this device only',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

const tokenStorage = createTokenStorage('session-token');

beforeEach(() => tokenStorage.save('secret'));

test('reads back the token that it saved', async () => {
  expect(await tokenStorage.read()).toBe('secret');
});

test('the token can be read on a locked phone, and moves to no other', () => {
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: 'after first unlock, on this device only',
  });
});

test('a cleared token is gone', async () => {
  await tokenStorage.clear();

  expect(await tokenStorage.read()).toBeNull();
});

test('ignores a token that an earlier install left in the keychain', async () => {
  await AsyncStorage.clear();

  expect(await tokenStorage.read()).toBeNull();
});

test('clearing the storage removes what was kept in it', async () => {
  await storage.setItem('draft', 'See you at the park');

  await storage.clear();

  expect(await storage.getItem('draft')).toBeNull();
});
