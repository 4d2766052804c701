import type { EquipmentTally } from './api/places';
import { isEquipmentShown, type Equipment } from './equipment';

/** The number of present votes that an import counts for. */
export const IMPORT_VOTE_COUNT = 2;

export type TallyStatus = 'confirmed' | 'unconfirmed' | 'absent' | 'unknown';

export function getTallyStatus({ presentCount, absentCount }: EquipmentTally): TallyStatus {
  if (isEquipmentShown(presentCount, absentCount)) return 'confirmed';
  if (absentCount > presentCount) return 'absent';
  return presentCount > 0 ? 'unconfirmed' : 'unknown';
}

/** The item to ask a visitor about: an unconfirmed one, else one that only an import lists. */
export function pickEquipmentQuestion(tallies: EquipmentTally[]): Equipment | null {
  const unansweredTallies = tallies.filter(
    tally => tally.myVote === null && tally.equipment !== 'other',
  );
  const question =
    unansweredTallies.find(tally => getTallyStatus(tally) === 'unconfirmed') ??
    unansweredTallies.find(tally => tally.isImported && tally.presentCount === IMPORT_VOTE_COUNT);
  return question?.equipment ?? null;
}
