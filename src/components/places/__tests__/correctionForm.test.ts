import { buildPlace } from '../../../../test/app/places';
import { buildCorrection } from '../correctionForm';

const PLACE = buildPlace();
const UNCHANGED_FORM = {
  kind: 'details',
  name: PLACE.name,
  position: { lat: PLACE.lat, lon: PLACE.lon },
  amenities: PLACE.amenities,
  duplicateOfId: null,
  note: '',
} as const;

test.each([
  { name: 'Renamed' },
  { position: { lat: 45, lon: 5 } },
  { amenities: { ...PLACE.amenities, lighting: true } },
])('sends only the changed field of %j', change => {
  expect(buildCorrection(PLACE, { ...UNCHANGED_FORM, ...change })).toEqual({
    kind: 'details',
    note: '',
    ...change,
  });
});

test('proposes nothing for an unchanged form', () => {
  expect(buildCorrection(PLACE, UNCHANGED_FORM)).toBeNull();
});

test('proposes nothing for a duplicate without its original', () => {
  expect(buildCorrection(PLACE, { ...UNCHANGED_FORM, kind: 'duplicate' })).toBeNull();
});
