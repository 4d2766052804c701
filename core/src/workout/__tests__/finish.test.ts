import { describe, expect, it } from 'vitest';
import {
  buildEntry,
  buildLoggedSets,
  buildWorkout,
  START_MS,
} from '../../../../test/support/liveWorkouts';
import { DAY_MS, HOUR_MS } from '../../duration';
import { findForgottenEndMs, toSession } from '../finish';

const workout = buildWorkout([buildEntry('dip', { sets: buildLoggedSets([8]) })]);

describe('findForgottenEndMs', () => {
  it('returns null one hour after the last set', () => {
    expect(findForgottenEndMs(workout, START_MS + HOUR_MS)).toBeNull();
  });

  it('returns the time of the last set after more than an hour', () => {
    expect(findForgottenEndMs(workout, START_MS + HOUR_MS + 1)).toBe(START_MS);
  });
});

describe('toSession', () => {
  it('refuses a workout with no sets', () => {
    expect(() => toSession(buildWorkout([buildEntry('dip')]), START_MS, START_MS)).toThrow(
      'session_has_no_sets',
    );
  });

  it.each([
    ['a clock set back', -HOUR_MS],
    ['a month', 30 * DAY_MS],
  ])('gives a valid session after %s', (_, offsetMs) => {
    expect(() => toSession(workout, START_MS + offsetMs, START_MS + offsetMs)).not.toThrow();
  });
});
