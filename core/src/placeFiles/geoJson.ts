import { z } from 'zod';
import type { Coordinates } from '../geo';
import { computeCenter } from './center';
import { readOsmTags, type OsmTags } from './osmTags';
import { parseDocument } from './parseDocument';
import { assertValidPosition, cleanText, type PlaceFile } from './placeFile';

const positionSchema = z
  .tuple([z.number(), z.number()], z.number())
  .transform(([lon, lat]) => ({ lat, lon }));
const lineSchema = z.array(positionSchema);
const polygonSchema = z.array(lineSchema);

const simpleGeometrySchema = z.object({
  coordinates: z
    .union([positionSchema, lineSchema, polygonSchema, z.array(polygonSchema)], {
      error: 'Expected [longitude, latitude] numbers',
    })
    .nullish(),
});
const geometrySchema = simpleGeometrySchema.extend({
  geometries: z.array(simpleGeometrySchema).default([]),
});

const featureSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: geometrySchema.nullish(),
});
type Feature = z.output<typeof featureSchema>;

const documentSchema = z.object({ features: z.array(featureSchema) });

function listPositions({ geometry }: Feature): Coordinates[] {
  if (!geometry) return [];
  return [geometry, ...geometry.geometries].flatMap(({ coordinates }) =>
    [coordinates ?? []].flat(3),
  );
}

/** overpass-turbo and osmium put the tags in `properties`, osmtogeojson in `properties.tags`. */
function getTags({ properties }: Feature): OsmTags {
  const nestedTags = typeof properties?.tags === 'object' ? properties.tags : null;
  return { ...properties, ...nestedTags };
}

/** A feature without an OpenStreetMap id, such as a numbered row, is identified by its content. */
function getExternalId(feature: Feature, tags: OsmTags, position: Coordinates | null): string {
  const osmId = [tags['@id'], feature.id, tags.id]
    .map(String)
    .find(id => /^(node|way|relation)\/\d+$/.test(id));
  return (
    osmId ??
    cleanText([position?.lat, position?.lon, tags.leisure, tags.fitness_station, tags.name].join())
  );
}

export function readGeoJson(document: unknown): PlaceFile {
  const entries = parseDocument(documentSchema, document).features.map((feature, index) => {
    const positions = listPositions(feature);
    positions.forEach(position => assertValidPosition(position, `features[${index}]`));
    const center = computeCenter(positions);
    const tags = getTags(feature);
    return readOsmTags(getExternalId(feature, tags, center), tags, center);
  });
  return { source: 'osm', entries };
}
