import type { KeyValueStorage, TokenStorage } from '@/services/storage';

const TOKEN_KEY = 'session-token';

/** Session storage is one for each tab, so two tabs are two phones. */
export const storage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  clear: async () => sessionStorage.clear(),
};

function tokenStorageIn(area: Storage): TokenStorage {
  return {
    read: async () => area.getItem(TOKEN_KEY),
    save: async (token) => area.setItem(TOKEN_KEY, token),
    clear: async () => area.removeItem(TOKEN_KEY),
  };
}

export const tokenStorage = tokenStorageIn(sessionStorage);

/** Signing out empties session storage, which this has to outlast. */
export const oldTokenStorage = tokenStorageIn(localStorage);
