import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { PlaceSummary } from '@traction/core/api/map';
import { z } from 'zod';
import { writeAfterQueryUpdates } from './queryCache';
import { CACHE_KEY_PREFIX, type StorageFormat, type Store } from './store';

// About 500 KB, and under Android's limit of 2 MB per value even with the longest names.
export const MAX_CACHED_PLACE_COUNT = 1500;

const PLACE_CACHE_QUERY_NAME = 'cachedPlaces';

// Every pan updates the cache, and a write serializes all of it.
const WRITE_DELAY_MS = 2000;
const STORAGE_KEY = `${CACHE_KEY_PREFIX}places`;
// Only this module writes the value, and checking each of its 25,000 fields would delay the map.
const FORMAT: StorageFormat<PlaceSummary[]> = {
  version: 1,
  schema: z.custom<PlaceSummary[]>(Array.isArray),
};

export interface PlaceCacheUpdate {
  places: PlaceSummary[];
  /** True for a place that the response would have listed if it were still on the map. */
  isCovered?(place: PlaceSummary): boolean;
}

/** Puts the fresh places first, and evicts the places that are gone or were seen least recently. */
export function applyCacheUpdate(
  cachedPlaces: PlaceSummary[],
  { places, isCovered }: PlaceCacheUpdate,
): PlaceSummary[] {
  const freshIds = new Set(places.map(place => place.id));
  const otherPlaces = cachedPlaces.filter(place => !freshIds.has(place.id) && !isCovered?.(place));
  return [...places, ...otherPlaces].slice(0, MAX_CACHED_PLACE_COUNT);
}

export async function readCachedPlaces(store: Store): Promise<PlaceSummary[]> {
  return (await store.read(STORAGE_KEY, FORMAT).catch(() => null)) ?? [];
}

export function writeCachedPlaces(store: Store, places: PlaceSummary[]): Promise<void> {
  // A failed write only means that the places are fetched again.
  return store.write(STORAGE_KEY, FORMAT, places).catch(() => undefined);
}

/** The query that holds the cache in memory. */
export function buildPlaceCacheQuery(store: Store) {
  return queryOptions({
    queryKey: [PLACE_CACHE_QUERY_NAME],
    queryFn: () => readCachedPlaces(store),
    staleTime: 'static',
    structuralSharing: false,
    meta: { persistence: 'none' },
  });
}

/** Writes the place cache shortly after each change. Returns the function that stops it. */
export function persistPlaceCache(store: Store, queryClient: QueryClient): () => void {
  return writeAfterQueryUpdates(
    queryClient,
    // The first update is the read from storage.
    ({ queryKey, state }) => queryKey[0] === PLACE_CACHE_QUERY_NAME && state.dataUpdateCount > 1,
    WRITE_DELAY_MS,
    () => writeCachedPlaces(store, queryClient.getQueryData([PLACE_CACHE_QUERY_NAME]) ?? []),
  );
}
