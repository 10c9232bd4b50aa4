import type { KeyValueStorage, TokenStore } from '@/platform/storage';

const TOKEN_KEY = 'token';

/** Kept per tab, so that each tab of one browser is another person's phone. */
export const storage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

export const tokenStore: TokenStore = {
  get: () => storage.getItem(TOKEN_KEY),
  set: (token) => storage.setItem(TOKEN_KEY, token),
  clear: () => storage.removeItem(TOKEN_KEY),
};
