import type { PlaceSummary } from '@traction/core/api/map';
import type { PlaceType } from '@traction/core/equipment';
import { computeDistanceMeters, type Coordinates } from '@traction/core/geo';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { PLACE_SUMMARY_COLUMNS, toPlaceSummary } from './placeSummary';

interface Options {
  type?: PlaceType;
  /** Adds this athlete's own pending places. */
  viewerId?: string | null;
}

/** Returns the approved places within `meters` of `origin`, nearest first. */
export async function findPlacesWithin(
  db: Database,
  origin: Coordinates,
  meters: number,
  { type, viewerId }: Options = {},
): Promise<PlaceSummary[]> {
  const isWithinRadius = sql<boolean>`
    st_dwithin(to_geography(lat, lon), to_geography(${origin.lat}, ${origin.lon}), ${meters}, false)`;
  let candidates = db.selectFrom('places').select(PLACE_SUMMARY_COLUMNS).where(isWithinRadius);
  if (type) candidates = candidates.where('type', '=', type);

  let query = candidates.where('status', '=', 'approved');
  if (viewerId) {
    query = query.unionAll(
      candidates.where('status', '=', 'pending').where('createdBy', '=', viewerId),
    );
  }
  return (await query.execute())
    .map(toPlaceSummary)
    .sort((a, b) => computeDistanceMeters(origin, a) - computeDistanceMeters(origin, b));
}
