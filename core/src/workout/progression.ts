import type { WorkoutSet } from '../api/sessions';
import type { PlanItem } from '../api/training';
import type { MeasureUnit } from '../categories';
import { REQUIRED_WORKOUT_COUNT } from '../history/exerciseDigest';
import { getSetValue } from '../history/totals';
import { getMeasureUnit, MAX_VALUES } from './setValues';

const LONG_HOLD_SEC = 20;

function getIncrement(unit: MeasureUnit, value: number): number {
  if (unit === 'reps') return 1;
  return value < LONG_HOLD_SEC ? 2 : 5;
}

/** Returns the highest value that at least `count` of `values` reach, or 0 when there are fewer. */
function getValueReachedBy(values: number[], count: number): number {
  return [...values].sort((a, b) => b - a)[count - 1] ?? 0;
}

/**
 * Returns the reps or seconds to aim for. Once two of the workouts in `recentSets` have met the
 * target on all its sets, it is one increment above what both reached. Sets lighter than `loadKg`
 * do not count, so adding load returns to the plan's own value.
 */
export function getProgressedValue(
  item: PlanItem,
  recentSets: WorkoutSet[][],
  loadKg: number,
): number {
  const unit = getMeasureUnit(item);
  const isComparable = (set: WorkoutSet) =>
    getMeasureUnit(set) === unit && (set.loadKg ?? 0) >= loadKg;
  const workoutValues = recentSets.map(sets =>
    getValueReachedBy(sets.filter(isComparable).map(getSetValue), item.sets),
  );
  const confirmedValue = getValueReachedBy(workoutValues, REQUIRED_WORKOUT_COUNT);
  if (confirmedValue < getSetValue(item)) return getSetValue(item);
  return Math.min(confirmedValue + getIncrement(unit, confirmedValue), MAX_VALUES[unit]);
}
