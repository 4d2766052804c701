import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '../duration';
import { countDaysUntilEvent, getLocalStartTime } from '../events';

test.each([
  ['2027-04-02T23:59:00-04:00', 1],
  ['2027-04-03T00:00:00-04:00', 0],
  ['2027-04-04T00:00:00-04:00', -1],
])('at %s, an event on 3 April at 21:00 in Montréal is %i days away', (now, expectedDays) => {
  const event = { startsAt: '2027-04-04T01:00:00.000Z', utcOffsetMin: -240 };

  expect(countDaysUntilEvent(event, Date.parse(now))).toBe(expectedDays);
});

test('an event is 0 days away exactly when it has the current local date', () => {
  const instants = fc
    .integer({ min: 0, max: 3 * DAY_MS })
    .map(elapsedMs => new Date(Date.UTC(2027, 0) + elapsedMs).toISOString());
  fc.assert(
    fc.property(
      instants,
      instants,
      fc.integer({ min: -720, max: 840 }),
      (startsAt, now, utcOffsetMin) => {
        const getLocalDate = time =>
          getLocalStartTime({ startsAt: time, utcOffsetMin }).slice(0, 10);

        const dayCount = countDaysUntilEvent({ startsAt, utcOffsetMin }, Date.parse(now));

        expect(dayCount === 0).toBe(getLocalDate(startsAt) === getLocalDate(now));
      },
    ),
  );
});
