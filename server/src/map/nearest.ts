import {
  NEAREST_PLACE_COUNT,
  NEAREST_RADIUS_METERS,
  type NearestQuery,
  type PlaceSummary,
} from '@traction/core/api/map';
import type { Page } from '@traction/core/api/page';
import type { Viewer } from '../auth/caller';
import type { JsonArguments, JsonReader, JsonText } from '../database/jsonReader';
import {
  assertCanFilter,
  buildFilterArguments,
  FILTER_ARGUMENTS_SQL,
  FILTER_PARAMETER_TYPES,
} from './filters';

export const nearestExpression = {
  name: 'nearest',
  parameterTypes: { ...FILTER_PARAMETER_TYPES, lat: 'float8', lon: 'float8' },
  sql: `get_nearest_places(
    ${FILTER_ARGUMENTS_SQL}, lat, lon, ${NEAREST_PLACE_COUNT}, ${NEAREST_RADIUS_METERS}
  )`,
};

export type NearestReader = JsonReader<typeof nearestExpression, Page<PlaceSummary>>;

export function buildNearestArguments(
  viewerId: string | null,
  query: NearestQuery,
): JsonArguments<typeof nearestExpression> {
  return { lat: query.lat, lon: query.lon, ...buildFilterArguments(viewerId, query) };
}

export function listNearestPlaces(
  readNearest: NearestReader,
  viewer: Viewer,
  query: NearestQuery,
): Promise<JsonText<Page<PlaceSummary>>> {
  assertCanFilter(viewer, query);
  return readNearest(buildNearestArguments(viewer.userId, query));
}
