import type { geoRoutes } from '@traction/core/api/map';
import type { RouteResponse } from '@traction/core/api/route';
import type { Coordinates } from '@traction/core/geo';
import type { Database } from '../database/connection';
import { findNearestTown } from './towns';

/** Every field is empty when the gazetteer is not loaded. */
export async function reverseGeocode(
  db: Database,
  position: Coordinates,
): Promise<RouteResponse<typeof geoRoutes.reverseGeocode>> {
  const town = await findNearestTown(db, position);
  return { address: town?.address ?? '', town: town?.name ?? '', country: town?.country ?? '' };
}
