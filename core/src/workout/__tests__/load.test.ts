import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { convertFromKg, convertToKg, parseDecimal } from '../load';

describe('parseDecimal', () => {
  it.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ['120', 120],
    [',5', 0.5],
    ['7,', 7],
    ['−20', -20],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ',', '1,2,3', '1e3', 'ten', '0x10'])('rejects "%s"', text => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('load conversion', () => {
  it('converts pounds to kilograms', () => {
    expect(convertToKg(45, 'lb')).toBe(20.4117);
  });

  it.each(['kg', 'lb'])('reads back any load typed in %s unchanged', unit => {
    fc.assert(
      fc.property(fc.integer({ min: -44_000, max: 110_000 }), hundredths => {
        expect(convertFromKg(convertToKg(hundredths / 100, unit), unit)).toBe(hundredths / 100);
      }),
      { numRuns: 2000 },
    );
  });
});
