import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { PlaceSummary } from '@traction/core/api/map';
import { useAccount } from '../context/AccountContext';
import {
  applyCacheUpdate,
  buildPlaceCacheQuery,
  type PlaceCacheUpdate,
} from '../storage/placeCache';

/** The places seen most recently, kept on the phone for offline use. Undefined until read. */
export function useCachedPlaces(): PlaceSummary[] | undefined {
  return useQuery(buildPlaceCacheQuery(useAccount().store)).data;
}

export function useCachedPlace(placeId: string): PlaceSummary | undefined {
  return useCachedPlaces()?.find(place => place.id === placeId);
}

export function useUpdatePlaceCache(): (update: PlaceCacheUpdate) => Promise<void> {
  const { store } = useAccount();
  const queryClient = useQueryClient();
  return async update => {
    const cacheQuery = buildPlaceCacheQuery(store);
    const previousCount = (await queryClient.ensureQueryData(cacheQuery)).length;
    const places = applyCacheUpdate(queryClient.getQueryData(cacheQuery.queryKey) ?? [], update);
    if (update.places.length === 0 && places.length === previousCount) return;
    queryClient.setQueryData(cacheQuery.queryKey, places);
  };
}
