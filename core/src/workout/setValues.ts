import { z } from 'zod';
import { MAX_HOLD_SEC, MAX_REPS, type WorkoutSet } from '../api/sessions';
import type { Exercise } from '../api/training';
import type { MeasureUnit } from '../categories';
import { getSetValue } from '../history/totals';

export const DEFAULT_REST_SEC = 90;
export const MAX_VALUES: Record<MeasureUnit, number> = { reps: MAX_REPS, seconds: MAX_HOLD_SEC };

/** The time that one rep takes, for estimates and for converting a target between units. */
export const SECONDS_PER_REP = 3;

/** The editable numbers of a set. `value` is in the exercise's unit. */
export const setValuesSchema = z.object({
  value: z.number(),
  loadKg: z.number(),
  restSec: z.number(),
});
export type SetValues = z.output<typeof setValuesSchema>;

type Measure = Pick<WorkoutSet, 'reps' | 'holdSec'>;

export function getMeasureUnit(measure: Measure): MeasureUnit {
  return measure.holdSec === undefined ? 'reps' : 'seconds';
}

export function toMeasure(unit: MeasureUnit, value: number): Measure {
  return unit === 'reps' ? { reps: value } : { holdSec: value };
}

export function toSetValues(set: Omit<WorkoutSet, 'exerciseId'>): SetValues {
  return { value: getSetValue(set), loadKg: set.loadKg ?? 0, restSec: set.restSec };
}

export function toWorkoutSet(
  { exerciseId, unit }: { exerciseId: string; unit: MeasureUnit },
  { value, loadKg, restSec }: SetValues,
): WorkoutSet {
  return { exerciseId, ...toMeasure(unit, value), ...(loadKg !== 0 && { loadKg }), restSec };
}

/** The reps or seconds offered for an exercise that the athlete has never logged. */
export function getStartingValue({
  unit,
  difficulty,
}: Pick<Exercise, 'unit' | 'difficulty'>): number {
  if (difficulty <= 2) return { reps: 12, seconds: 30 }[unit];
  if (difficulty <= 5) return { reps: 8, seconds: 15 }[unit];
  return { reps: 3, seconds: 5 }[unit];
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
