import { sessionSchema, type Session } from '@traction/core/api/sessions';
import { toSession } from '@traction/core/workout/finish';
import { liveWorkoutSchema, type LiveWorkout } from '@traction/core/workout/liveWorkout';
import { z } from 'zod';
import { createEmitter } from '../utils/emitter';
import { createMutex } from '../utils/mutex';
import type { StorageFormat, Store } from './store';

const STORAGE_KEY = 'activeWorkout';

const recordSchema = z.object({
  workout: liveWorkoutSchema,
  /** Set from the moment the athlete finishes until the session is saved. */
  finishedSession: sessionSchema.optional(),
});
const RECORD_FORMAT: StorageFormat<z.output<typeof recordSchema>> = {
  version: 1,
  schema: recordSchema,
};

export type WorkoutChange = (workout: LiveWorkout) => LiveWorkout;

/** The account's one live workout. A change is on disk before `getWorkout` returns it. */
export interface ActiveWorkoutStore {
  getWorkout(): LiveWorkout | null;
  onChange(listener: () => void): () => void;
  /** Resolves to false, and changes nothing, when a workout with exercises is already live. */
  startWorkout(workout: LiveWorkout): Promise<boolean>;
  /** Does nothing unless `workoutId` is live, so that a late undo or retry cannot reach another workout. */
  updateWorkout(workoutId: string, change: WorkoutChange): Promise<void>;
  finishWorkout(endedAtMs: number): Promise<void>;
  discardWorkout(): Promise<void>;
}

/** `saveSession` must be idempotent: after a kill, it is called again with the same session. */
export async function openActiveWorkoutStore(
  store: Store,
  saveSession: (session: Session) => Promise<void>,
): Promise<ActiveWorkoutStore> {
  const runExclusive = createMutex();
  const changes = createEmitter();

  async function completeFinish(session: Session): Promise<void> {
    await saveSession(session);
    await store.remove(STORAGE_KEY);
  }

  async function restoreWorkout(): Promise<LiveWorkout | null> {
    const record = await store.read(STORAGE_KEY, RECORD_FORMAT);
    if (!record?.finishedSession) return record?.workout ?? null;
    try {
      await completeFinish(record.finishedSession);
      return null;
    } catch {
      // Storage is full. The workout stays live, and finishing it again reports the error.
      return record.workout;
    }
  }

  let workout = await restoreWorkout();

  function publishWorkout(nextWorkout: LiveWorkout | null): void {
    workout = nextWorkout;
    changes.emit();
  }

  async function writeWorkout(nextWorkout: LiveWorkout): Promise<void> {
    if (nextWorkout === workout) return;
    await store.write(STORAGE_KEY, RECORD_FORMAT, { workout: nextWorkout });
    publishWorkout(nextWorkout);
  }

  return {
    getWorkout: () => workout,
    onChange: changes.subscribe,
    startWorkout: nextWorkout =>
      runExclusive(async () => {
        if (workout && workout.entries.length > 0) return false;
        await writeWorkout(nextWorkout);
        return true;
      }),
    updateWorkout: (workoutId, change) =>
      runExclusive(async () => {
        if (workout?.id === workoutId) await writeWorkout(change(workout));
      }),
    finishWorkout: endedAtMs =>
      runExclusive(async () => {
        if (!workout) return;
        const finishedSession = toSession(workout, endedAtMs, Date.now());
        await store.write(STORAGE_KEY, RECORD_FORMAT, { workout, finishedSession });
        await completeFinish(finishedSession);
        publishWorkout(null);
      }),
    discardWorkout: () =>
      runExclusive(async () => {
        await store.remove(STORAGE_KEY);
        publishWorkout(null);
      }),
  };
}
