import { expect, test } from 'vitest';
import { createTextSchema, timeInputSchema } from '../fields';

test('text length is counted in code points after trimming', () => {
  expect(createTextSchema(3, 3).parse(' 💪💪💪 ')).toBe('💪💪💪');
});

test('text with a NUL character is rejected', () => {
  expect(createTextSchema(0, 10).safeParse('a\0b').success).toBe(false);
});

test('a time with an offset is normalized to UTC', () => {
  expect(timeInputSchema.parse('2027-02-01T00:30:00+01:00')).toBe('2027-01-31T23:30:00.000Z');
});

test.each(['yesterday', '2027-02-30T00:00:00Z', '0000-01-01T00:00:00Z'])(
  'the time %s is rejected',
  time => {
    expect(timeInputSchema.safeParse(time).success).toBe(false);
  },
);

test('half of an emoji is replaced, and a whole one is kept', () => {
  expect(createTextSchema(0, 10).parse('💪💪'.slice(0, 3))).toBe('💪\ufffd');
});
