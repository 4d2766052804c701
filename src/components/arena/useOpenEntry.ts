import type { BoardEntry } from '@traction/core/api/skills';
import { useStackNavigation } from '../../navigation/useStackNavigation';

/** Returns a function that opens an entry's video, or its athlete on a category board. */
export function useOpenEntry(): (entry: BoardEntry) => void {
  const navigation = useStackNavigation();
  return ({ recordId, userId }) => {
    if (recordId) navigation.navigate('Record', { recordId });
    else if (userId) navigation.navigate('Athlete', { userId });
  };
}
