import type { Coordinates } from '../geo';
import { wrapLongitude } from '../mapGeometry';

function computeMidrange(values: number[]): number {
  return (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
}

/** The center of the bounding box, as Overpass's `out center` gives it. Null without a position. */
export function computeCenter(positions: Coordinates[]): Coordinates | null {
  const [first] = positions;
  if (!first) return null;
  // Offsets keep a shape that crosses the antimeridian in one piece.
  const lonOffset = computeMidrange(positions.map(({ lon }) => wrapLongitude(lon - first.lon)));
  return {
    lat: computeMidrange(positions.map(({ lat }) => lat)),
    lon: wrapLongitude(first.lon + lonOffset),
  };
}
