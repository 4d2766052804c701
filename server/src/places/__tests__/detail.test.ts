import { favoriteRoutes } from '@traction/core/api/favorites';
import { placeRoutes } from '@traction/core/api/places';
import { beforeEach, expect, test, vi } from 'vitest';
import { getPlace, sendReview } from '../../../../test/support/contributions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();
let athlete;

beforeEach(async () => {
  athlete = await server.createAthlete();
});

function getSharePage({ id }) {
  return server.anonymous.send(placeRoutes.getSharePage, { params: { id } });
}

test('reads a place with one prepared statement', async () => {
  const place = await server.insertPlace();
  // The first request also looks up the token.
  await getPlace(athlete, place);
  const querySpy = vi.spyOn(server.context.pool, 'query');

  await getPlace(athlete, place);

  expect(querySpy.mock.calls).toMatchObject([[{ name: 'select_place_detail' }]]);
  querySpy.mockRestore();
});

test('gives a guest no athlete id', async () => {
  const place = await server.insertPlace({ createdBy: athlete.id });
  await sendReview(athlete, place);

  const detail = await getPlace(await server.createGuest(), place);

  expect(JSON.stringify(detail)).not.toContain(athlete.id);
});

test('lists a place once however often it is added to the favorites', async () => {
  const { id } = await server.insertPlace();

  await athlete.call(favoriteRoutes.addFavorite, { params: { id } });
  await athlete.call(favoriteRoutes.addFavorite, { params: { id } });

  expect((await athlete.call(favoriteRoutes.listFavorites)).items).toMatchObject([{ id }]);
});

test('removes a favorite', async () => {
  const { id } = await server.insertPlace();
  await athlete.call(favoriteRoutes.addFavorite, { params: { id } });

  await athlete.call(favoriteRoutes.removeFavorite, { params: { id } });

  expect((await getPlace(athlete, { id })).isFavorite).toBe(false);
});

test('links the share page to the app', async () => {
  const place = await server.insertPlace();

  expect((await getSharePage(place)).body).toContain(`href="traction://places/${place.id}"`);
});

test('escapes the name and the address on the share page', async () => {
  const place = await server.insertPlace({ name: '"><b>Bars', address: '<b>Paris' });

  expect((await getSharePage(place)).body).not.toContain('<b>');
});

test('has no share page for a pending place', async () => {
  const page = await getSharePage(await server.insertPlace({ status: 'pending' }));

  expect(page).toEqual({ status: 404, body: expect.not.stringContaining('Test Park') });
});
