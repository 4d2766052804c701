import { mapRoutes } from '@traction/core/api/map';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

// The bitmaps of this many places are too long for `place_cells.short_members`.
beforeAll(() =>
  sql`
    insert into places (type, name, lat, lon, status, equipment_mask)
    select (case n when 1 then 'gym' else 'park' end)::place_type, '', 48.86, 2.35, 'approved', n % 4
    from generate_series(1, 5000) n`.execute(server.db),
);

test.each([
  [{}, 5000],
  [{ equipment: 'bars' }, 2500],
  [{ equipment: 'bars,dips' }, 1250],
  [{ equipment: 'bars', type: 'gym' }, 1],
])('counts the matches of %j in a cell of 5,000 places', async (filter, count) => {
  const athlete = await server.createAthlete();
  const query = { bbox: '-5,41,10,52', zoom: 5, ...filter };

  const { clusters } = await athlete.call(mapRoutes.getViewport, { query });

  expect(clusters).toEqual([{ lat: 48.86, lon: 2.35, count }]);
});
