import { z } from 'zod';
import { createTextSchema, idParamsSchema, idSchema, timeInputSchema, timeSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './page';
import { defineRoute } from './route';
import { athleteSchema } from './users';

export const MAX_REVIEW_LENGTH = 1000;

export const reviewContentSchema = z.object({
  stars: z.int().min(1).max(5),
  text: createTextSchema(0, MAX_REVIEW_LENGTH).default(''),
});
export type ReviewContent = z.output<typeof reviewContentSchema>;

export const reviewInputSchema = reviewContentSchema.extend({
  /** Ignored when the athlete already has a review of the place. */
  id: idSchema.optional(),
  createdAt: timeInputSchema.optional(),
  /** The version. Defaults to `createdAt`, then to now. */
  updatedAt: timeInputSchema.optional(),
});
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const reviewSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  /** Null once the author's account is deleted. */
  userId: idSchema.nullable(),
  stars: z.int(),
  text: z.string(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});
export type Review = z.output<typeof reviewSchema>;

export const listedReviewSchema = reviewSchema.extend({ author: athleteSchema.nullable() });
export type ListedReview = z.output<typeof listedReviewSchema>;

export const reviewRoutes = {
  listReviews: defineRoute({
    method: 'GET',
    path: '/places/:id/reviews',
    summary: 'List the reviews of a place, newest first',
    access: 'athlete',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(listedReviewSchema),
  }),
  saveReview: defineRoute({
    method: 'PUT',
    path: '/places/:id/review',
    summary: 'Write or edit your review. The newest version wins',
    access: 'athlete',
    params: idParamsSchema,
    body: reviewInputSchema,
    response: reviewSchema.extend({ xpAwarded: z.int() }),
  }),
  deleteReview: defineRoute({
    method: 'DELETE',
    path: '/places/:id/review',
    summary: 'Delete your review, unless it was edited after `deletedAt`',
    access: 'athlete',
    params: idParamsSchema,
    query: z.object({ deletedAt: timeInputSchema.optional() }),
  }),
};
