import { focusManager, onlineManager, QueryClient, type Query } from '@tanstack/react-query';
import { DAY_MS, SECOND_MS } from '@traction/core/duration';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Network } from '../services/network';
import { isRefusal } from './errors';

const DEFAULT_STALE_TIME_MS = 10 * SECOND_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // An offline query fails instead of pausing, so a screen without data can say why.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: DEFAULT_STALE_TIME_MS,
        gcTime: DAY_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && onlineManager.isOnline() && !isRefusal(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Skips hidden screens: see `useEnabledWhileFocused`. */
export function refetchStaleQueries(queryClient: QueryClient): void {
  // The `stale` filter would miss a query that was disabled when it last rendered.
  const isStale = (query: Query) =>
    query.isStaleByTime(Number(query.meta?.staleTimeMs ?? DEFAULT_STALE_TIME_MS));
  void queryClient.refetchQueries({ type: 'active', predicate: isStale }, { cancelRefetch: false });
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
