import type { WeightUnit } from '../profile';
import type { Rejection } from './issues';

// The patterns below backtrack, so longer text is rejected before it reaches them.
const MAX_TEXT_LENGTH = 64;

const BLANK_PATTERN = /^(|[-–—]|n\/?a|nan|null|none)$/i;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
/** Groups 1 and 3 are the integer and fraction digits; group 2 is the thousands separator. */
const GROUPED_PATTERN = /^([+-]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

const DURATION_UNITS = [
  { seconds: 3600, pattern: /^(h|std|u|or[ae]|sa|ч|時|小|시)/ },
  { seconds: 60, pattern: /^(m|dk|м|分|분)/ },
  { seconds: 1, pattern: /^(s|с|秒|초)/ },
];
const DURATION_PART_PATTERN = /(\d+(?:[.,]\d+)?)\s*(\p{L}+)[.,\s]*/gu;
const CLOCK_PATTERN = /^(\d+):([0-5]\d):([0-5]\d)$/;

export function isBlank(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

export function parseWeightUnit(text: string): WeightUnit | undefined {
  if (/^\s*(kg|kilogram)s?\.?$/i.test(text)) return 'kg';
  if (/^\s*(lb|pound)s?\.?$/i.test(text)) return 'lb';
  return undefined;
}

/** Returns every value that `text` can mean, smallest magnitude first: "1,200" gives two. */
function listReadings(text: string): number[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  const asciiText = text.normalize('NFKC').replace('−', '-');
  const readings = DECIMAL_PATTERN.test(asciiText) ? [Number(asciiText.replace(',', '.'))] : [];
  const [, integerPart, , fraction = '0'] = GROUPED_PATTERN.exec(asciiText) ?? [];
  if (integerPart) readings.push(Number(`${integerPart.replace(/[^\d-]/g, '')}.${fraction}`));
  return readings;
}

/** A blank is 0. `maxValue` decides between a decimal and a thousands separator where it can. */
export function parseNumber(text: string, maxValue: number): number | Rejection {
  if (isBlank(text)) return 0;
  const [value, otherValue] = listReadings(text);
  if (value === undefined) return { reason: 'invalidNumber', value: text };
  const isAmbiguous = otherValue !== undefined && Math.abs(otherValue) <= maxValue;
  return isAmbiguous ? { reason: 'ambiguousNumber', value: text } : value;
}

/** Reads "3900", "1:05:00", "1h 5m", "1h05" or "65 min". Returns null for anything else. */
export function parseDurationSec(text: string): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const plainSeconds = listReadings(text).at(-1);
  if (plainSeconds !== undefined) return plainSeconds;

  const spelledText = text
    .toLowerCase()
    .replace(CLOCK_PATTERN, '$1h$2m$3s')
    .replace(/(h\s*\d+)$/, '$1m');
  if (spelledText === '' || spelledText.replace(DURATION_PART_PATTERN, '') !== '') return null;
  let totalSec = 0;
  for (const [, amount = '', unitName = ''] of spelledText.matchAll(DURATION_PART_PATTERN)) {
    const unit = DURATION_UNITS.find(({ pattern }) => pattern.test(unitName));
    if (!unit) return null;
    totalSec += Number(amount.replace(',', '.')) * unit.seconds;
  }
  return totalSec;
}
