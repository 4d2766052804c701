import type { WorkoutSet } from '../api/sessions';
import { getSetValue } from './totals';

function getLoadKg(set: WorkoutSet): number {
  return set.loadKg ?? 0;
}

function isAtLeastAsHard(set: WorkoutSet, otherSet: WorkoutSet): boolean {
  return getSetValue(set) >= getSetValue(otherSet) && getLoadKg(set) >= getLoadKg(otherSet);
}

/**
 * True when no earlier set of the same exercise matches both the value and the load of `set`.
 * The first set of an exercise is not a best, and neither is one that needed more assistance.
 */
export function isPersonalBest(set: WorkoutSet, earlierSets: readonly WorkoutSet[]): boolean {
  const comparableSets = earlierSets.filter(({ exerciseId }) => exerciseId === set.exerciseId);
  const hasMoreAssistance =
    getLoadKg(set) < 0 && comparableSets.some(earlier => getLoadKg(earlier) > getLoadKg(set));
  return (
    comparableSets.length > 0 &&
    !hasMoreAssistance &&
    !comparableSets.some(earlier => isAtLeastAsHard(earlier, set))
  );
}

/** Returns the Pareto front of one exercise's `sets` over load and value, heaviest first. */
export function selectBestSets(sets: readonly WorkoutSet[]): WorkoutSet[] {
  const sortedSets = [...sets].sort(
    (a, b) => getLoadKg(b) - getLoadKg(a) || getSetValue(b) - getSetValue(a),
  );
  const bestSets: WorkoutSet[] = [];
  for (const set of sortedSets) {
    const heavierSet = bestSets.at(-1);
    if (!heavierSet || getSetValue(set) > getSetValue(heavierSet)) bestSets.push(set);
  }
  return bestSets;
}
