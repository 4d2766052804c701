import { correctionRoutes } from '@traction/core/api/corrections';
import { favoriteRoutes } from '@traction/core/api/favorites';
import { placeModerationRoutes } from '@traction/core/api/placeModeration';
import { sessionRoutes } from '@traction/core/api/sessions';
import { HOUR_MS } from '@traction/core/duration';
import { beforeEach, expect, test } from 'vitest';
import {
  applyCorrection,
  getPlace,
  getTimeFromNow,
  getXp,
  sendCheckIn,
  sendDecision,
  sendReview,
  sendVote,
  submitPhoto,
} from '../../../../test/support/contributions';
import { createTestEvent } from '../../../../test/support/events';
import { createValidatedRecord } from '../../../../test/support/records';
import { buildSession } from '../../../../test/support/sessions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();
let athlete, otherAthlete, moderator, duplicate, target;

beforeEach(async () => {
  [athlete, otherAthlete, moderator, duplicate, target] = await Promise.all([
    server.createAthlete(),
    server.createAthlete(),
    server.createModerator(),
    server.insertPlace(),
    server.insertPlace(),
  ]);
});

function mergePlaces(from = duplicate, into = target) {
  return applyCorrection(athlete, moderator, from, { kind: 'duplicate', duplicateOfId: into.id });
}

function saveSessionAt({ id: placeId }) {
  const session = buildSession({ placeId });
  return athlete.call(sessionRoutes.saveSession, { params: { id: session.id }, body: session });
}

function selectRows(table, place) {
  return server.db.selectFrom(table).selectAll().where('placeId', '=', place.id).execute();
}

test.each([
  ['reviews', place => sendReview(athlete, place)],
  ['photos', place => submitPhoto(athlete, place)],
  ['equipmentVotes', place => sendVote(athlete, place, 'rings')],
  ['checkIns', place => sendCheckIn(athlete, place)],
  ['activities', place => sendCheckIn(athlete, place)],
  ['favorites', ({ id }) => athlete.call(favoriteRoutes.addFavorite, { params: { id } })],
  ['records', ({ id }) => createValidatedRecord(server, athlete, { placeId: id })],
  ['events', ({ id }) => createTestEvent(server, { placeId: id })],
  ['sessions', saveSessionAt],
])('moves %s to the target', async (table, createRow) => {
  await createRow(duplicate);

  await mergePlaces();

  expect(await selectRows(table, target)).toHaveLength(1);
});

test('gives a moved session a new revision, so that phones sync it', async () => {
  await saveSessionAt(duplicate);
  const [{ revision }] = await selectRows('sessions', duplicate);

  await mergePlaces();

  expect((await selectRows('sessions', target))[0].revision).toBeGreaterThan(revision);
});

test('adds up the votes of both places, counting each athlete once', async () => {
  await sendVote(athlete, duplicate, 'bars');
  await sendVote(otherAthlete, duplicate, 'bars');
  await sendVote(athlete, target, 'bars');

  await mergePlaces();

  expect((await getPlace(athlete, target)).votes[0].presentCount).toBe(2);
});

test.each([
  ['target', -2 * HOUR_MS, 5],
  ['duplicate', 0, 1],
])(
  'keeps the newer of an athlete’s two reviews, from the %s',
  async (_source, offsetMs, ratingAvg) => {
    await sendReview(athlete, target, { stars: 5, createdAt: getTimeFromNow(-HOUR_MS) });
    await sendReview(athlete, duplicate, { stars: 1, createdAt: getTimeFromNow(offsetMs) });

    await mergePlaces();

    expect(await getPlace(athlete, target)).toMatchObject({ ratingCount: 1, ratingAvg });
  },
);

test('does not pay again for reviewing the merged place', async () => {
  await sendReview(athlete, duplicate);
  await server.db.deleteFrom('reviews').where('placeId', '=', duplicate.id).execute();
  await mergePlaces();

  await sendReview(athlete, target);

  expect(await getXp(athlete)).toBe(5);
});

test('keeps imported equipment and its credit', async () => {
  await mergePlaces(await server.insertPlace({ equipment: ['rings'], sources: ['osm'] }));

  expect(await getPlace(athlete, target)).toMatchObject({ equipment: ['rings'], sources: ['osm'] });
});

test('redirects the duplicate’s id through successive merges', async () => {
  const finalTarget = await server.insertPlace();

  await mergePlaces();
  await mergePlaces(target, finalTarget);

  expect((await getPlace(athlete, duplicate)).id).toBe(finalTarget.id);
});

test('applies a review queued for the duplicate to the target', async () => {
  await mergePlaces();

  await sendReview(athlete, duplicate);

  expect((await getPlace(athlete, target)).ratingCount).toBe(1);
});

test('keeps the target when the opposite merge is approved later', async () => {
  const oppositeCorrection = await otherAthlete.call(correctionRoutes.createCorrection, {
    params: { id: target.id },
    body: { kind: 'duplicate', duplicateOfId: duplicate.id },
  });
  await mergePlaces();

  await sendDecision(moderator, placeModerationRoutes.decideCorrection, oppositeCorrection);

  expect(await getPlace(athlete, target)).toMatchObject({ id: target.id, status: 'approved' });
});
