import { gzipSync } from 'node:zlib';
import { mapRoutes } from '@traction/core/api/map';
import { sql } from 'kysely';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { buildViewportArguments } from '../viewport';
import { selectMapContent } from '../viewportQuery';

const STREET_VIEW = { bbox: '2.34,48.85,2.36,48.87', zoom: 15 };
const COUNTRY_VIEW = { bbox: '-5,41,10,52', zoom: 5 };

const server = setUpTestServer();
let athlete;
let proAthlete;

beforeAll(async () => {
  athlete = await server.createAthlete();
  proAthlete = await server.createAthlete();
  await server.grantPro(proAthlete.id);
});
beforeEach(() => server.db.deleteFrom('places').execute());

function getViewport(query, client = athlete) {
  return client.call(mapRoutes.getViewport, { query });
}

async function listPinNames(query, client = athlete) {
  return (await getViewport(query, client)).places.map(place => place.name).sort();
}

test('lists only the places inside the box', async () => {
  await server.insertPlace({ name: 'Inside' });
  await server.insertPlace({ name: 'East', lon: 2.3601 });
  await server.insertPlace({ name: 'North', lat: 48.8701 });

  expect(await listPinNames(STREET_VIEW)).toEqual(['Inside']);
});

test.each([
  [{ equipment: 'rings,dips' }, { equipment: ['bars', 'dips', 'rings'] }, { equipment: ['rings'] }],
  [{ amenities: 'lighting' }, { amenities: ['lighting'] }, { amenities: ['parking'] }],
  [{ type: 'gym' }, { type: 'gym' }, { type: 'park' }],
  [{ minRating: 4 }, { ratingSum: 8, ratingCount: 2 }, { ratingSum: 7, ratingCount: 2 }],
  [{ minRating: 4.2 }, { ratingSum: 21, ratingCount: 5 }, { ratingSum: 4, ratingCount: 1 }],
  [{ verified: true }, { isVerified: true }, {}],
  [{ hasPhotos: true }, { photoCount: 1 }, {}],
])('applies the filter %j at every zoom', async (filter, matchingColumns, otherColumns) => {
  await server.insertPlace({ name: 'Match', ...matchingColumns });
  await server.insertPlace({ name: 'Other', ...otherColumns });

  expect(await listPinNames({ ...STREET_VIEW, ...filter }, proAthlete)).toEqual(['Match']);
  expect(await listPinNames({ ...COUNTRY_VIEW, ...filter }, proAthlete)).toEqual(['Match']);
});

test.each([{ minRating: 4 }, { verified: true }, { hasPhotos: true }])(
  'refuses the filter %j without Pro',
  async filter => {
    const response = await athlete.send(mapRoutes.getViewport, {
      query: { ...STREET_VIEW, ...filter },
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'pro_required' } });
  },
);

test('groups neighbors into a cluster at their centroid', async () => {
  await server.insertPlace({ lat: 48.85, lon: 2.3 });
  await server.insertPlace({ lat: 48.87, lon: 2.4 });

  expect(await getViewport(COUNTRY_VIEW)).toEqual({
    places: [],
    clusters: [{ lat: 48.86, lon: 2.35, count: 2 }],
  });
});

test.each([
  ['177,-20,-175,-10', 6],
  ['177,-20,-175,-10', 15],
  ['177,-20,185,-10', 6],
])('shows both sides of the antimeridian for bbox=%s zoom=%d', async (bbox, zoom) => {
  await server.insertPlace({ name: 'Suva', lat: -18.1, lon: 178.4 });
  await server.insertPlace({ name: 'Mata-Utu', lat: -13.3, lon: -176.2 });
  await server.insertPlace({ name: 'Lusaka', lat: -15.4, lon: 28.3 });

  expect(await listPinNames({ bbox, zoom })).toEqual(['Mata-Utu', 'Suva']);
});

test('shows both sides of the antimeridian at street zoom', async () => {
  await server.insertPlace({ name: 'East', lat: -16.8, lon: -179.995 });
  await server.insertPlace({ name: 'West', lat: -16.8, lon: 180 });

  expect(await listPinNames({ bbox: '179.99,-16.81,-179.99,-16.79', zoom: 15 })).toEqual([
    'East',
    'West',
  ]);
});

