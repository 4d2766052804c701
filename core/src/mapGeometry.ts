import type { BoundingBox, Coordinates } from './geo';

export const TILE_SIZE = 256;
export const MAX_MAP_LATITUDE = 85.05;

/** A Web Mercator position. Both axes run from 0 to 1, from the north-west corner. */
export interface MapPoint {
  x: number;
  y: number;
}

export function projectCoordinates({ lat, lon }: Coordinates): MapPoint {
  const clampedLat = Math.max(-MAX_MAP_LATITUDE, Math.min(MAX_MAP_LATITUDE, lat));
  const mercatorY = Math.asinh(Math.tan((clampedLat * Math.PI) / 180));
  return { x: (lon + 180) / 360, y: (1 - mercatorY / Math.PI) / 2 };
}

export function unprojectPoint({ x, y }: MapPoint): Coordinates {
  return { lat: (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI, lon: x * 360 - 180 };
}

export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** Brings both longitudes within ±180. */
export function normalizeBounds(bounds: BoundingBox): BoundingBox {
  if (bounds.east - bounds.west >= 360) return { ...bounds, west: -180, east: 180 };
  return { ...bounds, west: wrapLongitude(bounds.west), east: wrapLongitude(bounds.east) };
}

export function computeLongitudeSpan({ west, east }: BoundingBox): number {
  return west <= east ? east - west : east - west + 360;
}

export function isWithinBounds({ lat, lon }: Coordinates, bounds: BoundingBox): boolean {
  const { west, south, east, north } = bounds;
  if (lat < south || lat > north) return false;
  return west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
}

/** Adds `ratio` of the width and of the height to each side. */
export function expandBounds(bounds: BoundingBox, ratio: number): BoundingBox {
  const lonSpan = computeLongitudeSpan(bounds);
  const latMargin = (bounds.north - bounds.south) * ratio;
  return normalizeBounds({
    west: bounds.west - lonSpan * ratio,
    south: Math.max(-90, bounds.south - latMargin),
    east: bounds.west + lonSpan * (1 + ratio),
    north: Math.min(90, bounds.north + latMargin),
  });
}
