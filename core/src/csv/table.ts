import Papa from 'papaparse';
import { readColumnLayout, STRONG_LAYOUT, type Column, type ColumnLayout } from './columns';
import { WorkoutCsvError } from './issues';
import { parseDurationSec } from './numbers';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 50;
const MIN_KNOWN_COLUMNS = 3;
const STRONG_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d \d\d?:\d\d/;
// Strong's 9 fixed columns and RPE, with or without its two notes columns.
const STRONG_COLUMN_COUNTS = [10, 12];

export interface TableRow {
  line: number;
  cells: string[];
}

export interface Table extends ColumnLayout {
  /** A row with more cells has a value that an unquoted delimiter split in two. */
  maxCellCount: number;
  rows: TableRow[];
}

interface Header extends TableRow {
  layout: ColumnLayout;
  delimiter: string;
}

export function getCell({ indexes }: ColumnLayout, { cells }: TableRow, column: Column): string {
  const index = indexes[column];
  return index === undefined ? '' : (cells[index] ?? '');
}

/** True for text that was not UTF-8 before it was decoded. */
export function hasEncodingErrors(text: string): boolean {
  return text.includes('\uFFFD');
}

function splitLine(text: string, delimiter: string): string[] {
  return (Papa.parse<string[]>(text, { delimiter }).data[0] ?? []).map(cell => cell.trim());
}

function countKnownColumns({ layout }: Header): number {
  return Object.keys(layout.indexes).length;
}

function isStrongDataRow(cells: string[]): boolean {
  const [start = '', , duration = ''] = cells;
  return STRONG_TIMESTAMP_PATTERN.test(start) && parseDurationSec(duration) !== null;
}

/** Reads line `index` as a header. Names in an unknown language fall back to Strong's order. */
function readHeaderCandidate(lines: string[], index: number, delimiter: string): Header {
  const cells = splitLine(lines[index] ?? '', delimiter);
  const namedLayout = readColumnLayout(cells);
  const isTranslatedStrongHeader =
    STRONG_COLUMN_COUNTS.includes(cells.indexOf('RPE') + 1) &&
    Object.entries(namedLayout.indexes).every(
      ([column, columnIndex]) => STRONG_LAYOUT.indexes[column as Column] === columnIndex,
    ) &&
    isStrongDataRow(splitLine(lines[index + 1] ?? '', delimiter));
  const layout = isTranslatedStrongHeader ? { ...namedLayout, ...STRONG_LAYOUT } : namedLayout;
  return { line: index + 1, cells, layout, delimiter };
}

/** Returns the line and delimiter that give the most known columns. */
function findHeader(lines: string[]): Header {
  const header = lines
    .flatMap((_, index) =>
      DELIMITERS.map(delimiter => readHeaderCandidate(lines, index, delimiter)),
    )
    .reduce((best, other) => (countKnownColumns(other) > countKnownColumns(best) ? other : best));
  const { line, layout, cells } = header;
  if (cells.some(hasEncodingErrors)) throw new WorkoutCsvError('invalidEncoding', line);
  if (countKnownColumns(header) < MIN_KNOWN_COLUMNS)
    throw new WorkoutCsvError('unknownFormat', line);
  if (!('start' in layout.indexes)) throw new WorkoutCsvError('missingDateColumn', line);
  if (!('exerciseName' in layout.indexes)) throw new WorkoutCsvError('missingExerciseColumn', line);
  if (!('reps' in layout.indexes)) throw new WorkoutCsvError('missingRepsColumn', line);
  return header;
}

function countLineBreaks(text: string): number {
  return text.includes('\n') ? text.split('\n').length - 1 : 0;
}

/** Parses the text under `header`, without blank rows and repeats of the header. */
function parseRows(body: string, header: Header): TableRow[] {
  const { data, errors } = Papa.parse<string[]>(body, {
    delimiter: header.delimiter,
    newline: '\n',
  });
  let line = header.line + 1;
  // After a stray quote, the parser cannot tell where any later row starts.
  const [quoteError] = errors;
  if (quoteError) {
    throw new WorkoutCsvError(
      'invalidQuotes',
      line + countLineBreaks(body.slice(0, quoteError.index)),
    );
  }
  const rows: TableRow[] = [];
  for (const rawCells of data) {
    const cells = rawCells.map(cell => cell.trim());
    const hasData = cells.some((cell, index) => cell !== '' && cell !== header.cells[index]);
    if (hasData) rows.push({ line, cells });
    line += rawCells.reduce((lineCount, cell) => lineCount + countLineBreaks(cell), 1);
  }
  return rows;
}

export function readTable(text: string): Table {
  // The server refuses NUL characters, which PostgreSQL cannot store.
  const normalizedText = text.replaceAll('\0', '').replace(/\r\n?/g, '\n');
  const firstLines = normalizedText.split('\n', MAX_HEADER_LINE);
  const header = findHeader(firstLines);
  const bodyOffset = firstLines.slice(0, header.line).join('\n').length + 1;
  const rows = parseRows(normalizedText.slice(bodyOffset), header);
  const hasTrailingDelimiter = rows.every(
    ({ cells }) => cells.length > header.cells.length && cells.at(-1) === '',
  );
  const maxCellCount = header.cells.length + (hasTrailingDelimiter ? 1 : 0);
  return { ...header.layout, maxCellCount, rows };
}
