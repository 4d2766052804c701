import { CORRECTION_KINDS, type CorrectionInput } from '@traction/core/api/corrections';
import { idSchema } from '@traction/core/api/fields';
import type { PlaceSummary } from '@traction/core/api/map';
import { amenitiesInputSchema, placeInputSchema, placeNameSchema } from '@traction/core/api/places';
import { noteSchema } from '@traction/core/api/reports';
import { AMENITIES } from '@traction/core/equipment';
import { z } from 'zod';

export const correctionFormSchema = z.object({
  kind: z.enum(CORRECTION_KINDS),
  // Empty for an unnamed import.
  name: placeNameSchema.or(z.literal('')),
  position: placeInputSchema.pick({ lat: true, lon: true }),
  amenities: amenitiesInputSchema,
  duplicateOfId: idSchema.nullable(),
  note: noteSchema,
});

/** Keeps only what differs from `place`. Returns null when the form proposes nothing. */
export function buildCorrection(
  place: PlaceSummary,
  { kind, name, position, amenities, duplicateOfId, note }: z.output<typeof correctionFormSchema>,
): CorrectionInput | null {
  if (kind === 'gone') return { kind, note };
  if (kind === 'duplicate') return duplicateOfId === null ? null : { kind, note, duplicateOfId };

  const changes = {
    ...(name !== '' && name !== place.name && { name }),
    ...((position.lat !== place.lat || position.lon !== place.lon) && { position }),
    ...(AMENITIES.some(amenity => amenities[amenity] !== place.amenities[amenity]) && {
      amenities,
    }),
  };
  return Object.keys(changes).length > 0 ? { kind, note, ...changes } : null;
}
