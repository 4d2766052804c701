import { sessionSchema, type Session } from '@traction/core/api/sessions';
import { getSessionMonth } from '@traction/core/history/calendar';
import {
  appendSessions,
  EMPTY_DIGEST,
  type HistoryDigest,
  type HistoryEntry,
} from '@traction/core/history/digest';
import { groupBy } from '@traction/core/history/groupBy';
import type { HistoryUpdate, MonthEntries } from './manifest';

/** The history in memory: the digest of all of it, and the months read so far. */
export interface HistorySnapshot {
  digest: HistoryDigest;
  loadedMonths: MonthEntries;
  entriesById: Map<string, HistoryEntry>;
}

export function createSnapshot(digest: HistoryDigest, loadedMonths: MonthEntries): HistorySnapshot {
  const entries = Object.values(loadedMonths).flat();
  return {
    digest,
    loadedMonths,
    entriesById: new Map(entries.map(entry => [entry.session.id, entry])),
  };
}

export function listLoadedSessions({ entriesById }: HistorySnapshot): Session[] {
  return [...entriesById.values()].map(entry => entry.session);
}

/** Parsing puts the keys in the schema's order. */
function serializeSession(session: Session): string {
  return JSON.stringify(sessionSchema.parse(session));
}

/** As on the server: `session` replaces the loaded version unless it is older or identical. */
export function isNewVersion({ entriesById }: HistorySnapshot, session: Session): boolean {
  const loaded = entriesById.get(session.id)?.session;
  if (!loaded) return true;
  const isOlder = Date.parse(session.updatedAt) < Date.parse(loaded.updatedAt);
  return !isOlder && serializeSession(session) !== serializeSession(loaded);
}

function groupByMonth(entries: HistoryEntry[]): Map<string, HistoryEntry[]> {
  return groupBy(entries, entry => getSessionMonth(entry.session));
}

function areEntriesEqual(entries: HistoryEntry[], otherEntries: HistoryEntry[]): boolean {
  return (
    entries.length === otherEntries.length &&
    entries.every(({ session, bestSetIndexes }, index) => {
      const other = otherEntries[index];
      return session === other?.session && bestSetIndexes.join() === other.bestSetIndexes.join();
    })
  );
}

/** Adds `sessions`, which are newer than the whole history. Their months must be loaded. */
export function planAppend(snapshot: HistorySnapshot, sessions: Session[]): HistoryUpdate {
  const { digest, entries } = appendSessions(snapshot.digest, sessions);
  const changedMonths: MonthEntries = {};
  for (const [month, addedEntries] of groupByMonth(entries)) {
    changedMonths[month] = [...(snapshot.loadedMonths[month] ?? []), ...addedEntries];
  }
  return { digest, changedMonths };
}

/** Replaces the history with `sessions`. Every month must be loaded. */
export function planRebuild({ loadedMonths }: HistorySnapshot, sessions: Session[]): HistoryUpdate {
  const { digest, entries } = appendSessions(EMPTY_DIGEST, sessions);
  const entriesByMonth = groupByMonth(entries);
  const changedMonths: MonthEntries = {};
  for (const month of new Set([...Object.keys(loadedMonths), ...entriesByMonth.keys()])) {
    const monthEntries = entriesByMonth.get(month) ?? [];
    if (!areEntriesEqual(monthEntries, loadedMonths[month] ?? [])) {
      changedMonths[month] = monthEntries;
    }
  }
  return { digest, changedMonths };
}
