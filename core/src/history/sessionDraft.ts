import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import {
  MAX_SESSION_DAYS,
  MAX_SETS_PER_SESSION,
  sessionTitleSchema,
  workoutSetSchema,
  type Session,
} from '../api/sessions';
import { DAY_MS, MINUTE_MS } from '../duration';
import { getLocalDay, getUtcOffsetMin, toLocalTime } from './calendar';
import { findSetRefusal } from './validation';

const DEFAULT_DURATION_MS = 45 * MINUTE_MS;
const MAX_DURATION_MIN = (MAX_SESSION_DAYS * DAY_MS) / MINUTE_MS;

/** The fields of the workout editor. */
export const sessionDraftSchema = z.object({
  title: sessionTitleSchema,
  /** The workout's wall-clock start, as a Date in the device's time zone. */
  start: z
    .date()
    .refine(start => start.getTime() >= 0 && getLocalDay(start) <= getLocalDay(new Date())),
  durationMin: z
    .string()
    .trim()
    .min(1)
    .transform(Number)
    .pipe(z.int().min(0).max(MAX_DURATION_MIN)),
  sets: z
    .array(workoutSetSchema.refine(set => findSetRefusal(set) === null))
    .min(1)
    .max(MAX_SETS_PER_SESSION),
});
export type SessionDraftInput = z.input<typeof sessionDraftSchema>;
export type SessionDraft = z.output<typeof sessionDraftSchema>;

export function createEmptySession(id: string, start: Date): Session {
  return {
    id,
    startedAt: start.toISOString(),
    endedAt: new Date(start.getTime() + DEFAULT_DURATION_MS).toISOString(),
    utcOffsetMin: getUtcOffsetMin(start),
    state: 'finished',
    updatedAt: start.toISOString(),
    sets: [],
  };
}

/** Noon on `day`, or earlier when a workout that started then would not be over at `nowMs`. */
export function getDefaultStart(day: string, nowMs: number): Date {
  return new Date(Math.min(parseISO(`${day}T12:00`).getTime(), nowMs - DEFAULT_DURATION_MS));
}

function getDurationMs({ startedAt, endedAt }: Session): number {
  return Date.parse(endedAt) - Date.parse(startedAt);
}

export function toSessionDraft(session: Session): SessionDraftInput {
  return {
    title: session.title ?? '',
    start: parseISO(toLocalTime(session.startedAt, session.utcOffsetMin)),
    durationMin: String(Math.round(getDurationMs(session) / MINUTE_MS)),
    sets: session.sets,
  };
}

/** A workout from another time zone keeps its offset. Any other follows daylight saving time. */
function resolveStart(session: Session, start: Date): { startMs: number; utcOffsetMin: number } {
  if (start.getTime() === toSessionDraft(session).start.getTime()) {
    return { startMs: Date.parse(session.startedAt), utcOffsetMin: session.utcOffsetMin };
  }
  const isInDeviceZone = getUtcOffsetMin(new Date(session.startedAt)) === session.utcOffsetMin;
  const utcOffsetMin = isInDeviceZone ? getUtcOffsetMin(start) : session.utcOffsetMin;
  return {
    startMs: start.getTime() + (getUtcOffsetMin(start) - utcOffsetMin) * MINUTE_MS,
    utcOffsetMin,
  };
}

export function applySessionDraft(session: Session, draft: SessionDraft, nowMs: number): Session {
  const { startMs, utcOffsetMin } = resolveStart(session, draft.start);
  const isDurationEdited = String(draft.durationMin) !== toSessionDraft(session).durationMin;
  const durationMs = isDurationEdited ? draft.durationMin * MINUTE_MS : getDurationMs(session);
  return {
    ...session,
    title: draft.title || undefined,
    sets: draft.sets,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + Math.max(0, durationMs)).toISOString(),
    utcOffsetMin,
    // The edit must win even when the phone that saved `session` had a faster clock.
    updatedAt: new Date(Math.max(nowMs, Date.parse(session.updatedAt) + 1)).toISOString(),
  };
}
