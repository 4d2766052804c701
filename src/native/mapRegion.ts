import { normalizeBounds, TILE_SIZE, wrapLongitude } from '@traction/core/mapGeometry';
import type { Region } from 'react-native-maps';
import type { MapCamera, MapViewport } from '../services/mapView';

// Apple Maps ignores a camera's `zoom`, so both platforms are driven by regions.

export interface MapSize {
  width: number;
  height: number;
}

const MAX_ZOOM = 20;

export function toRegion({ center, zoom }: MapCamera, { width, height }: MapSize): Region {
  const longitudeDelta = Math.min(180, (360 * width) / (TILE_SIZE * 2 ** Math.min(zoom, MAX_ZOOM)));
  const latitudeDelta = longitudeDelta * (height / width) * Math.cos((center.lat * Math.PI) / 180);
  return {
    latitude: center.lat,
    longitude: center.lon,
    // Both providers reject a region that reaches past a pole.
    latitudeDelta: Math.min(latitudeDelta, 2 * (90 - Math.abs(center.lat))),
    longitudeDelta,
  };
}

export function toViewport(region: Region, { width }: MapSize): MapViewport {
  const { latitude, longitude, latitudeDelta } = region;
  // Android computes east minus west, which is negative across the antimeridian.
  const lonSpan = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return {
    center: { lat: latitude, lon: wrapLongitude(longitude) },
    zoom: Math.max(0, Math.min(MAX_ZOOM, Math.log2((360 * width) / (TILE_SIZE * lonSpan)))),
    bounds: normalizeBounds({
      west: longitude - lonSpan / 2,
      south: Math.max(-90, latitude - latitudeDelta / 2),
      east: longitude + lonSpan / 2,
      north: Math.min(90, latitude + latitudeDelta / 2),
    }),
  };
}
