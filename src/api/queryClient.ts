import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { DAY_MS, SECOND_MS } from '@traction/core/duration';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Network } from '../services/network';
import { isRefusal } from './errors';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // An offline query fails instead of pausing, so a screen without data can say why.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: 10 * SECOND_MS,
        gcTime: DAY_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && onlineManager.isOnline() && !isRefusal(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Tells React Query about connectivity and foreground changes. Returns the cleanup function. */
export function connectDeviceEvents(network: Network): () => void {
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  onlineManager.setEventListener(network.onConnectivityChange);
  return () => appStateSubscription.remove();
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
