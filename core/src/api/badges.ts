import { z } from 'zod';
import { idParamsSchema, timeSchema } from './fields';
import { createPageSchema } from './page';
import { defineRoute } from './route';

export const badgeStatusSchema = z.object({
  code: z.string(),
  /** The badge's metric, capped at its target. */
  progress: z.int(),
  /** When it was earned, or null while it is locked. */
  at: timeSchema.nullable(),
});
export type BadgeStatus = z.output<typeof badgeStatusSchema>;

export const badgeRoutes = {
  listBadges: defineRoute({
    method: 'GET',
    path: '/users/:id/badges',
    summary: "List an athlete's earned badges, and for yourself the progress of the locked ones",
    access: 'athlete',
    params: idParamsSchema,
    response: createPageSchema(badgeStatusSchema),
  }),
};
