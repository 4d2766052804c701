import type { BoundingBox } from '@traction/core/geo';
import { projectCoordinates } from '@traction/core/mapGeometry';

// Level L divides the map into 2^L by 2^L cells. These three values mirror 0017_cells.sql.
export const UNIT_LEVEL = 24;
export const MIN_STORED_LEVEL = 2;
export const MAX_STORED_LEVEL = 12;

// Makes a cell 76 to 152 points wide on screen.
const ZOOM_TO_LEVEL_OFFSET = 1.75;
const MAX_CELL_COUNT = 200;

export interface CellRange {
  /** The x of each column, which wraps around at the antimeridian. */
  columns: number[];
  firstRow: number;
  lastRow: number;
}

function toCellIndex(position: number, level: number): number {
  return Math.min(Math.floor(position * (1 << level)), (1 << level) - 1);
}

function getColumnRange(bounds: BoundingBox, level: number): { first: number; count: number } {
  const first = toCellIndex(projectCoordinates({ lat: 0, lon: bounds.west }).x, level);
  const last = toCellIndex(projectCoordinates({ lat: 0, lon: bounds.east }).x, level);
  const unwrappedLast = bounds.west <= bounds.east ? last : last + (1 << level);
  return { first, count: Math.min(unwrappedLast - first + 1, 1 << level) };
}

function getRowRange(bounds: BoundingBox, level: number): { firstRow: number; lastRow: number } {
  return {
    firstRow: toCellIndex(projectCoordinates({ lat: bounds.north, lon: 0 }).y, level),
    lastRow: toCellIndex(projectCoordinates({ lat: bounds.south, lon: 0 }).y, level),
  };
}

export function getCellRange(bounds: BoundingBox, level: number): CellRange {
  const { first, count } = getColumnRange(bounds, level);
  const columns: number[] = [];
  for (let x = first; x < first + count; x++) columns.push(x % (1 << level));
  return { columns, ...getRowRange(bounds, level) };
}

export function countCells(bounds: BoundingBox, level: number): number {
  const { firstRow, lastRow } = getRowRange(bounds, level);
  return getColumnRange(bounds, level).count * (lastRow - firstRow + 1);
}

/** The level that suits `zoom`, or a coarser one when `bounds` is too large for that zoom. */
export function chooseClusterLevel(bounds: BoundingBox, zoom: number): number {
  const zoomLevel = Math.floor(zoom + ZOOM_TO_LEVEL_OFFSET);
  let level = Math.max(MIN_STORED_LEVEL, Math.min(zoomLevel, UNIT_LEVEL));
  while (countCells(bounds, level) > MAX_CELL_COUNT) level--;
  return level;
}
