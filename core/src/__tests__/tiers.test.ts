import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getNextTierStep, getTier, getTierPoints, listTierSteps, TIERS } from '../tiers';

const FRONT_LEVER_THRESHOLDS = [5, 10, 20, 30];

const createGapArbitrary = min => fc.integer({ min, max: 25 });
const valueArbitrary = fc.nat(120);
const thresholdsArbitrary = fc
  .tuple(createGapArbitrary(1), createGapArbitrary(1), createGapArbitrary(1), createGapArbitrary(2))
  .map(([a, b, c, d]) => [a, a + b, a + b + c, a + b + c + d]);

test.each([
  [4, null],
  [5, 'Bronze'],
  [9, 'Bronze'],
  [10, 'Silver'],
  [12, 'Silver'],
  [20, 'Gold'],
  [24, 'Gold'],
  [25, 'Platinum'],
  [29, 'Platinum'],
  [30, 'Diamond'],
  [60, 'Diamond'],
])('with thresholds 5/10/20/30, %i earns %s', (value, expectedTier) => {
  expect(getTier(FRONT_LEVER_THRESHOLDS, value)).toBe(expectedTier);
});

test('rounds the Platinum threshold up', () => {
  expect(listTierSteps([1, 2, 10, 15])).toContainEqual({ tier: 'Platinum', minValue: 13 });
});

test('scores no tier as 0 and the tiers from 1 to 5', () => {
  expect([null, ...TIERS].map(getTierPoints)).toEqual([0, 1, 2, 3, 4, 5]);
});

test('every tier is earned at its own threshold', async () => {
  await fc.assert(
    fc.asyncProperty(thresholdsArbitrary, thresholds => {
      expect(
        listTierSteps(thresholds).map(({ minValue }) => getTier(thresholds, minValue)),
      ).toEqual(TIERS);
    }),
  );
});

test('a higher value never earns a lower tier', async () => {
  await fc.assert(
    fc.asyncProperty(thresholdsArbitrary, valueArbitrary, (thresholds, value) => {
      expect(getTierPoints(getTier(thresholds, value + 1))).toBeGreaterThanOrEqual(
        getTierPoints(getTier(thresholds, value)),
      );
    }),
  );
});

test('the next step is one tier above the current one, and absent at Diamond', async () => {
  await fc.assert(
    fc.asyncProperty(thresholdsArbitrary, valueArbitrary, (thresholds, value) => {
      expect(getNextTierStep(thresholds, value)?.tier).toBe(
        TIERS[getTierPoints(getTier(thresholds, value))],
      );
    }),
  );
});
