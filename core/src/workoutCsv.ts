import { MAX_SETS_PER_SESSION, type Session } from './api/sessions';
import { buildDateIndex, type DateIndex } from './csv/dateIndex';
import type { DateOrder, ZonedTime } from './csv/dates';
import { unescapeFormula } from './csv/formulaEscape';
import { isRejection, type Rejection, type RowIssue } from './csv/issues';
import { isBlank, parseDurationSec } from './csv/numbers';
import { readSetRow, type CsvSet } from './csv/setRow';
import { getCell, readTable, type Table, type TableRow } from './csv/table';
import { SECOND_MS } from './duration';
import { isSessionDurationValid } from './history/validation';
import type { WeightUnit } from './profile';
import { foldText } from './text';

export { writeWorkoutCsv } from './csv/write';

export interface CsvWorkout extends Pick<Session, 'startedAt' | 'endedAt' | 'utcOffsetMin'> {
  title: string;
  sets: CsvSet[];
}

export interface WorkoutCsvOptions {
  /** Counts only for weights whose unit the file does not name. */
  unit?: WeightUnit;
  /** Counts only for dates such as 03/04/2026. */
  dateOrder?: DateOrder;
}

export interface WorkoutCsv {
  /** In the order of the file. */
  workouts: CsvWorkout[];
  skippedRows: RowIssue[];
  /** Rows that were kept, with a part missing. */
  warnings: RowIssue[];
  /** True when the `unit` option decided at least one load. */
  needsUnit: boolean;
}

interface ReaderState extends Omit<WorkoutCsv, 'workouts' | 'skippedRows'> {
  table: Table;
  dateIndex: DateIndex;
  workoutsByKey: Map<string, CsvWorkout>;
  foldedTitles: Map<string, string>;
}

/** Memoized, because every row of a workout repeats its title. */
function foldTitle({ foldedTitles }: ReaderState, title: string): string {
  const foldedTitle = foldedTitles.get(title) ?? foldText(title);
  foldedTitles.set(title, foldedTitle);
  return foldedTitle;
}

/** Returns 0 when the row has no duration, and adds a warning when it has an invalid one. */
function readDurationMs(state: ReaderState, row: TableRow, start: ZonedTime): number {
  const endText = getCell(state.table, row, 'end');
  const text = endText || getCell(state.table, row, 'duration');
  if (isBlank(text)) return 0;
  const durationMs = endText
    ? (state.dateIndex.get(endText)?.timeMs ?? NaN) - start.timeMs
    : (parseDurationSec(text) ?? NaN) * SECOND_MS;
  if (isSessionDurationValid(durationMs)) return durationMs;
  state.warnings.push({ reason: 'invalidDuration', line: row.line, value: text });
  return 0;
}

function createWorkout(
  state: ReaderState,
  row: TableRow,
  start: ZonedTime,
  title: string,
): CsvWorkout {
  return {
    title,
    startedAt: new Date(start.timeMs).toISOString(),
    endedAt: new Date(start.timeMs + readDurationMs(state, row, start)).toISOString(),
    utcOffsetMin: start.utcOffsetMin,
    sets: [],
  };
}

/** Adds `row` to its workout in `state`, or returns why it cannot be kept. */
function addRow(state: ReaderState, row: TableRow, unit: WeightUnit): Rejection | null {
  const { table, dateIndex, workoutsByKey } = state;
  if (row.cells.length > table.maxCellCount) return { reason: 'extraCells', value: '' };
  const startText = getCell(table, row, 'start');
  const start = dateIndex.get(startText);
  if (!start) return { reason: 'invalidDate', value: startText };
  const content = readSetRow(table, row, unit);
  if (isRejection(content)) return content;

  const title = unescapeFormula(getCell(table, row, 'title'));
  const key = `${start.timeMs}|${getCell(table, row, 'workoutNumber')}|${foldTitle(state, title)}`;
  if (content.kind === 'rest') {
    const previousSet = workoutsByKey.get(key)?.sets.at(-1);
    if (previousSet) previousSet.restSec ||= content.restSec;
    return null;
  }

  const { set, usesDefaultUnit } = content;
  const workout = workoutsByKey.get(key) ?? createWorkout(state, row, start, title);
  if (workout.sets.length === MAX_SETS_PER_SESSION) return { reason: 'tooManySets', value: title };
  workout.sets.push(set);
  workoutsByKey.set(key, workout);
  state.needsUnit ||= usesDefaultUnit;
  return null;
}

/**
 * Reads a Strong, Hevy or Traction export in linear time.
 * Throws a WorkoutCsvError, which names the line and the cause, when the file cannot be read.
 */
export function readWorkoutCsv(
  text: string,
  { unit = 'kg', dateOrder }: WorkoutCsvOptions = {},
): WorkoutCsv {
  const table = readTable(text);
  const state: ReaderState = {
    table,
    dateIndex: buildDateIndex(table, dateOrder),
    workoutsByKey: new Map(),
    foldedTitles: new Map(),
    warnings: [],
    needsUnit: false,
  };
  if (!('weight' in table.indexes)) {
    state.warnings.push({ reason: 'missingWeightColumn', line: table.headerLine, value: '' });
  }
  const skippedRows: RowIssue[] = [];
  for (const row of table.rows) {
    const rejection = addRow(state, row, unit);
    if (rejection) skippedRows.push({ ...rejection, line: row.line });
  }
  const { workoutsByKey, warnings, needsUnit } = state;
  return { workouts: [...workoutsByKey.values()], skippedRows, warnings, needsUnit };
}
