import type { MapContent, ViewportQuery } from '@traction/core/api/map';
import type { BoundingBox } from '@traction/core/geo';
import { normalizeBounds } from '@traction/core/mapGeometry';
import { MIN_RATING_OPTIONS } from '@traction/core/placeFilters';
import type { Viewer } from '../auth/caller';
import type { JsonArguments, JsonReader, JsonText } from '../database/jsonReader';
import {
  assertCanFilter,
  buildFilterArguments,
  FILTER_ARGUMENTS_SQL,
  FILTER_PARAMETER_TYPES,
} from './filters';
import { chooseClusterLevel, countCells, listColumns, MAX_STORED_LEVEL } from './grid';

export const viewportExpression = {
  name: 'viewport',
  parameterTypes: {
    ...FILTER_PARAMETER_TYPES,
    west: 'float8',
    south: 'float8',
    east: 'float8',
    north: 'float8',
    readsStoredCells: 'boolean',
    level: 'integer',
    columns: 'integer[]',
    maxPinCount: 'integer',
  },
  sql: `get_map_content(
    ${FILTER_ARGUMENTS_SQL}, to_boxes(west, south, east, north),
    "readsStoredCells", level, columns, "maxPinCount"
  )`,
};

export type ViewportReader = JsonReader<typeof viewportExpression, MapContent>;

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

export function buildViewportArguments(
  viewerId: string | null,
  query: ViewportQuery,
): JsonArguments<typeof viewportExpression> {
  const [west, south, east, north] = query.bbox;
  const bounds = normalizeBounds({ west, south, east, north });
  const storedLevel = chooseStoredLevel(bounds, query);
  return {
    readsStoredCells: storedLevel !== null,
    level: storedLevel ?? chooseClusterLevel(bounds, query.zoom),
    columns: listColumns(bounds, storedLevel ?? MAX_STORED_LEVEL),
    maxPinCount: getMaxPinCount(query.zoom),
    ...bounds,
    ...buildFilterArguments(viewerId, query),
  };
}

export function getViewport(
  readViewport: ViewportReader,
  viewer: Viewer,
  query: ViewportQuery,
): Promise<JsonText<MapContent>> {
  assertCanFilter(viewer, query);
  return readViewport(buildViewportArguments(viewer.userId, query));
}
