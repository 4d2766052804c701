import { MAX_HOLD_SEC } from '../api/sessions';
import { SECOND_MS } from '../duration';
import { advanceCircuit, listCircuitPhases } from './circuit';
import type { HoldTimer, LiveWorkout, WorkoutTimer } from './liveWorkout';
import { logSet } from './sets';

export const REST_STEP_SEC = 15;
export const HOLD_LEAD_IN_SEC = 5;

const COUNTDOWN_SECONDS = [3, 2, 1];

export function getRemainingSec(endsAtMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((endsAtMs - nowMs) / SECOND_MS));
}

export function getElapsedSec(startsAtMs: number, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - startsAtMs) / SECOND_MS));
}

/** Applies what the timer has done by `nowMs`: ends a rest, or logs a circuit's intervals. */
export function advanceTimer(workout: LiveWorkout, nowMs: number): LiveWorkout {
  const { timer } = workout;
  if (timer?.kind === 'circuit') return advanceCircuit(workout, timer, nowMs);
  if (timer?.kind === 'rest' && timer.endsAtMs <= nowMs) return { ...workout, timer: null };
  return workout;
}

/** Skips a rest, cancels a hold or ends a circuit. Intervals that have ended stay logged. */
export function cancelTimer(workout: LiveWorkout, nowMs: number): LiveWorkout {
  return { ...advanceTimer(workout, nowMs), timer: null };
}

export function adjustRest(workout: LiveWorkout, deltaSec: number, nowMs: number): LiveWorkout {
  const { timer } = workout;
  if (timer?.kind !== 'rest') return workout;
  return advanceTimer(
    { ...workout, timer: { ...timer, endsAtMs: timer.endsAtMs + deltaSec * SECOND_MS } },
    nowMs,
  );
}

export function startHold(
  workout: LiveWorkout,
  entryId: string,
  targetSec: number,
  nowMs: number,
): LiveWorkout {
  return {
    ...workout,
    timer: { kind: 'hold', entryId, targetSec, startsAtMs: nowMs + HOLD_LEAD_IN_SEC * SECOND_MS },
  };
}

export function getHeldSec(timer: HoldTimer, nowMs: number): number {
  return getElapsedSec(timer.startsAtMs, nowMs);
}

/** Logs the time held. Logs nothing during the lead-in, or for a stopwatch left past MAX_HOLD_SEC. */
export function stopHold(workout: LiveWorkout, setId: string, nowMs: number): LiveWorkout {
  const { timer } = workout;
  if (timer?.kind !== 'hold') return workout;
  const value = getHeldSec(timer, nowMs);
  if (value === 0 || value > MAX_HOLD_SEC) return cancelTimer(workout, nowMs);
  return logSet(workout, timer.entryId, { setId, nowMs, value });
}

export interface TimerCue {
  kind: 'countdown' | 'phaseEnd';
  atMs: number;
}

function listPhaseCues(endsAtMs: number): TimerCue[] {
  const countdownCues = COUNTDOWN_SECONDS.map((seconds): TimerCue => ({
    kind: 'countdown',
    atMs: endsAtMs - seconds * SECOND_MS,
  }));
  return [...countdownCues, { kind: 'phaseEnd', atMs: endsAtMs }];
}

/** Returns the sound and haptic cues of any timer, in order. */
export function listTimerCues(timer: WorkoutTimer): TimerCue[] {
  switch (timer.kind) {
    case 'rest':
      return listPhaseCues(timer.endsAtMs);
    case 'hold':
      return [
        ...listPhaseCues(timer.startsAtMs),
        { kind: 'phaseEnd', atMs: timer.startsAtMs + timer.targetSec * SECOND_MS },
      ];
    case 'circuit':
      return timer.pausedAtMs === null
        ? listCircuitPhases(timer).flatMap(phase => listPhaseCues(phase.endsAtMs))
        : [];
  }
}

/** Returns when a rest or a running circuit ends, and null for a timer without an end. */
export function getTimerEndMs(timer: WorkoutTimer | null): number | null {
  if (!timer || timer.kind === 'hold') return null;
  return listTimerCues(timer).at(-1)?.atMs ?? null;
}
