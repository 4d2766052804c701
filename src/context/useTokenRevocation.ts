import { authRoutes } from '@traction/core/api/auth';
import { useEffect } from 'react';
import { createApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import { useIsOnline } from '../api/queryClient';
import type { DeviceState } from '../storage/deviceState';
import { useServices } from './ServicesContext';

// The token is already revoked, or is a guest's.
const NOTHING_TO_REVOKE_STATUSES = [401, 403];

/** Revokes the last login's token, which also stops its pushes, once signed out and online. */
export function useTokenRevocation(deviceState: DeviceState, isSignedOut: boolean): void {
  const { network, tokenStorage } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    async function revokeStoredToken(): Promise<void> {
      const token = await tokenStorage.getToken();
      if (!token) return;
      const api = createApiClient({
        network,
        token,
        getLocale: () => 'en',
        onUnauthenticated: () => undefined,
      });
      await api.call(authRoutes.revokeToken, {}).catch((error: unknown) => {
        if (!(error instanceof ApiError && NOTHING_TO_REVOKE_STATUSES.includes(error.status)))
          throw error;
      });
      await deviceState.removeToken(token);
    }
    // After a failure, the next launch or reconnection tries again.
    if (isSignedOut && isOnline) revokeStoredToken().catch(() => undefined);
  }, [isSignedOut, isOnline, deviceState, network, tokenStorage]);
}
