import { describe, expect, it } from 'vitest';
import { buildSet, buildSets } from '../../../../test/support/sessions';
import { getProgressedValue } from '../progression';

const ITEM = { exerciseId: 'dip', sets: 3, reps: 8, restSec: 90 };

function getTargetAfter(workouts, loadKg = 0) {
  return getProgressedValue(
    ITEM,
    workouts.map(repCounts => buildSets('dip', repCounts)),
    loadKg,
  );
}

describe('getProgressedValue', () => {
  it('keeps the target after one successful workout', () => {
    expect(getTargetAfter([[8, 8, 8]])).toBe(8);
  });

  it('adds a rep after two successful workouts', () => {
    expect(
      getTargetAfter([
        [8, 8, 8],
        [8, 8, 8],
      ]),
    ).toBe(9);
  });

  it('does not count a workout with one short set', () => {
    expect(
      getTargetAfter([
        [8, 8, 7],
        [8, 8, 8],
      ]),
    ).toBe(8);
  });

  it('does not count a workout with too few sets', () => {
    expect(
      getTargetAfter([
        [12, 12],
        [8, 8, 8],
      ]),
    ).toBe(8);
  });

  it('needs two workouts at the raised target to raise it again', () => {
    expect(
      getTargetAfter([
        [9, 9, 9],
        [8, 8, 8],
        [8, 8, 8],
      ]),
    ).toBe(9);
  });

  it('returns to the plan value when the load increases', () => {
    expect(
      getTargetAfter(
        [
          [12, 12, 12],
          [12, 12, 12],
        ],
        10,
      ),
    ).toBe(8);
  });

  it.each([
    [10, 12],
    [30, 35],
  ])('raises a hold of %d s to %d s', (holdSec, expected) => {
    const sets = [buildSet({ holdSec })];
    expect(
      getProgressedValue({ exerciseId: 'plank', sets: 1, holdSec, restSec: 60 }, [sets, sets], 0),
    ).toBe(expected);
  });
});
