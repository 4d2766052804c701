import { mapRoutes } from '@traction/core/api/map';
import { AMENITIES, EQUIPMENT, PLACE_TYPES } from '@traction/core/equipment';
import { projectCoordinates } from '@traction/core/mapGeometry';
import { matchesFilters } from '@traction/core/placeFilters';
import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { runTransaction } from '../../database/transaction';
import { chooseClusterLevel } from '../grid';
import { PLACE_SUMMARY_COLUMNS, toPlaceSummary } from '../placeSummary';
import { chooseStoredLevel } from '../viewport';

const CENTER = { lat: 48.9, lon: 2.8 };
const PLACE_IDS = Array.from({ length: 40 }, (_, index) => String(index).padStart(32, '0'));

const server = setUpTestServer();
let athlete;

beforeAll(async () => {
  athlete = await server.createAthlete();
  await server.grantPro(athlete.id);
});

const createAxisArbitrary = center =>
  fc.integer({ min: -300, max: 300 }).map(offset => center + offset / 1000);

const columnsArbitrary = fc.record({
  id: fc.constantFrom(...PLACE_IDS),
  name: fc.constant(''),
  type: fc.constantFrom(...PLACE_TYPES),
  status: fc.constantFrom('approved', 'approved', 'approved', 'pending', 'rejected'),
  lat: createAxisArbitrary(CENTER.lat),
  lon: createAxisArbitrary(CENTER.lon),
  equipmentMask: fc.nat(63),
  amenityMask: fc.nat(15),
  ratingSum: fc.integer({ min: 2, max: 10 }),
  ratingCount: fc.constant(2),
  photoCount: fc.nat(1),
  isVerified: fc.boolean(),
});

const writeArbitrary = fc.record({
  kind: fc.constantFrom('upsert', 'upsert', 'upsert', 'updateMany', 'delete'),
  columns: columnsArbitrary,
});

const filtersArbitrary = fc.record(
  {
    equipment: fc.subarray([...EQUIPMENT], { maxLength: 2 }),
    amenities: fc.subarray([...AMENITIES], { maxLength: 1 }),
    type: fc.constantFrom(...PLACE_TYPES),
    minRating: fc.constantFrom(0, 2, 3, 4, 4.5),
    verified: fc.boolean(),
    hasPhotos: fc.boolean(),
  },
  { requiredKeys: [] },
);

function applyWrite({ kind, columns }) {
  return runTransaction(server.db, async transaction => {
    if (kind === 'delete') {
      await transaction.deleteFrom('places').where('id', '=', columns.id).execute();
    } else if (kind === 'updateMany') {
      const { equipmentMask, lat } = columns;
      await transaction
        .updateTable('places')
        .set({ equipmentMask })
        .where('lat', '<', lat)
        .execute();
    } else {
      await transaction
        .insertInto('places')
        .values(columns)
        .onConflict(conflict => conflict.column('id').doUpdateSet(columns))
        .execute();
    }
  });
}

async function recountCells(level, filters) {
  const rows = await server.db
    .selectFrom('places')
    .select(PLACE_SUMMARY_COLUMNS)
    .where('status', '=', 'approved')
    .execute();
  const counts = new Map();
  for (const place of rows
    .map(toPlaceSummary)
    .filter(summary => matchesFilters(summary, filters))) {
    const { x, y } = projectCoordinates(place);
    const cellKey = `${Math.floor(x * 2 ** level)},${Math.floor(y * 2 ** level)}`;
    counts.set(cellKey, (counts.get(cellKey) ?? 0) + 1);
  }
  return [...counts.values()].sort();
}

async function expectCountsToEqualRecount(filters) {
  for (const zoom of [0, 3, 6, 8, 9.5]) {
    const radius = Math.min(40, 300 / 2 ** zoom);
    const bounds = {
      west: CENTER.lon - radius,
      south: CENTER.lat - radius,
      east: CENTER.lon + radius,
      north: CENTER.lat + radius,
    };
    const query = { bbox: Object.values(bounds), zoom, ...filters };
    const level = chooseStoredLevel(bounds, query) ?? chooseClusterLevel(bounds, zoom);

    const { places, clusters } = await athlete.call(mapRoutes.getViewport, { query });

    const counts = [...places.map(() => 1), ...clusters.map(cluster => cluster.count)];
    expect(counts.sort()).toEqual(await recountCells(level, filters));
  }
}

const writesArbitrary = fc.array(writeArbitrary, { minLength: 5, maxLength: 8 });

test('cluster counts equal a recount after any writes, under any filter', async () => {
  await fc.assert(
    fc.asyncProperty(writesArbitrary, filtersArbitrary, async (writes, filters) => {
      for (const write of writes) await applyWrite(write);

      await expectCountsToEqualRecount(filters);
    }),
    { numRuns: 60 },
  );
});

test('cluster counts equal a recount after concurrent writes', async () => {
  await fc.assert(
    fc.asyncProperty(writesArbitrary, filtersArbitrary, async (writes, filters) => {
      await Promise.all(writes.map(applyWrite));

      await expectCountsToEqualRecount({});
      await expectCountsToEqualRecount(filters);
    }),
    { numRuns: 25 },
  );
});
