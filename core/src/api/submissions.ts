import { z } from 'zod';
import { defineRefusal } from '../refusal';
import { idSchema, timeSchema } from './fields';
import { placeReferenceSchema } from './map';
import { createPageSchema, pageQuerySchema } from './page';
import { defineRoute } from './route';

/** For each athlete, across places, photos, reports and corrections. */
export const MAX_PENDING_SUBMISSIONS = 500;

export const submissionSchema = z.object({
  id: idSchema,
  subject: z.enum(['place', 'photo', 'report', 'correction']),
  /** Only a place can be `merged` or `removed`. */
  status: z.enum(['pending', 'approved', 'rejected', 'merged', 'removed']),
  rejectReason: z.string().nullable(),
  place: placeReferenceSchema,
  createdAt: timeSchema,
});
export type Submission = z.output<typeof submissionSchema>;

export const submissionRoutes = {
  listSubmissions: defineRoute({
    method: 'GET',
    path: '/me/submissions',
    summary: 'List your places, photos, reports and corrections, newest first',
    access: 'athlete',
    query: pageQuerySchema,
    response: createPageSchema(submissionSchema),
  }),
};

export const submissionRefusals = {
  tooManyPending: defineRefusal(409, 'too_many_pending_submissions', {
    en: 'You have many contributions waiting. Send more once moderators have caught up.',
    fr: 'Tu as beaucoup de contributions en attente. Réessaie quand elles auront été examinées.',
  }),
};
