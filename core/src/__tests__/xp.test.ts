import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getXpLevel, getXpProgress } from '../xp';

test.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [399, 2],
  [400, 3],
  [10_000, 11],
])('%i XP is level %i', (xp, expectedLevel) => {
  expect(getXpLevel(xp)).toBe(expectedLevel);
});

test('nextLevelXp is the first XP value of the next level', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), xp => {
      const { xpLevel, nextLevelXp } = getXpProgress(xp);
      expect([getXpLevel(nextLevelXp - 1), getXpLevel(nextLevelXp)]).toEqual([
        xpLevel,
        xpLevel + 1,
      ]);
    }),
  );
});
