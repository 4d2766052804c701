import { expect, test } from 'vitest';
import { listSuggestedRecords } from '../recordOffer';

const buildHold = (holdSec, loadKg?) => ({
  exerciseId: 'front-lever',
  holdSec,
  loadKg,
  restSec: 0,
});
const buildBests = value => [{ skillId: 'front-lever', value }];

test('suggests the best set when it would earn a higher tier', () => {
  expect(
    listSuggestedRecords([buildHold(10), buildHold(12), buildHold(8)], buildBests(6)),
  ).toMatchObject([{ skill: { id: 'front-lever' }, value: 12, tier: 'Silver' }]);
});

test('ignores a better value within the validated tier', () => {
  expect(listSuggestedRecords([buildHold(19)], buildBests(10))).toEqual([]);
});

test('ignores a set below Bronze', () => {
  expect(listSuggestedRecords([buildHold(4)], [])).toEqual([]);
});

test('ignores an assisted set', () => {
  expect(listSuggestedRecords([buildHold(12, -15)], [])).toEqual([]);
});

test('counts a weighted set', () => {
  expect(listSuggestedRecords([buildHold(12, 5)], [])).toHaveLength(1);
});

test('caps a hold at the longest allowed video', () => {
  expect(listSuggestedRecords([buildHold(75)], [])).toMatchObject([{ value: 60 }]);
});

test('ignores an exercise without a skill', () => {
  expect(listSuggestedRecords([{ exerciseId: 'plank', holdSec: 50, restSec: 0 }], [])).toEqual([]);
});

test('lists the highest tier first', () => {
  const sets = [{ exerciseId: 'pull-up', reps: 5, restSec: 0 }, buildHold(30)];

  expect(listSuggestedRecords(sets, []).map(({ tier }) => tier)).toEqual(['Diamond', 'Bronze']);
});
