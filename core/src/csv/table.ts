import Papa from 'papaparse';
import { readColumnLayout, type Column, type ColumnLayout } from './columns';
import { WorkoutCsvError } from './issues';
import { findStrongLayout } from './strongLayouts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 50;
const MIN_KNOWN_COLUMNS = 3;
// Header detection parses each line once per delimiter, so it reads only the start of a line.
const MAX_HEADER_LENGTH = 32_768;

export interface TableRow {
  line: number;
  cells: string[];
}

export interface Table extends ColumnLayout {
  headerLine: number;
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

function splitLine(line: string | undefined, delimiter: string): string[] {
  const { data } = Papa.parse<string[]>((line ?? '').slice(0, MAX_HEADER_LENGTH), { delimiter });
  return (data[0] ?? []).map(cell => cell.trim());
}

function countKnownColumns({ layout }: Header): number {
  return Object.keys(layout.indexes).length;
}

function readHeaderCandidate(lines: string[], index: number, delimiter: string): Header {
  const cells = splitLine(lines[index], delimiter);
  const namedLayout = readColumnLayout(cells);
  const firstRowCells = splitLine(lines[index + 1], delimiter);
  const layout = findStrongLayout(cells, namedLayout, firstRowCells) ?? namedLayout;
  return { line: index + 1, cells, layout, delimiter };
}

/** Returns the line and delimiter that give the most known columns. */
function findHeader(lines: string[]): Header {
  const header = lines
    .flatMap((_, index) =>
      DELIMITERS.map(delimiter => readHeaderCandidate(lines, index, delimiter)),
    )
    .reduce((best, other) => (countKnownColumns(other) > countKnownColumns(best) ? other : best));
  const { line, layout } = header;
  // A row of "4 sets of 8" would be read as one set.
  const hasRowPerExercise = 'setCount' in layout.indexes && !('setOrder' in layout.indexes);
  if (countKnownColumns(header) < MIN_KNOWN_COLUMNS || hasRowPerExercise) {
    throw new WorkoutCsvError('unknownFormat', line);
  }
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
  return { ...header.layout, headerLine: header.line, maxCellCount, rows };
}
