import { expect, test } from 'vitest';
import { getTallyStatus, pickEquipmentQuestion } from '../equipmentVotes';

function buildTally(equipment, fields = {}) {
  return { equipment, presentCount: 0, absentCount: 0, isImported: false, myVote: null, ...fields };
}

const IMPORTED_BARS = buildTally('bars', { presentCount: 2, isImported: true });

test.each([
  [0, 0, 'unknown'],
  [1, 0, 'unconfirmed'],
  [2, 2, 'unconfirmed'],
  [2, 1, 'confirmed'],
  [1, 2, 'absent'],
])('%d present and %d absent votes give %s', (presentCount, absentCount, expected) => {
  expect(getTallyStatus(buildTally('rings', { presentCount, absentCount }))).toBe(expected);
});

test('asks about an unconfirmed item before an imported one', () => {
  expect(pickEquipmentQuestion([IMPORTED_BARS, buildTally('rings', { presentCount: 1 })])).toBe(
    'rings',
  );
});

test('asks about an imported item that no athlete has confirmed', () => {
  expect(pickEquipmentQuestion([buildTally('dips'), IMPORTED_BARS])).toBe('bars');
});

test('does not ask about an item that the athlete has voted on', () => {
  expect(
    pickEquipmentQuestion([buildTally('rings', { presentCount: 1, myVote: true })]),
  ).toBeNull();
});
