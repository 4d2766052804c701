import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeEquipmentMask } from '../../equipment';
import { computeDistanceMeters, offsetNorth } from '../../geo';
import { wrapLongitude } from '../../mapGeometry';
import { buildSites } from '../buildSites';

function buildFromFeatures(...features) {
  const entries = features.map(({ meters = 0, ...fields }, index) => ({
    ...offsetNorth({ lat: 45, lon: 5 }, meters),
    externalId: `node/${index}`,
    type: 'park',
    role: 'site',
    name: '',
    street: '',
    town: '',
    equipment: [],
    amenities: [],
    ...fields,
  }));
  return buildSites({ source: 'osm', entries });
}

test('joins a chain of stations into one park with all their equipment', () => {
  const { sites } = buildFromFeatures(
    { equipment: ['bars'] },
    { meters: 58, equipment: ['rings'] },
    { meters: 29 },
  );

  expect(sites).toMatchObject([{ equipmentMask: encodeEquipmentMask(['bars', 'rings']) }]);
});

test.each([
  ['stations 31 m apart', {}, { meters: 31 }],
  ['a park and a gym', {}, { type: 'gym' }],
  ['gyms with different names', { type: 'gym', name: 'Alpha' }, { type: 'gym', name: 'Beta' }],
])('keeps %s apart', (_, first, second) => {
  expect(buildFromFeatures(first, second).sites).toHaveLength(2);
});

test('an unnamed gym does not link two gyms with different names', () => {
  const { sites } = buildFromFeatures(
    { type: 'gym', meters: 5 },
    { type: 'gym', name: 'Alpha' },
    { type: 'gym', name: 'Beta', meters: 10 },
  );

  expect(sites.map(site => site.name)).toEqual(['Alpha', 'Beta']);
});

test.each([
  ['stations in two spots 35 m apart', index => ({ meters: (index % 2) * 35 }), 2],
  ['differently named gyms in one spot', index => ({ type: 'gym', name: `Gym ${index}` }), 10_000],
])('groups 10,000 %s', (_, buildFields, expectedSiteCount) => {
  const features = Array.from({ length: 10_000 }, (_item, index) => buildFields(index));

  expect(buildFromFeatures(...features).sites).toHaveLength(expectedSiteCount);
});

test('skips a sign only when no station is near', () => {
  const { sites, skipCounts } = buildFromFeatures(
    { role: 'sign', meters: 10 },
    {},
    { role: 'sign', meters: 200 },
  );

  expect(sites[0].features).toHaveLength(2);
  expect(skipCounts).toEqual({ loneSign: 1 });
});

test('skips an id that is listed twice', () => {
  expect(buildFromFeatures({}, { externalId: 'node/0' }).skipCounts).toEqual({ duplicateId: 1 });
});

test('leaves a park unnamed when its stations have different names', () => {
  expect(buildFromFeatures({ name: 'Slalom' }, { name: 'Beam' }).sites[0].name).toBe('');
});

test('prefers the name of the site to that of an apparatus', () => {
  expect(
    buildFromFeatures({ name: 'Beam', role: 'apparatus' }, { name: 'North Park' }).sites[0].name,
  ).toBe('North Park');
});

test('never leaves two stations within 30 m in different parks, anywhere on Earth', async () => {
  const originArbitrary = fc.record({
    lat: fc.integer({ min: -89, max: 89 }),
    lon: fc.constantFrom(-180, -73, 0, 5, 180),
  });
  const offsetArbitrary = fc.integer({ min: -100, max: 100 }).map(offset => offset / 100_000);
  const offsetsArbitrary = fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), {
    minLength: 20,
    maxLength: 30,
  });

  await fc.assert(
    fc.asyncProperty(originArbitrary, offsetsArbitrary, async (origin, offsets) => {
      const { sites } = buildFromFeatures(
        ...offsets.map(([lat, lon]) => ({
          lat: origin.lat + lat,
          lon: wrapLongitude(origin.lon + lon),
        })),
      );

      const distances = sites.flatMap((site, index) =>
        sites
          .slice(0, index)
          .flatMap(other => other.features)
          .flatMap(a => site.features.map(b => computeDistanceMeters(a, b))),
      );
      expect(Math.min(...distances)).toBeGreaterThan(30);
    }),
  );
});
