import { z } from 'zod';
import { ACTIVITY_KINDS, activityDetailsSchema } from './activityDetails';
import { idParamsSchema, idSchema, timeSchema } from './fields';
import { placeReferenceSchema } from './map';
import { createPageSchema, pageQuerySchema } from './page';
import { defineRoute } from './route';
import { athleteSchema } from './users';

export const FEED_SCOPES = ['friends', 'community'] as const;
export type FeedScope = (typeof FEED_SCOPES)[number];

export const REACTION_TYPES = ['fire', 'clap', 'strong'] as const;
export type ReactionType = (typeof REACTION_TYPES)[number];

const reactionTypeSchema = z.enum(REACTION_TYPES);

/** An activity without the caller's own reactions. */
export const activityContentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.enum(ACTIVITY_KINDS),
  refId: idSchema,
  createdAt: timeSchema,
  athlete: athleteSchema,
  /** Null when there is none, or when the author's whereabouts are hidden from the caller. */
  place: placeReferenceSchema.nullable(),
  details: activityDetailsSchema,
  reactionCounts: z.object({ fire: z.int(), clap: z.int(), strong: z.int() }),
});
export type ActivityContent = z.output<typeof activityContentSchema>;

export const activitySchema = activityContentSchema.extend({
  myReactions: z.array(reactionTypeSchema),
});
export type Activity = z.output<typeof activitySchema>;

export const athleteReactionsSchema = z.object({
  athlete: athleteSchema,
  types: z.array(reactionTypeSchema),
});
export type AthleteReactions = z.output<typeof athleteReactionsSchema>;

export const feedQuerySchema = pageQuerySchema.extend({
  scope: z.enum(FEED_SCOPES).default('friends'),
});
export type FeedQuery = z.output<typeof feedQuerySchema>;

const reactionParamsSchema = idParamsSchema.extend({ type: reactionTypeSchema });

export const feedRoutes = {
  listFeed: defineRoute({
    method: 'GET',
    path: '/feed',
    summary: 'List the activities of followed athletes or of everyone, newest first',
    access: 'athlete',
    query: feedQuerySchema,
    response: createPageSchema(activitySchema),
  }),
  listAthleteActivities: defineRoute({
    method: 'GET',
    path: '/users/:id/activities',
    summary: "List an athlete's activities, newest first",
    access: 'athlete',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(activitySchema),
  }),
  listReactions: defineRoute({
    method: 'GET',
    path: '/activities/:id/reactions',
    summary: 'List the athletes who reacted to an activity',
    access: 'athlete',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(athleteReactionsSchema),
  }),
  addReaction: defineRoute({
    method: 'PUT',
    path: '/activities/:id/reactions/:type',
    summary: 'React to an activity',
    access: 'athlete',
    params: reactionParamsSchema,
  }),
  removeReaction: defineRoute({
    method: 'DELETE',
    path: '/activities/:id/reactions/:type',
    summary: 'Remove a reaction',
    access: 'athlete',
    params: reactionParamsSchema,
  }),
};
