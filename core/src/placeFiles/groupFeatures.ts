import type { PlaceType } from '../equipment';
import { computeDistanceMeters, type Coordinates } from '../geo';
import { foldText } from '../text';
import type { PlaceFeature } from './placeFile';

export const JOIN_DISTANCE_METERS = 30;

const EARTH_RADIUS_METERS = 6_371_000;
// A larger cube makes it likelier that the neighborhood of a feature fits in one.
const CUBE_SIZE_METERS = 120;

// Five decimals of a degree are about one meter.
const SEARCH_POSITION_DECIMALS = 5;

type Identity = Pick<PlaceFeature, 'type' | 'name'>;

/** Empty for a park, whose stations are named after exercises. */
function getGymName({ type, name }: Identity): string {
  return type === 'gym' ? foldText(name) : '';
}

/** Neighboring stations are one park. Neighboring gyms are distinct when their names differ. */
export function canJoin(a: Identity, b: Identity): boolean {
  return a.type === b.type && (!a.name || !b.name || getGymName(a) === getGymName(b));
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

function buildBucketKey(type: PlaceType, gymName: string, locationKey: string): string {
  return `${type}|${gymName}|${locationKey}`;
}

/** Buckets by type, gym name and cube, so that a search only visits features that can join. */
function indexFeatures(features: PlaceFeature[]): Map<string, Set<PlaceFeature>> {
  const buckets = new Map<string, Set<PlaceFeature>>();
  for (const feature of features) {
    for (const cubeKey of listCubeKeys(feature, 0)) {
      const key = buildBucketKey(feature.type, getGymName(feature), cubeKey);
      buckets.set(key, (buckets.get(key) ?? new Set<PlaceFeature>()).add(feature));
    }
  }
  return buckets;
}

/** An unnamed gym searches for no named one, so it cannot link two gyms with different names. */
function listNeighborBucketKeys(feature: PlaceFeature): string[] {
  const gymNames = [...new Set([getGymName(feature), ''])];
  const cubeKeys = listCubeKeys(feature, JOIN_DISTANCE_METERS);
  return gymNames.flatMap(name => cubeKeys.map(key => buildBucketKey(feature.type, name, key)));
}

/** Features with the same key have the same neighbors, to about one meter. */
function getSearchKey(feature: PlaceFeature): string {
  const position = [feature.lat, feature.lon].map(value => value.toFixed(SEARCH_POSITION_DECIMALS));
  return buildBucketKey(feature.type, getGymName(feature), position.join());
}

/**
 * Groups the features that are linked by steps of at most 30 m, in linear time. A sign joins a group
 * but never starts or extends one, so a lone sign is in no group.
 */
export function groupFeatures(features: PlaceFeature[]): PlaceFeature[][] {
  const ungroupedBuckets = indexFeatures(features);
  const searchedKeys = new Set<string>();

  function takeNeighbors(feature: PlaceFeature): PlaceFeature[] {
    const searchKey = getSearchKey(feature);
    if (feature.role === 'sign' || searchedKeys.has(searchKey)) return [];
    searchedKeys.add(searchKey);
    return listNeighborBucketKeys(feature).flatMap(key => {
      const bucket = ungroupedBuckets.get(key) ?? new Set();
      const neighbors = [...bucket].filter(
        other => computeDistanceMeters(feature, other) <= JOIN_DISTANCE_METERS,
      );
      neighbors.forEach(neighbor => bucket.delete(neighbor));
      return neighbors;
    });
  }

  const groups: PlaceFeature[][] = [];
  // Named gyms go first, to take their unnamed neighbors before those form groups of their own.
  for (const feature of [...features.filter(getGymName), ...features]) {
    // A breadth-first search: the loop also visits the members that it appends.
    const group = takeNeighbors(feature);
    for (const member of group) takeNeighbors(member).forEach(neighbor => group.push(neighbor));
    if (group.length > 0) groups.push(group);
  }
  return groups;
}
