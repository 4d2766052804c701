import { MAX_SESSION_DAYS, type Session } from '../api/sessions';
import { DAY_MS } from '../duration';
import { findSessionRefusal } from '../history/validation';
import { RefusalError } from '../refusal';
import { listWorkoutSets, type LiveWorkout } from './liveWorkout';
import { INACTIVITY_TIMEOUT_MS } from './sets';
import { clampNumber } from './setValues';

/** Returns the time of the last set when it is more than an hour before `nowMs`, else null. */
export function findForgottenEndMs(workout: LiveWorkout, nowMs: number): number | null {
  const setTimes = workout.entries.flatMap(entry => entry.sets.map(set => set.loggedAtMs));
  if (setTimes.length === 0) return null;
  const lastSetMs = Math.max(...setTimes);
  return nowMs - lastSetMs > INACTIVITY_TIMEOUT_MS ? lastSetMs : null;
}

export function countRemainingSets(workout: LiveWorkout): number {
  return workout.entries.reduce(
    (setCount, { target, sets }) => setCount + Math.max(0, (target?.sets ?? 0) - sets.length),
    0,
  );
}

/** Throws a RefusalError when the workout has no sets. */
export function toSession(workout: LiveWorkout, endedAtMs: number, nowMs: number): Session {
  const { id, planId, planDayIndex, placeId, startedAtMs, utcOffsetMin } = workout;
  // A clock change or a long-forgotten workout must not make the session invalid.
  const validEndMs = clampNumber(endedAtMs, startedAtMs, startedAtMs + MAX_SESSION_DAYS * DAY_MS);
  const session: Session = {
    id,
    planId,
    planDayIndex,
    placeId,
    utcOffsetMin,
    title: workout.title?.trim() || undefined,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(validEndMs).toISOString(),
    updatedAt: new Date(nowMs).toISOString(),
    state: 'finished',
    sets: listWorkoutSets(workout),
  };
  const refusal = findSessionRefusal(session);
  if (refusal) throw new RefusalError(refusal);
  return session;
}
