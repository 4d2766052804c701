import type { Session, WorkoutSet } from '../api/sessions';
import { SECOND_MS } from '../duration';

export interface Totals {
  setCount: number;
  totalReps: number;
  totalHoldSec: number;
  /** Added load × reps. Assistance counts as 0. */
  loadVolumeKg: number;
}

/** Returns the reps of `set`, or its seconds when it is a hold. */
export function getSetValue(set: Pick<WorkoutSet, 'reps' | 'holdSec'>): number {
  return set.reps ?? set.holdSec ?? 0;
}

export function computeTotals(sets: readonly WorkoutSet[]): Totals {
  const totals = { setCount: sets.length, totalReps: 0, totalHoldSec: 0, loadVolumeKg: 0 };
  for (const { reps = 0, holdSec = 0, loadKg = 0 } of sets) {
    totals.totalReps += reps;
    totals.totalHoldSec += holdSec;
    totals.loadVolumeKg += reps * Math.max(loadKg, 0);
  }
  return totals;
}

export function getDurationSec(session: Pick<Session, 'startedAt' | 'endedAt'>): number {
  return Math.round((Date.parse(session.endedAt) - Date.parse(session.startedAt)) / SECOND_MS);
}

/** Returns the distinct exercise ids of `sets`, in order of first use. */
export function listExerciseIds(sets: readonly WorkoutSet[]): string[] {
  return [...new Set(sets.map(set => set.exerciseId))];
}
