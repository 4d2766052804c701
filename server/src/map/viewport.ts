import type { MapContent, ViewportQuery } from '@traction/core/api/map';
import type { BoundingBox } from '@traction/core/geo';
import { isWithinBounds, normalizeBounds } from '@traction/core/mapGeometry';
import { MIN_RATING_OPTIONS } from '@traction/core/placeFilters';
import type { Pool } from 'pg';
import type { Viewer } from '../auth/caller';
import { assertCanFilter, toFilterValues } from './filters';
import { chooseClusterLevel, countCells, listColumns, MAX_STORED_LEVEL } from './grid';
import { toPlaceSummary } from './placeSummary';
import { selectFromCells, selectFromPlaces, type ViewportRow } from './viewportStatements';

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

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

function toMapContent(rows: ViewportRow[], bounds: BoundingBox): MapContent {
  const content: MapContent = { places: [], clusters: [] };
  for (const row of rows) {
    if (row.id === null) {
      const { clusterLat, clusterLon, count } = row;
      content.clusters.push({
        lat: roundDegrees(clusterLat),
        lon: roundDegrees(clusterLon),
        count,
      });
    } else if (isWithinBounds(row, bounds)) {
      content.places.push(toPlaceSummary(row));
    }
  }
  return content;
}

export async function getViewport(
  pool: Pool,
  viewer: Viewer,
  query: ViewportQuery,
): Promise<MapContent> {
  assertCanFilter(viewer, query);
  const [west, south, east, north] = query.bbox;
  const bounds = normalizeBounds({ west, south, east, north });
  const sharedValues = [
    ...toFilterValues(query),
    bounds.west,
    bounds.south,
    bounds.east,
    bounds.north,
    viewer.userId,
  ] as const;

  const storedLevel = chooseStoredLevel(bounds, query);
  const rows =
    storedLevel === null
      ? await selectFromPlaces(pool, [
          ...sharedValues,
          chooseClusterLevel(bounds, query.zoom),
          listColumns(bounds, MAX_STORED_LEVEL),
          getMaxPinCount(query.zoom),
        ])
      : await selectFromCells(pool, [
          ...sharedValues,
          storedLevel,
          listColumns(bounds, storedLevel),
        ]);
  return toMapContent(rows, bounds);
}
