import { expect, test } from 'vitest';
import { listNewMilestones, mergeStandings } from '../milestones';

const LOWER = { xpLevel: 1, badgeCodes: ['first_workout'], tierPointsBySkill: { planche: 1 } };
const HIGHER = {
  xpLevel: 2,
  badgeCodes: ['first_workout', 'first_gold'],
  tierPointsBySkill: { planche: 3 },
};

test('lists a new tier, level and badge', () => {
  expect(listNewMilestones(LOWER, HIGHER)).toEqual([
    { kind: 'tier', skillId: 'planche', tier: 'Gold' },
    { kind: 'level', xpLevel: 2 },
    { kind: 'badge', code: 'first_gold' },
  ]);
});

test('a milestone that is lost and regained is not new', () => {
  expect(listNewMilestones(mergeStandings(HIGHER, LOWER), HIGHER)).toEqual([]);
});
