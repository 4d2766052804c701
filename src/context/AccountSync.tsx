import { trainingRoutes } from '@traction/core/api/training';
import { userRoutes } from '@traction/core/api/users';
import { DAY_MS } from '@traction/core/duration';
import { useEffect } from 'react';
import { invalidateRoutes, useApiQuery } from '../api/hooks';
import type { QueueEntry } from '../storage/offlineQueue';
import { useAccount } from './AccountContext';
import { useAuth } from './AuthContext';
import { useToast } from './ToastContext';

/** These writes change no response but the training data. A workout queues one per changed load. */
const TRAINING_KINDS: QueueEntry['kind'][] = ['exercise', 'plan'];

function useUserRefresh(): void {
  const { user, setUser } = useAuth();
  const { data, dataUpdatedAt } = useApiQuery(
    userRoutes.getMe,
    {},
    { enabled: user !== null, persistence: 'none' },
  );
  useEffect(() => {
    if (data) setUser(data);
  }, [data, dataUpdatedAt, setUser]);
}

/** Ends Pro at its expiry time, also while offline, and asks the server about a renewal. */
function useProExpiry(): void {
  const { user, setUser } = useAuth();
  const { queryClient } = useAccount();
  useEffect(() => {
    if (!user?.isPro || !user.proExpiresAt) return undefined;
    const remainingMs = Date.parse(user.proExpiresAt) - Date.now();
    if (remainingMs > DAY_MS) return undefined;
    const timer = setTimeout(() => {
      setUser({ ...user, isPro: false });
      if (remainingMs > 0) void queryClient.invalidateQueries();
    }, remainingMs);
    return () => clearTimeout(timer);
  }, [user, setUser, queryClient]);
}

function useQueueResults(): void {
  const { queue, queryClient } = useAccount();
  const { showToast } = useToast();
  useEffect(() => {
    let hasOnlyTrainingWrites = true;
    return queue.onResult(({ entry }) => {
      if (entry.refusal) showToast({ message: entry.refusal.message, tone: 'error' });
      hasOnlyTrainingWrites &&= TRAINING_KINDS.includes(entry.kind);
      const isDrained = queue.getEntries().every(({ refusal }) => refusal !== null);
      if (!isDrained) return;
      if (hasOnlyTrainingWrites) invalidateRoutes(queryClient, [trainingRoutes.getTrainingData]);
      else void queryClient.invalidateQueries();
      hasOnlyTrainingWrites = true;
    });
  }, [queue, queryClient, showToast]);
}

/** Keeps the stored user and the query cache in step with the server. */
export function AccountSync(): null {
  useUserRefresh();
  useProExpiry();
  useQueueResults();
  return null;
}
