import { expect, test } from 'vitest';
import { isCheckInTimeValid, isFixReliable, isWithinCheckInRadius } from '../checkIn';
import { DAY_MS, MINUTE_MS } from '../duration';
import { offsetNorth } from '../geo';

const PLACE = { lat: 48.8566, lon: 2.3522 };
const NOW_MS = Date.UTC(2027, 0, 8);

test.each([
  [200, true],
  [200.1, false],
])('at %d m, isWithinCheckInRadius is %s', (meters, expected) => {
  expect(isWithinCheckInRadius(offsetNorth(PLACE, meters), PLACE)).toBe(expected);
});

test.each([
  [5 * MINUTE_MS, true],
  [5 * MINUTE_MS + 1, false],
  [-30 * DAY_MS, true],
  [-30 * DAY_MS - 1, false],
])('at %d ms from now, isCheckInTimeValid is %s', (offsetMs, expected) => {
  expect(isCheckInTimeValid(new Date(NOW_MS + offsetMs).toISOString(), NOW_MS)).toBe(expected);
});

test.each([
  ['accepts a recent, accurate fix', 15, 0, true],
  ['rejects a 30-minute-old fix', 15, 30 * MINUTE_MS, false],
  ['rejects a fix accurate to 2 km', 2000, 0, false],
])('%s', (_title, accuracyMeters, ageMs, expected) => {
  expect(isFixReliable({ accuracyMeters, timestampMs: NOW_MS - ageMs }, NOW_MS)).toBe(expected);
});
