import { placeSummarySchema } from '@traction/core/api/map';
import { decodeAmenityMask, decodeEquipmentMask } from '@traction/core/equipment';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

beforeEach(() => server.db.deleteFrom('places').execute());

function selectPlaces() {
  return server.db.selectFrom('places').selectAll().execute();
}

test('a stored summary has exactly the fields of its schema', async () => {
  await server.insertPlace({ name: 'Quote " and backslash \\' });

  const [{ summary }] = await selectPlaces();

  expect(placeSummarySchema.strict().parse(summary)).toEqual(summary);
});

test('a stored summary decodes every mask as core does', async () => {
  await sql`
    insert into places (type, name, lat, lon, equipment_mask, amenity_mask)
    select 'park', '', 0, 0, mask, mask % 16 from generate_series(0, 63) mask`.execute(server.db);

  for (const { summary, equipmentMask, amenityMask } of await selectPlaces()) {
    expect(summary).toMatchObject({
      equipment: decodeEquipmentMask(equipmentMask),
      amenities: decodeAmenityMask(amenityMask),
    });
  }
});
