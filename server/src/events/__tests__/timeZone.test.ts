import { MINUTE_MS } from '@traction/core/duration';
import { getLocalStartTime } from '@traction/core/events';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertLocalTime, getUtcOffsetMin } from '../timeZone';

function formatLocalTime(timeZone, startsAt) {
  return getLocalStartTime({
    startsAt,
    utcOffsetMin: getUtcOffsetMin(timeZone, Date.parse(startsAt)),
  });
}

test.each([
  ['UTC', 0],
  ['Asia/Kathmandu', 345],
  ['America/St_Johns', -210],
  ['Pacific/Kiritimati', 840],
])('the January offset of %s is %i minutes', (timeZone, expectedOffsetMin) => {
  expect(getUtcOffsetMin(timeZone, Date.UTC(2027, 0, 15))).toBe(expectedOffsetMin);
});

test('a repeated local time converts to its first occurrence', () => {
  expect(convertLocalTime('Europe/Paris', '2027-10-31T02:30')).toBe('2027-10-31T00:30:00.000Z');
});

test('a skipped local time converts to null', () => {
  expect(convertLocalTime('America/Toronto', '2027-03-14T02:30')).toBeNull();
});

test('any existing local time reads back unchanged in any time zone', () => {
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const epochMinutes = fc.integer({
    min: Date.UTC(2027, 0) / MINUTE_MS,
    max: Date.UTC(2030, 0) / MINUTE_MS,
  });
  fc.assert(
    fc.property(timeZones, epochMinutes, (timeZone, epochMinute) => {
      const localTime = formatLocalTime(timeZone, new Date(epochMinute * MINUTE_MS).toISOString());

      expect(formatLocalTime(timeZone, convertLocalTime(timeZone, localTime))).toBe(localTime);
    }),
  );
});
