import Papa from 'papaparse';
import type { Session } from '../api/sessions';
import { compareSessions, toLocalTime } from '../history/calendar';
import { getDurationSec } from '../history/totals';
import { FORMULA_PATTERN } from './formulaEscape';

const HEADERS = [
  'Workout #',
  'Date',
  'Workout Name',
  'Duration (sec)',
  'Exercise Name',
  'Set Order',
  'Weight (kg)',
  'Reps',
  'Seconds',
  'Rest (sec)',
  'Exercise ID',
];

// Excel reads a file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

function formatStart({ startedAt, utcOffsetMin }: Session): string {
  const hours = String(Math.floor(Math.abs(utcOffsetMin) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(utcOffsetMin) % 60).padStart(2, '0');
  const localTime = toLocalTime(startedAt, utcOffsetMin).replace('T', ' ');
  return `${localTime}${utcOffsetMin < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Writes one row per set, oldest workout first, in a form that `readWorkoutCsv` reads back. */
export function writeWorkoutCsv(
  sessions: Session[],
  getExerciseName: (exerciseId: string) => string,
): string {
  const rows = [...sessions].sort(compareSessions).flatMap((session, sessionIndex) => {
    const sessionCells = [
      sessionIndex + 1,
      formatStart(session),
      session.title,
      getDurationSec(session),
    ];
    return session.sets.map((set, setIndex) => [
      ...sessionCells,
      getExerciseName(set.exerciseId),
      setIndex + 1,
      set.loadKg,
      set.reps,
      set.holdSec,
      set.restSec,
      set.exerciseId,
    ]);
  });
  const text = Papa.unparse([HEADERS, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
