import { expect, test } from 'vitest';
import { buildSession } from '../../../../test/support/sessions';
import { CATALOG_EXERCISES } from '../../catalog/exercises';
import { matchExercises } from '../exerciseMatching';
import { selectNewWorkouts } from '../importPlan';

function findMatchId(exerciseName, unit, exercises = CATALOG_EXERCISES) {
  const set = { exerciseName, [unit === 'reps' ? 'reps' : 'holdSec']: 10 };
  return matchExercises([{ sets: [set] }], exercises)[0].exerciseId;
}

test.each([
  ['Pull Up', 'reps', 'pull-up'],
  ['PULLUPS', 'reps', 'pull-up'],
  ['Chest Dip (Weighted)', 'reps', 'dip'],
  ['Push Up (Knees)', 'reps', 'knee-push-up'],
  ['Squat (Bodyweight)', 'reps', 'squat'],
  ['Tractions lestées', 'reps', 'pull-up'],
  ['Handstand Hold', 'seconds', 'handstand'],
  ['Nordic Hamstrings Curls', 'reps', 'nordic-curl'],
  ['Dips Triceps', 'reps', 'dip'],
  ['Planche Latérale', 'seconds', 'side-plank'],
  ['Full Planche', 'seconds', 'planche'],
  ['Planche', 'seconds', null],
  ['Assisted Pistol Squats', 'reps', null],
  ['Pull Up (Band)', 'reps', null],
  ['Squat (Barbell)', 'reps', null],
  ['Pullover (Dumbbell)', 'reps', null],
  ['Seated Dip Machine', 'reps', null],
  ['Vertical Traction (Machine)', 'reps', null],
  ['Plank', 'reps', null],
])('%s in %s matches %s', (name, unit, expected) => {
  expect(findMatchId(name, unit)).toBe(expected);
});

test.each([
  ['Pull Up (Assisted)', -20, 'pull-up'],
  ['Chest Dip', 20, 'dip'],
  ['Squat (Bodyweight)', 10, 'squat'],
  ['Squat', undefined, 'squat'],
  ['Squat', 100, null],
  ['Pullover', 20, null],
])('%s with loadKg=%s matches %s', (exerciseName, loadKg, expected) => {
  const [match] = matchExercises(
    [{ sets: [{ exerciseName, reps: 5, loadKg }] }],
    CATALOG_EXERCISES,
  );

  expect(match.exerciseId).toBe(expected);
});

test.each(['Bench Press (Barbell)', 'Assisted Pistol Squats', '💪'])(
  '%s matches the custom exercise of an earlier import',
  name => {
    const custom = { id: 'custom', unit: 'reps', name: { en: name, fr: name } };

    expect(findMatchId(name, 'reps', [...CATALOG_EXERCISES, custom])).toBe('custom');
  },
);

test('a workout is not new when only its seconds and time zone differ', () => {
  const session = buildSession({ startedAt: '2026-03-02T18:05:10+01:00' });
  const workout = buildSession({ startedAt: '2026-03-02T18:05:00-05:00', utcOffsetMin: -300 });

  expect(selectNewWorkouts([workout], [session])).toEqual([]);
});

test('a second workout on the same day is new', () => {
  const workout = buildSession({ startedAt: '2026-03-02T07:00:00Z' });

  expect(selectNewWorkouts([workout], [buildSession()])).toEqual([workout]);
});
