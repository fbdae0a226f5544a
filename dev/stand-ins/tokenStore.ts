import type { TokenStore } from '@/platform/tokenStore';

const STORAGE_KEY = 'sessionToken';

/** Stands in for the keychain. The token lasts as long as the browser tab. */
export const browserTokenStore: TokenStore = {
  readToken: () => Promise.resolve(sessionStorage.getItem(STORAGE_KEY)),
  writeToken: (token) => Promise.resolve(sessionStorage.setItem(STORAGE_KEY, token)),
  deleteToken: () => Promise.resolve(sessionStorage.removeItem(STORAGE_KEY)),
};
