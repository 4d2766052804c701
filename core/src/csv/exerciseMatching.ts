import { EXERCISE_NAME_MAX_LENGTH, type Exercise } from '../api/training';
import { findCatalogExercise } from '../catalog/exercises';
import type { MeasureUnit } from '../categories';
import { groupBy } from '../history/groupBy';
import { foldText, truncateText } from '../text';
import type { CsvWorkout } from '../workoutCsv';
import { isAssistedExercise, type CsvSet } from './setRow';

/** One distinct exercise of a file. */
export interface ExerciseMatch {
  key: string;
  name: string;
  unit: MeasureUnit;
  setCount: number;
  /** Null when the import creates an own exercise for it. */
  exerciseId: string | null;
}

/** Strong and Hevy names that differ from the catalog's by more than spelling and word order. */
const ALIASES: Record<string, string[]> = {
  'calf-raise': ['Standing Calf Raise'],
  dip: ['Chest Dip', 'Triceps Dip', 'Parallel Bar Dip'],
  handstand: ['Handstand Hold'],
  'front-lever': ['Front Lever Hold'],
  'hollow-hold': ['Hollow Body Hold'],
  'knee-push-up': ['Kneeling Push Up'],
  'l-sit': ['L-Sit Hold'],
  'lying-leg-raise': ['Flat Leg Raise'],
  'nordic-curl': ['Nordic Hamstrings Curls'],
  row: ['Australian Pull Up'],
  'side-plank': ['Planche Latérale'],
  'support-knee-raise': ["Knee Raise (Captain's Chair)", 'Knee Raise Parallel Bars'],
  'wide-pull-up': ['Wide Grip Pull Up'],
};

// A set carries its load, so "Pull Up (Weighted)" is the pull-up.
const LOAD_WORD_PATTERN = /^(weighted|assisted|bodyweight|lestee?|assistee?)$/;

// In a gym log, these names with a weight mean the barbell, dumbbell or machine lift.
const GYM_HOMONYM_IDS = ['squat', 'pullover', 'incline-row', 'calf-raise', 'crunch'];
const BODYWEIGHT_NAME_PATTERN = /weighted|bodyweight|lest[eé]/i;

/** Returns spellings of `name` that ignore case, accents, plurals, and spacing or word order. */
function listNameKeys(name: string, unit: MeasureUnit): string[] {
  const words = foldText(name)
    .split(' ')
    .map(word => word.replace(/s$/, ''))
    .filter(word => !LOAD_WORD_PATTERN.test(word));
  const spellings = [name, words.join(''), [...words].sort().join(' ')];
  return spellings.filter(Boolean).map(spelling => `${unit}:${spelling}`);
}

function indexExercises(exercises: Exercise[]): Map<string, string[]> {
  const idsByKey = new Map<string, string[]>();
  for (const { id, name, unit } of exercises) {
    const names = [name.en, name.fr, ...(ALIASES[id] ?? [])];
    for (const key of new Set(names.flatMap(text => listNameKeys(text, unit)))) {
      idsByKey.set(key, [...(idsByKey.get(key) ?? []), id]);
    }
  }
  return idsByKey;
}

/** True when `sets` may be another movement than the catalog exercise that shares their name. */
function isAmbiguousMatch(exerciseId: string, name: string, sets: CsvSet[]): boolean {
  if (!findCatalogExercise(exerciseId)) return false;
  // "Planche" is Hevy's French name for the plank.
  if (foldText(name) === 'planche') return true;
  // Without its negative load, an assisted set would count as an unassisted one.
  if (isAssistedExercise(name)) return sets.every(set => !set.loadKg);
  return (
    GYM_HOMONYM_IDS.includes(exerciseId) &&
    !BODYWEIGHT_NAME_PATTERN.test(name) &&
    sets.some(set => set.loadKg)
  );
}

function getSetUnit(set: CsvSet): MeasureUnit {
  return set.holdSec === undefined ? 'reps' : 'seconds';
}

export function getMatchKey(set: CsvSet): string {
  return `${getSetUnit(set)}:${set.exerciseId ?? set.exerciseName}`;
}

/** Matches each exercise of `workouts` to one of `exercises` with the same unit. Most sets first. */
export function matchExercises(workouts: CsvWorkout[], exercises: Exercise[]): ExerciseMatch[] {
  const idsByKey = indexExercises(exercises);
  const knownIds = new Set(exercises.map(({ id }) => id));
  const allSets = workouts.flatMap(workout => workout.sets);
  const matches: ExerciseMatch[] = [];
  for (const [key, sets] of groupBy(allSets, getMatchKey)) {
    const [set] = sets;
    const name = truncateText(set.exerciseName, EXERCISE_NAME_MAX_LENGTH).trim();
    const unit = getSetUnit(set);
    const statedId = set.exerciseId && knownIds.has(set.exerciseId) ? set.exerciseId : undefined;
    const matchedId = listNameKeys(name, unit)
      .flatMap(nameKey => idsByKey.get(nameKey) ?? [])
      .find(id => !isAmbiguousMatch(id, name, sets));
    const exerciseId = statedId ?? matchedId ?? null;
    matches.push({ key, name, unit, setCount: sets.length, exerciseId });
  }
  return matches.sort((a, b) => b.setCount - a.setCount);
}
