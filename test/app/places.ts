import { placeRoutes, type Place } from '@traction/core/api/places';
import { decodeAmenityMask, EQUIPMENT } from '@traction/core/equipment';
import { createTestDevice } from './renderApp';

export const PLACE_ID = '22222222-2222-4222-8222-222222222222';

/** An approved park at the test device's position. */
export function buildPlace(overrides = {}): Place {
  return {
    id: PLACE_ID,
    type: 'park',
    name: 'Test Park',
    town: 'Paris',
    address: 'Paris, France',
    country: 'FR',
    lat: 48.8566,
    lon: 2.3522,
    status: 'approved',
    equipment: [],
    amenities: decodeAmenityMask(0),
    votes: EQUIPMENT.map(equipment => ({
      equipment,
      presentCount: 0,
      absentCount: 0,
      isImported: false,
      myVote: null,
    })),
    ratingAvg: 0,
    ratingCount: 0,
    starCounts: [0, 0, 0, 0, 0],
    photos: [],
    photoCount: 0,
    isVerified: false,
    mapLink: null,
    createdBy: null,
    rejectReason: null,
    sources: [],
    shareUrl: `https://traction.invalid/share/places/${PLACE_ID}`,
    openReports: [],
    notices: [],
    myReview: null,
    lastCheckInAt: null,
    isFavorite: false,
    ...overrides,
  };
}

export async function renderPlaceScreen(overrides = {}, options = {}) {
  const device = createTestDevice();
  device.api.on(placeRoutes.getPlace, () => buildPlace(overrides));
  await device.renderScreen('Place', { params: { placeId: PLACE_ID }, ...options });
  return device;
}
