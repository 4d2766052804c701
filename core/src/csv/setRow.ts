import {
  MAX_HOLD_SEC,
  MAX_LOAD_KG,
  MAX_REPS,
  MAX_REST_SEC,
  type WorkoutSet,
} from '../api/sessions';
import { findSetRefusal } from '../history/validation';
import type { WeightUnit } from '../profile';
import { convertFromKg, convertToKg } from '../workout/load';
import { unescapeFormula } from './formulaEscape';
import { isRejection, type Rejection } from './issues';
import { isBlank, parseDurationSec, parseNumber, parseWeightUnit } from './numbers';
import { getCell, type Table, type TableRow } from './table';

export interface CsvSet extends Omit<WorkoutSet, 'exerciseId'> {
  exerciseName: string;
  /** Only Traction's own export has it. */
  exerciseId?: string;
}

export type RowContent =
  { kind: 'set'; set: CsvSet; usesDefaultUnit: boolean } | { kind: 'rest'; restSec: number };

const ASSISTED_PATTERN = /assist|asistid|unterst[uü]tz/i;
const UNASSISTED_PATTERN = /\b(un|non[- ]|no |sans )assist/i;
const WEIGHT_SUFFIX_PATTERN = /\s?(kgs?|lbs?)$/i;
/** A number, or a set type. Any other word is Strong's "Rest Timer" or "Note", in any language. */
const SET_ORDER_PATTERN = /^.?$|\d|warm|drop|fail|normal/i;

export function isAssistedExercise(name: string): boolean {
  return ASSISTED_PATTERN.test(name) && !UNASSISTED_PATTERN.test(name);
}

function readLoad(
  table: Table,
  row: TableRow,
  defaultUnit: WeightUnit,
): { loadKg: number | undefined; usesDefaultUnit: boolean } | Rejection {
  const weightText = getCell(table, row, 'weight');
  const unitText = WEIGHT_SUFFIX_PATTERN.exec(weightText)?.[1] ?? getCell(table, row, 'weightUnit');
  const statedUnit = isBlank(unitText) ? table.weightUnit : parseWeightUnit(unitText);
  const unit = statedUnit ?? defaultUnit;
  const maxWeight = unit === 'kg' ? MAX_LOAD_KG : convertFromKg(MAX_LOAD_KG, unit);
  const weight = parseNumber(weightText.replace(WEIGHT_SUFFIX_PATTERN, ''), maxWeight);
  if (isRejection(weight)) return weight;
  if (weight === 0) return { loadKg: undefined, usesDefaultUnit: false };
  if (!statedUnit && !isBlank(unitText)) return { reason: 'unknownUnit', value: unitText };

  // Strong and Hevy write assistance as a positive weight. Traction's export signs it.
  const name = getCell(table, row, 'exerciseName');
  const isAssistance = !('exerciseId' in table.indexes) && isAssistedExercise(name);
  return {
    loadKg: convertToKg(isAssistance ? -Math.abs(weight) : weight, unit),
    usesDefaultUnit: statedUnit === undefined,
  };
}

/** Reads a number of seconds, or a duration such as "0:01:30". */
function readSeconds(text: string, maxSec: number): number | Rejection {
  const seconds = parseNumber(text, maxSec);
  if (!isRejection(seconds)) return Math.round(seconds);
  return seconds.reason === 'invalidNumber' ? (parseDurationSec(text) ?? seconds) : seconds;
}

export function readSetRow(
  table: Table,
  row: TableRow,
  defaultUnit: WeightUnit,
): RowContent | Rejection {
  const exerciseName = unescapeFormula(getCell(table, row, 'exerciseName'));
  const reps = parseNumber(getCell(table, row, 'reps'), MAX_REPS);
  if (isRejection(reps)) return reps;
  const seconds = readSeconds(getCell(table, row, 'seconds'), MAX_HOLD_SEC);
  if (isRejection(seconds)) return seconds;

  if (reps === 0) {
    const hasDistance = /[1-9]/.test(getCell(table, row, 'distance'));
    if (hasDistance) return { reason: 'distanceOnly', value: exerciseName };
    if (seconds <= 0) return { reason: 'missingValue', value: exerciseName };
    const setOrder = getCell(table, row, 'setOrder');
    if (!isBlank(setOrder) && !SET_ORDER_PATTERN.test(setOrder)) {
      return { kind: 'rest', restSec: Math.min(Math.round(seconds), MAX_REST_SEC) };
    }
  }
  if (exerciseName === '') return { reason: 'missingExercise', value: '' };

  const restSec = readSeconds(getCell(table, row, 'rest'), MAX_REST_SEC);
  if (isRejection(restSec)) return restSec;
  const load = readLoad(table, row, defaultUnit);
  if (isRejection(load)) return load;

  const set: CsvSet = {
    exerciseName,
    exerciseId: getCell(table, row, 'exerciseId') || undefined,
    reps: reps === 0 ? undefined : reps,
    holdSec: reps === 0 ? seconds : undefined,
    loadKg: load.loadKg,
    restSec,
  };
  if (findSetRefusal(set)) return { reason: 'outOfRange', value: exerciseName };
  return { kind: 'set', set, usesDefaultUnit: load.usesDefaultUnit };
}
