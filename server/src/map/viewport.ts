import type { MapContent, ViewportQuery } from '@traction/core/api/map';
import type { BoundingBox } from '@traction/core/geo';
import { normalizeBounds } from '@traction/core/mapGeometry';
import { MIN_RATING_OPTIONS } from '@traction/core/placeFilters';
import type { Pool } from 'pg';
import type { Viewer } from '../auth/caller';
import type { JsonText } from '../database/batchedQuery';
import { assertCanFilter, buildFilterArguments } from './filters';
import { chooseClusterLevel, countCells, getCellRange, MAX_STORED_LEVEL } from './grid';
import { selectMapContent, type ViewportArguments } from './viewportQuery';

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
  return level <= MAX_STORED_LEVEL ? level : null;
}

export function buildViewportArguments(
  viewerId: string | null,
  query: ViewportQuery,
): ViewportArguments {
  const [west, south, east, north] = query.bbox;
  const bounds = normalizeBounds({ west, south, east, north });
  const storedLevel = chooseStoredLevel(bounds, query);
  return {
    level: storedLevel ?? chooseClusterLevel(bounds, query.zoom),
    maxPinCount: getMaxPinCount(query.zoom),
    ...bounds,
    ...buildFilterArguments(viewerId, query),
    ...(storedLevel !== null && getCellRange(bounds, storedLevel)),
  };
}

export function getViewport(
  pool: Pool,
  viewer: Viewer,
  query: ViewportQuery,
): Promise<JsonText<MapContent>> {
  assertCanFilter(viewer, query);
  return selectMapContent(pool, buildViewportArguments(viewer.userId, query));
}
