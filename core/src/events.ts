import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';

export const EVENT_TITLE_MAX_LENGTH = 80;
export const EVENT_DESCRIPTION_MAX_LENGTH = 500;
export const MIN_EVENT_CAPACITY = 2;
export const MAX_EVENT_CAPACITY = 100;
export const NEARBY_EVENT_RADIUS_METERS = 50_000;
export const EVENT_REMINDER_LEAD_MS = 2 * HOUR_MS;

export interface EventStart {
  startsAt: string;
  /** The offset of the place's time zone at `startsAt`. */
  utcOffsetMin: number;
}

export function hasEventStarted({ startsAt }: { startsAt: string }, nowMs = Date.now()): boolean {
  return Date.parse(startsAt) <= nowMs;
}

export function countFreeSeats(event: { capacity: number; attendeeCount: number }): number {
  return event.capacity - event.attendeeCount;
}

/** Counts calendar days at the event's place: 0 on its day, and negative afterwards. */
export function countDaysUntilEvent(
  { startsAt, utcOffsetMin }: EventStart,
  nowMs = Date.now(),
): number {
  const getDayIndex = (timeMs: number) => Math.floor((timeMs + utcOffsetMin * MINUTE_MS) / DAY_MS);
  return getDayIndex(Date.parse(startsAt)) - getDayIndex(nowMs);
}

/** Returns the wall-clock start at the event's place, as `YYYY-MM-DDTHH:mm`. */
export function getLocalStartTime({ startsAt, utcOffsetMin }: EventStart): string {
  return new Date(Date.parse(startsAt) + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 16);
}
