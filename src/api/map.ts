import type { UseQueryResult } from '@tanstack/react-query';
import {
  geoRoutes,
  mapRoutes,
  MIN_SEARCH_LENGTH,
  type PlaceFilters,
  type PlaceSummary,
  type SearchResults,
} from '@traction/core/api/map';
import type { Page } from '@traction/core/api/page';
import type { RouteResponse } from '@traction/core/api/route';
import type { Coordinates } from '@traction/core/geo';
import { useDebouncedValue } from '../utils/useDebouncedValue';
import { useApiQuery } from './hooks';

const SEARCH_DEBOUNCE_MS = 200;

/** Rounds to about 10 m, so that GPS jitter does not change a query key. */
function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(4)), lon: Number(lon.toFixed(4)) };
}

export function isSearchable(text: string): boolean {
  return text.trim().length >= MIN_SEARCH_LENGTH;
}

export function useNearestPlaces(
  origin: Coordinates,
  filters: PlaceFilters = {},
): UseQueryResult<Page<PlaceSummary>> {
  return useApiQuery(mapRoutes.listNearest, { query: { ...roundCoordinates(origin), ...filters } });
}

export function usePlaceSearch(text: string, origin: Coordinates): UseQueryResult<SearchResults> {
  const debouncedText = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  return useApiQuery(
    mapRoutes.search,
    { query: { q: debouncedText, ...roundCoordinates(origin) } },
    { enabled: isSearchable(debouncedText), persistence: 'none', keepsPreviousData: true },
  );
}

/** Idle while `position` is null. */
export function useReverseGeocode(
  position: Coordinates | null,
): UseQueryResult<RouteResponse<typeof geoRoutes.reverseGeocode>> {
  return useApiQuery(
    geoRoutes.reverseGeocode,
    { query: roundCoordinates(position ?? { lat: 0, lon: 0 }) },
    { enabled: position !== null, persistence: 'none' },
  );
}
