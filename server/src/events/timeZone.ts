import { DAY_MS, MINUTE_MS } from '@traction/core/duration';

/** Returns the UTC offset of the IANA zone `timeZone` at the instant `timeMs`. */
export function getUtcOffsetMin(timeZone: string, timeMs: number): number {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const match = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(timeMs));
  // A zero offset is written as a bare "GMT".
  if (!match) return 0;
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/**
 * Converts the wall-clock time `localTime` (`YYYY-MM-DDTHH:mm`) in `timeZone` to an ISO instant.
 * Returns null for a time that a clock change skips, and the earlier instant for one it repeats.
 */
export function convertLocalTime(timeZone: string, localTime: string): string | null {
  const localTimeMs = Date.parse(`${localTime}Z`);
  for (const sampleTimeMs of [localTimeMs - DAY_MS, localTimeMs + DAY_MS]) {
    const offsetMin = getUtcOffsetMin(timeZone, sampleTimeMs);
    const timeMs = localTimeMs - offsetMin * MINUTE_MS;
    if (getUtcOffsetMin(timeZone, timeMs) === offsetMin) return new Date(timeMs).toISOString();
  }
  return null;
}
