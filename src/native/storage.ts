import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, TokenStorage } from '../services/storage';

const service = 'app.traction.mobile.token';

export const storage: KeyValueStorage = createAsyncStorage('traction');

export const tokenStorage: TokenStorage = {
  async getToken() {
    try {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    } catch (error) {
      // Android can lose a Keystore key permanently, and only a new sign-in replaces it.
      if (Platform.OS === 'android') return null;
      throw error;
    }
  },
  async setToken(token) {
    const result = await setGenericPassword('bearer', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`Keychain write failed: service=${service}`);
  },
  async clearToken() {
    await resetGenericPassword({ service });
  },
};
