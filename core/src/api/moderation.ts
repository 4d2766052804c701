import { z } from 'zod';
import { defineRefusal } from '../refusal';
import { createTextSchema, idSchema, timeSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './page';
import { defineRoute } from './route';

export const MAX_REASON_LENGTH = 500;

/** The fields that every `POST /moderation/:queue/:id` body starts from. */
export const decisionSchema = z.object({
  decision: z.enum(['approve', 'reject']),
  reason: createTextSchema(0, MAX_REASON_LENGTH).nullish(),
});
export type Decision = z.output<typeof decisionSchema>;

export const MAX_QUEUE_COUNT = 1000;

/** The number of undecided items in each queue. `MAX_QUEUE_COUNT` means that many or more. */
export const moderationSummarySchema = z.object({
  records: z.int(),
  places: z.int(),
  corrections: z.int(),
  photos: z.int(),
  reports: z.int(),
  contentReports: z.int(),
});
export type ModerationSummary = z.output<typeof moderationSummarySchema>;

export const logEntrySchema = z.object({
  id: idSchema,
  /** Null once the moderator's account is deleted. */
  moderatorId: idSchema.nullable(),
  moderatorName: z.string().nullable(),
  queue: z.string(),
  targetId: idSchema,
  /** The place or the athlete that the decision concerned, if it still exists. */
  targetName: z.string().nullable(),
  action: z.string(),
  reason: z.string().nullable(),
  createdAt: timeSchema,
});
export type LogEntry = z.output<typeof logEntrySchema>;

export const moderationRoutes = {
  getSummary: defineRoute({
    method: 'GET',
    path: '/moderation/summary',
    summary: `Count the undecided items in each queue, up to ${MAX_QUEUE_COUNT}`,
    access: 'moderator',
    response: moderationSummarySchema,
  }),
  listLog: defineRoute({
    method: 'GET',
    path: '/moderation/log',
    summary: 'List decisions, newest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(logEntrySchema),
  }),
};

export const moderationRefusals = {
  ownSubmission: defineRefusal(403, 'own_submission', {
    en: 'Another moderator has to decide on your own contribution.',
    fr: 'Un autre modérateur doit examiner ta propre contribution.',
  }),
  alreadyDecided: defineRefusal(409, 'already_decided', {
    en: 'Another moderator has already decided on this.',
    fr: 'Un autre modérateur a déjà pris une décision.',
  }),
};
