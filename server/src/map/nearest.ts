import {
  NEAREST_PLACE_COUNT,
  NEAREST_RADIUS_METERS,
  type NearestQuery,
  type PlaceSummary,
} from '@traction/core/api/map';
import type { Page } from '@traction/core/api/page';
import type { Coordinates } from '@traction/core/geo';
import type { Pool } from 'pg';
import type { Viewer } from '../auth/caller';
import { defineJsonQuery, type JsonText, type QueryDefinition } from '../database/batchedQuery';
import {
  assertCanFilter,
  buildFilterArguments,
  FACETS_SQL,
  FILTER_PARAMETER_TYPES,
  type FilterArguments,
} from './filters';

type NearestArguments = FilterArguments & Coordinates;

export const NEAREST_QUERY: QueryDefinition<NearestArguments> = {
  name: 'selectNearestPlaces',
  parameterTypes: { ...FILTER_PARAMETER_TYPES, lat: 'float8', lon: 'float8' },
  sql: `get_nearest_places(
    ${FACETS_SQL}, "minRating", "viewerId", lat, lon, ${NEAREST_PLACE_COUNT}, ${NEAREST_RADIUS_METERS}
  )`,
};

const selectNearestPlaces = defineJsonQuery<NearestArguments, Page<PlaceSummary>>(NEAREST_QUERY);

export function buildNearestArguments(
  viewerId: string | null,
  query: NearestQuery,
): NearestArguments {
  return { lat: query.lat, lon: query.lon, ...buildFilterArguments(viewerId, query) };
}

export function listNearestPlaces(
  pool: Pool,
  viewer: Viewer,
  query: NearestQuery,
): Promise<JsonText<Page<PlaceSummary>>> {
  assertCanFilter(viewer, query);
  return selectNearestPlaces(pool, buildNearestArguments(viewer.userId, query));
}
