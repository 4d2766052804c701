import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { PlaceSummary } from '@traction/core/api/map';
import { useAccount } from '../context/AccountContext';
import {
  applyCacheUpdate,
  PLACE_CACHE_QUERY_NAME,
  readCachedPlaces,
  type PlaceCacheUpdate,
} from '../storage/placeCache';
import type { Store } from '../storage/store';

function buildCacheQuery(store: Store) {
  return queryOptions({
    queryKey: [PLACE_CACHE_QUERY_NAME],
    queryFn: () => readCachedPlaces(store),
    staleTime: 'static',
    structuralSharing: false,
    meta: { persistence: 'none' },
  });
}

/** The places seen most recently, kept on the phone for offline use. Undefined until read. */
export function useCachedPlaces(): PlaceSummary[] | undefined {
  return useQuery(buildCacheQuery(useAccount().store)).data;
}

export function useCachedPlace(placeId: string): PlaceSummary | undefined {
  return useCachedPlaces()?.find(place => place.id === placeId);
}

export function useUpdatePlaceCache(): (update: PlaceCacheUpdate) => Promise<void> {
  const { store } = useAccount();
  const queryClient = useQueryClient();
  return async update => {
    const cacheQuery = buildCacheQuery(store);
    const previousCount = (await queryClient.ensureQueryData(cacheQuery)).length;
    const places = applyCacheUpdate(queryClient.getQueryData(cacheQuery.queryKey) ?? [], update);
    if (update.places.length === 0 && places.length === previousCount) return;
    queryClient.setQueryData(cacheQuery.queryKey, places);
  };
}
