import {
  NEAREST_PLACE_COUNT,
  NEAREST_RADIUS_METERS,
  type NearestQuery,
  type PlaceSummary,
} from '@traction/core/api/map';
import type { Page } from '@traction/core/api/page';
import type { Pool } from 'pg';
import type { Viewer } from '../auth/caller';
import { selectJson, type JsonQuery, type JsonText } from '../database/statement';
import { assertCanFilter, FILTER_ARGUMENTS_SQL, toFilterValues } from './filters';

const NEAREST_SQL = `
  get_nearest_places(
    ${FILTER_ARGUMENTS_SQL}, $7, $8, $9, ${NEAREST_PLACE_COUNT}, ${NEAREST_RADIUS_METERS}
  )`;

export function buildNearestQuery(viewerId: string | null, query: NearestQuery): JsonQuery {
  const values = [...toFilterValues(query), viewerId, query.lat, query.lon];
  return { name: 'map_nearest', expression: NEAREST_SQL, values };
}

export function listNearestPlaces(
  pool: Pool,
  viewer: Viewer,
  query: NearestQuery,
): Promise<JsonText<Page<PlaceSummary>>> {
  assertCanFilter(viewer, query);
  return selectJson(pool, buildNearestQuery(viewer.userId, query));
}
