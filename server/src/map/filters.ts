import type { PlaceFilters } from '@traction/core/api/map';
import { encodeAmenityMask, encodeEquipmentMask, type PlaceType } from '@traction/core/equipment';
import { hasProFilter } from '@traction/core/placeFilters';
import { assertPro, type Viewer } from '../auth/caller';

export interface FilterArguments {
  equipment: number;
  amenities: number;
  type: PlaceType | null;
  isVerified: boolean;
  hasPhotos: boolean;
  minRating: number;
  viewerId: string | null;
}

export const FILTER_PARAMETER_TYPES = {
  equipment: 'integer',
  amenities: 'integer',
  type: 'place_type',
  isVerified: 'boolean',
  hasPhotos: 'boolean',
  minRating: 'float8',
  viewerId: 'uuid',
};

export const FACETS_SQL =
  'to_facets(equipment, amenities, type, "isVerified", "hasPhotos", "minRating")';

export function assertCanFilter(viewer: Viewer, filters: PlaceFilters): void {
  if (hasProFilter(filters)) assertPro(viewer);
}

export function buildFilterArguments(
  viewerId: string | null,
  filters: PlaceFilters,
): FilterArguments {
  return {
    equipment: encodeEquipmentMask(filters.equipment ?? []),
    amenities: encodeAmenityMask(filters.amenities ?? []),
    type: filters.type ?? null,
    isVerified: filters.verified ?? false,
    hasPhotos: filters.hasPhotos ?? false,
    minRating: filters.minRating ?? 0,
    viewerId,
  };
}
