import { listAmenities, type Amenities } from '@traction/core/equipment';
import type { TFunction } from 'i18next';

export function formatAmenities(amenities: Amenities, t: TFunction): string {
  const names = listAmenities(amenities).map(amenity => t(`common.amenities.${amenity}`));
  return names.join(', ') || t('moderation.noAmenities');
}
