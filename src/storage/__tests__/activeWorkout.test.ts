import { countSets, listWorkoutSets } from '@traction/core/workout/liveWorkout';
import { logSet } from '@traction/core/workout/sets';
import { createMemoryStorage } from '../../../test/app/memoryStorage';
import {
  buildEntry,
  buildLoggedSets,
  buildWorkout,
  START_MS,
} from '../../../test/support/liveWorkouts';
import { openActiveWorkoutStore } from '../activeWorkout';
import { createAccountStore } from '../store';
// Written by the first release. Never edit it: a new format needs a migration that still reads it.
import version1Record from './fixtures/activeWorkout.v1.json';

const STORAGE_KEY = 'account/athlete/activeWorkout';

const workout = buildWorkout([buildEntry('dip', { sets: buildLoggedSets([8]) })]);
const logDip = current => logSet(current, 'dip', { setId: 'set', nowMs: START_MS });
let storage;
let saveSession;

beforeEach(() => {
  storage = createMemoryStorage();
  saveSession = jest.fn(async () => {});
});

function openStore(userId = 'athlete') {
  return openActiveWorkoutStore(createAccountStore(storage, userId), saveSession);
}

async function openStartedStore() {
  const store = await openStore();
  await store.startWorkout(workout);
  return store;
}

it('resumes a workout stored by the first release with all its sets', async () => {
  await storage.setItem(STORAGE_KEY, JSON.stringify(version1Record));
  expect(listWorkoutSets((await openStore()).getWorkout())).toMatchObject([
    { reps: 8, loadKg: 10 },
    { reps: 7, loadKg: 10 },
  ]);
});

it('does not show a set that could not be written', async () => {
  const store = await openStartedStore();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Storage full'));
  await expect(store.updateWorkout(workout.id, logDip)).rejects.toThrow('Storage full');
  expect(countSets(store.getWorkout())).toBe(1);
});

it('refuses to start a second workout', async () => {
  const store = await openStartedStore();
  expect(await store.startWorkout(buildWorkout([]))).toBe(false);
});

it('ignores a change meant for an earlier workout', async () => {
  const store = await openStartedStore();
  await store.updateWorkout('earlier-workout', logDip);
  expect(store.getWorkout()).toBe(workout);
});

it('saves one session when Finish is pressed twice', async () => {
  const store = await openStartedStore();
  await Promise.all([store.finishWorkout(START_MS), store.finishWorkout(START_MS)]);
  expect(saveSession).toHaveBeenCalledTimes(1);
});

it('keeps the workout live when the session cannot be saved', async () => {
  const store = await openStartedStore();
  saveSession.mockRejectedValue(new Error('Storage full'));
  await expect(store.finishWorkout(START_MS)).rejects.toThrow('Storage full');
  expect((await openStore()).getWorkout()).toEqual(workout);
});

it('hides the workout from another account', async () => {
  await openStartedStore();
  expect((await openStore('other-athlete')).getWorkout()).toBeNull();
});

it('keeps an unreadable workout when a new one starts', async () => {
  await storage.setItem(STORAGE_KEY, '{truncated');
  await openStartedStore();
  expect([...storage.items.values()]).toContain('{truncated');
});
