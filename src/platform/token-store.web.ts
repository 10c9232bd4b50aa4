import type { TokenStore } from './storage';

const KEY = 'token';

/** Browsers have no keychain. The server's content policy keeps other scripts away from this. */
export const tokenStore: TokenStore = {
  get: async () => localStorage.getItem(KEY),
  set: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
