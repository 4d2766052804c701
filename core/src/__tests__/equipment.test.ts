import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  decodeEquipmentMask,
  encodeEquipmentMask,
  EQUIPMENT,
  isEquipmentShown,
} from '../equipment';

test.each([
  [1, 0, false],
  [2, 0, true],
  [1, 1, false],
  [2, 1, true],
  [2, 3, false],
])('%i present and %i absent votes: shown is %s', (presentCount, absentCount, expected) => {
  expect(isEquipmentShown(presentCount, absentCount)).toBe(expected);
});

test('an equipment list survives encoding as a mask', () => {
  fc.assert(
    fc.property(fc.subarray([...EQUIPMENT]), items => {
      expect(decodeEquipmentMask(encodeEquipmentMask(items))).toEqual(items);
    }),
  );
});
