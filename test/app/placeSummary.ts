import { decodeAmenityMask } from '@traction/core/equipment';

export function buildPlaceSummary(index, overrides = {}) {
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    type: 'park',
    name: `Park ${index}`,
    town: 'Paris',
    lat: 48.8566 + index * 0.004,
    lon: 2.3522,
    equipment: [],
    amenities: decodeAmenityMask(0),
    ratingAvg: 0,
    ratingCount: 0,
    photoCount: 0,
    isVerified: false,
    status: 'approved',
    ...overrides,
  };
}
