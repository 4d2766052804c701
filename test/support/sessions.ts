import { randomUUID } from 'node:crypto';
import type { Session, WorkoutSet } from '@traction/core/api/sessions';
import { DAY_MS, MINUTE_MS } from '@traction/core/duration';

export function buildSet(overrides: Partial<WorkoutSet> = {}): WorkoutSet {
  const defaultValue = 'holdSec' in overrides ? {} : { reps: 8 };
  return { exerciseId: 'pull-up', restSec: 90, ...defaultValue, ...overrides };
}

export function buildSets(exerciseId: string, repCounts: number[], loadKg?: number): WorkoutSet[] {
  return repCounts.map(reps => buildSet({ exerciseId, reps, loadKg }));
}

/** A finished workout of 45 minutes. `startedAt` may have any UTC offset. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  const startMs = Date.parse(overrides.startedAt ?? '2026-03-02T17:00:00Z');
  const endedAt = new Date(startMs + 45 * MINUTE_MS).toISOString();
  return {
    id: randomUUID(),
    endedAt,
    utcOffsetMin: 60,
    state: 'finished',
    updatedAt: endedAt,
    sets: [buildSet()],
    ...overrides,
    startedAt: new Date(startMs).toISOString(),
  };
}

/** A later version of `session`. */
export function editSession(session: Session, changes: Partial<Session>): Session {
  const updatedAt = new Date(Date.parse(session.updatedAt) + MINUTE_MS).toISOString();
  return { ...session, ...changes, updatedAt };
}

export function getTimeDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}
