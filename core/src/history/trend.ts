import type { Session, TrendPoint } from '../api/sessions';
import { DAY_MS } from '../duration';
import { compareSessions, getSessionDay } from './calendar';
import type { HistoryEntry } from './digest';
import { getSetValue } from './totals';

export interface TrendEntry extends TrendPoint {
  hasBest: boolean;
}

/** `session` must have a set of `exerciseId`. */
export function toTrendPoint(session: Session, exerciseId: string): TrendPoint {
  const sets = session.sets.filter(set => set.exerciseId === exerciseId);
  const values = sets.map(getSetValue);
  return {
    sessionId: session.id,
    startedAt: session.startedAt,
    utcOffsetMin: session.utcOffsetMin,
    bestValue: Math.max(...values),
    totalValue: values.reduce((total, value) => total + value, 0),
    maxLoadKg: Math.max(...sets.map(set => set.loadKg ?? 0)),
    sets,
  };
}

/** Returns one entry per workout that has `exerciseId`, oldest first. */
export function buildExerciseTrend(entries: HistoryEntry[], exerciseId: string): TrendEntry[] {
  return entries
    .filter(({ session }) => session.sets.some(set => set.exerciseId === exerciseId))
    .sort((a, b) => compareSessions(a.session, b.session))
    .map(({ session, bestSetIndexes }) => ({
      ...toTrendPoint(session, exerciseId),
      hasBest: bestSetIndexes.some(index => session.sets[index]?.exerciseId === exerciseId),
    }));
}

/** Returns the entries of the `dayCount` days that end with `today`. */
export function selectRecentEntries(
  trend: TrendEntry[],
  dayCount: number,
  today: string,
): TrendEntry[] {
  const cutoffMs = Date.parse(today) - dayCount * DAY_MS;
  return trend.filter(entry => Date.parse(getSessionDay(entry)) > cutoffMs);
}
