import { decodeEquipmentMask } from '@traction/core/equipment';
import { offsetNorth } from '@traction/core/geo';
import { readPlaceFile } from '@traction/core/placeFiles/readPlaceFile';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { PARIS } from '../../../../test/support/testServer';
import { loadPlaceFile } from '../importCommand';
import { importPlaces } from '../importPlaces';

const server = setUpTestServer({ hasGazetteer: true });

beforeEach(() => server.db.deleteFrom('places').execute());

function buildStation(id, metersNorth, tags = {}) {
  return {
    type: 'node',
    id,
    ...offsetNorth(PARIS, metersNorth),
    tags: { leisure: 'fitness_station', ...tags },
  };
}

function importElements(...elements) {
  return importPlaces(server.db, readPlaceFile(JSON.stringify({ elements })));
}

function listPlaces() {
  return server.db.selectFrom('places').selectAll().orderBy('lat').execute();
}

function updatePlaces(columns) {
  return server.db.updateTable('places').set(columns).execute();
}

test('adds an approved place with its address and credit', async () => {
  await importElements(buildStation(1, 0));

  expect(await listPlaces()).toMatchObject([
    {
      status: 'approved',
      town: 'Paris',
      address: 'Paris, France',
      country: 'FR',
      sources: ['osm'],
    },
  ]);
});

test('accounts for every entry in its report', async () => {
  const report = await importElements(
    buildStation(1, 0),
    buildStation(2, 10),
    buildStation(3, 500, { leisure: 'fitness_centre' }),
    buildStation(4, 900, { access: 'private' }),
  );

  expect(report).toMatchObject({
    entryCount: 4,
    addedParkCount: 1,
    mergedCount: 1,
    addedGymCount: 1,
    skipCounts: { notPublic: 1 },
  });
});

test('changes nothing on a second run', async () => {
  const elements = [
    buildStation(1, 0, { fitness_station: 'rings', lit: 'yes' }),
    buildStation(2, 10),
  ];
  await importElements(...elements);
  const placesBefore = await listPlaces();

  const report = await importElements(...elements);

  expect(report).toMatchObject({ knownCount: 2, addedParkCount: 0, updatedPlaceCount: 0 });
  expect(await listPlaces()).toEqual(placesBefore);
});

test('adds one place when the same file is imported twice at once', async () => {
  await Promise.all([importElements(buildStation(1, 0)), importElements(buildStation(1, 0))]);

  expect(await listPlaces()).toHaveLength(1);
});

test('adds the equipment of a new station to the park beside it', async () => {
  await importElements(buildStation(1, 0, { fitness_station: 'horizontal_bar' }));

  await importElements(buildStation(2, 20, { fitness_station: 'rings' }));

  const places = await listPlaces();
  expect(places.map(place => decodeEquipmentMask(place.equipmentMask))).toEqual([
    ['bars', 'rings'],
  ]);
});

test('keeps the name and amenities of an athlete’s place', async () => {
  await server.insertPlace({ name: 'Our spot' });

  await importElements(buildStation(1, 10, { name: 'Other name', lit: 'yes' }));

  expect(await listPlaces()).toMatchObject([{ name: 'Our spot', amenityMask: 0 }]);
});

test('leaves a corrected place as it is', async () => {
  const station = buildStation(1, 0, { name: 'Old name', lit: 'yes' });
  const correction = { name: 'New name', amenityMask: 0, lat: 48.9 };
  await importElements(station);
  await updatePlaces({ ...correction, editedAt: new Date().toISOString() });

  await importElements(station);

  expect(await listPlaces()).toMatchObject([correction]);
});

test('does not bring back a place that a moderator removed', async () => {
  await importElements(buildStation(1, 0));
  await updatePlaces({ status: 'rejected' });

  await importElements(buildStation(1, 0));

  expect(await listPlaces()).toMatchObject([{ status: 'rejected' }]);
});

test('says that a missing file imported nothing', async () => {
  await expect(loadPlaceFile('missing.json')).rejects.toThrow(
    'missing.json: There is no such file. Nothing was imported.',
  );
});
