import type { WorkoutSet } from '../api/sessions';
import type { Exercise, PlanItem } from '../api/training';
import { getUtcOffsetMin } from '../history/calendar';
import { RECENT_WORKOUT_COUNT } from '../history/exerciseDigest';
import { getSetValue } from '../history/totals';
import { swapPlanItem } from './fitting';
import type { LiveWorkout, WorkoutEntry } from './liveWorkout';
import { getProgressedValue } from './progression';
import { DEFAULT_REST_SEC, getMeasureUnit, getStartingValue, toMeasure } from './setValues';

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

/** Returns `item` at the reps or seconds that the athlete's recent results call for. */
export function applyProgression(item: PlanItem, source: PrefillSource): PlanItem {
  const recentSets = source.getRecentSets(item.exerciseId, RECENT_WORKOUT_COUNT);
  const value = getProgressedValue(item, recentSets, source.getSavedLoadKg(item.exerciseId));
  return { ...item, ...toMeasure(getMeasureUnit(item), value) };
}

/** An entry of a guided workout, whose target rises with the athlete's recent results. */
export function createGuidedEntry(id: string, item: PlanItem, source: PrefillSource): WorkoutEntry {
  const entry = createTargetEntry(id, applyProgression(item, source), source);
  const { value } = entry.draft;
  return { ...entry, target: { sets: item.sets, value, isRaised: value > getSetValue(item) } };
}

interface EntrySwap {
  entry: WorkoutEntry;
  original: Exercise;
  replacement: Exercise;
}

/** An entry for `replacement` that carries over the target of `entry`, when it has one. */
export function createReplacementEntry(
  id: string,
  { entry, original, replacement }: EntrySwap,
  source: PrefillSource,
): WorkoutEntry {
  const { exerciseId, unit, target, draft } = entry;
  if (!target) return createFreeEntry(id, replacement, source);
  const item = {
    exerciseId,
    sets: target.sets,
    restSec: draft.restSec,
    ...toMeasure(unit, target.value),
  };
  return createTargetEntry(id, swapPlanItem(item, original, replacement), source);
}
