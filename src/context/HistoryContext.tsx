import { useQuery } from '@tanstack/react-query';
import { sessionRoutes, type Session, type WorkoutSet } from '@traction/core/api/sessions';
import type { HistoryDigest } from '@traction/core/history/digest';
import { EMPTY_MONTH_SUMMARY, type MonthSummary } from '@traction/core/history/monthSummary';
import {
  useCallback,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { buildQueryKey } from '../api/hooks';
import { StorageGate } from '../components/StorageGate';
import { openHistoryStore, type HistoryStore } from '../storage/history/historyStore';
import { createHistorySync, type HistorySync } from '../storage/history/historySync';
import type { HistorySnapshot } from '../storage/history/snapshot';
import { createRequiredContext } from '../utils/requiredContext';
import { useAccount } from './AccountContext';
import { useAuth } from './AuthContext';

interface HistoryReads {
  digest: HistoryDigest;
  /** Finds a session saved or shown since launch. `useSessionEntry` finds any session. */
  getSession(sessionId: string): Session | undefined;
  /** The exercise's sets in each of its last workouts (RECENT_WORKOUT_COUNT at most), newest first. */
  getRecentSets(exerciseId: string, workoutCount: number): WorkoutSet[][];
  /** The sets that no other beats, heaviest first: the `earlierSets` of `isPersonalBest`. */
  getBestSets(exerciseId: string): WorkoutSet[];
  getLastPlanSession(planId: string, dayIndex?: number): Session | undefined;
  /** `month` is `YYYY-MM`. */
  getMonthSummary(month: string): MonthSummary;
}

interface HistoryPullState {
  /** True during this phone's first download. */
  isRestoring: boolean;
  hasRestoreFailed: boolean;
  refetch(): Promise<unknown>;
}

export type History = HistoryReads & HistorySync;

const [HistoryContext, useHistoryStorage] = createRequiredContext<{
  store: HistoryStore;
  sync: HistorySync;
}>('HistoryProvider');
export { useHistoryStorage };

function createReads({ digest, entriesById }: HistorySnapshot): HistoryReads {
  return {
    digest,
    getSession: sessionId => entriesById.get(sessionId)?.session,
    getRecentSets: (exerciseId, workoutCount) =>
      digest.exercises[exerciseId]?.recentSets.slice(0, workoutCount) ?? [],
    getBestSets: exerciseId => digest.exercises[exerciseId]?.bestSets ?? [],
    getLastPlanSession: (planId, dayIndex) =>
      digest.planSessions.find(
        session =>
          session.planId === planId &&
          (dayIndex === undefined || session.planDayIndex === dayIndex),
      ),
    getMonthSummary: month => digest.months[month] ?? EMPTY_MONTH_SUMMARY,
  };
}

export function useHistorySnapshot(): HistorySnapshot {
  const { store } = useHistoryStorage();
  return useSyncExternalStore(store.onChange, store.getSnapshot);
}

/** Finished workouts. Reads are synchronous, and their cost does not grow with the history. */
export function useHistory(): History {
  const { sync } = useHistoryStorage();
  const snapshot = useHistorySnapshot();
  return useMemo(() => ({ ...sync, ...createReads(snapshot) }), [sync, snapshot]);
}

/** As a query, the download runs again on focus, on reconnection and when the queue drains. */
export function useHistoryPull(): HistoryPullState {
  const { userId } = useAccount();
  const { store, sync } = useHistoryStorage();
  const { isLoading, isLoadingError, refetch } = useQuery({
    queryKey: buildQueryKey(sessionRoutes.listChanges),
    queryFn: () => sync.pullChanges().then(store.getSyncCursor),
    enabled: userId !== null,
    meta: { persistence: 'none' },
  });
  const isFirstPull = store.getSyncCursor() === null;
  return {
    isRestoring: isFirstPull && isLoading,
    hasRestoreFailed: isFirstPull && isLoadingError,
    refetch: () => refetch(),
  };
}

function HistoryPull(): null {
  useHistoryPull();
  return null;
}

/** Opens the account's workout history and keeps it in step with the server. */
export function HistoryProvider({ children }: { children: ReactNode }): ReactElement {
  const { store: accountStore, queue } = useAccount();
  const { api } = useAuth();
  const load = useCallback(async () => {
    const store = await openHistoryStore(accountStore);
    const sync = createHistorySync(store, queue, api);
    await sync.replayQueue();
    return { store, sync };
  }, [accountStore, queue, api]);

  return (
    <StorageGate load={load}>
      {value => (
        <HistoryContext value={value}>
          <HistoryPull />
          {children}
        </HistoryContext>
      )}
    </StorageGate>
  );
}
