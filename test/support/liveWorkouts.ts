import { randomUUID } from 'node:crypto';
import type { LiveWorkout, WorkoutEntry } from '@traction/core/workout/liveWorkout';
import { createWorkout } from '@traction/core/workout/createWorkout';

export const START_MS = Date.parse('2027-01-05T17:00:00Z');

/** An entry of 8 reps with a rest of 90 s. Its id is `exerciseId`. */
export function buildEntry(
  exerciseId: string,
  overrides: Partial<WorkoutEntry> = {},
): WorkoutEntry {
  const draft = { value: 8, loadKg: 0, restSec: 90 };
  return {
    id: exerciseId,
    exerciseId,
    unit: 'reps',
    target: null,
    draft,
    isLinkedToNext: false,
    sets: [],
    ...overrides,
  };
}

export function buildTarget(sets: number) {
  return { sets, value: 8, isRaised: false };
}

export function buildLoggedSets(values: number[], overrides = {}) {
  return values.map(value => ({
    id: randomUUID(),
    value,
    loadKg: 0,
    restSec: 90,
    loggedAtMs: START_MS,
    ...overrides,
  }));
}

export function buildWorkout(
  entries: WorkoutEntry[],
  overrides: Partial<LiveWorkout> = {},
): LiveWorkout {
  return { ...createWorkout(randomUUID(), entries, START_MS), utcOffsetMin: 60, ...overrides };
}
