import { z } from 'zod';
import { idParamsSchema, idSchema, latitudeSchema, longitudeSchema } from './fields';
import { amenitiesInputSchema, placeNameSchema } from './places';
import { noteSchema } from './reports';
import { defineRoute } from './route';

export const CORRECTION_KINDS = ['details', 'gone', 'duplicate'] as const;

const sharedFields = {
  /** Made on the phone, so that a retry creates no second correction. */
  id: idSchema.optional(),
  note: noteSchema,
};

export const correctionInputSchema = z.discriminatedUnion('kind', [
  z
    .object({
      ...sharedFields,
      kind: z.literal('details'),
      name: placeNameSchema.optional(),
      position: z.object({ lat: latitudeSchema, lon: longitudeSchema }).optional(),
      amenities: amenitiesInputSchema.optional(),
    })
    .refine(
      ({ name, position, amenities }) => name ?? position ?? amenities,
      'Expected name, position or amenities',
    ),
  z.object({ ...sharedFields, kind: z.literal('gone') }),
  z.object({ ...sharedFields, kind: z.literal('duplicate'), duplicateOfId: idSchema }),
]);
export type CorrectionInput = z.output<typeof correctionInputSchema>;

export const correctionRoutes = {
  createCorrection: defineRoute({
    method: 'POST',
    path: '/places/:id/corrections',
    summary: 'Suggest new details, or say that a place is gone or a duplicate',
    access: 'athlete',
    params: idParamsSchema,
    body: correctionInputSchema,
    response: z.object({ id: idSchema }),
  }),
};
