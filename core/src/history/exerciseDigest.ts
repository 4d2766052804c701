import { z } from 'zod';
import { workoutSetSchema, type WorkoutSet } from '../api/sessions';
import { selectBestSets } from './bests';
import { getSetValue } from './totals';

export const RECENT_WORKOUT_COUNT = 6;
/** A ladder step is complete once this many workouts have met its target. */
export const REQUIRED_WORKOUT_COUNT = 2;
export const MAX_TARGET_SETS = 10;

export const exerciseDigestSchema = z.object({
  exerciseId: z.string(),
  workoutCount: z.int(),
  lastStartedAt: z.string(),
  /** The sets of the last RECENT_WORKOUT_COUNT workouts, newest first. */
  recentSets: z.array(z.array(workoutSetSchema)),
  bestSets: z.array(workoutSetSchema),
  /**
   * At index n: the values that the best REQUIRED_WORKOUT_COUNT workouts reached in each of n + 1
   * unassisted sets. It answers any ladder target, so a changed target needs no migration.
   */
  sustainedValues: z.array(z.array(z.number())),
});
export type ExerciseDigest = z.output<typeof exerciseDigestSchema>;

function sortDescending(values: number[]): number[] {
  return [...values].sort((a, b) => b - a);
}

function addSustainedValues(previousValues: number[][], sets: WorkoutSet[]): number[][] {
  const unassistedSets = sets.filter(({ loadKg = 0 }) => loadKg >= 0);
  const values = sortDescending(unassistedSets.map(getSetValue)).slice(0, MAX_TARGET_SETS);
  const updatedValues = values.map((value, index) =>
    sortDescending([...(previousValues[index] ?? []), value]).slice(0, REQUIRED_WORKOUT_COUNT),
  );
  return [...updatedValues, ...previousValues.slice(values.length)];
}

export function createExerciseDigest(exerciseId: string): ExerciseDigest {
  return {
    exerciseId,
    workoutCount: 0,
    lastStartedAt: '',
    recentSets: [],
    bestSets: [],
    sustainedValues: [],
  };
}

/** Adds the `sets` of a workout that is newer than every workout in `digest`. */
export function addExerciseSets(
  digest: ExerciseDigest,
  sets: WorkoutSet[],
  startedAt: string,
): ExerciseDigest {
  return {
    exerciseId: digest.exerciseId,
    workoutCount: digest.workoutCount + 1,
    lastStartedAt: startedAt,
    recentSets: [sets, ...digest.recentSets].slice(0, RECENT_WORKOUT_COUNT),
    bestSets: selectBestSets([...digest.bestSets, ...sets]),
    sustainedValues: addSustainedValues(digest.sustainedValues, sets),
  };
}
