import { MAX_SETS_PER_SESSION } from '../api/sessions';
import type { PlanItem } from '../api/training';
import { SECOND_MS } from '../duration';
import {
  countSets,
  updateEntry,
  type CircuitTimer,
  type LiveWorkout,
  type WorkoutEntry,
} from './liveWorkout';

export const CIRCUIT_LEAD_IN_SEC = 10;
export const MAX_CIRCUIT_ROUND_COUNT = 30;
export const MAX_CIRCUIT_EXERCISE_COUNT = 12;
export const MAX_CIRCUIT_PHASE_SEC = 600;

export type CircuitTiming = Pick<CircuitTimer, 'roundCount' | 'workSec' | 'restSec'>;

/** EMOM: each interval is one minute, and the athlete rests for what is left of it. */
export const EMOM_TIMING = { workSec: 60, restSec: 0 };

export interface CircuitPhase {
  kind: 'leadIn' | 'work' | 'rest';
  /** The entry being worked, or the one that comes next. */
  entryId: string;
  roundIndex: number;
  startsAtMs: number;
  endsAtMs: number;
}

export function getCircuitDurationSec(
  { roundCount, workSec, restSec }: CircuitTiming,
  exerciseCount: number,
): number {
  return Math.max(0, roundCount * exerciseCount * (workSec + restSec) - restSec);
}

/** Gives `item` one set per round, and shortens a hold that would outlast the interval. */
export function fitItemToInterval(
  item: PlanItem,
  { roundCount, workSec, restSec }: CircuitTiming,
): PlanItem {
  const holdSec = item.holdSec === undefined ? undefined : Math.min(item.holdSec, workSec);
  return { ...item, sets: roundCount, holdSec, restSec };
}

/** Returns the whole schedule in order. No rest follows the last interval. */
export function listCircuitPhases(timer: CircuitTimer): CircuitPhase[] {
  const phases: CircuitPhase[] = [];
  function appendPhase(
    kind: CircuitPhase['kind'],
    durationSec: number,
    entryId: string,
    roundIndex: number,
  ): void {
    const startsAtMs =
      phases.at(-1)?.endsAtMs ?? timer.startsAtMs - CIRCUIT_LEAD_IN_SEC * SECOND_MS;
    phases.push({
      kind,
      entryId,
      roundIndex,
      startsAtMs,
      endsAtMs: startsAtMs + durationSec * SECOND_MS,
    });
  }

  for (let roundIndex = 0; roundIndex < timer.roundCount; roundIndex++) {
    for (const entryId of timer.entryIds) {
      if (phases.length === 0) appendPhase('leadIn', CIRCUIT_LEAD_IN_SEC, entryId, roundIndex);
      else if (timer.restSec > 0) appendPhase('rest', timer.restSec, entryId, roundIndex);
      appendPhase('work', timer.workSec, entryId, roundIndex);
    }
  }
  return phases;
}

/** Returns undefined once the circuit has ended. */
export function findCircuitPhase(timer: CircuitTimer, nowMs: number): CircuitPhase | undefined {
  return listCircuitPhases(timer).find(phase => phase.endsAtMs > (timer.pausedAtMs ?? nowMs));
}

function listUnloggedIntervals(timer: CircuitTimer): CircuitPhase[] {
  return listCircuitPhases(timer)
    .filter(phase => phase.kind === 'work')
    .slice(timer.loggedIntervalCount);
}

/** Appends `entries` and starts a circuit through them. */
export function startCircuit(
  workout: LiveWorkout,
  entries: WorkoutEntry[],
  timing: CircuitTiming,
  nowMs: number,
): LiveWorkout {
  const timer: CircuitTimer = {
    ...timing,
    kind: 'circuit',
    entryIds: entries.map(entry => entry.id),
    startsAtMs: nowMs + CIRCUIT_LEAD_IN_SEC * SECOND_MS,
    pausedAtMs: null,
    loggedIntervalCount: 0,
  };
  return {
    ...workout,
    entries: [...workout.entries, ...entries],
    openEntryId: entries[0]?.id ?? null,
    timer,
  };
}

export function toggleCircuitPause(workout: LiveWorkout, nowMs: number): LiveWorkout {
  const { timer } = workout;
  if (timer?.kind !== 'circuit') return workout;
  if (timer.pausedAtMs === null) return { ...workout, timer: { ...timer, pausedAtMs: nowMs } };
  const startsAtMs = timer.startsAtMs + nowMs - timer.pausedAtMs;
  return { ...workout, timer: { ...timer, startsAtMs, pausedAtMs: null } };
}

/** A set logged manually during its own interval stands for that interval, so it is not logged twice. */
export function countManualSet(timer: CircuitTimer, entryId: string, nowMs: number): CircuitTimer {
  const [interval] = listUnloggedIntervals(timer);
  const isCurrent =
    interval?.entryId === entryId && interval.startsAtMs <= (timer.pausedAtMs ?? nowMs);
  return isCurrent ? { ...timer, loggedIntervalCount: timer.loggedIntervalCount + 1 } : timer;
}

function logInterval(
  workout: LiveWorkout,
  { entryId, roundIndex, endsAtMs }: CircuitPhase,
): LiveWorkout {
  if (countSets(workout) >= MAX_SETS_PER_SESSION) return workout;
  return updateEntry(workout, entryId, entry => ({
    sets: [...entry.sets, { ...entry.draft, id: `${entryId}:${roundIndex}`, loggedAtMs: endsAtMs }],
  }));
}

/** Logs a set for every interval that has ended by `nowMs`, and opens the current exercise. */
export function advanceCircuit(
  workout: LiveWorkout,
  timer: CircuitTimer,
  nowMs: number,
): LiveWorkout {
  const endedIntervals = listUnloggedIntervals(timer).filter(
    ({ endsAtMs }) => endsAtMs <= (timer.pausedAtMs ?? nowMs),
  );
  const updatedWorkout = endedIntervals.reduce(logInterval, workout);
  const phase = findCircuitPhase(timer, nowMs);
  if (!phase) return { ...updatedWorkout, openEntryId: null, timer: null };

  const loggedIntervalCount = timer.loggedIntervalCount + endedIntervals.length;
  return {
    ...updatedWorkout,
    openEntryId: phase.entryId,
    timer: endedIntervals.length > 0 ? { ...timer, loggedIntervalCount } : timer,
  };
}
