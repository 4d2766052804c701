import {
  inferDateOrder,
  parseDateReadings,
  type DateOrder,
  type DateReadings,
  type ZonedTime,
} from './dates';
import { WorkoutCsvError } from './issues';
import { getCell, type Table } from './table';

/** The time of each distinct date text of a file, or null where it is not a date. */
export type DateIndex = Map<string, ZonedTime | null>;

/** Throws at the first ambiguous date when neither `chosenOrder` nor the file gives the order. */
export function buildDateIndex(table: Table, chosenOrder: DateOrder | undefined): DateIndex {
  const readingsByText = new Map<string, DateReadings & { line: number }>();
  for (const row of table.rows) {
    for (const text of [getCell(table, row, 'start'), getCell(table, row, 'end')]) {
      if (!readingsByText.has(text)) {
        readingsByText.set(text, { ...parseDateReadings(text), line: row.line });
      }
    }
  }

  const order = chosenOrder ?? inferDateOrder([...readingsByText.values()]);
  const dateIndex: DateIndex = new Map();
  for (const [text, readings] of readingsByText) {
    const { dayFirst, monthFirst, line } = readings;
    const isAmbiguous = dayFirst && monthFirst && dayFirst.timeMs !== monthFirst.timeMs;
    if (!isAmbiguous) dateIndex.set(text, dayFirst ?? monthFirst);
    else if (order) dateIndex.set(text, readings[order]);
    else throw new WorkoutCsvError('ambiguousDate', line, text);
  }
  return dateIndex;
}
