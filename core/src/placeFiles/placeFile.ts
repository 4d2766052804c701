import type { Amenity, Equipment, PlaceType } from '../equipment';
import type { Coordinates } from '../geo';
import { truncateText } from '../text';

const MAX_TEXT_LENGTH = 120;

export type PlaceFileSource = 'osm' | 'data-es';

export type SkipReason =
  'unrelated' | 'weightsRoom' | 'notPublic' | 'disused' | 'noPosition' | 'duplicateId' | 'loneSign';

export type SkipCounts = Partial<Record<SkipReason, number>>;

/** One station, park or gym, as a file lists it. */
export interface PlaceFeature extends Coordinates {
  /** Unique within its source, and stable between exports. */
  externalId: string;
  type: PlaceType;
  /** An `apparatus` is one piece of a park. A `sign` only shows an exercise. */
  role: 'site' | 'apparatus' | 'sign';
  name: string;
  street: string;
  town: string;
  equipment: Equipment[];
  amenities: Amenity[];
}

/** One entry per record of the file: its feature, or the reason why it has none. */
export interface PlaceFile {
  source: PlaceFileSource;
  entries: (PlaceFeature | SkipReason)[];
}

/** The file cannot be imported. The message says where and why. */
export class PlaceFileError extends Error {}

export function cleanText(text = ''): string {
  const singleLine = text.normalize('NFC').replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ');
  return truncateText(singleLine.trim(), MAX_TEXT_LENGTH);
}

export function assertValidPosition({ lat, lon }: Coordinates, location: string): void {
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return;
  throw new PlaceFileError(
    `${location}: lat=${lat} lon=${lon} is not a position. Export the file in WGS 84 degrees.`,
  );
}
