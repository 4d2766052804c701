import { z } from 'zod';
import { idParamsSchema, idSchema, timeSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './page';
import { defineRoute } from './route';

export const MAX_PHOTOS_PER_SUBMISSION = 5;

export const photoMediaIdsSchema = z
  .array(idSchema)
  .max(MAX_PHOTOS_PER_SUBMISSION)
  .overwrite(mediaIds => [...new Set(mediaIds)]);

export const photoSchema = z.object({
  id: idSchema,
  url: z.string(),
  thumbnailUrl: z.string(),
  status: z.enum(['pending', 'approved']),
  isMine: z.boolean(),
  createdAt: timeSchema,
});
export type Photo = z.output<typeof photoSchema>;

export const photoRoutes = {
  listPhotos: defineRoute({
    method: 'GET',
    path: '/places/:id/photos',
    summary: 'List the approved photos of a place, newest first',
    access: 'guest',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(photoSchema),
  }),
  addPhotos: defineRoute({
    method: 'POST',
    path: '/places/:id/photos',
    summary: 'Submit uploaded photos for moderation',
    access: 'athlete',
    params: idParamsSchema,
    body: z.object({ mediaIds: photoMediaIdsSchema.min(1) }),
  }),
  deletePhoto: defineRoute({
    method: 'DELETE',
    path: '/photos/:id',
    summary: 'Delete your photo',
    access: 'athlete',
    params: idParamsSchema,
  }),
};
