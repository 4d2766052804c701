import type { WorkoutSet } from '../api/sessions';
import { MAX_PLAN_SET_COUNT, type Exercise, type Plan, type PlanItem } from '../api/training';
import { EQUIPMENT, type Equipment } from '../equipment';
import { groupBy } from '../history/groupBy';
import { getSetValue } from '../history/totals';
import {
  DEFAULT_REST_SEC,
  getMeasureUnit,
  getStartingValue,
  SECONDS_PER_REP,
  toMeasure,
} from './setValues';

const DEFAULT_SET_COUNT = 3;
const SETUP_SEC_PER_EXERCISE = 60;
const ESTIMATE_STEP_SEC = 5 * 60;

export function getNextDayIndex(plan: Plan, lastDayIndex: number | undefined): number {
  return lastDayIndex === undefined ? 0 : (lastDayIndex + 1) % plan.days.length;
}

/** Rounded up to five minutes. */
export function estimateDaySec(day: readonly PlanItem[]): number {
  const totalSec = day.reduce((sum, { sets, reps = 0, holdSec = 0, restSec, isLinkedToNext }) => {
    const setSec = reps * SECONDS_PER_REP + holdSec + (isLinkedToNext ? 0 : restSec);
    return sum + SETUP_SEC_PER_EXERCISE + sets * setSec;
  }, 0);
  return Math.ceil(totalSec / ESTIMATE_STEP_SEC) * ESTIMATE_STEP_SEC;
}

export function listDayEquipment(
  day: readonly PlanItem[],
  getExercise: (id: string) => Exercise | undefined,
): Equipment[] {
  const neededItems = day.flatMap(item => getExercise(item.exerciseId)?.equipment ?? []);
  return EQUIPMENT.filter(item => neededItems.includes(item));
}

export function createPlanItem(exercise: Exercise): PlanItem {
  return {
    exerciseId: exercise.id,
    sets: DEFAULT_SET_COUNT,
    ...toMeasure(exercise.unit, getStartingValue(exercise)),
    restSec: DEFAULT_REST_SEC,
  };
}

export function updateItemValue(item: PlanItem, update: (value: number) => number): PlanItem {
  return { ...item, ...toMeasure(getMeasureUnit(item), update(getSetValue(item))) };
}

function getMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

/** Turns logged sets into a plan day: one item per exercise, with its median value and rest. */
export function toPlanDay(sets: WorkoutSet[]): PlanItem[] {
  return [...groupBy(sets, set => set.exerciseId)].map(([exerciseId, exerciseSets]) => {
    const unit = exerciseSets.every(set => getMeasureUnit(set) === 'reps') ? 'reps' : 'seconds';
    return {
      exerciseId,
      sets: Math.min(exerciseSets.length, MAX_PLAN_SET_COUNT),
      ...toMeasure(unit, getMedian(exerciseSets.map(getSetValue))),
      restSec: getMedian(exerciseSets.map(set => set.restSec)) || DEFAULT_REST_SEC,
    };
  });
}
