import { geoRoutes } from '@traction/core/api/map';
import { beforeAll, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { loadGazetteer } from '../gazetteer';
import { findNearestTown } from '../towns';

const server = setUpTestServer({ hasGazetteer: true });
let guest;

beforeAll(async () => {
  guest = await server.createGuest();
});

function countTownNames() {
  return server.db
    .selectFrom('townNames')
    .select(eb => eb.fn.countAll().as('count'))
    .execute();
}

test.each([
  [45.76, 4.835, 'Lyon, France', 'FR'],
  [51.2016, 6.6747, 'Neuss, Deutschland', 'DE'],
  [48.573, 7.815, 'Kehl, Deutschland', 'DE'],
])('gives the address of %d, %d as %s', async (lat, lon, address, country) => {
  const response = await guest.call(geoRoutes.reverseGeocode, { query: { lat, lon } });

  expect(response).toMatchObject({ address, country });
});

test('names the city rather than a suburb whose center is nearer', async () => {
  const eiffelTower = { lat: 48.8584, lon: 2.2945 };

  expect(await findNearestTown(server.db, eiffelTower)).toMatchObject({
    name: 'Paris',
    timeZone: 'Europe/Paris',
  });
});

test('loading the gazetteer again adds nothing', async () => {
  const countBefore = await countTownNames();

  await loadGazetteer(server.context.pool);

  expect(await countTownNames()).toEqual(countBefore);
});

test.each([{ lat: 45.76, lon: 4.84 }, null])('gives the IP position %j', async position => {
  server.standIns.geo.setIpPosition(position);

  expect(await guest.call(geoRoutes.getIpPosition)).toEqual({ position });
});
