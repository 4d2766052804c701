import { describe, expect, it } from 'vitest';
import {
  buildEntry,
  buildLoggedSets,
  buildTarget,
  buildWorkout,
  START_MS,
} from '../../../../test/support/liveWorkouts';
import { addOrOpenEntry, moveEntry, removeEntry, swapEntry } from '../entries';
import { listWorkoutSets } from '../liveWorkout';
import { groupSupersets, listSupersetLabels } from '../supersets';
import { startHold } from '../timers';

const workout = buildWorkout([
  buildEntry('dip', { isLinkedToNext: true }),
  buildEntry('row'),
  buildEntry('squat'),
]);

function listGroups({ entries }) {
  return groupSupersets(entries).map(group => group.map(entry => entry.id));
}

describe('moveEntry', () => {
  it('reorders inside a superset', () => {
    expect(listGroups(moveEntry(workout, 'dip', 1))).toEqual([['row', 'dip'], ['squat']]);
  });

  it('moves past a whole superset', () => {
    expect(listGroups(moveEntry(workout, 'squat', -1))).toEqual([['squat'], ['dip', 'row']]);
  });

  it('does nothing at the top of the list', () => {
    expect(moveEntry(workout, 'dip', -1)).toEqual(workout);
  });
});

describe('removeEntry', () => {
  it('does not pull the next exercise into the superset', () => {
    expect(listGroups(removeEntry(workout, 'row'))).toEqual([['dip'], ['squat']]);
  });

  it('cancels a timer that depends on the entry', () => {
    expect(removeEntry(startHold(workout, 'row', 10, START_MS), 'row').timer).toBeNull();
  });
});

describe('swapEntry', () => {
  const startedWorkout = buildWorkout([
    buildEntry('dip', { target: buildTarget(3), sets: buildLoggedSets([8]) }),
  ]);
  const swappedWorkout = swapEntry(
    startedWorkout,
    'dip',
    buildEntry('push-up', { target: buildTarget(3) }),
  );

  it('keeps logged sets under their own exercise', () => {
    expect(listWorkoutSets(swappedWorkout)).toEqual(listWorkoutSets(startedWorkout));
  });

  it('gives the remaining sets to the replacement', () => {
    expect(swappedWorkout.entries[1]).toMatchObject({ exerciseId: 'push-up', target: { sets: 2 } });
  });
});

describe('addOrOpenEntry', () => {
  it('opens an exercise that the workout already has', () => {
    expect(addOrOpenEntry(workout, buildEntry('squat', { id: 'new' }))).toEqual({
      ...workout,
      openEntryId: 'squat',
    });
  });
});

describe('listSupersetLabels', () => {
  it('labels only linked items', () => {
    expect(listSupersetLabels(workout.entries)).toEqual(['A1', 'A2', null]);
  });
});
