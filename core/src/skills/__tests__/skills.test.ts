import { expect, test } from 'vitest';
import { findCatalogExercise } from '../../catalog/exercises';
import { CATEGORIES } from '../../categories';
import { listTierSteps } from '../../tiers';
import { findSkill, SKILLS } from '../index';
import { getMaxRecordValue, isVideoTooLong } from '../recordLimits';
import { findSkillLadder } from '../skillLadder';
import { findSkillNearestToNextTier, getCategoryPoints, listCategorySkills } from '../standing';

test.each(CATEGORIES)('%s has at least six skills', category => {
  expect(listCategorySkills(category).length).toBeGreaterThanOrEqual(6);
});

test('skill ids and categories are distinct board keys', () => {
  const boardKeys = [...SKILLS.map(({ id }) => id), ...CATEGORIES];

  expect(new Set(boardKeys).size).toBe(boardKeys.length);
});

test('Front lever has thresholds of 5, 10, 20 and 30 seconds', () => {
  expect(SKILLS.find(({ name }) => name.en === 'Front lever')).toMatchObject({
    unit: 'seconds',
    tierThresholds: [5, 10, 20, 30],
  });
});

test.each(SKILLS)('$id has five increasing tier thresholds', ({ tierThresholds }) => {
  const minValues = listTierSteps(tierThresholds).map(({ minValue }) => minValue);

  expect(minValues).toEqual([...new Set(minValues)].sort((a, b) => a - b));
});

test('no threshold in seconds is above 55', () => {
  expect(
    SKILLS.filter(({ unit, tierThresholds }) => unit === 'seconds' && tierThresholds[3] > 55),
  ).toEqual([]);
});

test.each(SKILLS.filter(({ exerciseId }) => exerciseId))(
  '$id has the unit of its catalog exercise',
  ({ exerciseId, unit }) => {
    expect(findCatalogExercise(exerciseId)?.unit).toBe(unit);
  },
);

test.each([
  ['pull-up', 'pull-up'],
  ['tuck-front-lever', 'front-lever'],
  ['swing-360', undefined],
])('skill %s links to ladder %s', (skillId, expectedLadderId) => {
  expect(findSkillLadder(findSkill(skillId))?.id).toBe(expectedLadderId);
});

test('category points sum the tiers of that category only', () => {
  const bests = [
    { skillId: 'front-lever', value: 25 },
    { skillId: 'planche', value: 2 },
    { skillId: 'pull-up', value: 40 },
  ];

  expect(getCategoryPoints('Static', bests).points).toBe(4 + 1);
});

test('the skill nearest to its next tier is never one at Diamond', () => {
  const bests = [
    { skillId: 'pull-up', value: 40 },
    { skillId: 'muscle-up', value: 2 },
    { skillId: 'front-lever', value: 19 },
  ];

  expect(findSkillNearestToNextTier(bests).id).toBe('front-lever');
});

test.each([
  [60.4, false],
  [61, true],
])('isVideoTooLong(%d) is %s', (durationSec, expected) => {
  expect(isVideoTooLong(durationSec)).toBe(expected);
});

test.each([
  [11.97, 12],
  [11.5, 11],
  [null, 60],
])('a video of %s s proves a hold of up to %i s', (durationSec, expected) => {
  expect(getMaxRecordValue('seconds', durationSec)).toBe(expected);
});
