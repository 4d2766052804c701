import { userRoutes, type Preferences, type UserUpdate } from '@traction/core/api/users';
import { useCallback } from 'react';
import { useAccount } from '../context/AccountContext';
import { useAuth } from '../context/AuthContext';
import { usePreferences } from '../context/PreferencesContext';
import { useToast } from '../context/ToastContext';

/** Returns a function that saves profile changes. It needs a connection, and throws on failure. */
export function useUpdateProfile(): (update: UserUpdate) => Promise<void> {
  const { api, setUser } = useAuth();
  return useCallback(
    async body => setUser(await api.call(userRoutes.updateMe, { body })),
    [api, setUser],
  );
}

/** Returns a function that applies preferences at once and queues them for the server. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { preferences, setPreferences } = usePreferences();
  const { queue, userId } = useAccount();
  const { showError } = useToast();
  return changes => {
    const body = { ...preferences, ...changes };
    setPreferences(body).catch(showError);
    if (userId) {
      queue
        .enqueue({ kind: 'settings', key: 'preferences' }, userRoutes.updateMe, { body })
        .catch(showError);
    }
  };
}
