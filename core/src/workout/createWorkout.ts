import type { WorkoutSet } from '../api/sessions';
import type { Exercise, PlanItem } from '../api/training';
import { getUtcOffsetMin } from '../history/calendar';
import { RECENT_WORKOUT_COUNT } from '../history/exerciseDigest';
import { getSetValue } from '../history/totals';
import type { LiveWorkout, WorkoutEntry } from './liveWorkout';
import { getProgressedValue } from './progression';
import { DEFAULT_REST_SEC, getMeasureUnit, getStartingValue } from './setValues';

/** What prefills a new entry. */
export interface PrefillSource {
  getSavedLoadKg(exerciseId: string): number;
  /** The exercise's sets in each of its last workouts, newest first. */
  getRecentSets(exerciseId: string, workoutCount: number): WorkoutSet[][];
}

export type WorkoutDetails = Pick<
  LiveWorkout,
  'title' | 'planId' | 'planDayIndex' | 'placeId' | 'equipment'
>;

export function createWorkout(
  id: string,
  entries: WorkoutEntry[],
  nowMs: number,
  details: WorkoutDetails = {},
): LiveWorkout {
  return {
    ...details,
    id,
    startedAtMs: nowMs,
    utcOffsetMin: getUtcOffsetMin(new Date(nowMs)),
    entries,
    openEntryId: entries[0]?.id ?? null,
    timer: null,
  };
}

/** An entry without a target, prefilled from last time's first set and the saved load. */
export function createFreeEntry(
  id: string,
  exercise: Exercise,
  source: PrefillSource,
): WorkoutEntry {
  const previousSet = source
    .getRecentSets(exercise.id, 1)[0]
    ?.find(set => getMeasureUnit(set) === exercise.unit);
  const draft = {
    value: previousSet ? getSetValue(previousSet) : getStartingValue(exercise),
    loadKg: source.getSavedLoadKg(exercise.id),
    // Sets from supersets, circuits and imports have a rest of 0.
    restSec: previousSet?.restSec || DEFAULT_REST_SEC,
  };
  return {
    id,
    exerciseId: exercise.id,
    unit: exercise.unit,
    target: null,
    draft,
    isLinkedToNext: false,
    sets: [],
  };
}

/** An entry whose target is exactly `item`. */
export function createTargetEntry(id: string, item: PlanItem, source: PrefillSource): WorkoutEntry {
  const value = getSetValue(item);
  return {
    id,
    exerciseId: item.exerciseId,
    unit: getMeasureUnit(item),
    target: { sets: item.sets, value, isRaised: false },
    draft: { value, loadKg: source.getSavedLoadKg(item.exerciseId), restSec: item.restSec },
    isLinkedToNext: item.isLinkedToNext ?? false,
    sets: [],
  };
}

/** An entry of a guided workout, whose target rises with the athlete's recent results. */
export function createGuidedEntry(id: string, item: PlanItem, source: PrefillSource): WorkoutEntry {
  const entry = createTargetEntry(id, item, source);
  const recentSets = source.getRecentSets(item.exerciseId, RECENT_WORKOUT_COUNT);
  const value = getProgressedValue(item, recentSets, entry.draft.loadKg);
  return {
    ...entry,
    target: { sets: item.sets, value, isRaised: value > getSetValue(item) },
    draft: { ...entry.draft, value },
  };
}
