import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSession, buildSets } from '../../../../test/support/sessions';
import { LADDERS } from '../../catalog/ladders';
import { shiftDay } from '../calendar';
import { appendSessions, EMPTY_DIGEST } from '../digest';
import { MAX_TARGET_SETS } from '../exerciseDigest';
import { computeLadderStanding, selectStepSuggestion } from '../ladderStanding';

const target = { sets: 3, value: 8 };
const ladder = {
  steps: ['bench-dip', 'dip', 'ring-dip'].map(exerciseId => ({ exerciseId, target })),
};
const dipsAtTarget = buildSets('dip', [8, 8, 8]);

function computeStanding(setLists) {
  const sessions = setLists.map((sets, index) =>
    buildSession({ startedAt: shiftDay('2026-03-01', index), sets }),
  );
  return computeLadderStanding(ladder, appendSessions(EMPTY_DIGEST, sessions).digest.exercises);
}

test('meeting a target in two workouts suggests the next step', () => {
  const standing = computeStanding([dipsAtTarget, dipsAtTarget]);

  expect(selectStepSuggestion([standing])).toMatchObject({
    step: { exerciseId: 'ring-dip' },
    isUnlocked: true,
  });
});

test('meeting a target twice in one workout is half of a step', () => {
  const { steps } = computeStanding([[...dipsAtTarget, ...dipsAtTarget]]);

  expect(steps[1]).toMatchObject({ metCount: 1, fraction: 0.5 });
});

test('assisted sets do not meet a target', () => {
  expect(computeStanding([buildSets('dip', [8, 8, 8], -10)]).steps[1].metCount).toBe(0);
});

test('easier workouts do not undo a completed step', () => {
  const standing = computeStanding([
    dipsAtTarget,
    dipsAtTarget,
    ...Array(5).fill(buildSets('dip', [3])),
  ]);

  expect(standing.currentIndex).toBe(2);
});

test.each([
  ['not started', []],
  ['finished', Array(2).fill(buildSets('ring-dip', [8, 8, 8]))],
])('a ladder that is %s suggests nothing', (_name, setLists) => {
  expect(selectStepSuggestion([computeStanding(setLists)])).toBeUndefined();
});

test('metCount equals a recount of the workouts', () => {
  const repCountsArbitrary = fc.array(fc.integer({ min: 5, max: 10 }), {
    minLength: 1,
    maxLength: 6,
  });

  fc.assert(
    fc.property(fc.array(repCountsArbitrary), workouts => {
      const metWorkouts = workouts.filter(
        repCounts => repCounts.filter(reps => reps >= 8).length >= 3,
      );

      const { steps } = computeStanding(workouts.map(repCounts => buildSets('dip', repCounts)));

      expect(steps[1].metCount).toBe(Math.min(metWorkouts.length, 2));
    }),
  );
});

test('no catalog target has more sets than the digest records', () => {
  const setCounts = LADDERS.flatMap(({ steps }) => steps.map(step => step.target.sets));

  expect(Math.max(...setCounts)).toBeLessThanOrEqual(MAX_TARGET_SETS);
});
