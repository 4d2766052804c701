import { z } from 'zod';
import { sessionSchema, type Session } from '../api/sessions';
import { isPersonalBest, selectBestSets } from './bests';
import { compareSessions, getSessionMonth } from './calendar';
import { addExerciseSets, createExerciseDigest, exerciseDigestSchema } from './exerciseDigest';
import { groupBy } from './groupBy';
import { addToMonthSummary, EMPTY_MONTH_SUMMARY, monthSummarySchema } from './monthSummary';
import { computeTotals, getDurationSec } from './totals';

const RECENT_SESSION_COUNT = 8;
const PLAN_SESSION_COUNT = 14;

/** Everything that the app needs from the whole history, without reading the sessions. */
export const historyDigestSchema = z.object({
  months: z.record(z.string(), monthSummarySchema),
  exercises: z.record(z.string(), exerciseDigestSchema),
  imports: z.record(z.string(), z.object({ sessionCount: z.int(), importedAt: z.string() })),
  /** The last session of each recently trained plan day, newest first. */
  planSessions: z.array(sessionSchema),
  /** Newest first. */
  recentSessions: z.array(
    z.object({
      id: z.string(),
      startedAt: z.string(),
      totalReps: z.number(),
      durationSec: z.number(),
    }),
  ),
});
export type HistoryDigest = z.output<typeof historyDigestSchema>;

export const historyEntrySchema = z.object({
  session: sessionSchema,
  /** The indexes in `session.sets` that beat every earlier workout. */
  bestSetIndexes: z.array(z.int()),
});
export type HistoryEntry = z.output<typeof historyEntrySchema>;

export const EMPTY_DIGEST: HistoryDigest = {
  months: {},
  exercises: {},
  imports: {},
  planSessions: [],
  recentSessions: [],
};

function findBestSetIndexes(digest: HistoryDigest, session: Session): number[] {
  const bestSets = [...groupBy(session.sets, set => set.exerciseId).values()]
    .flatMap(selectBestSets)
    .filter(set => isPersonalBest(set, digest.exercises[set.exerciseId]?.bestSets ?? []));
  return bestSets.map(set => session.sets.indexOf(set));
}

function addToImports({ imports }: HistoryDigest, importId: string, updatedAt: string): void {
  const { sessionCount = 0, importedAt = updatedAt } = imports[importId] ?? {};
  imports[importId] = {
    sessionCount: sessionCount + 1,
    importedAt: updatedAt < importedAt ? updatedAt : importedAt,
  };
}

/** Mutates `digest`. */
function addSession(digest: HistoryDigest, session: Session): void {
  const { id, startedAt, sets, planId, planDayIndex, importId } = session;
  const month = getSessionMonth(session);
  digest.months[month] = addToMonthSummary(digest.months[month] ?? EMPTY_MONTH_SUMMARY, session);
  for (const [exerciseId, exerciseSets] of groupBy(sets, set => set.exerciseId)) {
    const exercise = digest.exercises[exerciseId] ?? createExerciseDigest(exerciseId);
    digest.exercises[exerciseId] = addExerciseSets(exercise, exerciseSets, startedAt);
  }
  const { totalReps } = computeTotals(sets);
  digest.recentSessions = [
    { id, startedAt, totalReps, durationSec: getDurationSec(session) },
    ...digest.recentSessions,
  ].slice(0, RECENT_SESSION_COUNT);
  if (planId) {
    const otherSessions = digest.planSessions.filter(
      other => other.planId !== planId || other.planDayIndex !== planDayIndex,
    );
    digest.planSessions = [session, ...otherSessions].slice(0, PLAN_SESSION_COUNT);
  }
  if (importId) addToImports(digest, importId, session.updatedAt);
}

/** True when each of `sessions` is newer than every session in `digest`. */
export function canAppendSessions(digest: HistoryDigest, sessions: Session[]): boolean {
  const [latest] = digest.recentSessions;
  return !latest || sessions.every(session => compareSessions(session, latest) > 0);
}

/** Folds `sessions` into a copy of `digest`. Requires `canAppendSessions`. Entries are oldest first. */
export function appendSessions(
  digest: HistoryDigest,
  sessions: Session[],
): { digest: HistoryDigest; entries: HistoryEntry[] } {
  const nextDigest = {
    ...digest,
    months: { ...digest.months },
    exercises: { ...digest.exercises },
    imports: { ...digest.imports },
  };
  const entries: HistoryEntry[] = [];
  for (const session of [...sessions].sort(compareSessions)) {
    entries.push({ session, bestSetIndexes: findBestSetIndexes(nextDigest, session) });
    addSession(nextDigest, session);
  }
  return { digest: nextDigest, entries };
}
