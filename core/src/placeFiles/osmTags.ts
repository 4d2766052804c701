import { AMENITIES, EQUIPMENT, type Amenity, type Equipment, type PlaceType } from '../equipment';
import type { Coordinates } from '../geo';
import { cleanText, type PlaceFeature, type SkipReason } from './placeFile';

export type OsmTags = Record<string, unknown>;

const CALISTHENICS_VALUES = ['calisthenics', 'calisthenetics', 'street_workout', 'workout'];
// Values of `fitness_station` that name no apparatus.
const GENERIC_VALUES = [
  ...CALISTHENICS_VALUES,
  'yes',
  'no',
  'multi',
  'fitness',
  'fitness_station',
  'street_workout_park',
  'running',
];
// Clubs, shops and halls also carry a `sport` tag.
const OTHER_FEATURE_KEYS = ['leisure', 'club', 'shop', 'amenity', 'building'];
const APPARATUS_KEY_PREFIX = 'fitness_station:';

const APPARATUS_VALUES: Record<Equipment, string[]> = {
  bars: ['horizontal_bar', 'pull_up', 'horizontal_ladder', 'monkey_bars'],
  dips: ['parallel_bars', 'dip_bench', 'dip', 'dips'],
  parallettes: ['parallettes', 'push_up'],
  rings: ['rings'],
  wallbars: ['wall_bars'],
  other: [],
};

const AMENITY_KEYS: Record<Amenity, string> = {
  lighting: 'lit',
  parking: 'parking',
  wheelchair: 'wheelchair',
  restrooms: 'toilets',
};
const PRESENT_VALUES = [
  'yes',
  'true',
  'designated',
  'customers',
  'surface',
  'automatic',
  '24/7',
  'sunset_sunrise',
  'dusk_dawn',
];

const CLOSED_ACCESS_VALUES = [
  'no',
  'private',
  'military',
  'students',
  'employees',
  'residents',
  'guests',
];
// Anyone can become a customer of a gym, but a park for customers belongs to a hotel or a campsite.
const CUSTOMER_ACCESS_VALUES = ['customers', 'members', 'permit'];

function getText(tags: OsmTags, key: string): string {
  return cleanText(String(tags[key] ?? ''));
}

/** Splits a list, and spells each value in lowercase with underscores. */
function getValues(tags: OsmTags, key: string): string[] {
  if (!tags[key]) return [];
  return getText(tags, key)
    .normalize('NFKC')
    .toLowerCase()
    .split(/[;,]/)
    .map(value => value.trim().replace(/[ -]/g, '_'))
    .filter(Boolean);
}

function hasValue(tags: OsmTags, key: string, values: string[]): boolean {
  return getValues(tags, key).some(value => values.includes(value));
}

function findPlaceType(tags: OsmTags): PlaceType | null {
  if (hasValue(tags, 'leisure', ['fitness_centre'])) return 'gym';
  if (hasValue(tags, 'leisure', ['fitness_station'])) return 'park';
  const isPitch =
    hasValue(tags, 'leisure', ['pitch', 'playground']) ||
    !OTHER_FEATURE_KEYS.some(key => tags[key]);
  return isPitch && hasValue(tags, 'sport', CALISTHENICS_VALUES) ? 'park' : null;
}

function isClosedToPublic(tags: OsmTags, type: PlaceType): boolean {
  return (
    hasValue(tags, 'access', CLOSED_ACCESS_VALUES) ||
    (type === 'park' && hasValue(tags, 'access', CUSTOMER_ACCESS_VALUES))
  );
}

function toEquipment(apparatus: string): Equipment {
  return EQUIPMENT.find(item => APPARATUS_VALUES[item].includes(apparatus)) ?? 'other';
}

function listStations(tags: OsmTags): string[] {
  const fromKeys = Object.keys(tags)
    .filter(
      key => key.startsWith(APPARATUS_KEY_PREFIX) && /^(yes|[1-9]\d*)$/.test(getText(tags, key)),
    )
    .map(key => key.slice(APPARATUS_KEY_PREFIX.length).replace(/-/g, '_'));
  const fromPlayground = getValues(tags, 'playground').filter(
    value => toEquipment(value) !== 'other',
  );
  return [...getValues(tags, 'fitness_station'), ...fromKeys, ...fromPlayground].filter(
    value => !GENERIC_VALUES.includes(value),
  );
}

function getRole(stations: string[]): PlaceFeature['role'] {
  if (new Set(stations).size !== 1) return 'site';
  return stations[0] === 'sign' ? 'sign' : 'apparatus';
}

export function readOsmTags(
  externalId: string,
  tags: OsmTags,
  position: Coordinates | null,
): PlaceFeature | SkipReason {
  const type = findPlaceType(tags);
  if (!type) return 'unrelated';
  if (isClosedToPublic(tags, type)) return 'notPublic';
  if (hasValue(tags, 'disused', ['yes']) || hasValue(tags, 'abandoned', ['yes'])) return 'disused';
  if (!position) return 'noPosition';

  const stations = listStations(tags);
  const equipment = stations.filter(station => station !== 'sign').map(toEquipment);
  const street = getText(tags, 'addr:street');
  return {
    ...position,
    externalId,
    type,
    role: getRole(stations),
    name: getText(tags, 'name') || (type === 'gym' ? getText(tags, 'brand') : ''),
    street: street && cleanText(`${getText(tags, 'addr:housenumber')} ${street}`),
    town: getText(tags, 'addr:city'),
    equipment: EQUIPMENT.filter(item => equipment.includes(item)),
    amenities: AMENITIES.filter(amenity => hasValue(tags, AMENITY_KEYS[amenity], PRESENT_VALUES)),
  };
}
