import { createWorkout, type WorkoutDetails } from '@traction/core/workout/createWorkout';
import type { LiveWorkout } from '@traction/core/workout/liveWorkout';
import { useCallback, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StorageGate } from '../components/StorageGate';
import {
  openActiveWorkoutStore,
  type ActiveWorkoutStore,
  type WorkoutChange,
} from '../storage/activeWorkout';
import { createId } from '../utils/createId';
import { createRequiredContext } from '../utils/requiredContext';
import { useAccount } from './AccountContext';
import { useHistoryStorage } from './HistoryContext';
import { useToast } from './ToastContext';
import { WorkoutTimerSync } from './WorkoutTimerSync';

const [WorkoutContext, useWorkoutStore] =
  createRequiredContext<ActiveWorkoutStore>('WorkoutProvider');
export { useWorkoutStore };

export function useLiveWorkout(): LiveWorkout | null {
  const store = useWorkoutStore();
  return useSyncExternalStore(store.onChange, store.getWorkout);
}

/** Unlike `useLiveWorkout`, re-renders only when a workout starts or ends. */
function useLiveWorkoutId(): string | undefined {
  const store = useWorkoutStore();
  return useSyncExternalStore(store.onChange, () => store.getWorkout()?.id);
}

/** Returns a function that saves a change. It resolves to false after showing why the change failed. */
export function useUpdateWorkout(): (change: WorkoutChange) => Promise<boolean> {
  const store = useWorkoutStore();
  const workoutId = useLiveWorkoutId();
  const { showError } = useToast();
  return async change => {
    if (!workoutId) return false;
    try {
      await store.updateWorkout(workoutId, change);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}

/** Like `useUpdateWorkout`, but first starts a workout with `details` when none is live. */
export function useUpsertWorkout(): (
  change: WorkoutChange,
  details?: WorkoutDetails,
) => Promise<boolean> {
  const store = useWorkoutStore();
  const updateWorkout = useUpdateWorkout();
  const { showError } = useToast();
  return async (change, details) => {
    if (store.getWorkout()) return updateWorkout(change);
    try {
      return await store.startWorkout(change(createWorkout(createId(), [], Date.now(), details)));
    } catch (error) {
      showError(error);
      return false;
    }
  };
}

/** Restores the live workout, and runs its timer on every screen. */
export function WorkoutProvider({ children }: { children: ReactNode }): ReactElement {
  const { store: accountStore } = useAccount();
  const { saveSession } = useHistoryStorage().sync;
  const load = useCallback(
    () => openActiveWorkoutStore(accountStore, saveSession),
    [accountStore, saveSession],
  );
  return (
    <StorageGate load={load}>
      {store => (
        <WorkoutContext value={store}>
          <WorkoutTimerSync store={store} />
          {children}
        </WorkoutContext>
      )}
    </StorageGate>
  );
}
