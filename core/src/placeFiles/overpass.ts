import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../api/fields';
import type { Coordinates } from '../geo';
import { computeCenter } from './center';
import { readOsmTags } from './osmTags';
import { parseDocument } from './parseDocument';
import { PlaceFileError, type PlaceFile } from './placeFile';

const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

const elementSchema = positionSchema.partial().extend({
  type: z.enum(['node', 'way', 'relation', 'area', 'count']),
  id: z.int(),
  tags: z.record(z.string(), z.unknown()).nullish(),
  center: positionSchema.nullish(),
  bounds: z
    .object({
      minlat: latitudeSchema,
      minlon: longitudeSchema,
      maxlat: latitudeSchema,
      maxlon: longitudeSchema,
    })
    .nullish(),
  geometry: z.array(positionSchema.nullable()).nullish(),
  nodes: z.array(z.int()).nullish(),
  members: z.array(z.object({ type: z.string(), ref: z.int() })).nullish(),
});
type OsmElement = z.output<typeof elementSchema>;

const documentSchema = z.object({ remark: z.string().nullish(), elements: z.array(elementSchema) });

/** Reads the geometry of `out center`, `out bb` or `out geom`, or else follows the references. */
function listPositions(element: OsmElement, elementsById: Map<string, OsmElement>): Coordinates[] {
  const { lat, lon, center, bounds, geometry } = element;
  if (lat !== undefined && lon !== undefined) return [{ lat, lon }];
  if (center) return [center];
  if (bounds) {
    return [
      { lat: bounds.minlat, lon: bounds.minlon },
      { lat: bounds.maxlat, lon: bounds.maxlon },
    ];
  }
  if (geometry) return geometry.filter(position => position !== null);
  return listChildIds(element).flatMap(childId => {
    const child = elementsById.get(childId);
    return child ? listPositions(child, elementsById) : [];
  });
}

function listChildIds({ type, nodes, members }: OsmElement): string[] {
  if (type === 'way') return (nodes ?? []).map(ref => `node/${ref}`);
  if (type !== 'relation') return [];
  // Nested relations are left out, because they can form a cycle.
  return (members ?? [])
    .filter(member => member.type !== 'relation')
    .map(member => `${member.type}/${member.ref}`);
}

function getElementId({ type, id }: OsmElement): string {
  return `${type}/${id}`;
}

export function readOverpassJson(document: unknown): PlaceFile {
  const { remark, elements } = parseDocument(documentSchema, document);
  if (remark?.includes('error')) {
    throw new PlaceFileError(`Overpass did not finish this export ("${remark}"). Run it again.`);
  }
  const elementsById = new Map(elements.map(element => [getElementId(element), element]));
  // An element without tags is only a vertex or an outline of another.
  const entries = elements.flatMap(element => {
    if (!element.tags) return [];
    const position = computeCenter(listPositions(element, elementsById));
    return [readOsmTags(getElementId(element), element.tags, position)];
  });
  return { source: 'osm', entries };
}
