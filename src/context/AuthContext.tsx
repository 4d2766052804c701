import { replaceEqualDeep } from '@tanstack/react-query';
import { preferencesSchema, type User } from '@traction/core/api/users';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { createApiClient, type ApiClient } from '../api/client';
import type { DeviceState, Login } from '../storage/deviceState';
import { createRequiredContext } from '../utils/requiredContext';
import { usePreferences } from './PreferencesContext';
import { useServices } from './ServicesContext';
import { useTokenRevocation } from './useTokenRevocation';

interface AuthValue {
  /** Null when signed out. */
  token: string | null;
  /** Null when signed out, and for a guest. */
  user: User | null;
  api: ApiClient;
  signIn(login: Login): Promise<void>;
  /** Returns to Sign-in. The account's workouts and queue stay on the phone. */
  signOut(): Promise<void>;
  setUser(user: User): void;
}

interface Props {
  deviceState: DeviceState;
  children: ReactNode;
}

const [AuthContext, useAuth] = createRequiredContext<AuthValue>('AuthProvider');
export { useAuth };

/** Holds the login and the API client that carries its token. */
export function AuthProvider({ deviceState, children }: Props): ReactElement {
  const { network } = useServices();
  const { preferences, setPreferences } = usePreferences();
  const [login, setLogin] = useState(deviceState.initialLogin);
  const token = login?.token ?? null;
  const user = login?.user ?? null;

  // Responses can arrive after the login has changed, so callbacks compare with the latest values.
  const latest = useRef({ token, userId: user?.id, locale: preferences.locale });
  latest.current = { token, userId: user?.id, locale: preferences.locale };

  const clearLogin = useCallback(() => {
    setLogin(null);
    return deviceState.clearLogin();
  }, [deviceState]);

  const api = useMemo(
    () =>
      createApiClient({
        network,
        token,
        getLocale: () => latest.current.locale,
        onUnauthenticated() {
          if (latest.current.token === token) void clearLogin();
        },
      }),
    [network, token, clearLogin],
  );

  const actions = useMemo(
    () => ({
      async signIn(nextLogin: Login) {
        await deviceState.saveLogin(nextLogin);
        if (nextLogin.user?.isOnboarded)
          await setPreferences(preferencesSchema.parse(nextLogin.user));
        setLogin(nextLogin);
      },
      signOut: clearLogin,
      setUser(nextUser: User) {
        if (latest.current.userId !== nextUser.id) return;
        // An unchanged user keeps its identity, so that a refresh re-renders no screen.
        setLogin(current => current && replaceEqualDeep(current, { ...current, user: nextUser }));
        // The stored user is a copy that the next launch fetches again.
        deviceState.saveUser(nextUser).catch(() => undefined);
      },
    }),
    [clearLogin, deviceState, setPreferences],
  );

  useTokenRevocation(deviceState, token === null);

  const value = useMemo(() => ({ token, user, api, ...actions }), [token, user, api, actions]);
  return <AuthContext value={value}>{children}</AuthContext>;
}

/** The signed-in athlete, for screens that guests cannot open. */
export function useUser(): User {
  const { user } = useAuth();
  if (!user) throw new Error('useUser called while user is null');
  return user;
}
