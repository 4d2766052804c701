import { latitudeSchema, longitudeSchema } from '@traction/core/api/fields';
import { placeFiltersSchema, type PlaceFilters } from '@traction/core/api/map';
import { z } from 'zod';
import type { MapCamera } from '../services/mapView';
import type { StorageFormat, Store } from './store';

/** How the athlete left the map. */
export interface MapState {
  filters: PlaceFilters;
  camera: MapCamera | null;
}

const STORAGE_KEY = 'map';
const FORMAT: StorageFormat<MapState> = {
  version: 1,
  schema: z.object({
    filters: placeFiltersSchema,
    camera: z
      .object({ center: z.object({ lat: latitudeSchema, lon: longitudeSchema }), zoom: z.number() })
      .nullable(),
  }),
};

export async function readMapState(store: Store): Promise<MapState> {
  return (await store.read(STORAGE_KEY, FORMAT)) ?? { filters: {}, camera: null };
}

export function writeMapState(store: Store, state: MapState): Promise<void> {
  // After a failed write, the map only opens with its previous view and filters.
  return store.write(STORAGE_KEY, FORMAT, state).catch(() => undefined);
}
