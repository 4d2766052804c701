import { parseHeaderUnit, type Column, type ColumnLayout } from './columns';
import { parseDateReadings } from './dates';
import { parseDurationSec } from './numbers';

type ColumnIndexes = ColumnLayout['indexes'];

// The column orders of Strong's exports. "RPE" is the one header that it never translates.
// prettier-ignore
const COLUMN_ORDERS: (Column | 'RPE' | 'ignored')[][] = [
  ['start', 'title', 'duration', 'exerciseName', 'setOrder', 'weight', 'reps', 'distance', 'seconds', 'ignored', 'ignored', 'RPE'],
  ['start', 'title', 'duration', 'exerciseName', 'setOrder', 'weight', 'reps', 'distance', 'seconds', 'RPE'],
  ['start', 'title', 'exerciseName', 'setOrder', 'weight', 'reps', 'distance', 'seconds', 'ignored', 'ignored', 'RPE'],
  ['start', 'title', 'exerciseName', 'setOrder', 'weight', 'weightUnit', 'reps', 'RPE', 'distance', 'ignored', 'seconds', 'ignored', 'ignored', 'duration'],
  ['workoutNumber', 'start', 'title', 'duration', 'exerciseName', 'setOrder', 'weight', 'reps', 'RPE', 'distance', 'seconds'],
];

function toColumnIndexes(order: (typeof COLUMN_ORDERS)[number]): ColumnIndexes {
  const indexes: ColumnIndexes = {};
  order.forEach((column, index) => {
    if (column !== 'RPE' && column !== 'ignored') indexes[column] = index;
  });
  return indexes;
}

/** True when the date, duration, exercise name and reps of `cells` are where `indexes` says. */
function matchesDataRow(indexes: ColumnIndexes, cells: string[]): boolean {
  const getText = (column: Column) => cells[indexes[column] ?? -1] ?? '';
  const { dayFirst, monthFirst } = parseDateReadings(getText('start'));
  return (
    (dayFirst ?? monthFirst) !== null &&
    (!('duration' in indexes) || parseDurationSec(getText('duration')) !== null) &&
    parseDurationSec(getText('exerciseName')) === null &&
    /^[\d.,]*$/.test(getText('reps'))
  );
}

/**
 * Reads a Strong header in any language by position. Returns null when a name in `namedLayout`
 * or a value in `firstRowCells` contradicts that order.
 */
export function findStrongLayout(
  headerCells: string[],
  namedLayout: ColumnLayout,
  firstRowCells: string[],
): ColumnLayout | null {
  const rpeIndex = headerCells.findIndex(cell => cell.toUpperCase() === 'RPE');
  const order = COLUMN_ORDERS.find(columns => columns[rpeIndex] === 'RPE');
  if (!order) return null;
  const indexes = toColumnIndexes(order);
  const matchesNames = Object.entries(namedLayout.indexes).every(
    ([column, index]) => order[index] === column,
  );
  if (!matchesNames || !matchesDataRow(indexes, firstRowCells)) return null;
  return { indexes, weightUnit: parseHeaderUnit(headerCells[order.indexOf('weight')]) };
}
