import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage, TokenStorage } from '../../../src/services/storage';

const TOKEN_KEY = 'bearerToken';

// The library's own web build, on IndexedDB.
export const storage: KeyValueStorage = createAsyncStorage('traction');

export const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
