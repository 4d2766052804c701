import {
  listNewMilestones,
  mergeStandings,
  standingSchema,
  type Milestone,
  type Standing,
} from '@traction/core/milestones';
import { createMutex } from '../utils/mutex';
import { CACHE_KEY_PREFIX, type StorageFormat, type Store } from './store';

const STORAGE_KEY = `${CACHE_KEY_PREFIX}standing`;
const FORMAT: StorageFormat<Standing> = { version: 1, schema: standingSchema };

const runExclusive = createMutex();

/** Stores `current` and returns its new milestones. The first call on a phone returns none. */
export function recordStanding(store: Store, current: Standing): Promise<Milestone[]> {
  return runExclusive(async () => {
    const previous = (await store.read(STORAGE_KEY, FORMAT)) ?? current;
    await store.write(STORAGE_KEY, FORMAT, mergeStandings(previous, current));
    return listNewMilestones(previous, current);
  });
}
