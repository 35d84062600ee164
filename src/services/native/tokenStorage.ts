import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStorage } from '../DeviceServices';

const SERVICE = 'app.sorella.session';

export const tokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    const result = await setGenericPassword('session', token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`Keychain write failed: service=${SERVICE}`);
    }
  },
  async deleteToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
