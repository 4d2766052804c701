import { describe, expect, it } from 'vitest';
import { createUpdateTime, EMPTY_TRAINING_DATA, mergeTrainingData } from '../trainingData';

const EARLIER = '2027-01-01T00:00:00.000Z';
const LATER = '2027-01-02T00:00:00.000Z';

function mergeAll(...changes) {
  return changes.reduce(mergeTrainingData, EMPTY_TRAINING_DATA);
}

describe('mergeTrainingData', () => {
  it('keeps the later version when an earlier one arrives after it', () => {
    const laterLoad = { exerciseId: 'dip', loadKg: 10, updatedAt: LATER };
    const earlierLoad = { exerciseId: 'dip', loadKg: 5, updatedAt: EARLIER };
    expect(mergeAll({ savedLoads: [laterLoad] }, { savedLoads: [earlierLoad] }).savedLoads).toEqual(
      [laterLoad],
    );
  });

  it('does not restore a deleted plan', () => {
    expect(
      mergeAll({ deletedPlanIds: ['plan'] }, { plans: [{ id: 'plan', updatedAt: LATER }] }).plans,
    ).toEqual([]);
  });

  it('keeps the identity of an unchanged field', () => {
    const current = mergeAll({ plans: [{ id: 'plan', updatedAt: LATER }] });
    expect(mergeTrainingData(current, { plans: [{ id: 'plan', updatedAt: LATER }] }).plans).toBe(
      current.plans,
    );
  });
});

describe('createUpdateTime', () => {
  it('follows the previous version when the clock is behind it', () => {
    expect(createUpdateTime({ updatedAt: LATER }, Date.parse(EARLIER))).toBe(
      '2027-01-02T00:00:00.001Z',
    );
  });
});
