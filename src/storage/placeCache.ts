import { placeSummarySchema, type PlaceSummary } from '@traction/core/api/map';
import { z } from 'zod';
import { CACHE_KEY_PREFIX, type StorageFormat, type Store } from './store';

// About 500 KB, and under Android's limit of 2 MB per value even with the longest names.
export const MAX_CACHED_PLACE_COUNT = 1500;

const STORAGE_KEY = `${CACHE_KEY_PREFIX}places`;
const FORMAT: StorageFormat<PlaceSummary[]> = { version: 1, schema: z.array(placeSummarySchema) };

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
