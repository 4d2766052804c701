import {
  findEntry,
  updateEntry,
  type LiveWorkout,
  type WorkoutEntry,
  type WorkoutTimer,
} from './liveWorkout';
import type { SetValues } from './setValues';
import { moveItem, removeItem } from './supersets';

function findEntryIndex(workout: LiveWorkout, entryId: string): number {
  return workout.entries.findIndex(entry => entry.id === entryId);
}

function dependsOnEntry(timer: WorkoutTimer | null, entryId: string): boolean {
  if (timer?.kind === 'circuit') return timer.entryIds.includes(entryId);
  return timer?.kind === 'hold' && timer.entryId === entryId;
}

/** Inserts `entry` at `index`, by default the end, and opens it. */
export function insertEntry(
  workout: LiveWorkout,
  entry: WorkoutEntry,
  index = workout.entries.length,
): LiveWorkout {
  if (findEntry(workout, entry.id)) return workout;
  const entries = [...workout.entries.slice(0, index), entry, ...workout.entries.slice(index)];
  return { ...workout, entries, openEntryId: entry.id };
}

/** Appends `entry`, or opens the entry that already has its exercise. */
export function addOrOpenEntry(workout: LiveWorkout, entry: WorkoutEntry): LiveWorkout {
  const existingEntry = workout.entries.find(({ exerciseId }) => exerciseId === entry.exerciseId);
  return existingEntry
    ? { ...workout, openEntryId: existingEntry.id }
    : insertEntry(workout, entry);
}

export function removeEntry(workout: LiveWorkout, entryId: string): LiveWorkout {
  const index = findEntryIndex(workout, entryId);
  if (index === -1) return workout;
  return {
    ...workout,
    entries: removeItem(workout.entries, index),
    openEntryId: workout.openEntryId === entryId ? null : workout.openEntryId,
    timer: dependsOnEntry(workout.timer, entryId) ? null : workout.timer,
  };
}

export function moveEntry(workout: LiveWorkout, entryId: string, offset: -1 | 1): LiveWorkout {
  return {
    ...workout,
    entries: moveItem(workout.entries, findEntryIndex(workout, entryId), offset),
  };
}

/**
 * Continues the entry `entryId` with the exercise of `replacement`. Sets already logged keep their
 * exercise: they move to a completed entry just above, which takes the id of `replacement`.
 */
export function swapEntry(
  workout: LiveWorkout,
  entryId: string,
  replacement: WorkoutEntry,
): LiveWorkout {
  const entries = workout.entries.flatMap((entry, index) => {
    if (entry.id !== entryId) return [entry];
    const loggedCount = entry.sets.length;
    const continuedEntry = {
      ...replacement,
      id: entry.id,
      isLinkedToNext: entry.isLinkedToNext,
      target: replacement.target && {
        ...replacement.target,
        sets: Math.max(1, replacement.target.sets - loggedCount),
      },
    };
    if (loggedCount === 0) return [continuedEntry];
    const completedEntry = {
      ...entry,
      id: replacement.id,
      isLinkedToNext: workout.entries[index - 1]?.isLinkedToNext ?? false,
      target: { sets: loggedCount, value: entry.draft.value, isRaised: false },
    };
    return [completedEntry, continuedEntry];
  });
  return { ...workout, entries, openEntryId: entryId };
}

export function toggleEntryLink(workout: LiveWorkout, entryId: string): LiveWorkout {
  return updateEntry(workout, entryId, entry => ({ isLinkedToNext: !entry.isLinkedToNext }));
}

export function toggleEntryOpen(workout: LiveWorkout, entryId: string): LiveWorkout {
  return { ...workout, openEntryId: workout.openEntryId === entryId ? null : entryId };
}

export function updateDraft(
  workout: LiveWorkout,
  entryId: string,
  update: (draft: SetValues) => SetValues,
): LiveWorkout {
  return updateEntry(workout, entryId, entry => ({ draft: update(entry.draft) }));
}