test.each([STREET_VIEW, COUNTRY_VIEW])(
  'shows a pending place only to its submitter at zoom $zoom',
  async view => {
    await server.insertPlace({ name: 'Pending', status: 'pending', createdBy: athlete.id });

    expect(await listPinNames(view)).toEqual(['Pending']);
    expect(await getViewport(view, proAthlete)).toEqual({ places: [], clusters: [] });
  },
);

test('shows a lone pin beside a cluster when its cell has other places outside the box', async () => {
  await sql`
    insert into places (type, name, lat, lon, status)
    select 'park', 'Clustered', 48.86, 2.345, 'approved' from generate_series(1, 200)`.execute(
    server.db,
  );
  await server.insertPlace({ name: 'Outside', lon: 2.3601 });
  await server.insertPlace({ name: 'Inside', lon: 2.3599 });

  expect(await listPinNames(STREET_VIEW)).toEqual(['Inside']);
});

test.each([
  [40, { pinCount: 40, clusterCounts: [] }],
  [41, { pinCount: 0, clusterCounts: [41] }],
])('shows %d neighbors at city zoom as %j', async (placeCount, expected) => {
  await sql`
    insert into places (type, name, lat, lon, status)
    select 'park', '', 48.86, 2.35, 'approved' from generate_series(1, ${placeCount}::integer)`.execute(
    server.db,
  );

  const { places, clusters } = await getViewport({ bbox: '2.15,48.6,2.55,49.1', zoom: 10.5 });

  expect({ pinCount: places.length, clusterCounts: clusters.map(({ count }) => count) }).toEqual(
    expected,
  );
});

test('shows a pending place only to its submitter within one batch', async () => {
  await server.insertPlace({ status: 'pending', createdBy: athlete.id });
  const query = mapRoutes.getViewport.query.parse(STREET_VIEW);

  const replies = await Promise.all(
    [athlete.id, proAthlete.id, null, athlete.id].map(viewerId =>
      selectMapContent(server.context.pool, buildViewportArguments(viewerId, query)),
    ),
  );

  expect(replies.map(json => JSON.parse(json).places.length)).toEqual([1, 0, 0, 1]);
});

test('counts each place of a crowded street view once, across the antimeridian', async () => {
  await sql`
    insert into places (type, name, lat, lon, status)
    select 'park', '', -16.8, lon, 'approved'
    from unnest(array[179.98, 179.995, 180, -180, -179.995, -179.98]) lon, generate_series(1, 50)`.execute(
    server.db,
  );

  const { clusters } = await getViewport({ bbox: '179.99,-16.81,-179.99,-16.79', zoom: 16.5 });

  expect(clusters.map(cluster => cluster.count)).toEqual([50, 50, 50, 50]);
});

test('serves a guest', async () => {
  await server.insertPlace({ name: 'Public' });

  expect(await listPinNames(STREET_VIEW, await server.createGuest())).toEqual(['Public']);
});

test.each([
  [STREET_VIEW, 150],
  [STREET_VIEW, 3000],
  [{ ...STREET_VIEW, zoom: 22 }, 200],
  [{ bbox: '-180,-90,180,90', zoom: 22 }, 3000],
])('keeps the reply to %j under 30 KB compressed with %d long names', async (view, placeCount) => {
  await sql`
    insert into places (type, name, lat, lon, status)
    select 'park', md5(n::text) || md5((-n)::text) || md5(n || 'x'),
      48.85 + (n * 0.618034 % 1) * 0.02, 2.34 + (n * 0.414214 % 1) * 0.02, 'approved'
    from generate_series(1, ${placeCount}::integer) n`.execute(server.db);

  expect(gzipSync(JSON.stringify(await getViewport(view))).length).toBeLessThan(30_000);
});

test.each(['1,2,3', '0,50,1,40', '0,-91,1,0', 'a,b,c,d'])('refuses bbox=%s', async bbox => {
  const response = await athlete.send(mapRoutes.getViewport, { query: { bbox, zoom: 5 } });

  expect(response.status).toBe(400);
});
