import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSession, buildSet } from '../../../../test/support/sessions';
import { CATALOG_EXERCISES } from '../../catalog/exercises';
import { compareSessions } from '../../history/calendar';
import { readWorkoutCsv, writeWorkoutCsv } from '../../workoutCsv';
import { matchExercises } from '../exerciseMatching';
import { toImportedSession } from '../importPlan';

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...`=+-@'",;\n aé1💪`), minLength: 1 })
  .filter(text => text === text.trim());

const setArbitrary = fc
  .record({
    exercise: fc.constantFrom(...CATALOG_EXERCISES),
    value: fc.integer({ min: 1, max: 2000 }),
    loadKg: fc.integer({ min: -200_000, max: 500_000 }).map(grams => grams / 1000 || undefined),
    restSec: fc.nat(3600),
  })
  .map(({ exercise, value, ...set }) => ({
    ...set,
    exerciseId: exercise.id,
    [exercise.unit === 'reps' ? 'reps' : 'holdSec']: value,
  }));

const sessionArbitrary = fc
  .record({
    title: fc.option(textArbitrary, { nil: undefined }),
    startedAt: fc
      .integer({ min: 1.5e9, max: 1.9e9 })
      .map(seconds => new Date(seconds * 1000).toISOString()),
    utcOffsetMin: fc.constantFrom(-720, -210, 0, 60, 345, 840),
    sets: fc.array(setArbitrary, { minLength: 1 }),
  })
  .map(buildSession);

test('a name like =1+1 stays text, and assistance stays a number', () => {
  const session = buildSession({ title: '@home', sets: [buildSet({ loadKg: -20 })] });

  expect(writeWorkoutCsv([session], () => '=1+1')).toContain(`"'@home",2700,"'=1+1",1,-20,8`);
});

test('an exercise named "assisted" keeps its added load', () => {
  const text = writeWorkoutCsv(
    [buildSession({ sets: [buildSet({ loadKg: 5 })] })],
    () => 'Assisted pistol',
  );

  expect(readWorkoutCsv(text).workouts[0].sets[0].loadKg).toBe(5);
});

test('an export reads back as the same workouts', () => {
  fc.assert(
    fc.property(fc.array(sessionArbitrary), textArbitrary, (sessions, exerciseName) => {
      const expected = [...sessions].sort(compareSessions);

      const { workouts } = readWorkoutCsv(
        writeWorkoutCsv(sessions, () => exerciseName),
        { unit: 'lb' },
      );
      const matches = matchExercises(workouts, CATALOG_EXERCISES);
      const idsByKey = new Map(matches.map(match => [match.key, match.exerciseId]));
      const actual = workouts.map((workout, index) =>
        toImportedSession(workout, idsByKey, {
          id: expected[index].id,
          updatedAt: expected[index].updatedAt,
        }),
      );

      expect(actual).toEqual(expected);
    }),
  );
});
