import { SESSION_TITLE_MAX_LENGTH, type Session, type WorkoutSet } from '../api/sessions';
import { getLocalStartMinute, type SessionStart } from '../history/calendar';
import { truncateText } from '../text';
import type { CsvWorkout } from '../workoutCsv';
import { getMatchKey } from './exerciseMatching';
import type { CsvSet } from './setRow';

/**
 * Leaves out the workouts that the history has. It compares local minutes, because a spreadsheet
 * drops seconds and the phone may have changed time zone since the last import.
 */
export function selectNewWorkouts(workouts: CsvWorkout[], sessions: SessionStart[]): CsvWorkout[] {
  const knownMinutes = new Set(sessions.map(getLocalStartMinute));
  return workouts.filter(workout => !knownMinutes.has(getLocalStartMinute(workout)));
}

function toWorkoutSet(set: CsvSet, exerciseIdsByKey: Map<string, string>): WorkoutSet {
  const exerciseId = exerciseIdsByKey.get(getMatchKey(set));
  if (!exerciseId) throw new Error(`exerciseIdsByKey has no entry: key=${getMatchKey(set)}`);
  const { reps, holdSec, loadKg, restSec } = set;
  return { exerciseId, reps, holdSec, loadKg, restSec };
}

/** `exerciseIdsByKey` maps the `key` of each ExerciseMatch to the chosen exercise. */
export function toImportedSession(
  workout: CsvWorkout,
  exerciseIdsByKey: Map<string, string>,
  version: Pick<Session, 'id' | 'updatedAt'>,
): Session {
  return {
    ...workout,
    ...version,
    state: 'finished',
    title: truncateText(workout.title, SESSION_TITLE_MAX_LENGTH).trim() || undefined,
    sets: workout.sets.map(set => toWorkoutSet(set, exerciseIdsByKey)),
  };
}
