import { MAX_SETS_PER_SESSION, sessionRefusals, type WorkoutSet } from '../api/sessions';
import { HOUR_MS, SECOND_MS } from '../duration';
import { isPersonalBest, selectBestSets } from '../history/bests';
import { getUtcOffsetMin } from '../history/calendar';
import { findSetRefusal } from '../history/validation';
import { RefusalError } from '../refusal';
import { countManualSet } from './circuit';
import {
  countSets,
  findEntry,
  isEntryComplete,
  updateEntry,
  type LiveWorkout,
  type LoggedSet,
  type RestTimer,
  type WorkoutEntry,
} from './liveWorkout';
import { toWorkoutSet, type SetValues } from './setValues';
import { groupSupersets } from './supersets';

/** After this long without a set, the athlete is assumed to have left the workout. */
export const INACTIVITY_TIMEOUT_MS = HOUR_MS;

function assertValidSet(entry: WorkoutEntry, values: SetValues): void {
  const refusal = findSetRefusal(toWorkoutSet(entry, values));
  if (refusal) throw new RefusalError(refusal);
}

/** Inserts `set` at `index` of its entry. Throws a RefusalError when it breaks a limit. */
export function insertSet(
  workout: LiveWorkout,
  entryId: string,
  set: LoggedSet,
  index: number,
): LiveWorkout {
  if (countSets(workout) >= MAX_SETS_PER_SESSION)
    throw new RefusalError(sessionRefusals.tooManySets);
  return updateEntry(workout, entryId, entry => {
    assertValidSet(entry, set);
    const otherSets = entry.sets.filter(({ id }) => id !== set.id);
    return { sets: [...otherSets.slice(0, index), set, ...otherSets.slice(index)] };
  });
}

export function editSet(
  workout: LiveWorkout,
  entryId: string,
  setId: string,
  values: SetValues,
): LiveWorkout {
  return updateEntry(workout, entryId, entry => {
    assertValidSet(entry, values);
    const lastSet = entry.sets.at(-1);
    const changesLatestLoad = lastSet?.id === setId && lastSet.loadKg !== values.loadKg;
    return {
      sets: entry.sets.map(set => (set.id === setId ? { ...set, ...values } : set)),
      draft: changesLatestLoad ? { ...entry.draft, loadKg: values.loadKg } : entry.draft,
    };
  });
}

export function deleteSet(workout: LiveWorkout, entryId: string, setId: string): LiveWorkout {
  return updateEntry(workout, entryId, entry => ({
    sets: entry.sets.filter(set => set.id !== setId),
  }));
}

function getSuperset(workout: LiveWorkout, entryId: string): WorkoutEntry[] {
  return (
    groupSupersets(workout.entries).find(group => group.some(({ id }) => id === entryId)) ?? []
  );
}

function findIncompleteEntry(entries: WorkoutEntry[]): WorkoutEntry | undefined {
  return entries.find(entry => !isEntryComplete(entry));
}

function listEntriesAfter(entries: WorkoutEntry[], entryId: string): WorkoutEntry[] {
  return entries.slice(entries.findIndex(({ id }) => id === entryId) + 1);
}

/** After a round: the superset's next round, else the next exercise, else a skipped one. */
function findEntryAfterRest(workout: LiveWorkout, entryId: string): WorkoutEntry | undefined {
  const { entries } = workout;
  return findIncompleteEntry([
    ...getSuperset(workout, entryId),
    ...listEntriesAfter(entries, entryId),
    ...entries,
  ]);
}

function createRestTimer(restSec: number, nowMs: number): RestTimer | null {
  return restSec > 0
    ? { kind: 'rest', startsAtMs: nowMs, endsAtMs: nowMs + restSec * SECOND_MS }
    : null;
}

/** A workout that was opened and left starts at its first set. */
function restartIfUnused(workout: LiveWorkout, nowMs: number): LiveWorkout {
  if (countSets(workout) > 0 || nowMs - workout.startedAtMs <= INACTIVITY_TIMEOUT_MS)
    return workout;
  return { ...workout, startedAtMs: nowMs, utcOffsetMin: getUtcOffsetMin(new Date(nowMs)) };
}

export interface LogSetOptions {
  setId: string;
  nowMs: number;
  /** Replaces the draft's value for this set. */
  value?: number;
}

/**
 * Logs the draft of `entryId` and opens the entry that comes next. The rest starts unless that
 * entry belongs to the same round of a superset, or a circuit is running.
 */
export function logSet(
  workout: LiveWorkout,
  entryId: string,
  { setId, nowMs, value }: LogSetOptions,
): LiveWorkout {
  const entry = findEntry(workout, entryId);
  if (!entry) return workout;

  const nextInRound = findIncompleteEntry(listEntriesAfter(getSuperset(workout, entryId), entryId));
  const set: LoggedSet = {
    id: setId,
    loggedAtMs: nowMs,
    value: value ?? entry.draft.value,
    loadKg: entry.draft.loadKg,
    restSec: nextInRound ? 0 : entry.draft.restSec,
  };
  const updatedWorkout = insertSet(
    restartIfUnused(workout, nowMs),
    entryId,
    set,
    entry.sets.length,
  );
  if (workout.timer?.kind === 'circuit') {
    return { ...updatedWorkout, timer: countManualSet(workout.timer, entryId, nowMs) };
  }

  const isExtraSet = isEntryComplete(entry);
  const nextEntry =
    nextInRound ?? (isExtraSet ? entry : findEntryAfterRest(updatedWorkout, entryId));
  return {
    ...updatedWorkout,
    openEntryId: nextEntry?.id ?? null,
    timer: nextEntry ? createRestTimer(set.restSec, nowMs) : null,
  };
}

/** Returns the ids of the sets of `entry` that beat `earlierBestSets` and that no other set beats. */
export function listBestSetIds(
  entry: WorkoutEntry,
  earlierBestSets: readonly WorkoutSet[],
): string[] {
  const sets = entry.sets.map(set => ({ ...toWorkoutSet(entry, set), id: set.id }));
  const unbeatenSets = selectBestSets(sets);
  return sets
    .filter(set => unbeatenSets.includes(set) && isPersonalBest(set, earlierBestSets))
    .map(set => set.id);
}
