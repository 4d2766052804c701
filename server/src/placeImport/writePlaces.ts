import type { Site } from '@traction/core/placeFiles/buildSites';
import type { PlaceFeature, PlaceFileSource } from '@traction/core/placeFiles/placeFile';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

// Each function is one statement, so the triggers on `places` rebuild each cluster cell once.

export interface Assignment {
  placeId: string;
  site: Site;
  newFeatures: PlaceFeature[];
}

export interface NewPlace extends Assignment {
  address: string;
  town: string;
  country: string;
}

export async function insertPlaces(
  transaction: Database,
  source: PlaceFileSource,
  places: NewPlace[],
): Promise<void> {
  const rows = places.map(({ placeId, site, address, town, country }) => {
    const { type, name, lat, lon, equipmentMask, amenityMask } = site;
    return {
      id: placeId,
      type,
      name,
      lat,
      lon,
      address,
      town,
      country,
      equipmentMask,
      amenityMask,
    };
  });
  await sql`
    insert into places (
      id, type, name, lat, lon, address, town, country, amenity_mask, equipment_mask,
      imported_equipment_mask, sources, status
    )
    select site.*, "equipmentMask", array[${source}], 'approved'
    from json_to_recordset(${JSON.stringify(rows)}) as site (
      id uuid, type place_type, name text, lat float8, lon float8, address text, town text,
      country text, "amenityMask" smallint, "equipmentMask" smallint
    )`.execute(transaction);
}

/**
 * Adds what the sites know to existing places, and returns how many changed. Nothing is removed. A
 * corrected place is left as it is, and an athlete's own place keeps its name and amenities.
 */
export async function enrichPlaces(
  transaction: Database,
  source: PlaceFileSource,
  assignments: Assignment[],
): Promise<number> {
  const rows = assignments.map(({ placeId, site }) => ({
    id: placeId,
    name: site.name,
    equipment: site.equipmentMask,
    amenities: site.amenityMask,
  }));
  const name = sql`coalesce(nullif(places.name, ''), site.name)`;
  const amenityMask = sql`amenity_mask | case when site.is_imported then site.amenities else 0 end`;
  const equipmentMask = sql`imported_equipment_mask | site.equipment`;
  const { numAffectedRows } = await sql`
    update places set
      name = ${name},
      amenity_mask = ${amenityMask},
      imported_equipment_mask = ${equipmentMask},
      sources = array_append(array_remove(sources, ${source}), ${source})
    from (
      select id, max(name) as name, bit_or(equipment) as equipment, bit_or(amenities) as amenities,
        exists (select from imported_features where place_id = id and has_created_place) as is_imported
      from json_to_recordset(${JSON.stringify(rows)})
        as site (id uuid, name text, equipment smallint, amenities smallint)
      group by id
    ) site
    where places.id = site.id and status = 'approved' and edited_at is null
      and (places.name, amenity_mask, imported_equipment_mask)
        <> (${name}, ${amenityMask}, ${equipmentMask})`.execute(transaction);
  return Number(numAffectedRows);
}

export async function recordFeatures(
  transaction: Database,
  source: PlaceFileSource,
  assignments: Assignment[],
  { hasCreatedPlace }: { hasCreatedPlace: boolean },
): Promise<void> {
  const externalIds = assignments.flatMap(({ newFeatures }) =>
    newFeatures.map(feature => feature.externalId),
  );
  const placeIds = assignments.flatMap(({ newFeatures, placeId }) =>
    newFeatures.map(() => placeId),
  );
  await sql`
    insert into imported_features (source, has_created_place, external_id, place_id)
    select ${source}, ${hasCreatedPlace}, *
    from unnest(${externalIds}::text[], ${placeIds}::uuid[])`.execute(transaction);
}
