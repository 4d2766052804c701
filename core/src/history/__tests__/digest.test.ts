import * as fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { buildSession, buildSet, buildSets } from '../../../../test/support/sessions';
import { isPersonalBest, selectBestSets } from '../bests';
import { listMonthWeeks, shiftDay, shiftMonth } from '../calendar';
import { appendSessions, EMPTY_DIGEST } from '../digest';
import { computeWeeklyStreak } from '../streak';
import { computeTotals } from '../totals';
import { buildExerciseTrend } from '../trend';

const setArbitrary = fc
  .record({
    exerciseId: fc.constantFrom('dip', 'pull-up'),
    reps: fc.integer({ min: 1, max: 12 }),
    loadKg: fc.constantFrom(-20, -10, undefined, 0, 10),
  })
  .map(buildSet);

function buildDailySessions(setLists) {
  return setLists.map((sets, index) =>
    buildSession({ startedAt: shiftDay('2026-03-28', index), sets }),
  );
}

afterEach(() => vi.unstubAllEnvs());

describe('months', () => {
  test('a workout at 00:30 in Paris on 1 February stays in February when read in Montréal', () => {
    vi.stubEnv('TZ', 'America/Montreal');
    const session = buildSession({ startedAt: '2027-02-01T00:30+01:00', utcOffsetMin: 60 });

    const { months } = appendSessions(EMPTY_DIGEST, [session]).digest;

    expect(months).toEqual({
      '2027-02': expect.objectContaining({ sessionCount: 1, trainedDays: [1] }),
    });
  });

  test('unloaded pull-ups and 3 × 12 s of front lever give reps and 36 s held', () => {
    const holds = Array(3).fill(buildSet({ exerciseId: 'front-lever', holdSec: 12 }));
    const sessions = buildDailySessions([buildSets('pull-up', [8, 7]), holds]);

    const { months } = appendSessions(EMPTY_DIGEST, sessions).digest;

    expect(months['2026-03']).toMatchObject({ totalReps: 15, totalHoldSec: 36, loadVolumeKg: 0 });
  });

  test('assistance does not reduce the load volume', () => {
    const sets = [...buildSets('dip', [5], 10), ...buildSets('dip', [8], -20)];

    expect(computeTotals(sets).loadVolumeKg).toBe(50);
  });

  test.each([
    ['2027-02', 4, '2027-02-01'],
    ['2026-03', 6, '2026-02-23'],
  ])('%s spans %d weeks from Monday %s', (month, weekCount, firstDay) => {
    const weeks = listMonthWeeks(month);

    expect([weeks.length, weeks[0][0]]).toEqual([weekCount, firstDay]);
  });

  test('shiftMonth crosses a year', () => {
    expect(shiftMonth('2027-01', -2)).toBe('2026-11');
  });
});

describe('bests', () => {
  test.each([
    ['less assistance', { loadKg: -10 }, { loadKg: -20 }, true],
    ['more reps', { reps: 9 }, {}, true],
    ['more load for fewer reps', { reps: 3, loadKg: 10 }, {}, true],
    ['an equal set', {}, { loadKg: 0 }, false],
    ['more reps with more assistance', { reps: 12, loadKg: -30 }, { loadKg: -20 }, false],
    ['the first set of an exercise', { reps: 20 }, { exerciseId: 'dip' }, false],
  ])('isPersonalBest for %s', (_name, set, earlierSet, expected) => {
    expect(isPersonalBest(buildSet(set), [buildSet(earlierSet)])).toBe(expected);
  });

  test('the best sets decide as all earlier sets would', () => {
    fc.assert(
      fc.property(setArbitrary, fc.array(setArbitrary), (set, sets) => {
        const bestSets = selectBestSets(
          sets.filter(({ exerciseId }) => exerciseId === set.exerciseId),
        );
        return isPersonalBest(set, bestSets) === isPersonalBest(set, sets);
      }),
    );
  });

  test('only the top set of a workout is marked', () => {
    const sessions = buildDailySessions([buildSets('dip', [5]), buildSets('dip', [6, 8, 7])]);

    const { entries } = appendSessions(EMPTY_DIGEST, sessions);

    expect(entries.map(entry => entry.bestSetIndexes)).toEqual([[], [1]]);
  });

  test('dips assisted by 20 kg, then by 10 kg, are progress in the trend', () => {
    const sessions = buildDailySessions([buildSets('dip', [8], -20), buildSets('dip', [8], -10)]);

    const trend = buildExerciseTrend(appendSessions(EMPTY_DIGEST, sessions).entries, 'dip');

    expect(trend).toMatchObject([
      { maxLoadKg: -20, hasBest: false },
      { maxLoadKg: -10, hasBest: true },
    ]);
  });
});

test('appending one session at a time gives the digest of a rebuild', () => {
  fc.assert(
    fc.property(fc.array(fc.array(setArbitrary, { minLength: 1 })), setLists => {
      const sessions = buildDailySessions(setLists);

      const actual = sessions.reduce(
        (digest, session) => appendSessions(digest, [session]).digest,
        EMPTY_DIGEST,
      );

      expect(actual).toEqual(appendSessions(EMPTY_DIGEST, [...sessions].reverse()).digest);
    }),
  );
});

describe('weekly streak with a target of two days, on Wednesday 6 January 2027', () => {
  const twoFullWeeks = ['2026-12-21', '2026-12-27', '2026-12-28', '2027-01-03'];

  test.each([
    ['no workout', [], 0],
    ['an unfinished current week', [...twoFullWeeks, '2027-01-04'], 2],
    ['a complete current week', [...twoFullWeeks, '2027-01-04', '2027-01-06'], 3],
    ['a missed week', ['2026-12-21', '2026-12-22', '2026-12-30'], 0],
    ['two workouts on one day', ['2026-12-30', '2026-12-30'], 0],
  ])('with %s', (_name, days, expected) => {
    const { digest } = appendSessions(
      EMPTY_DIGEST,
      days.map(startedAt => buildSession({ startedAt })),
    );

    expect(computeWeeklyStreak(digest.months, 2, '2027-01-06').weekCount).toBe(expected);
  });
});
