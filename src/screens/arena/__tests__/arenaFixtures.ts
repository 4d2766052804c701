import { recordRoutes } from '@traction/core/api/records';
import { createTestDevice } from '../../../../test/app/renderApp';

export const OTHER_ATHLETE = {
  id: '22222222-2222-4222-8222-222222222222',
  displayName: 'Camille',
  avatarUrl: null,
  isPro: false,
  xpLevel: 1,
};

export function buildRecord(overrides = {}) {
  return {
    id: '33333333-3333-4333-8333-333333333333',
    userId: OTHER_ATHLETE.id,
    athlete: OTHER_ATHLETE,
    skillId: 'front-lever',
    placeId: null,
    place: null,
    value: 12,
    claimedValue: 12,
    tier: 'Silver',
    status: 'pending',
    isRevoked: false,
    rejectReason: null,
    loweringReason: null,
    videoStatus: 'ready',
    videoUrl: 'http://api.invalid/video.mp4',
    posterUrl: null,
    thumbnailUrl: null,
    createdAt: '2027-01-01T10:00:00.000Z',
    decidedAt: null,
    ...overrides,
  };
}

export function createArenaDevice({ bests = [] } = {}) {
  const device = createTestDevice();
  const { id: recordId, createdAt } = buildRecord();
  const items = bests.map(best => ({ recordId, createdAt, ...best }));
  device.api.on(recordRoutes.listBests, () => ({ items, nextCursor: null }));
  device.api.on(recordRoutes.listOwnRecords, () => ({
    items: [],
    nextCursor: null,
    pendingCount: 0,
  }));
  return device;
}
