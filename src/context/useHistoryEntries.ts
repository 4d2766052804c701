import type { HistoryEntry } from '@traction/core/history/digest';
import { useEffect, useMemo } from 'react';
import { useHistorySnapshot, useHistoryStorage } from './HistoryContext';
import { useToast } from './ToastContext';

const NO_ENTRIES: HistoryEntry[] = [];

/** Reads `months` from storage. Returns true once all that have sessions are in the snapshot. */
function useLoadedMonths(months: string[]): boolean {
  const { store } = useHistoryStorage();
  const { digest, loadedMonths } = useHistorySnapshot();
  const { showError } = useToast();
  const isLoaded = months.every(month => loadedMonths[month] || !digest.months[month]);
  useEffect(() => {
    if (!isLoaded) store.loadMonths(months).catch(showError);
  }, [store, months, isLoaded, showError]);
  return isLoaded;
}

/** Returns the workouts of `month` (`YYYY-MM`), oldest first, or undefined while they load. */
export function useMonthEntries(month: string): HistoryEntry[] | undefined {
  const { loadedMonths } = useHistorySnapshot();
  const isLoaded = useLoadedMonths(useMemo(() => [month], [month]));
  return isLoaded ? (loadedMonths[month] ?? NO_ENTRIES) : undefined;
}

/** Returns every workout, or undefined while they load. */
export function useAllEntries(): HistoryEntry[] | undefined {
  const { digest, entriesById } = useHistorySnapshot();
  const isLoaded = useLoadedMonths(useMemo(() => Object.keys(digest.months), [digest]));
  return useMemo(() => (isLoaded ? [...entriesById.values()] : undefined), [isLoaded, entriesById]);
}

/** Returns one workout, undefined while it loads, or null when the history does not have it. */
export function useSessionEntry(sessionId: string): HistoryEntry | null | undefined {
  const { digest, entriesById } = useHistorySnapshot();
  const entry = entriesById.get(sessionId);
  const months = useMemo(() => (entry ? [] : Object.keys(digest.months)), [entry, digest]);
  return useLoadedMonths(months) ? (entry ?? null) : undefined;
}
