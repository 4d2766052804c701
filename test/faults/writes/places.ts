import { checkInRoutes } from '@traction/core/api/checkIns';
import { placeModerationRoutes } from '@traction/core/api/placeModeration';
import { placeRoutes } from '@traction/core/api/places';
import { reviewRoutes } from '@traction/core/api/reviews';
import { HOUR_MS } from '@traction/core/duration';
import { EQUIPMENT } from '@traction/core/equipment';
import { drawPositionInFrance } from '../world';

export function saveReview({ random, places, createVersion }, athlete) {
  const { id } = random.drawItem(places);
  const body = { id: random.drawId(), stars: random.drawInteger(1, 5), createdAt: createVersion() };
  athlete.lastReviewedPlaceId = id;
  return {
    route: reviewRoutes.saveReview,
    input: { params: { id }, body },
    canArriveLate: true,
    recordEffects(ledger) {
      ledger.setRow('reviews', [athlete.id, id], body.stars);
      ledger.awardXp(athlete, 'review', id);
    },
  };
}

export function deleteReview({ createVersion }, athlete) {
  const id = athlete.lastReviewedPlaceId;
  if (!id) return undefined;
  return {
    route: reviewRoutes.deleteReview,
    input: { params: { id }, query: { deletedAt: createVersion() } },
    canArriveLate: true,
    recordEffects: ledger => ledger.deleteRow('reviews', [athlete.id, id]),
  };
}

export function createCheckIn({ random, places, startMs }, athlete) {
  const { id: placeId, lat, lon } = random.drawItem(places);
  const id = random.drawId();
  const at = new Date(startMs - random.drawInteger(0, 200) * HOUR_MS).toISOString();
  return {
    route: checkInRoutes.createCheckIn,
    input: { params: { id: placeId }, body: { id, lat, lon, at } },
    canArriveLate: true,
    expectedRefusalCode: 'check_in_too_soon',
    recordEffects(ledger) {
      ledger.setRow('checkIns', [athlete.id, id], placeId);
      ledger.setRow('activities', [athlete.id, id], 'checkin');
      ledger.awardXp(athlete, 'checkin', id);
    },
  };
}

export function saveVote({ random, places }, athlete) {
  const { id } = random.drawItem(places);
  const equipment = random.drawItem(EQUIPMENT);
  const present = random.drawBoolean(0.55);
  return {
    route: placeRoutes.saveVote,
    input: { params: { id, equipment }, body: { present } },
    recordEffects: ledger => ledger.setRow('votes', [athlete.id, id, equipment], present),
  };
}

function decidePlace(moderator, athlete, id, isApproved) {
  return {
    sender: moderator,
    route: placeModerationRoutes.decidePlace,
    input: { params: { id }, body: { decision: isApproved ? 'approve' : 'reject' } },
    replayRefusalCode: 'already_decided',
    recordEffects(ledger) {
      ledger.setRow('places', [athlete.id, id], isApproved ? 'approved' : 'rejected');
      ledger.setRow('notifications', [athlete.id, id], 'contribution');
      if (!isApproved) return;
      ledger.setRow('votes', [moderator.id, id, 'bars'], true);
      ledger.awardXp(athlete, 'place', id);
    },
  };
}

export function submitPlace({ random, moderators }, athlete) {
  const id = random.drawId();
  const position = drawPositionInFrance(random);
  const moderator = random.drawItem(moderators);
  const isApproved = random.drawBoolean(0.8);
  return {
    route: placeRoutes.createPlace,
    input: { body: { id, type: 'park', name: 'New Park', equipment: ['bars'], ...position } },
    recordEffects(ledger) {
      ledger.setRow('places', [athlete.id, id], 'pending');
      ledger.setRow('votes', [athlete.id, id, 'bars'], true);
    },
    buildFollowUp: () => decidePlace(moderator, athlete, id, isApproved),
  };
}
