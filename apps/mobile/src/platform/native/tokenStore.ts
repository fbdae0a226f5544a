import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../tokenStore';

const service = 'app.parciometro.session';

export const keychainTokenStore: TokenStore = {
  async readToken(gameTeamId) {
    const credentials = await getGenericPassword({ service });
    return credentials && credentials.username === String(gameTeamId) ? credentials.password : null;
  },
  async writeToken(gameTeamId, token) {
    await setGenericPassword(String(gameTeamId), token, {
      service,
      // The background task reads the token while the phone is locked, with no biometric prompt.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async deleteToken() {
    await resetGenericPassword({ service });
  },
};
