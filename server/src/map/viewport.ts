import type { MapContent, ViewportQuery } from '@traction/core/api/map';
import type { BoundingBox } from '@traction/core/geo';
import { normalizeBounds } from '@traction/core/mapGeometry';
import { MIN_RATING_OPTIONS } from '@traction/core/placeFilters';
import type { Pool } from 'pg';
import type { Viewer } from '../auth/caller';
import { selectJson, type JsonQuery, type JsonText } from '../database/statement';
import { assertCanFilter, FILTER_ARGUMENTS_SQL, toFilterValues } from './filters';
import { chooseClusterLevel, countCells, listColumns, MAX_STORED_LEVEL } from './grid';

const VIEWPORT_SQL = `
  get_map_content(
    ${FILTER_ARGUMENTS_SQL}, $7, to_boxes($8, $9, $10, $11), $12, $13, $14, $15
  )`;

// Stored cells are counted whole. With fewer than this, most of their area is outside the box.
const MIN_STORED_CELL_COUNT = 12;

/** How many places may all be sent as pins. The app merges pins that overlap on screen. */
function getMaxPinCount(zoom: number): number {
  if (zoom >= 14) return 150;
  return zoom >= 10 ? 40 : 0;
}

/** The level of `place_cells` that answers the query, or null when it must read `places`. */
export function chooseStoredLevel(bounds: BoundingBox, query: ViewportQuery): number | null {
  if (query.minRating && !MIN_RATING_OPTIONS.includes(query.minRating)) return null;
  let level = chooseClusterLevel(bounds, query.zoom);
  while (level <= MAX_STORED_LEVEL && countCells(bounds, level) < MIN_STORED_CELL_COUNT) level++;
  const maxLevel = getMaxPinCount(query.zoom) > 0 ? MAX_STORED_LEVEL - 1 : MAX_STORED_LEVEL;
  return level <= maxLevel ? level : null;
}

export function buildViewportQuery(viewerId: string | null, query: ViewportQuery): JsonQuery {
  const [west, south, east, north] = query.bbox;
  const bounds = normalizeBounds({ west, south, east, north });
  const storedLevel = chooseStoredLevel(bounds, query);
  const values = [
    ...toFilterValues(query),
    viewerId,
    bounds.west,
    bounds.south,
    bounds.east,
    bounds.north,
    storedLevel !== null,
    storedLevel ?? chooseClusterLevel(bounds, query.zoom),
    listColumns(bounds, storedLevel ?? MAX_STORED_LEVEL),
    getMaxPinCount(query.zoom),
  ];
  return { name: 'map_viewport', expression: VIEWPORT_SQL, values };
}

export function getViewport(
  pool: Pool,
  viewer: Viewer,
  query: ViewportQuery,
): Promise<JsonText<MapContent>> {
  assertCanFilter(viewer, query);
  return selectJson(pool, buildViewportQuery(viewer.userId, query));
}
