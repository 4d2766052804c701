import { encodeAmenityMask, encodeEquipmentMask, type PlaceType } from '../equipment';
import type { Coordinates } from '../geo';
import { foldText } from '../text';
import { computeCenter } from './center';
import { groupFeatures } from './groupFeatures';
import type { PlaceFeature, PlaceFile, SkipCounts, SkipReason } from './placeFile';

/** The features that make up one place, and what they say about it together. */
export interface Site extends Coordinates {
  features: PlaceFeature[];
  type: PlaceType;
  name: string;
  street: string;
  town: string;
  equipmentMask: number;
  amenityMask: number;
}

/** Returns '' when the names differ: those name exercises ("Slalom", "Beam"), not the park. */
function findSharedName(features: PlaceFeature[]): string {
  const names = features.map(feature => feature.name).filter(Boolean);
  return new Set(names.map(foldText)).size === 1 ? (names[0] ?? '') : '';
}

function toSite(features: PlaceFeature[]): Site {
  const [first] = features;
  const center = computeCenter(features.filter(feature => feature.role !== 'sign'));
  if (!first || !center) throw new Error('Expected a group with a feature that is not a sign');
  return {
    ...center,
    features,
    type: first.type,
    name:
      findSharedName(features.filter(({ role }) => role === 'site')) || findSharedName(features),
    street: features.find(feature => feature.street)?.street ?? '',
    town: features.find(feature => feature.town)?.town ?? '',
    equipmentMask: encodeEquipmentMask(features.flatMap(feature => feature.equipment)),
    amenityMask: encodeAmenityMask(features.flatMap(feature => feature.amenities)),
  };
}

/** Every entry of `file` ends up in exactly one site or one skip count. */
export function buildSites({ entries }: PlaceFile): { sites: Site[]; skipCounts: SkipCounts } {
  const skipCounts: SkipCounts = {};
  function countSkip(reason: SkipReason): void {
    skipCounts[reason] = (skipCounts[reason] ?? 0) + 1;
  }

  const featuresById = new Map<string, PlaceFeature>();
  for (const entry of entries) {
    if (typeof entry === 'string') countSkip(entry);
    else if (featuresById.has(entry.externalId)) countSkip('duplicateId');
    else featuresById.set(entry.externalId, entry);
  }

  const groups = groupFeatures([...featuresById.values()]);
  const groupedFeatures = new Set(groups.flat());
  for (const feature of featuresById.values()) {
    if (!groupedFeatures.has(feature)) countSkip('loneSign');
  }
  return { sites: groups.map(toSite), skipCounts };
}
