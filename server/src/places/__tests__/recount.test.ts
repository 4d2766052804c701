import { accountRoutes } from '@traction/core/api/accounts';
import { mapRoutes } from '@traction/core/api/map';
import { placeRoutes } from '@traction/core/api/places';
import { reviewRoutes } from '@traction/core/api/reviews';
import { decodeEquipmentMask, EQUIPMENT, isEquipmentShown } from '@traction/core/equipment';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyCorrection,
  getPlace,
  sendCheckIn,
  sendReview,
  sendVote,
} from '../../../../test/support/contributions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

const ATHLETE_COUNT = 6;
const TIMEOUT_MS = 120_000;

const OPERATIONS = {
  vote: (athlete, place, { equipment, present }) => sendVote(athlete, place, equipment, present),
  withdrawVote: (athlete, { id }, { equipment }) =>
    athlete.send(placeRoutes.withdrawVote, { params: { id, equipment } }),
  review: (athlete, place, { stars }) => sendReview(athlete, place, { stars }),
  deleteReview: (athlete, { id }) => athlete.send(reviewRoutes.deleteReview, { params: { id } }),
  checkIn: (athlete, place) => sendCheckIn(athlete, place),
  deleteAccount: athlete => athlete.send(accountRoutes.deleteAccount),
};

const operationArbitrary = fc.record({
  name: fc.oneof(
    { weight: 16, arbitrary: fc.constantFrom('vote', 'review', 'checkIn') },
    { weight: 4, arbitrary: fc.constantFrom('withdrawVote', 'deleteReview') },
    { weight: 1, arbitrary: fc.constant('deleteAccount') },
  ),
  athleteIndex: fc.nat(ATHLETE_COUNT - 1),
  placeIndex: fc.nat(1),
  equipment: fc.constantFrom('bars', 'rings'),
  present: fc.boolean(),
  stars: fc.integer({ min: 1, max: 5 }),
});

async function recountPlace({ id, importedEquipmentMask }) {
  const selectRows = table =>
    server.db.selectFrom(table).selectAll().where('placeId', '=', id).execute();
  const [reviews, votes, checkIns] = await Promise.all(
    ['reviews', 'equipmentVotes', 'checkIns'].map(selectRows),
  );
  const tallies = EQUIPMENT.map(equipment => {
    const itemVotes = votes.filter(vote => vote.equipment === equipment);
    const importedCount = decodeEquipmentMask(importedEquipmentMask).includes(equipment) ? 2 : 0;
    return {
      equipment,
      presentCount: itemVotes.filter(vote => vote.present).length + importedCount,
      absentCount: itemVotes.filter(vote => !vote.present).length,
    };
  });
  return {
    ratingCount: reviews.length,
    ratingAvg: reviews.reduce((sum, review) => sum + review.stars, 0) / Math.max(reviews.length, 1),
    starCounts: [1, 2, 3, 4, 5].map(
      stars => reviews.filter(review => review.stars === stars).length,
    ),
    votes: tallies,
    equipment: tallies
      .filter(tally => isEquipmentShown(tally.presentCount, tally.absentCount))
      .map(tally => tally.equipment),
    isVerified: new Set(checkIns.map(checkIn => checkIn.userId)).size >= 2,
  };
}

async function countMappedPlacesWithRings(client) {
  const query = { bbox: [-5, 42, 8, 51], zoom: 5, equipment: ['rings'] };
  const { places, clusters } = await client.call(mapRoutes.getViewport, { query });
  return clusters.reduce((sum, cluster) => sum + cluster.count, places.length);
}

async function runScenario(operations, includesMerge) {
  await server.db.deleteFrom('places').execute();
  const [observer, moderator] = await Promise.all([
    server.createAthlete(),
    server.createModerator(),
  ]);
  const athletes = await Promise.all(
    Array.from({ length: ATHLETE_COUNT }, () => server.createAthlete()),
  );
  const places = [await server.insertPlace(), await server.insertPlace({ equipment: ['rings'] })];

  const [responses] = await Promise.all([
    Promise.all(
      operations.map(({ name, athleteIndex, placeIndex, ...values }) =>
        OPERATIONS[name](athletes[athleteIndex], places[placeIndex], values),
      ),
    ),
    includesMerge &&
      applyCorrection(observer, moderator, places[1], {
        kind: 'duplicate',
        duplicateOfId: places[0].id,
      }),
  ]);
  expect(responses.filter(response => response.status >= 500)).toEqual([]);

  const rows = await server.db
    .selectFrom('places')
    .selectAll()
    .where('status', '=', 'approved')
    .execute();
  const recounts = await Promise.all(rows.map(recountPlace));
  expect(await Promise.all(rows.map(row => getPlace(observer, row)))).toMatchObject(recounts);
  expect(await countMappedPlacesWithRings(observer)).toBe(
    recounts.filter(place => place.equipment.includes('rings')).length,
  );
}

test(
  'derived counts equal a recount after concurrent writes, merges and account deletions',
  async () => {
    const operationsArbitrary = fc.array(operationArbitrary, { minLength: 30, maxLength: 60 });
    await fc.assert(fc.asyncProperty(operationsArbitrary, fc.boolean(), runScenario), {
      numRuns: 15,
      endOnFailure: true,
    });
  },
  TIMEOUT_MS,
);
