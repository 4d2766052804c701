import { eventRoutes } from '@traction/core/api/events';
import { peopleRoutes } from '@traction/core/api/people';
import { userRoutes } from '@traction/core/api/users';

// The first athletes are the ones whom the others follow, so that unfollows find a follow.
const FOLLOWEE_COUNT = 12;

function drawFolloweeId({ random, athletes }, athlete) {
  return random.drawItem(athletes.slice(0, FOLLOWEE_COUNT).filter(other => other !== athlete)).id;
}

export function followAthlete(world, athlete) {
  const id = drawFolloweeId(world, athlete);
  return {
    route: peopleRoutes.followAthlete,
    input: { params: { id } },
    recordEffects(ledger) {
      ledger.setRow('follows', [athlete.id, id], true);
      ledger.setRow('notifications', [id, athlete.id], 'follow');
    },
  };
}

export function unfollowAthlete(world, athlete) {
  const id = drawFolloweeId(world, athlete);
  return {
    route: peopleRoutes.unfollowAthlete,
    input: { params: { id } },
    recordEffects: ledger => ledger.deleteRow('follows', [athlete.id, id]),
  };
}

export function joinEvent({ random, events }, athlete) {
  const { id } = random.drawItem(events);
  athlete.lastEventId = id;
  return {
    route: eventRoutes.joinEvent,
    input: { params: { id } },
    expectedRefusalCode: 'event_full',
    recordEffects: ledger => ledger.setRow('attendees', [athlete.id, id], true),
  };
}

export function leaveEvent(_world, athlete) {
  const id = athlete.lastEventId;
  if (!id) return undefined;
  return {
    route: eventRoutes.leaveEvent,
    input: { params: { id } },
    recordEffects: ledger => ledger.deleteRow('attendees', [athlete.id, id]),
  };
}

/** Gives the worker the files of the previous avatar to delete. */
export function replaceAvatar(_world, athlete) {
  const avatarMediaId = athlete.uploadIds.pop();
  if (!avatarMediaId) return undefined;
  return {
    route: userRoutes.updateMe,
    input: { body: { avatarMediaId } },
    recordEffects: ledger => ledger.setRow('avatars', [athlete.id], avatarMediaId),
  };
}
