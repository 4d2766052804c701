import { LADDERS } from '@traction/core/catalog/ladders';
import { computeLadderStanding, type LadderStanding } from '@traction/core/history/ladderStanding';
import { useMemo } from 'react';
import { useHistory } from '../../../context/HistoryContext';

export function useLadderStandings(): LadderStanding[] {
  const { exercises } = useHistory().digest;
  return useMemo(
    () => LADDERS.map(ladder => computeLadderStanding(ladder, exercises)),
    [exercises],
  );
}
