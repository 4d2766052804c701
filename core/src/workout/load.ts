import type { WeightUnit } from '../profile';

const KG_PER_LB = 0.45359237;

/** Decimals that an athlete can type and read. */
export const LOAD_DECIMAL_COUNT = 2;

// Enough for any value in pounds with LOAD_DECIMAL_COUNT decimals to read back unchanged.
const STORED_DECIMAL_COUNT = 4;

/** One press of a load stepper, in the displayed unit. */
export const LOAD_STEPS: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };

function roundToDecimals(value: number, decimalCount: number): number {
  // Adding 0 turns -0 into 0.
  return Number(value.toFixed(decimalCount)) + 0;
}

export function convertToKg(load: number, unit: WeightUnit): number {
  return roundToDecimals(unit === 'kg' ? load : load * KG_PER_LB, STORED_DECIMAL_COUNT);
}

export function convertFromKg(loadKg: number, unit: WeightUnit): number {
  return roundToDecimals(unit === 'kg' ? loadKg : loadKg / KG_PER_LB, LOAD_DECIMAL_COUNT);
}

/** Parses a signed number with a decimal comma or point. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
