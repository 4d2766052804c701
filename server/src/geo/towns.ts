import type { Coordinates } from '@traction/core/geo';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { getLocalCountryName } from './countryNames';

export interface NearestTown {
  name: string;
  country: string;
  /** Stored and shown in every language, so it uses local names: "Neuss, Deutschland". */
  address: string;
  timeZone: string;
}

/** Returns one town per position, in order, or no town at all when the gazetteer is not loaded. */
export async function findNearestTowns(
  db: Database,
  positions: Coordinates[],
): Promise<NearestTown[]> {
  const lats = positions.map(position => position.lat);
  const lons = positions.map(position => position.lon);
  const { rows } = await sql<Omit<NearestTown, 'address'>>`
    select town.name, town.country, town.time_zone
    from unnest(${lats}::float8[], ${lons}::float8[]) with ordinality origin (lat, lon, index),
      find_nearest_town(to_geography(origin.lat, origin.lon)) town
    order by origin.index`.execute(db);
  return rows.map(town => ({
    ...town,
    address: `${town.name}, ${getLocalCountryName(town.country)}`,
  }));
}

/** Returns null when the gazetteer is not loaded. */
export async function findNearestTown(
  db: Database,
  position: Coordinates,
): Promise<NearestTown | null> {
  const [town] = await findNearestTowns(db, [position]);
  return town ?? null;
}
