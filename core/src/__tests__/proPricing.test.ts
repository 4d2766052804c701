import { expect, test } from 'vitest';
import { computeYearlySavingPercent } from '../proPricing';

test.each([
  { monthlyPrice: 3.99, yearlyPrice: 29.99, expected: 37 },
  { monthlyPrice: 4.99, yearlyPrice: 29.99, expected: 49 },
  { monthlyPrice: 2, yearlyPrice: 30, expected: 0 },
  { monthlyPrice: 0, yearlyPrice: 0, expected: 0 },
])(
  '$yearlyPrice a year saves $expected% on $monthlyPrice a month',
  ({ monthlyPrice, yearlyPrice, expected }) => {
    expect(computeYearlySavingPercent(monthlyPrice, yearlyPrice)).toBe(expected);
  },
);
