import { computeDistanceMeters, type Coordinates } from '../geo';
import { foldText } from '../text';
import type { PlaceFeature } from './placeFile';

export const JOIN_DISTANCE_METERS = 30;

const EARTH_RADIUS_METERS = 6_371_000;
// A larger cube makes it likelier that the neighborhood of a feature fits in one.
const CUBE_SIZE_METERS = 120;

type Identity = Pick<PlaceFeature, 'type' | 'name'>;

/** Neighboring stations are one park. Neighboring gyms are distinct when their names differ. */
export function canJoin(a: Identity, b: Identity): boolean {
  if (a.type !== b.type) return false;
  return a.type === 'park' || !a.name || !b.name || foldText(a.name) === foldText(b.name);
}

/** Keys of the cubes within `meters`. Unlike a grid of degrees, cubes have no pole or antimeridian. */
function listCubeKeys({ lat, lon }: Coordinates, meters: number): string[] {
  const latRadians = (lat * Math.PI) / 180;
  const lonRadians = (lon * Math.PI) / 180;
  function listIndexes(unitCoordinate: number): number[] {
    const toIndex = (offset: number) =>
      Math.floor((unitCoordinate * EARTH_RADIUS_METERS + offset) / CUBE_SIZE_METERS);
    return [...new Set([toIndex(-meters), toIndex(meters)])];
  }
  const xs = listIndexes(Math.cos(latRadians) * Math.cos(lonRadians));
  const ys = listIndexes(Math.cos(latRadians) * Math.sin(lonRadians));
  const zs = listIndexes(Math.sin(latRadians));
  return xs.flatMap(x => ys.flatMap(y => zs.map(z => `${x},${y},${z}`)));
}

function indexByCube(features: PlaceFeature[]): Map<string, Set<PlaceFeature>> {
  const cubes = new Map<string, Set<PlaceFeature>>();
  for (const feature of features) {
    for (const key of listCubeKeys(feature, 0)) {
      cubes.set(key, (cubes.get(key) ?? new Set<PlaceFeature>()).add(feature));
    }
  }
  return cubes;
}

/**
 * Groups the features that are linked by steps of at most 30 m, in linear time. A sign joins a group
 * but never starts or extends one, so a lone sign is in no group.
 */
export function groupFeatures(features: PlaceFeature[]): PlaceFeature[][] {
  const ungroupedByCube = indexByCube(features);

  function takeNeighbors(feature: PlaceFeature): PlaceFeature[] {
    if (feature.role === 'sign') return [];
    return listCubeKeys(feature, JOIN_DISTANCE_METERS).flatMap(key => {
      const cube = ungroupedByCube.get(key) ?? new Set();
      const neighbors = [...cube].filter(
        other =>
          computeDistanceMeters(feature, other) <= JOIN_DISTANCE_METERS && canJoin(feature, other),
      );
      neighbors.forEach(neighbor => cube.delete(neighbor));
      return neighbors;
    });
  }

  const groups: PlaceFeature[][] = [];
  for (const feature of features) {
    // A breadth-first search: the loop also visits the members that it appends.
    const group = takeNeighbors(feature);
    for (const member of group) takeNeighbors(member).forEach(neighbor => group.push(neighbor));
    if (group.length > 0) groups.push(group);
  }
  return groups;
}
