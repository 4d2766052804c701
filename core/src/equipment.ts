// The index of an item is its bit in stored masks: append only.
export const EQUIPMENT = ['bars', 'dips', 'parallettes', 'rings', 'wallbars', 'other'] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const AMENITIES = ['lighting', 'parking', 'wheelchair', 'restrooms'] as const;
export type Amenity = (typeof AMENITIES)[number];
export type Amenities = Record<Amenity, boolean>;

export const PLACE_TYPES = ['park', 'gym'] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];

const MIN_VOTE_COUNT = 2;

export function isEquipmentShown(presentCount: number, absentCount: number): boolean {
  return presentCount > absentCount && presentCount + absentCount >= MIN_VOTE_COUNT;
}

function encodeMask<Item>(allItems: readonly Item[], items: readonly Item[]): number {
  return items.reduce((mask, item) => mask | (1 << allItems.indexOf(item)), 0);
}

export function encodeEquipmentMask(items: readonly Equipment[]): number {
  return encodeMask(EQUIPMENT, items);
}

export function decodeEquipmentMask(mask: number): Equipment[] {
  return EQUIPMENT.filter((_, index) => mask & (1 << index));
}

export function encodeAmenityMask(items: readonly Amenity[]): number {
  return encodeMask(AMENITIES, items);
}

export function decodeAmenityMask(mask: number): Amenities {
  const hasAmenity = (amenity: Amenity) => (mask & (1 << AMENITIES.indexOf(amenity))) !== 0;
  return {
    lighting: hasAmenity('lighting'),
    parking: hasAmenity('parking'),
    wheelchair: hasAmenity('wheelchair'),
    restrooms: hasAmenity('restrooms'),
  };
}

export function listAmenities(amenities: Partial<Amenities>): Amenity[] {
  return AMENITIES.filter(amenity => amenities[amenity]);
}
