import type { KeyValueStorage, TokenStorage } from '@/services/storage';

const TOKEN_KEY = 'session-token';

/** Session storage is one for each tab, so two tabs are two phones. */
export const storage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  clear: async () => sessionStorage.clear(),
};

export const tokenStorage: TokenStorage = {
  read: () => storage.getItem(TOKEN_KEY),
  save: (token) => storage.setItem(TOKEN_KEY, token),
  clear: () => storage.removeItem(TOKEN_KEY),
};
