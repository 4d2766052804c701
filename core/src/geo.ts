export interface Coordinates {
  lat: number;
  lon: number;
}

/** `west` is greater than `east` when the box crosses the antimeridian. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

// The radius that PostGIS uses for spherical distances, so both agree.
const EARTH_RADIUS_METERS = 6_371_008.7714;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function computeDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine ** 2 + latCosines * lonSine ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function offsetNorth(origin: Coordinates, meters: number): Coordinates {
  return { lat: origin.lat + meters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE, lon: origin.lon };
}
