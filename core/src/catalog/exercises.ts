import type { Exercise } from '../api/training';
import { BAR_TRICK_EXERCISES } from './movements/barTrick';
import { COMPRESSION_EXERCISES } from './movements/compression';
import { CONDITIONING_EXERCISES } from './movements/conditioning';
import { DIP_EXERCISES } from './movements/dip';
import { FLAG_EXERCISES } from './movements/flag';
import { HANDSTAND_EXERCISES } from './movements/handstand';
import { HANG_EXERCISES } from './movements/hang';
import { HORIZONTAL_PULL_EXERCISES } from './movements/horizontalPull';
import { HORIZONTAL_PUSH_EXERCISES } from './movements/horizontalPush';
import { LEVER_EXERCISES } from './movements/lever';
import { MUSCLE_UP_EXERCISES } from './movements/muscleUp';
import { OVERHEAD_PUSH_EXERCISES } from './movements/overheadPush';
import { PLANCHE_EXERCISES } from './movements/planche';
import { POSTERIOR_CHAIN_EXERCISES } from './movements/posteriorChain';
import { SQUAT_EXERCISES } from './movements/squat';
import { TRUNK_EXERCISES } from './movements/trunk';
import { VERTICAL_PULL_EXERCISES } from './movements/verticalPull';

export type { Exercise };

/** Workouts store these ids: never rename or remove one. */
export const CATALOG_EXERCISES: Exercise[] = [
  ...VERTICAL_PULL_EXERCISES,
  ...HORIZONTAL_PULL_EXERCISES,
  ...MUSCLE_UP_EXERCISES,
  ...HORIZONTAL_PUSH_EXERCISES,
  ...DIP_EXERCISES,
  ...OVERHEAD_PUSH_EXERCISES,
  ...SQUAT_EXERCISES,
  ...POSTERIOR_CHAIN_EXERCISES,
  ...TRUNK_EXERCISES,
  ...COMPRESSION_EXERCISES,
  ...HANG_EXERCISES,
  ...LEVER_EXERCISES,
  ...PLANCHE_EXERCISES,
  ...HANDSTAND_EXERCISES,
  ...FLAG_EXERCISES,
  ...BAR_TRICK_EXERCISES,
  ...CONDITIONING_EXERCISES,
];

const EXERCISES_BY_ID = new Map(CATALOG_EXERCISES.map(exercise => [exercise.id, exercise]));

export function findCatalogExercise(id: string): Exercise | undefined {
  return EXERCISES_BY_ID.get(id);
}
