import { z } from 'zod';
import { CATEGORIES, MEASURE_UNITS } from '../categories';
import { EQUIPMENT } from '../equipment';
import { TIERS } from '../tiers';
import { idParamsSchema, idSchema, localizedTextSchema } from './fields';
import { placeReferenceSchema } from './map';
import { createPageSchema, pageQuerySchema } from './page';
import { defineRoute } from './route';
import { athleteSchema } from './users';

const BOARD_PAGE_SIZE = 50;

export const skillIdSchema = z.string().min(1).max(60);

const skillSchema = z.object({
  id: z.string(),
  name: localizedTextSchema,
  category: z.enum(CATEGORIES),
  unit: z.enum(MEASURE_UNITS),
  tierThresholds: z.array(z.int()).length(4),
  exerciseId: z.string().nullable(),
  equipment: z.array(z.enum(EQUIPMENT)),
  standard: localizedTextSchema,
  filmingTip: localizedTextSchema,
});

/**
 * A blocked or suspended athlete keeps their rank, with null `userId`, `athlete` and `recordId`.
 * On a category board, `value` is in tier points, and `tier` and `recordId` are null.
 */
const boardEntrySchema = z.object({
  rank: z.int(),
  userId: idSchema.nullable(),
  athlete: athleteSchema.nullable(),
  value: z.int(),
  tier: z.enum(TIERS).nullable(),
  recordId: idSchema.nullable(),
});
export type BoardEntry = z.output<typeof boardEntrySchema>;

const boardSchema = createPageSchema(boardEntrySchema).extend({
  ownEntry: boardEntrySchema.nullable(),
  place: placeReferenceSchema.optional(),
});
export type Board = z.output<typeof boardSchema>;

const boardQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(BOARD_PAGE_SIZE),
  scope: z.enum(['everyone', 'friends']).default('everyone'),
});
export type BoardQuery = z.output<typeof boardQuerySchema>;
export type BoardScope = BoardQuery['scope'];

const skillBoardQuerySchema = boardQuerySchema.extend({
  /** An empty value means no place. */
  placeId: idSchema.or(z.literal('')).optional(),
});
export type SkillBoardQuery = z.output<typeof skillBoardQuerySchema>;

const placeLeaderSchema = boardEntrySchema.extend({ skillId: z.string(), athleteCount: z.int() });
export type PlaceLeader = z.output<typeof placeLeaderSchema>;

export const skillRoutes = {
  listSkills: defineRoute({
    method: 'GET',
    path: '/skills',
    summary: 'List the skills with their thresholds and judging standards',
    access: 'athlete',
    response: createPageSchema(skillSchema),
  }),
  getSkillBoard: defineRoute({
    method: 'GET',
    path: '/skills/:id/leaderboard',
    summary: 'Rank athletes by their best validated value. `placeId` overrides `scope`',
    access: 'athlete',
    params: z.object({ id: skillIdSchema }),
    query: skillBoardQuerySchema,
    response: boardSchema,
  }),
  getCategoryBoard: defineRoute({
    method: 'GET',
    path: '/categories/:category/leaderboard',
    summary: 'Rank athletes by their tier points in a category',
    access: 'athlete',
    params: z.object({ category: z.enum(CATEGORIES) }),
    query: boardQuerySchema,
    response: boardSchema,
  }),
  listPlaceLeaders: defineRoute({
    method: 'GET',
    path: '/places/:id/leaders',
    summary: 'List the leader of each skill that has a validated record at a place',
    access: 'athlete',
    params: idParamsSchema,
    response: createPageSchema(placeLeaderSchema),
  }),
};
