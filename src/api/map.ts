import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  geoRoutes,
  mapRoutes,
  MIN_SEARCH_LENGTH,
  type MapContent,
  type PlaceFilters,
  type PlaceSummary,
  type SearchResults,
} from '@traction/core/api/map';
import type { Route, RouteInput, RouteResponse } from '@traction/core/api/route';
import { MINUTE_MS } from '@traction/core/duration';
import type { Coordinates } from '@traction/core/geo';
import { expandBounds, isWithinBounds } from '@traction/core/mapGeometry';
import { matchesFilters, selectByName, selectNearest } from '@traction/core/placeFilters';
import { useMemo } from 'react';
import type { MapViewport } from '../services/mapView';
import type { PlaceCacheUpdate } from '../storage/placeCache';
import { useDebouncedValue } from '../utils/useDebouncedValue';
import { useAuth } from '../context/AuthContext';
import { useCachedPlaces, useUpdatePlaceCache } from './cachedPlaces';
import { buildQueryKey, useApiQuery } from './hooks';
import { useEnabledWhileFocused } from './useEnabledWhileFocused';

const SEARCH_DEBOUNCE_MS = 200;
// Loads a margin around the view, so that pins are already there when a pan starts.
const VIEWPORT_MARGIN_RATIO = 0.15;
const NO_FILTERS: PlaceFilters = {};
const EMPTY_BOUNDS = { west: 0, south: 0, east: 0, north: 0 };

/** `data` comes from the server or, while it has not answered, from what the phone already has. */
export interface PlacesResult<Data> {
  data: Data;
  /** True when `data` is the server's answer to the current input. */
  isCurrent: boolean;
  error: Error | null;
  refetch(): unknown;
}

/** Rounds to about 10 m, so that GPS jitter does not change a query key. */
function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(4)), lon: Number(lon.toFixed(4)) };
}

/** A query that feeds the place cache. A new input aborts its request and keeps its data on show. */
function usePlacesQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  toCacheUpdate: (response: RouteResponse<R>) => PlaceCacheUpdate,
  enabled = true,
): PlacesResult<RouteResponse<R> | undefined> {
  const { api } = useAuth();
  const updatePlaceCache = useUpdatePlaceCache();
  const { data, error, refetch, isPlaceholderData } = useQuery<RouteResponse<R>>({
    enabled: useEnabledWhileFocused(enabled),
    queryKey: buildQueryKey(route, input),
    async queryFn({ signal }) {
      const response = await api.call(route, input, signal);
      void updatePlaceCache(toCacheUpdate(response));
      return response;
    },
    placeholderData: keepPreviousData,
    gcTime: MINUTE_MS,
    meta: { persistence: 'none' },
  });
  return { data, error, refetch, isCurrent: data !== undefined && !isPlaceholderData };
}

export function useMapContent(
  viewport: MapViewport | null,
  filters: PlaceFilters,
): PlacesResult<MapContent> {
  const cachedPlaces = useCachedPlaces();
  const bounds = expandBounds(viewport?.bounds ?? EMPTY_BOUNDS, VIEWPORT_MARGIN_RATIO);
  const bbox = [bounds.west, bounds.south, bounds.east, bounds.north].map(side => side.toFixed(5));
  const isRequested = (place: PlaceSummary) =>
    isWithinBounds(place, bounds) && matchesFilters(place, filters);

  const result = usePlacesQuery(
    mapRoutes.getViewport,
    { query: { bbox, zoom: (viewport?.zoom ?? 0).toFixed(1), ...filters } },
    ({ places, clusters }) => ({
      places,
      isCovered: clusters.length === 0 ? isRequested : undefined,
    }),
    viewport !== null,
  );
  const places = result.data
    ? result.data.places.filter(place => matchesFilters(place, filters))
    : (cachedPlaces ?? []).filter(isRequested);
  return { ...result, data: { places, clusters: result.data?.clusters ?? [] } };
}

export function useNearestPlaces(
  origin: Coordinates,
  filters: PlaceFilters = NO_FILTERS,
): PlacesResult<PlaceSummary[] | undefined> {
  const cachedPlaces = useCachedPlaces();
  const result = usePlacesQuery(
    mapRoutes.listNearest,
    { query: { ...roundCoordinates(origin), ...filters } },
    ({ items }) => ({ places: items }),
  );
  const { lat, lon } = origin;
  const candidates = result.isCurrent ? undefined : cachedPlaces;
  const nearestCachedPlaces = useMemo(
    () => candidates && selectNearest(candidates, { lat, lon }, filters),
    [candidates, lat, lon, filters],
  );
  if (result.isCurrent) return { ...result, data: result.data?.items };
  if (!nearestCachedPlaces) return { ...result, data: undefined, error: null };
  return { ...result, data: nearestCachedPlaces.length > 0 ? nearestCachedPlaces : undefined };
}

export function isSearchable(text: string): boolean {
  return text.trim().length >= MIN_SEARCH_LENGTH;
}

export function usePlaceSearch(
  text: string,
  origin: Coordinates,
): PlacesResult<SearchResults | undefined> {
  const cachedPlaces = useCachedPlaces();
  const debouncedText = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const result = usePlacesQuery(
    mapRoutes.search,
    { query: { q: debouncedText, ...roundCoordinates(origin) } },
    ({ places }) => ({ places }),
    isSearchable(debouncedText),
  );
  if (result.data || !result.error) return result;
  const places = selectByName(cachedPlaces ?? [], debouncedText);
  return { ...result, data: places.length > 0 ? { places, towns: [] } : undefined };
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
