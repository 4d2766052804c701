const MONTHS_PER_YEAR = 12;

/** The yearly plan's saving over twelve monthly payments, rounded down so it is never overstated. */
export function computeYearlySavingPercent(monthlyPrice: number, yearlyPrice: number): number {
  if (monthlyPrice <= 0) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearlyPrice) / (MONTHS_PER_YEAR * monthlyPrice)));
}
