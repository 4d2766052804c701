import {
  NEAREST_PLACE_COUNT,
  NEAREST_RADIUS_METERS,
  type PlaceFilters,
  type PlaceSummary,
} from './api/map';
import { computeDistanceMeters, type Coordinates } from './geo';
import { foldText } from './text';

const MAX_NAME_MATCH_COUNT = 20;

/** The ratings that the app offers. The database indexes the same ones: see `to_facets`. */
export const MIN_RATING_OPTIONS = [3, 4, 4.5];

export function hasProFilter({ minRating, verified, hasPhotos }: PlaceFilters): boolean {
  return Boolean(minRating || verified || hasPhotos);
}

export function omitProFilters({ equipment, amenities, type }: PlaceFilters): PlaceFilters {
  return { equipment, amenities, type };
}

export function countFilters({ equipment = [], amenities = [], ...others }: PlaceFilters): number {
  return equipment.length + amenities.length + Object.values(others).filter(Boolean).length;
}

export function matchesFilters(place: PlaceSummary, filters: PlaceFilters): boolean {
  const { equipment = [], amenities = [], type, minRating = 0, verified, hasPhotos } = filters;
  return (
    equipment.every(item => place.equipment.includes(item)) &&
    amenities.every(amenity => place.amenities[amenity]) &&
    (!type || place.type === type) &&
    place.ratingAvg >= minRating &&
    (!verified || place.isVerified) &&
    (!hasPhotos || place.photoCount > 0)
  );
}

/** The offline counterpart of `GET /places/nearest`. */
export function selectNearest(
  places: PlaceSummary[],
  origin: Coordinates,
  filters: PlaceFilters,
): PlaceSummary[] {
  return places
    .filter(place => matchesFilters(place, filters))
    .map(place => ({ place, meters: computeDistanceMeters(origin, place) }))
    .filter(({ meters }) => meters <= NEAREST_RADIUS_METERS)
    .sort((a, b) => a.meters - b.meters)
    .slice(0, NEAREST_PLACE_COUNT)
    .map(({ place }) => place);
}

/** The offline counterpart of `GET /places/search`. It matches prefixes and corrects no typo. */
export function selectByName(places: PlaceSummary[], text: string): PlaceSummary[] {
  const words = foldText(text).split(' ');
  return places
    .filter(({ name, town }) => {
      const searchText = ` ${foldText(`${name} ${town}`)}`;
      return words.every(word => searchText.includes(` ${word}`));
    })
    .slice(0, MAX_NAME_MATCH_COUNT);
}
