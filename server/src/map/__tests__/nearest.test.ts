import { mapRoutes } from '@traction/core/api/map';
import { computeDistanceMeters, offsetNorth } from '@traction/core/geo';
import { wrapLongitude } from '@traction/core/mapGeometry';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { PARIS } from '../../../../test/support/testServer';
import { findPlacesWithin } from '../findPlacesWithin';

const server = setUpTestServer();
let athlete;

beforeAll(async () => {
  athlete = await server.createAthlete();
});
beforeEach(() => server.db.deleteFrom('places').execute());

async function listNearestNames(query = {}, client = athlete) {
  const { items } = await client.call(mapRoutes.listNearest, { query: { ...PARIS, ...query } });
  return items.map(place => place.name);
}

test('orders by meters, not by degrees', async () => {
  await server.insertPlace({ name: '890 m north', lat: PARIS.lat + 0.008 });
  await server.insertPlace({ name: '730 m east', lon: PARIS.lon + 0.01 });

  expect(await listNearestNames()).toEqual(['730 m east', '890 m north']);
});

test.each([
  ['Paris', PARIS],
  ['Svalbard', { lat: 78.2, lon: 15.6 }],
  ['the west of the antimeridian', { lat: -16.8, lon: 179.99 }],
  ['the east of the antimeridian', { lat: -16.8, lon: -179.99 }],
  ['the North Pole', { lat: 89.7, lon: 0 }],
])('lists the true nearest 20 of 100 places around %s', async (_, origin) => {
  const spiral = Array.from({ length: 100 }, (_item, index) => ({
    name: `Park ${index}`,
    lat: origin.lat + index * 0.002 * Math.sin(index),
    lon: wrapLongitude(origin.lon + index * 0.002 * Math.cos(index)),
  }));
  await server.db
    .insertInto('places')
    .values(spiral.map(place => ({ ...place, type: 'park', status: 'approved' })))
    .execute();

  const expectedNames = spiral
    .sort((a, b) => computeDistanceMeters(origin, a) - computeDistanceMeters(origin, b))
    .slice(0, 20)
    .map(place => place.name);
  expect(await listNearestNames(origin)).toEqual(expectedNames);
});

test('lists only the places that have all the equipment', async () => {
  await server.insertPlace({ name: 'Bars only', equipment: ['bars'] });
  await server.insertPlace({
    name: 'Both',
    equipment: ['bars', 'rings'],
    ...offsetNorth(PARIS, 9000),
  });

  expect(await listNearestNames({ equipment: ['bars', 'rings'] })).toEqual(['Both']);
});

test('stops at 100 km', async () => {
  await server.insertPlace({ name: '99 km', ...offsetNorth(PARIS, 99_000) });
  await server.insertPlace({ name: '101 km', ...offsetNorth(PARIS, 101_000) });

  expect(await listNearestNames()).toEqual(['99 km']);
});

test('lists a pending place only for its submitter', async () => {
  await server.insertPlace({ name: 'Pending', status: 'pending', createdBy: athlete.id });

  expect(await listNearestNames()).toEqual(['Pending']);
  expect(await listNearestNames({}, await server.createGuest())).toEqual([]);
});

test('refuses a Pro filter without Pro', async () => {
  const response = await athlete.send(mapRoutes.listNearest, { query: { ...PARIS, minRating: 4 } });

  expect(response).toMatchObject({ status: 403, body: { code: 'pro_required' } });
});

test('findPlacesWithin keeps to the radius and the type', async () => {
  await server.insertPlace({ name: '29 m', ...offsetNorth(PARIS, 29) });
  await server.insertPlace({ name: '31 m', ...offsetNorth(PARIS, 31) });
  await server.insertPlace({ name: 'Gym', type: 'gym' });

  const places = await findPlacesWithin(server.db, PARIS, 30, {
    type: 'park',
    viewerId: athlete.id,
  });

  expect(places.map(place => place.name)).toEqual(['29 m']);
});
