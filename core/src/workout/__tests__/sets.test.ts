import { describe, expect, it } from 'vitest';
import {
  buildEntry,
  buildLoggedSets,
  buildTarget,
  buildWorkout,
  START_MS,
} from '../../../../test/support/liveWorkouts';
import { buildSets } from '../../../../test/support/sessions';
import { MAX_SETS_PER_SESSION } from '../../api/sessions';
import { DAY_MS } from '../../duration';
import { editSet, insertSet, listBestSetIds, logSet } from '../sets';

function logSets(workout, entryIds) {
  return entryIds.reduce(
    (current, entryId, index) =>
      logSet(current, entryId, { setId: `set-${index}`, nowMs: START_MS }),
    workout,
  );
}

describe('logSet', () => {
  const guidedWorkout = buildWorkout([
    buildEntry('dip', { target: buildTarget(2) }),
    buildEntry('row', { target: buildTarget(1) }),
  ]);
  const superset = buildWorkout([buildEntry('dip', { isLinkedToNext: true }), buildEntry('row')]);

  it('starts the rest', () => {
    expect(logSets(guidedWorkout, ['dip']).timer).toMatchObject({
      kind: 'rest',
      endsAtMs: START_MS + 90_000,
    });
  });

  it('stays on an exercise that has sets left', () => {
    expect(logSets(guidedWorkout, ['dip']).openEntryId).toBe('dip');
  });

  it('opens the next exercise after the last planned set', () => {
    expect(logSets(guidedWorkout, ['dip', 'dip']).openEntryId).toBe('row');
  });

  it('returns to a skipped exercise', () => {
    expect(logSets(guidedWorkout, ['row']).openEntryId).toBe('dip');
  });

  it('stays on an exercise after an extra set', () => {
    expect(logSets(guidedWorkout, ['dip', 'dip', 'dip']).openEntryId).toBe('dip');
  });

  it('starts no rest after the last set of the workout', () => {
    expect(logSets(guidedWorkout, ['dip', 'dip', 'row']).timer).toBeNull();
  });

  it('moves through a superset without rest', () => {
    expect(logSets(superset, ['dip'])).toMatchObject({ openEntryId: 'row', timer: null });
  });

  it('rests between the rounds of a superset', () => {
    expect(logSets(superset, ['dip', 'row'])).toMatchObject({
      openEntryId: 'dip',
      timer: { kind: 'rest' },
    });
  });

  it('refuses an absurd rep count', () => {
    expect(() => logSet(superset, 'dip', { setId: 'set', nowMs: START_MS, value: 99_999 })).toThrow(
      'invalid_set_value',
    );
  });

  it('refuses a set beyond the limit of a session', () => {
    const sets = buildLoggedSets(Array(MAX_SETS_PER_SESSION).fill(8));
    expect(() => logSets(buildWorkout([buildEntry('dip', { sets })]), ['dip'])).toThrow(
      'session_has_too_many_sets',
    );
  });

  it('moves the start of a workout that was left unused to its first set', () => {
    const nowMs = START_MS + DAY_MS;
    expect(logSet(superset, 'dip', { setId: 'set', nowMs }).startedAtMs).toBe(nowMs);
  });
});

describe('editSet', () => {
  const sets = buildLoggedSets([8, 7, 6]);
  const [entry] = editSet(buildWorkout([buildEntry('dip', { sets })]), 'dip', sets[2].id, {
    value: 6,
    loadKg: 10,
    restSec: 90,
  }).entries;

  it('leaves all reps unchanged when the load of the third set changes', () => {
    expect(entry.sets.map(set => [set.value, set.loadKg])).toEqual([
      [8, 0],
      [7, 0],
      [6, 10],
    ]);
  });

  it('carries a corrected load of the latest set into the next one', () => {
    expect(entry.draft.loadKg).toBe(10);
  });
});

describe('insertSet', () => {
  it('does not duplicate a set that is restored twice', () => {
    const sets = buildLoggedSets([8, 7]);
    expect(
      insertSet(buildWorkout([buildEntry('dip', { sets })]), 'dip', sets[0], 0).entries[0].sets,
    ).toEqual(sets);
  });
});

describe('listBestSetIds', () => {
  it('flags only the top set when several beat the history', () => {
    const sets = buildLoggedSets([9, 10, 10]);
    expect(listBestSetIds(buildEntry('dip', { sets }), buildSets('dip', [8]))).toEqual([
      sets[1].id,
    ]);
  });

  it('flags dips assisted by 10 kg after dips assisted by 20 kg', () => {
    const sets = buildLoggedSets([8], { loadKg: -10 });
    expect(listBestSetIds(buildEntry('dip', { sets }), buildSets('dip', [8], -20))).toEqual([
      sets[0].id,
    ]);
  });
});
