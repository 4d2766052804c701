import {
  encodeAmenityMask,
  encodeEquipmentMask,
  type Amenity,
  type Equipment,
} from '@traction/core/equipment';
import type { Database } from '../../server/src/database/connection';
import type { DemoPlace } from './demoWorld';

type PlaceRow = [
  name: string,
  lat: number,
  lon: number,
  equipment: Equipment[],
  amenities: Amenity[],
  town?: string,
];

// Made up: none of these places exists.
const PARKS: PlaceRow[] = [
  [
    'Square des Barres (demo)',
    48.8571,
    2.3529,
    ['bars', 'dips', 'wallbars'],
    ['lighting', 'wheelchair'],
  ],
  [
    'Quai des Anneaux (demo)',
    48.8519,
    2.3592,
    ['bars', 'dips', 'rings', 'parallettes'],
    ['lighting', 'restrooms'],
  ],
  [
    'Jardin du Levier (demo)',
    48.8626,
    2.3448,
    ['bars', 'parallettes'],
    ['wheelchair', 'restrooms'],
  ],
  ['Esplanade du Drapeau (demo)', 48.8482, 2.3441, ['bars', 'wallbars', 'other'], ['parking']],
  [
    'Canal des Tractions (demo)',
    48.8671,
    2.3618,
    ['bars', 'dips', 'rings', 'wallbars'],
    ['lighting'],
  ],
  ['Butte de la Planche (demo)', 48.8795, 2.3826, ['dips', 'parallettes'], []],
  [
    'Bois des Équilibres (demo)',
    48.8352,
    2.3811,
    ['bars', 'dips', 'other'],
    ['parking', 'restrooms'],
  ],
  ['Berges du Muscle-up (demo)', 45.7578, 4.8415, ['bars', 'dips', 'rings'], ['lighting'], 'Lyon'],
  [
    'Plage des Pompes (demo)',
    43.2626,
    5.3734,
    ['bars', 'dips'],
    ['parking', 'restrooms'],
    'Marseille',
  ],
];

const GYMS: PlaceRow[] = [
  [
    'Salle Magnésie (demo)',
    48.8612,
    2.3581,
    ['bars', 'dips', 'rings', 'parallettes', 'other'],
    ['lighting', 'restrooms'],
  ],
  [
    'Atelier Gainage (demo)',
    48.8437,
    2.3527,
    ['bars', 'rings', 'wallbars'],
    ['lighting', 'wheelchair', 'restrooms'],
  ],
];

export function seedPlaces(db: Database): Promise<DemoPlace[]> {
  const rows = [...PARKS, ...GYMS].map(
    ([name, lat, lon, equipment, amenities, town = 'Paris'], index) => ({
      type: index < PARKS.length ? ('park' as const) : ('gym' as const),
      name,
      lat,
      lon,
      address: 'Made-up address',
      town,
      country: 'FR',
      status: 'approved' as const,
      equipmentMask: encodeEquipmentMask(equipment),
      importedEquipmentMask: encodeEquipmentMask(equipment),
      amenityMask: encodeAmenityMask(amenities),
    }),
  );
  return db.insertInto('places').values(rows).returning(['id', 'name', 'lat', 'lon']).execute();
}
