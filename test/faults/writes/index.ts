import * as community from './community';
import * as places from './places';
import * as training from './training';

const WEIGHTED_BUILDERS = [
  [training.createSession, 22],
  [training.editSession, 8],
  [training.deleteSession, 4],
  [training.savePlan, 3],
  [training.deletePlan, 1],
  [training.saveLoad, 3],
  [training.submitRecord, 6],
  [places.saveReview, 13],
  [places.deleteReview, 3],
  [places.createCheckIn, 12],
  [places.saveVote, 8],
  [places.submitPlace, 3],
  [community.followAthlete, 5],
  [community.unfollowAthlete, 2],
  [community.joinEvent, 4],
  [community.leaveEvent, 1],
  [community.replaceAvatar, 2],
].flatMap(([buildWrite, weight]) => Array(weight).fill(buildWrite));

/**
 * Draws `writeCount` writes. Each has a `sender`, a `route` and its `input`, and:
 * - `recordEffects(ledger, response)`: states what the server must keep once it has acknowledged.
 * - `canArriveLate`: a copy of the request may arrive after the sender's later writes.
 * - `expectedRefusalCode`: a refusal that the rules allow, which must store nothing.
 * - `replayRefusalCode`: a refusal that acknowledges an earlier attempt whose reply was lost.
 * - `buildFollowUp(response)`: a moderator's decision, sent in addition to `writeCount`.
 */
export async function drawWrites(world, writeCount) {
  const writes = [];
  while (writes.length < writeCount) {
    const sender = world.random.drawItem(world.athletes);
    // A builder returns undefined when the athlete has nothing to edit or delete.
    const write = await world.random.drawItem(WEIGHTED_BUILDERS)(world, sender);
    if (write) writes.push({ ...write, sender });
  }
  return writes;
}
