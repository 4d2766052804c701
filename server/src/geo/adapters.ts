import type { Environment } from '../settings';

export interface GeoAdapters {}

export function createGeoAdapters(_environment: Environment): GeoAdapters {
  return {};
}
