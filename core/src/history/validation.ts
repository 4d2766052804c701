import {
  MAX_HOLD_SEC,
  MAX_LOAD_KG,
  MAX_REPS,
  MAX_REST_SEC,
  MAX_SESSION_DAYS,
  MAX_SETS_PER_SESSION,
  MIN_LOAD_KG,
  sessionRefusals,
  type Session,
  type SessionInput,
  type WorkoutSet,
} from '../api/sessions';
import { DAY_MS } from '../duration';
import { RefusalError, type Refusal } from '../refusal';

function isIntegerBetween(value: number | undefined, min: number, max: number): boolean {
  return value !== undefined && Number.isInteger(value) && value >= min && value <= max;
}

export function findSetRefusal(set: Omit<WorkoutSet, 'exerciseId'>): Refusal | null {
  const { reps, holdSec, loadKg = 0, restSec } = set;
  const isValueValid =
    holdSec === undefined
      ? isIntegerBetween(reps, 1, MAX_REPS)
      : reps === undefined && isIntegerBetween(holdSec, 1, MAX_HOLD_SEC);
  if (!isValueValid) return sessionRefusals.invalidSetValue;
  if (!(loadKg >= MIN_LOAD_KG && loadKg <= MAX_LOAD_KG)) return sessionRefusals.invalidLoad;
  if (!isIntegerBetween(restSec, 0, MAX_REST_SEC)) return sessionRefusals.invalidRest;
  return null;
}

export function isSessionDurationValid(durationMs: number): boolean {
  return durationMs >= 0 && durationMs <= MAX_SESSION_DAYS * DAY_MS;
}

export function findSessionRefusal({ sets, startedAt, endedAt }: Session): Refusal | null {
  if (sets.length === 0) return sessionRefusals.noSets;
  if (sets.length > MAX_SETS_PER_SESSION) return sessionRefusals.tooManySets;
  if (!isSessionDurationValid(Date.parse(endedAt) - Date.parse(startedAt))) {
    return sessionRefusals.invalidDuration;
  }
  return sets.map(findSetRefusal).find(refusal => refusal !== null) ?? null;
}

/** Fills in the defaults of a request body. Throws a RefusalError when it breaks a limit. */
export function parseSessionInput(id: string, input: SessionInput): Session {
  if (input.state !== 'finished') throw new RefusalError(sessionRefusals.notFinished);
  const endedAt = input.endedAt ?? input.startedAt;
  const session: Session = {
    id,
    planId: input.planId ?? undefined,
    planDayIndex: input.planDayIndex ?? undefined,
    placeId: input.placeId ?? undefined,
    importId: input.importId ?? undefined,
    title: input.title || undefined,
    startedAt: input.startedAt,
    endedAt,
    utcOffsetMin: input.utcOffsetMin ?? 0,
    state: input.state,
    updatedAt: input.updatedAt ?? endedAt,
    sets: input.sets.map(set => ({
      exerciseId: set.exerciseId,
      // Clients may send 0 for the measure that a set does not use.
      reps: set.reps || undefined,
      holdSec: set.holdSec || undefined,
      loadKg: set.loadKg ?? undefined,
      restSec: set.restSec ?? 0,
    })),
  };
  const refusal = findSessionRefusal(session);
  if (refusal) throw new RefusalError(refusal);
  return session;
}
