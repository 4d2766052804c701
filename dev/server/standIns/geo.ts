import type { GeoAdapters } from '../../../server/src/geo/adapters';
import type { StandIn } from './standIn';

export function createGeoStandIn(): StandIn<GeoAdapters> {
  return { adapters: {} };
}
