import { z } from 'zod';
import { defineRefusal } from '../refusal';
import {
  MAX_PENDING_RECORDS,
  MAX_RECORD_REPS,
  MAX_VIDEO_DURATION_SEC,
} from '../skills/recordLimits';
import { TIERS } from '../tiers';
import { createTextSchema, idParamsSchema, idSchema, timeSchema } from './fields';
import { placeReferenceSchema } from './map';
import { decisionSchema, MAX_REASON_LENGTH } from './moderation';
import { createPageSchema, pageQuerySchema } from './page';
import { defineRoute } from './route';
import { skillIdSchema } from './skills';
import { athleteSchema } from './users';

export const recordValueSchema = z.int().min(1).max(MAX_RECORD_REPS);

export const recordSchema = z.object({
  id: idSchema,
  userId: idSchema,
  athlete: athleteSchema,
  skillId: z.string(),
  placeId: idSchema.nullable(),
  place: placeReferenceSchema.nullable(),
  value: z.int(),
  /** Greater than `value` when a moderator lowered the record. */
  claimedValue: z.int(),
  /** The tier that `value` earns once the record is validated. */
  tier: z.enum(TIERS).nullable(),
  status: z.enum(['pending', 'validated', 'rejected']),
  /** True for a rejected record that had been validated. */
  isRevoked: z.boolean(),
  /** The two reasons are null except for the owner and moderators. */
  rejectReason: z.string().nullable(),
  loweringReason: z.string().nullable(),
  videoStatus: z.enum(['processing', 'ready', 'failed', 'deleted']),
  /** Answers 404 until `videoStatus` is `ready`. Null once the video is deleted. */
  videoUrl: z.string().nullable(),
  /** The two images are null unless `videoStatus` is `ready`. */
  posterUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  createdAt: timeSchema,
  decidedAt: timeSchema.nullable(),
});
export type SkillRecord = z.output<typeof recordSchema>;

const recordInputSchema = z.object({
  skillId: skillIdSchema,
  value: recordValueSchema,
  mediaId: idSchema,
  placeId: idSchema.nullish(),
});
export type RecordInput = z.output<typeof recordInputSchema>;

/** `value` lowers the record on approval. */
const recordDecisionSchema = decisionSchema.extend({ value: recordValueSchema.optional() });
export type RecordDecision = z.output<typeof recordDecisionSchema>;

const skillBestSchema = z.object({
  skillId: z.string(),
  value: z.int(),
  tier: z.enum(TIERS).nullable(),
  recordId: idSchema,
  createdAt: timeSchema,
});
export type SkillBest = z.output<typeof skillBestSchema>;

export const recordRoutes = {
  submitRecord: defineRoute({
    method: 'POST',
    path: '/records',
    summary: 'Submit a record for review. Repeating a request returns the same record',
    access: 'athlete',
    body: recordInputSchema,
    response: recordSchema,
  }),
  getRecord: defineRoute({
    method: 'GET',
    path: '/records/:id',
    summary: 'Get a record. Unless it is validated, only its owner and moderators see it',
    access: 'athlete',
    params: idParamsSchema,
    response: recordSchema,
  }),
  withdrawRecord: defineRoute({
    method: 'DELETE',
    path: '/records/:id',
    summary: 'Withdraw your pending record and delete its video',
    access: 'athlete',
    params: idParamsSchema,
  }),
  listOwnRecords: defineRoute({
    method: 'GET',
    path: '/me/records',
    summary: 'List your records in every state, newest first',
    access: 'athlete',
    query: pageQuerySchema,
    response: createPageSchema(recordSchema).extend({ pendingCount: z.int() }),
  }),
  listBests: defineRoute({
    method: 'GET',
    path: '/users/:id/bests',
    summary: 'List an athlete’s best validated record for each skill',
    access: 'athlete',
    params: idParamsSchema,
    response: createPageSchema(skillBestSchema),
  }),
  listPendingRecords: defineRoute({
    method: 'GET',
    path: '/moderation/records',
    summary: 'List other athletes’ pending records, oldest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(recordSchema),
  }),
  decideRecord: defineRoute({
    method: 'POST',
    path: '/moderation/records/:id',
    summary: 'Approve, lower or reject a pending record',
    access: 'moderator',
    params: idParamsSchema,
    body: recordDecisionSchema,
    response: recordSchema,
  }),
  revokeRecord: defineRoute({
    method: 'POST',
    path: '/moderation/records/:id/revoke',
    summary: 'Revoke a validated record',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ reason: createTextSchema(1, MAX_REASON_LENGTH) }),
  }),
};

export const recordRefusals = {
  tooManyPending: defineRefusal(409, 'too_many_pending_records', {
    en: `You already have ${MAX_PENDING_RECORDS} pending records. Wait for a decision, or withdraw one.`,
    fr: `Tu as déjà ${MAX_PENDING_RECORDS} records en attente. Attends une décision, ou retires-en un.`,
  }),
  holdExceedsVideo: defineRefusal(422, 'hold_exceeds_video', {
    en: 'A hold cannot be longer than its video.',
    fr: 'Un maintien ne peut pas durer plus longtemps que sa vidéo.',
  }),
  valueAboveClaim: defineRefusal(422, 'value_above_claim', {
    en: 'A record can be lowered, but not raised.',
    fr: 'Un record peut être revu à la baisse, pas à la hausse.',
  }),
  notPending: defineRefusal(409, 'record_not_pending', {
    en: 'This record has already been judged, so it cannot be withdrawn.',
    fr: 'Ce record a déjà été jugé, tu ne peux plus le retirer.',
  }),
  notValidated: defineRefusal(409, 'record_not_validated', {
    en: 'Only a validated record can be revoked.',
    fr: 'Seul un record validé peut être annulé.',
  }),
};

export const videoRefusals = {
  tooLong: defineRefusal(422, 'video_too_long', {
    en: `A video can last up to ${MAX_VIDEO_DURATION_SEC} seconds. Trim it, or choose another one.`,
    fr: `Une vidéo dure ${MAX_VIDEO_DURATION_SEC} secondes au plus. Raccourcis-la, ou choisis-en une autre.`,
  }),
  notInstalled: defineRefusal(503, 'video_unavailable', {
    en: 'This server cannot take videos yet: ffmpeg is not installed on it.',
    fr: 'Ce serveur n’accepte pas encore les vidéos\u00a0: ffmpeg n’y est pas installé.',
  }),
};
