import { describe, expect, it } from 'vitest';
import { buildEntry, buildWorkout, START_MS } from '../../../../test/support/liveWorkouts';
import { DAY_MS } from '../../duration';
import { listWorkoutSets } from '../liveWorkout';
import { logSet } from '../sets';
import {
  adjustRest,
  advanceTimer,
  HOLD_LEAD_IN_SEC,
  listTimerCues,
  startHold,
  stopHold,
} from '../timers';

describe('rest timer', () => {
  const workout = logSet(buildWorkout([buildEntry('dip')]), 'dip', {
    setId: 'set',
    nowMs: START_MS,
  });

  it('ends at its end time', () => {
    expect(advanceTimer(workout, START_MS + 90_000).timer).toBeNull();
  });

  it('changes nothing before its end time', () => {
    expect(advanceTimer(workout, START_MS + 89_999)).toBe(workout);
  });

  it('ends when it is shortened past the present', () => {
    expect(adjustRest(workout, -15, START_MS + 80_000).timer).toBeNull();
  });

  it('counts down the last three seconds', () => {
    expect(listTimerCues(workout.timer).map(cue => cue.atMs - START_MS)).toEqual([
      87_000, 88_000, 89_000, 90_000,
    ]);
  });
});

describe('hold stopwatch', () => {
  const workout = startHold(
    buildWorkout([buildEntry('plank', { unit: 'seconds' })]),
    'plank',
    20,
    START_MS,
  );
  const holdStartMs = START_MS + HOLD_LEAD_IN_SEC * 1000;

  it('logs the whole seconds held after the lead-in', () => {
    expect(listWorkoutSets(stopHold(workout, 'set', holdStartMs + 12_700))).toMatchObject([
      { holdSec: 12 },
    ]);
  });

  it('logs nothing when stopped during the lead-in', () => {
    expect(listWorkoutSets(stopHold(workout, 'set', holdStartMs - 1))).toEqual([]);
  });

  it('logs nothing when left running for a day', () => {
    expect(listWorkoutSets(stopHold(workout, 'set', holdStartMs + DAY_MS))).toEqual([]);
  });
});
