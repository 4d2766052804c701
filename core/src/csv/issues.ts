export type FileIssueReason =
  | 'unknownFormat'
  | 'missingDateColumn'
  | 'missingExerciseColumn'
  | 'missingRepsColumn'
  | 'invalidQuotes'
  | 'ambiguousDate';

export type RowIssueReason =
  | 'extraCells'
  | 'invalidDate'
  | 'invalidNumber'
  | 'ambiguousNumber'
  | 'unknownUnit'
  | 'missingExercise'
  | 'missingValue'
  | 'distanceOnly'
  | 'outOfRange'
  | 'tooManySets'
  | 'invalidDuration'
  | 'missingWeightColumn';

/** `line` counts from 1, as in a text editor. `value` is the text at fault. */
export interface CsvIssue<Reason> {
  reason: Reason;
  line: number;
  value: string;
}

export type RowIssue = CsvIssue<RowIssueReason>;

/** The file as a whole cannot be read. */
export class WorkoutCsvError extends Error {
  readonly issue: CsvIssue<FileIssueReason>;

  constructor(reason: FileIssueReason, line: number, value = '') {
    super(`Cannot read workout CSV: line ${line}: reason=${reason} value=${JSON.stringify(value)}`);
    this.issue = { reason, line, value };
  }
}

/** Why a cell or a row cannot be kept. It is returned, as throwing is slow on 100,000 rows. */
export type Rejection = Omit<RowIssue, 'line'>;

export function isRejection(result: unknown): result is Rejection {
  return typeof result === 'object' && result !== null && 'reason' in result;
}
