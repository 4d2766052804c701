import {
  focusManager,
  onlineManager,
  QueryClientProvider,
  type QueryClient,
} from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { ApiClient } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { StorageGate } from '../components/StorageGate';
import type { KeyValueStorage } from '../services/storage';
import { openOfflineQueue, type OfflineQueue, type QueueEntry } from '../storage/offlineQueue';
import { buildPlaceCacheQuery, persistPlaceCache } from '../storage/placeCache';
import { persistQueryCache, restoreQueryCache } from '../storage/queryCache';
import { createAccountStore, type Store } from '../storage/store';
import { createRequiredContext } from '../utils/requiredContext';
import { useAuth } from './AuthContext';
import { useServices } from './ServicesContext';

interface Account {
  /** Null for a guest. */
  userId: string | null;
  store: Store;
  queue: OfflineQueue;
  queryClient: QueryClient;
}

interface Props {
  children: ReactNode;
}

const [AccountContext, useAccount] = createRequiredContext<Account>('AccountProvider');
export { useAccount };

async function openAccount(
  storage: KeyValueStorage,
  api: ApiClient,
  userId: string | null,
): Promise<Account> {
  const store = createAccountStore(storage, userId);
  const queryClient = createQueryClient();
  await restoreQueryCache(store, queryClient);
  return { userId, store, queryClient, queue: await openOfflineQueue(store, api.send) };
}

/** Starts the account's background work. Returns the function that stops it. */
function startAccount({ store, queue, queryClient }: Account): () => void {
  const cleanups = [
    persistQueryCache(store, queryClient),
    persistPlaceCache(store, queryClient),
    onlineManager.subscribe(isOnline => isOnline && queue.flush()),
    focusManager.subscribe(isFocused => isFocused && queue.flush()),
    queue.stop,
    () => queryClient.clear(),
  ];
  queue.start();
  // The map then has its pins on its first render.
  void queryClient.prefetchQuery(buildPlaceCacheQuery(store));
  return () => cleanups.forEach(cleanup => cleanup());
}

function RunningAccount({ account, children }: Props & { account: Account }): ReactElement {
  useEffect(() => startAccount(account), [account]);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

/** Gives the current login its own storage, offline queue and query cache. */
export function AccountProvider({ children }: Props): ReactElement {
  const { storage } = useServices();
  const { api, token, user } = useAuth();
  const userId = user?.id ?? null;
  const load = useCallback(() => openAccount(storage, api, userId), [storage, api, userId]);
  return (
    <StorageGate key={token} load={load}>
      {account => <RunningAccount account={account}>{children}</RunningAccount>}
    </StorageGate>
  );
}

export function useQueueEntries(): QueueEntry[] {
  const { queue } = useAccount();
  return useSyncExternalStore(queue.onChange, queue.getEntries);
}
