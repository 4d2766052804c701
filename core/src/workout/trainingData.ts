import type { TrainingData } from '../api/training';

export const EMPTY_TRAINING_DATA: TrainingData = {
  exercises: [],
  plans: [],
  deletedPlanIds: [],
  savedLoads: [],
  planSelection: null,
};

interface Versioned {
  updatedAt: string;
}

function isNewer(incoming: Versioned, current: Versioned | null | undefined): boolean {
  return !current || incoming.updatedAt > current.updatedAt;
}

function mergeRecords<Item extends Versioned>(
  current: Item[],
  incoming: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const itemsByKey = new Map(current.map(item => [getKey(item), item]));
  const newerItems = incoming.filter(item => isNewer(item, itemsByKey.get(getKey(item))));
  if (newerItems.length === 0) return current;
  for (const item of newerItems) itemsByKey.set(getKey(item), item);
  return [...itemsByKey.values()];
}

/**
 * Keeps the latest version of each record, and never restores a deleted plan. A field that
 * `changes` does not affect keeps its identity.
 */
export function mergeTrainingData(
  current: TrainingData,
  changes: Partial<TrainingData>,
): TrainingData {
  const incoming = { ...EMPTY_TRAINING_DATA, ...changes };
  const deletedIds = new Set([...current.deletedPlanIds, ...incoming.deletedPlanIds]);
  const hasNewDeletion = deletedIds.size > current.deletedPlanIds.length;
  const isKept = (plan: { id: string }) => !deletedIds.has(plan.id);
  const keptPlans = current.plans.every(isKept) ? current.plans : current.plans.filter(isKept);
  const hasNewSelection =
    incoming.planSelection && isNewer(incoming.planSelection, current.planSelection);
  return {
    exercises: mergeRecords(current.exercises, incoming.exercises, exercise => exercise.id),
    plans: mergeRecords(keptPlans, incoming.plans.filter(isKept), plan => plan.id),
    deletedPlanIds: hasNewDeletion ? [...deletedIds] : current.deletedPlanIds,
    savedLoads: mergeRecords(current.savedLoads, incoming.savedLoads, load => load.exerciseId),
    planSelection: hasNewSelection ? incoming.planSelection : current.planSelection,
  };
}

/** Returns an `updatedAt` later than that of `previous`, also when the clock has moved back. */
export function createUpdateTime(previous: Versioned | null | undefined, nowMs: number): string {
  return new Date(Math.max(nowMs, previous ? Date.parse(previous.updatedAt) + 1 : 0)).toISOString();
}
