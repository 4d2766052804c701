import { correctionRoutes } from '@traction/core/api/corrections';
import { favoriteRoutes } from '@traction/core/api/favorites';
import { placeModerationRoutes as routes } from '@traction/core/api/placeModeration';
import { beforeEach, expect, test } from 'vitest';
import { applyCorrection, getPlace, sendDecision } from '../../../../test/support/contributions';
import { createTestEvent, insertTestTowns, MONTREAL } from '../../../../test/support/events';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();
let athlete, moderator, place;

beforeEach(async () => {
  [athlete, moderator] = await Promise.all([server.createAthlete(), server.createModerator()]);
  place = await server.insertPlace({ amenities: ['parking'] });
});

function sendCorrection(body) {
  return athlete.send(correctionRoutes.createCorrection, { params: { id: place.id }, body });
}

test('an approval changes only the suggested details', async () => {
  await applyCorrection(athlete, moderator, place, {
    kind: 'details',
    name: 'Renamed',
    amenities: { lighting: true },
  });

  expect(await getPlace(athlete, place)).toMatchObject({
    name: 'Renamed',
    lat: place.lat,
    amenities: { lighting: true, parking: true },
  });
});

test('a pin moved to another town changes the town and the country', async () => {
  await insertTestTowns(server);

  await applyCorrection(athlete, moderator, place, { kind: 'details', position: MONTREAL });

  expect(await getPlace(athlete, place)).toMatchObject({
    ...MONTREAL,
    town: 'Montréal',
    country: 'CA',
  });
});

test('a rejection changes nothing', async () => {
  const { body: correction } = await sendCorrection({ kind: 'details', name: 'Renamed' });

  await sendDecision(moderator, routes.decideCorrection, correction, { decision: 'reject' });

  expect((await getPlace(athlete, place)).name).toBe(place.name);
});

test('a place that is gone is no longer served', async () => {
  await applyCorrection(athlete, moderator, place, { kind: 'gone' });

  await expect(getPlace(athlete, place)).rejects.toThrow('status=404');
});

test('a place that is gone leaves the favorites', async () => {
  await athlete.call(favoriteRoutes.addFavorite, { params: { id: place.id } });

  await applyCorrection(athlete, moderator, place, { kind: 'gone' });

  expect((await athlete.call(favoriteRoutes.listFavorites)).items).toEqual([]);
});

test('the events of a place that is gone are cancelled', async () => {
  await createTestEvent(server, { placeId: place.id });

  await applyCorrection(athlete, moderator, place, { kind: 'gone' });

  const events = await server.db
    .selectFrom('events')
    .select('status')
    .where('placeId', '=', place.id)
    .execute();
  expect(events).toEqual([{ status: 'cancelled' }]);
});

test('the queue shows both places of a duplicate', async () => {
  const original = await server.insertPlace();
  await sendCorrection({ kind: 'duplicate', duplicateOfId: original.id });

  const { items } = await moderator.call(routes.listCorrections);

  expect(items.at(-1)).toMatchObject({ place: { id: place.id }, duplicateOf: { id: original.id } });
});

test('a place cannot be its own duplicate', async () => {
  expect((await sendCorrection({ kind: 'duplicate', duplicateOfId: place.id })).status).toBe(400);
});

test('a correction must suggest something', async () => {
  expect((await sendCorrection({ kind: 'details' })).status).toBe(400);
});

test('a correction of a merged place cannot be applied to the place that stays', async () => {
  const original = await server.insertPlace();
  const { body: correction } = await sendCorrection({ kind: 'gone' });
  await applyCorrection(athlete, moderator, place, {
    kind: 'duplicate',
    duplicateOfId: original.id,
  });

  const { body } = await sendDecision(moderator, routes.decideCorrection, correction);

  expect(body.code).toBe('obsolete_correction');
});
