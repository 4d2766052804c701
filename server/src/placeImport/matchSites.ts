import type { PlaceType } from '@traction/core/equipment';
import type { Site } from '@traction/core/placeFiles/buildSites';
import { canJoin, JOIN_DISTANCE_METERS } from '@traction/core/placeFiles/groupFeatures';
import type { PlaceFeature, PlaceFileSource } from '@traction/core/placeFiles/placeFile';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

export interface SiteMatch {
  site: Site;
  /** Null when the site is not on the map yet. */
  placeId: string | null;
  /** The features that no earlier import has seen. */
  newFeatures: PlaceFeature[];
}

interface FeatureRow {
  externalId: string;
  importedPlaceId: string | null;
  /** Nearest first. Empty for a feature that was imported before. */
  neighbors: { id: string; type: PlaceType; name: string }[];
}

async function lookUpFeatures(
  db: Database,
  source: PlaceFileSource,
  features: PlaceFeature[],
): Promise<Map<string, FeatureRow>> {
  const { rows } = await sql<FeatureRow>`
    select feature.external_id, imported.place_id as imported_place_id, to_json(array(
      select json_build_object('id', id, 'type', type, 'name', name)
      from places
      where imported.place_id is null and status = 'approved'
        and st_dwithin(to_geography(lat, lon), origin, ${JOIN_DISTANCE_METERS}, false)
      order by st_distance(to_geography(lat, lon), origin, false)
    )) as neighbors
    from unnest(
      ${features.map(feature => feature.externalId)}::text[],
      ${features.map(feature => feature.lat)}::float8[],
      ${features.map(feature => feature.lon)}::float8[]
    ) feature (external_id, lat, lon)
    cross join to_geography(feature.lat, feature.lon) origin
    left join lateral (
      select coalesce(merged_into_id, id) as place_id
      from imported_features join places on places.id = place_id
      where source = ${source} and external_id = feature.external_id
      limit 1
    ) imported on true`.execute(db);
  return new Map(rows.map(row => [row.externalId, row]));
}

/** Matches each site to the place that one of its features already became, or else to a neighbor. */
export async function matchSites(
  db: Database,
  source: PlaceFileSource,
  sites: Site[],
): Promise<SiteMatch[]> {
  const rowsById = await lookUpFeatures(
    db,
    source,
    sites.flatMap(site => site.features),
  );
  return sites.map(site => {
    const rows = site.features.flatMap(feature => rowsById.get(feature.externalId) ?? []);
    const importedPlaceId = rows.find(row => row.importedPlaceId)?.importedPlaceId;
    const neighbor = rows.flatMap(row => row.neighbors).find(place => canJoin(site, place));
    return {
      site,
      placeId: importedPlaceId ?? neighbor?.id ?? null,
      newFeatures: site.features.filter(
        ({ externalId }) => !rowsById.get(externalId)?.importedPlaceId,
      ),
    };
  });
}
