import type { TokenStore } from '@/platform/tokenStore';

/** Stands in for the keychain. The token lasts as long as the browser tab. */
export const browserTokenStore: TokenStore = {
  readToken: (gameTeamId) => Promise.resolve(sessionStorage.getItem(`token:${gameTeamId}`)),
  writeToken: (gameTeamId, token) =>
    Promise.resolve(sessionStorage.setItem(`token:${gameTeamId}`, token)),
  deleteToken: () => Promise.resolve(sessionStorage.clear()),
};
