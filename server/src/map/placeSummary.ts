import type { PlaceSummary } from '@traction/core/api/map';
import { decodeAmenityMask, decodeEquipmentMask } from '@traction/core/equipment';

/** The Kysely selection that `toPlaceSummary` reads. */
export const PLACE_SUMMARY_COLUMNS = [
  'places.id',
  'places.type',
  'places.name',
  'places.town',
  'places.lat',
  'places.lon',
  'places.equipmentMask',
  'places.amenityMask',
  'places.ratingAvg',
  'places.ratingCount',
  'places.photoCount',
  'places.isVerified',
  'places.status',
] as const;

/** The same selection for a prepared statement. */
export const PLACE_SUMMARY_SQL = `
  places.id, places.type, places.name, places.town, places.lat, places.lon,
  places.equipment_mask as "equipmentMask", places.amenity_mask as "amenityMask",
  places.rating_avg as "ratingAvg", places.rating_count as "ratingCount",
  places.photo_count as "photoCount", places.is_verified as "isVerified", places.status`;

export interface PlaceSummaryRow extends Omit<PlaceSummary, 'equipment' | 'amenities'> {
  equipmentMask: number;
  amenityMask: number;
}

export function toPlaceSummary(row: PlaceSummaryRow): PlaceSummary {
  return {
    id: row.id,
    type: row.type,
    name: row.name,
    town: row.town,
    lat: row.lat,
    lon: row.lon,
    equipment: decodeEquipmentMask(row.equipmentMask),
    amenities: decodeAmenityMask(row.amenityMask),
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
    photoCount: row.photoCount,
    isVerified: row.isVerified,
    status: row.status,
  };
}
