import type { PlaceFilters } from '@traction/core/api/map';
import { encodeAmenityMask, encodeEquipmentMask, type PlaceType } from '@traction/core/equipment';
import { hasProFilter } from '@traction/core/placeFilters';
import { assertPro, type Viewer } from '../auth/caller';

/** Parameters $1 to $6 of every filtered statement. */
export type FilterValues = [
  equipmentMask: number,
  amenityMask: number,
  type: PlaceType | null,
  isVerified: boolean,
  hasPhotos: boolean,
  minRating: number,
];

// A parameter inside `(select ...)` is opaque to the planner, which then keeps one generic plan
// instead of planning every call.
export const REQUIRED_FACETS_SQL = '(select to_facets($1, $2, $3, $4, $5, $6))';
// `< 1` rather than `= 0`: the planner takes an equality to be rare, and would then sort the matches
// of a nearest query instead of reading them in index order.
export const MATCHES_FILTERS_SQL = `
  (${REQUIRED_FACETS_SQL} & ~facets) < 1 and rating_avg >= (select $6::float8)`;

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
