import { z } from 'zod';
import { LEVELS } from '../profile';
import { defineRefusal } from '../refusal';
import { createTextSchema, idParamsSchema, timeSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './page';
import { defineRoute } from './route';
import { athleteSchema } from './users';

export const MAX_FOLLOWING_COUNT = 2000;
export const MAX_ATHLETE_QUERY_LENGTH = 80;

export type FollowList = 'followers' | 'following';

/** An athlete, with the follows between them and the caller. */
export const personSchema = z.object({
  ...athleteSchema.shape,
  isFollowee: z.boolean(),
  isFollower: z.boolean(),
});
export type Person = z.output<typeof personSchema>;

export const athleteProfileSchema = z.object({
  ...personSchema.shape,
  level: z.enum(LEVELS),
  xp: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
  createdAt: timeSchema,
});
export type AthleteProfile = z.output<typeof athleteProfileSchema>;

export const suggestionSchema = z.object({
  ...personSchema.shape,
  reason: z.enum(['follower', 'friendOfFriend', 'active', 'popular']),
});
export type Suggestion = z.output<typeof suggestionSchema>;

export const peopleRoutes = {
  searchAthletes: defineRoute({
    method: 'GET',
    path: '/users/search',
    summary: 'Find athletes by name, best match first, on one page',
    access: 'athlete',
    query: z.object({ q: createTextSchema(1, MAX_ATHLETE_QUERY_LENGTH) }),
    response: createPageSchema(personSchema),
  }),
  listSuggestions: defineRoute({
    method: 'GET',
    path: '/users/suggestions',
    summary: 'Suggest athletes to follow, on one page',
    access: 'athlete',
    response: createPageSchema(suggestionSchema),
  }),
  getAthlete: defineRoute({
    method: 'GET',
    path: '/users/:id',
    summary: "Get an athlete's profile",
    access: 'athlete',
    params: idParamsSchema,
    response: athleteProfileSchema,
  }),
  listFollowers: defineRoute({
    method: 'GET',
    path: '/users/:id/followers',
    summary: "List an athlete's followers, newest first",
    access: 'athlete',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(personSchema),
  }),
  listFollowing: defineRoute({
    method: 'GET',
    path: '/users/:id/following',
    summary: 'List the athletes whom an athlete follows, newest first',
    access: 'athlete',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(personSchema),
  }),
  followAthlete: defineRoute({
    method: 'PUT',
    path: '/users/:id/follow',
    summary: 'Follow an athlete',
    access: 'athlete',
    maxRequestsPerMinute: 60,
    params: idParamsSchema,
  }),
  unfollowAthlete: defineRoute({
    method: 'DELETE',
    path: '/users/:id/follow',
    summary: 'Stop following an athlete',
    access: 'athlete',
    params: idParamsSchema,
  }),
};

export const peopleRefusals = {
  selfFollow: defineRefusal(422, 'self_follow', {
    en: 'You cannot follow yourself.',
    fr: 'Tu ne peux pas te suivre toi-même.',
  }),
  followLimit: defineRefusal(409, 'follow_limit', {
    en: `You can follow up to ${MAX_FOLLOWING_COUNT} athletes. Unfollow someone first.`,
    fr: `Tu peux suivre jusqu’à ${MAX_FOLLOWING_COUNT} athlètes. Retire d’abord un abonnement.`,
  }),
};
