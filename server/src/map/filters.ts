import type { PlaceFilters } from '@traction/core/api/map';
import { encodeAmenityMask, encodeEquipmentMask, type PlaceType } from '@traction/core/equipment';
import { hasProFilter } from '@traction/core/placeFilters';
import { assertPro, type Viewer } from '../auth/caller';

/** Parameters $1 to $6 of every filtered statement. */
type FilterValues = [
  equipmentMask: number,
  amenityMask: number,
  type: PlaceType | null,
  isVerified: boolean,
  hasPhotos: boolean,
  minRating: number,
];

/** The first two arguments of the functions in 0004_viewport.sql. */
export const FILTER_ARGUMENTS_SQL = 'to_facets($1, $2, $3, $4, $5, $6), $6';

export function assertCanFilter(viewer: Viewer, filters: PlaceFilters): void {
  if (hasProFilter(filters)) assertPro(viewer);
}

export function toFilterValues(filters: PlaceFilters): FilterValues {
  return [
    encodeEquipmentMask(filters.equipment ?? []),
    encodeAmenityMask(filters.amenities ?? []),
    filters.type ?? null,
    filters.verified ?? false,
    filters.hasPhotos ?? false,
    filters.minRating ?? 0,
  ];
}
