import {
  preferencesSchema,
  userSchema,
  type Preferences,
  type User,
} from '@traction/core/api/users';
import { matchLocale } from '@traction/core/locale';
import { z } from 'zod';
import type { Services } from '../services';
import { createMutex } from '../utils/mutex';
import { createDeviceStore, type StorageFormat } from './store';

const PREFERENCES_KEY = 'preferences';
const PREFERENCES_FORMAT: StorageFormat<Preferences> = { version: 1, schema: preferencesSchema };

const LOGIN_KEY = 'login';
const LOGIN_FORMAT: StorageFormat<{ user: User | null }> = {
  version: 1,
  schema: z.object({ user: userSchema.nullable() }),
};

/** Who is signed in on this phone. `user` is null for a guest. */
export interface Login {
  token: string;
  user: User | null;
}

export interface DeviceState {
  initialPreferences: Preferences;
  initialLogin: Login | null;
  savePreferences(preferences: Preferences): Promise<void>;
  saveLogin(login: Login): Promise<void>;
  saveUser(user: User): Promise<void>;
  /** Leaves the token in the keychain, so that it can be revoked once there is a connection. */
  clearLogin(): Promise<void>;
  /** Removes `token` from the keychain, unless a later login has replaced it. */
  removeToken(token: string): Promise<void>;
}

export async function loadDeviceState({
  storage,
  tokenStorage,
  system,
}: Pick<Services, 'storage' | 'tokenStorage' | 'system'>): Promise<DeviceState> {
  const store = createDeviceStore(storage);
  const [preferences, storedLogin, token] = await Promise.all([
    store.read(PREFERENCES_KEY, PREFERENCES_FORMAT),
    store.read(LOGIN_KEY, LOGIN_FORMAT),
    tokenStorage.getToken(),
  ]);
  const runExclusive = createMutex();
  const locale = matchLocale(system.getLanguageTag());

  return {
    initialPreferences: preferences ?? { locale, theme: 'dark', accent: 'green', weightUnit: 'kg' },
    // The iOS keychain outlives an uninstall, so a token alone is not a login.
    initialLogin: token && storedLogin ? { token, user: storedLogin.user } : null,
    savePreferences: value => store.write(PREFERENCES_KEY, PREFERENCES_FORMAT, value),
    saveLogin: login =>
      runExclusive(async () => {
        // In this order, a kill between writes never pairs one account with another's token.
        await store.remove(LOGIN_KEY);
        await tokenStorage.setToken(login.token);
        await store.write(LOGIN_KEY, LOGIN_FORMAT, { user: login.user });
      }),
    saveUser: user => store.write(LOGIN_KEY, LOGIN_FORMAT, { user }),
    clearLogin: () => store.remove(LOGIN_KEY),
    removeToken: revokedToken =>
      runExclusive(async () => {
        if ((await tokenStorage.getToken()) === revokedToken) await tokenStorage.clearToken();
      }),
  };
}
