import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { PlaceFileError } from '../placeFile';
import { readPlaceFile } from '../readPlaceFile';

const STATION_TAGS = { leisure: 'fitness_station' };
const RING = [
  [4, 44],
  [6, 44],
  [6, 46],
  [4, 44],
];

function readElements(...elements) {
  return readPlaceFile(JSON.stringify({ elements })).entries;
}

function readTags(tags) {
  return readElements({ type: 'node', id: 1, lat: 45, lon: 5, tags })[0];
}

function readFeature(feature) {
  const defaults = { properties: STATION_TAGS, geometry: { type: 'Point', coordinates: [5, 45] } };
  return readPlaceFile(JSON.stringify({ features: [{ ...defaults, ...feature }] })).entries[0];
}

test.each([
  [STATION_TAGS, 'park'],
  [{ leisure: 'pitch', sport: 'fitness;calisthenics' }, 'park'],
  [{ leisure: 'fitness_centre' }, 'gym'],
])('reads %j as a %s', (tags, type) => {
  expect(readTags(tags).type).toBe(type);
});

test.each([
  [{ leisure: 'pitch', sport: 'tennis' }, 'unrelated'],
  [{ club: 'sport', sport: 'calisthenics' }, 'unrelated'],
  [{ ...STATION_TAGS, access: 'private' }, 'notPublic'],
  [{ ...STATION_TAGS, access: 'customers' }, 'notPublic'],
  [{ ...STATION_TAGS, disused: 'yes' }, 'disused'],
])('skips %j as %s', (tags, reason) => {
  expect(readTags(tags)).toBe(reason);
});

test('keeps a gym that is for its customers', () => {
  expect(readTags({ leisure: 'fitness_centre', access: 'customers' }).type).toBe('gym');
});

test.each([
  [{ fitness_station: 'horizontal_bar, Parallel Bars;rings' }, ['bars', 'dips', 'rings']],
  [{ 'fitness_station:wall_bars': 'yes', 'fitness_station:rings': 'no' }, ['wallbars']],
  [{ fitness_station: 'push-up;rower' }, ['parallettes', 'other']],
  [{ playground: 'horizontal_bar' }, ['bars']],
  [{ fitness_station: 'dip_bench' }, ['dips']],
  [{ fitness_station: 'yes' }, []],
  [{ fitness_station: 'fitness_station' }, []],
])('maps %j to the equipment %j', (tags, equipment) => {
  expect(readTags({ ...STATION_TAGS, ...tags }).equipment).toEqual(equipment);
});

test('maps amenity tags', () => {
  const tags = { ...STATION_TAGS, lit: 'yes', toilets: 'yes', wheelchair: 'limited' };

  expect(readTags(tags).amenities).toEqual(['lighting', 'restrooms']);
});

test('removes control characters from a name and cuts it to 120 characters', () => {
  expect(readTags({ ...STATION_TAGS, name: `A\0${'b'.repeat(200)}` }).name).toBe(
    `A ${'b'.repeat(118)}`,
  );
});

test.each([
  { center: { lat: 45, lon: 5 } },
  { bounds: { minlat: 44, minlon: 4, maxlat: 46, maxlon: 6 } },
  { geometry: RING.map(([lon, lat]) => ({ lat, lon })) },
  { nodes: [1, 2] },
])('finds the center of an Overpass way given as %j', geometry => {
  const entries = readElements(
    { type: 'way', id: 1, tags: STATION_TAGS, ...geometry },
    { type: 'node', id: 1, lat: 44, lon: 4 },
    { type: 'node', id: 2, lat: 46, lon: 6 },
  );

  expect(entries).toMatchObject([{ externalId: 'way/1', lat: 45, lon: 5 }]);
});

test.each([
  { type: 'Point', coordinates: [5, 45, 210] },
  { type: 'LineString', coordinates: RING },
  { type: 'Polygon', coordinates: [RING] },
  { type: 'MultiPolygon', coordinates: [[RING]] },
  { type: 'GeometryCollection', geometries: [{ type: 'LineString', coordinates: RING }] },
])('finds the center of a GeoJSON $type', geometry => {
  expect(readFeature({ geometry })).toMatchObject({ lat: 45, lon: 5 });
});

test('skips a feature without a geometry', () => {
  expect(readFeature({ geometry: null })).toBe('noPosition');
});

test('gives a feature the same id in both formats', () => {
  expect(readFeature({ id: 'node/1' }).externalId).toBe(readTags(STATION_TAGS).externalId);
});

test('refuses projected coordinates', () => {
  const geometry = { type: 'Point', coordinates: [652_000, 6_862_000] };

  expect(() => readFeature({ geometry })).toThrow(/features\[0\].*WGS 84/);
});

test.each([
  ['', /empty/],
  ['{"elements": [', /Invalid JSON/],
  ['<?xml version="1.0"?><osm/>', /Expected Overpass JSON/],
  ['{"elements": [], "remark": "runtime error: Query timed out"}', /did not finish/],
  ['{"elements": [{"type": "node", "id": 1, "lat": 95, "lon": 5}]}', /elements\[0\]\.lat/],
])('refuses the file %j', (text, expectedMessage) => {
  expect(() => readPlaceFile(text)).toThrow(expectedMessage);
});

test('throws nothing but PlaceFileError for any JSON', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('elements', 'features'),
      fc.jsonValue(),
      async (key, value) => {
        try {
          readPlaceFile(JSON.stringify({ [key]: [value] }));
        } catch (error) {
          expect(error).toBeInstanceOf(PlaceFileError);
        }
      },
    ),
  );
});
