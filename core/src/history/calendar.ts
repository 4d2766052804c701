import type { Session } from '../api/sessions';
import { DAY_MS, MINUTE_MS } from '../duration';

// A day is `YYYY-MM-DD` and a month is `YYYY-MM`. Both are calendar labels without a time zone,
// so their arithmetic runs in UTC and never depends on the device's zone.

export const DAYS_PER_WEEK = 7;

export type SessionStart = Pick<Session, 'startedAt' | 'utcOffsetMin'>;

/** Returns the device's offset from UTC at `date`, positive to the east. */
export function getUtcOffsetMin(date: Date): number {
  return 0 - date.getTimezoneOffset();
}

/** Returns the wall-clock time at `utcOffsetMin`, as `YYYY-MM-DDTHH:mm:ss`. */
export function toLocalTime(time: string, utcOffsetMin: number): string {
  return new Date(Date.parse(time) + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 19);
}

/** Returns `YYYY-MM-DDTHH:mm`, which identifies a workout across imports. */
export function getLocalStartMinute({ startedAt, utcOffsetMin }: SessionStart): string {
  return toLocalTime(startedAt, utcOffsetMin).slice(0, 16);
}

export function getSessionDay(session: SessionStart): string {
  return getLocalStartMinute(session).slice(0, 10);
}

export function getMonthOfDay(day: string): string {
  return day.slice(0, 7);
}

export function getDayOfMonth(day: string): number {
  return Number(day.slice(8));
}

export function getSessionMonth(session: SessionStart): string {
  return getMonthOfDay(getSessionDay(session));
}

/** Returns the day of `date` in the device's time zone. */
export function getLocalDay(date: Date): string {
  return getSessionDay({ startedAt: date.toISOString(), utcOffsetMin: getUtcOffsetMin(date) });
}

export function shiftDay(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function shiftMonth(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

/** Returns the days of the week that contains `day`, from Monday. */
export function listWeekDays(day: string): string[] {
  const daysSinceMonday = (new Date(day).getUTCDay() + 6) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    shiftDay(day, index - daysSinceMonday),
  );
}

/** Returns the whole weeks that overlap `month`. */
export function listMonthWeeks(month: string): string[][] {
  const maxWeekCount = 6;
  return Array.from({ length: maxWeekCount }, (_, index) =>
    listWeekDays(shiftDay(`${month}-01`, index * DAYS_PER_WEEK)),
  ).filter(days => days.some(day => getMonthOfDay(day) === month));
}

/** Orders sessions oldest first, by id where two start together. */
export function compareSessions(
  a: Pick<Session, 'id' | 'startedAt'>,
  b: Pick<Session, 'id' | 'startedAt'>,
): number {
  return Date.parse(a.startedAt) - Date.parse(b.startedAt) || (a.id > b.id ? 1 : -1);
}
