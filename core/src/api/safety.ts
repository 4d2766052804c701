import { z } from 'zod';
import { defineRefusal } from '../refusal';
import { createTextSchema, idParamsSchema, idSchema, timeSchema } from './fields';
import { decisionSchema, MAX_REASON_LENGTH } from './moderation';
import { createPageSchema, pageQuerySchema } from './page';
import { defineRoute } from './route';
import { athleteSchema } from './users';

export const CONTENT_KINDS = ['athlete', 'review', 'photo', 'video', 'event'] as const;

export const REPORT_CATEGORIES = [
  'harassment',
  'inappropriate',
  'spam',
  'fake',
  'privacy',
  'other',
] as const;

export const MAX_REPORT_NOTE_LENGTH = 500;

/** The id of a video is the id of its record. */
export const reportTargetSchema = z.object({ kind: z.enum(CONTENT_KINDS), id: idSchema });
export type ReportTarget = z.output<typeof reportTargetSchema>;

export const contentReportFormSchema = z.object({
  category: z.enum(REPORT_CATEGORIES),
  note: createTextSchema(0, MAX_REPORT_NOTE_LENGTH).optional(),
});

export const contentReportInputSchema = contentReportFormSchema.extend({
  target: reportTargetSchema,
});
export type ContentReportInput = z.output<typeof contentReportInputSchema>;

/** The oldest open report on a target. A decision on it closes all `reportCount` of them. */
export const contentReportSchema = z.object({
  id: idSchema,
  target: reportTargetSchema,
  author: athleteSchema.nullable(),
  excerpt: z.string(),
  imageUrl: z.string().nullable(),
  reportCount: z.int(),
  categories: z.array(z.enum(REPORT_CATEGORIES)),
  notes: z.array(z.string()),
  createdAt: timeSchema,
});
export type ContentReport = z.output<typeof contentReportSchema>;

/** Approval takes the content down and requires `reason`, which its author reads. */
export const contentDecisionSchema = decisionSchema.extend({
  suspendsAuthor: z.boolean().optional(),
});
export type ContentDecision = z.output<typeof contentDecisionSchema>;

export const suspensionSchema = z.object({ athlete: athleteSchema, reason: z.string() });
export type Suspension = z.output<typeof suspensionSchema>;

export const safetyRoutes = {
  listBlockedAthletes: defineRoute({
    method: 'GET',
    path: '/me/blocks',
    summary: 'List the athletes whom the caller has blocked',
    access: 'athlete',
    query: pageQuerySchema,
    response: createPageSchema(athleteSchema),
  }),
  blockAthlete: defineRoute({
    method: 'PUT',
    path: '/users/:id/block',
    summary: 'Block an athlete, which ends follows both ways',
    access: 'athlete',
    params: idParamsSchema,
  }),
  unblockAthlete: defineRoute({
    method: 'DELETE',
    path: '/users/:id/block',
    summary: 'Unblock an athlete',
    access: 'athlete',
    params: idParamsSchema,
  }),
  reportContent: defineRoute({
    method: 'POST',
    path: '/content-reports',
    summary: 'Report an athlete, a review, a photo, a video or an event',
    access: 'athlete',
    maxRequestsPerMinute: 20,
    body: contentReportInputSchema,
  }),
  listContentReports: defineRoute({
    method: 'GET',
    path: '/moderation/content',
    summary: 'List reported content, oldest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(contentReportSchema),
  }),
  decideContentReport: defineRoute({
    method: 'POST',
    path: '/moderation/content/:id',
    summary: 'Take reported content down, or dismiss its reports',
    access: 'moderator',
    params: idParamsSchema,
    body: contentDecisionSchema,
  }),
  listSuspensions: defineRoute({
    method: 'GET',
    path: '/moderation/suspensions',
    summary: 'List suspended accounts',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(suspensionSchema),
  }),
  suspendAthlete: defineRoute({
    method: 'PUT',
    path: '/moderation/suspensions/:id',
    summary: 'Suspend an account',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ reason: createTextSchema(1, MAX_REASON_LENGTH) }),
  }),
  liftSuspension: defineRoute({
    method: 'DELETE',
    path: '/moderation/suspensions/:id',
    summary: 'Lift a suspension',
    access: 'moderator',
    params: idParamsSchema,
  }),
};

export const safetyRefusals = {
  selfBlock: defineRefusal(422, 'self_block', {
    en: 'You cannot block yourself.',
    fr: 'Tu ne peux pas te bloquer toi-même.',
  }),
  selfReport: defineRefusal(422, 'self_report', {
    en: 'You cannot report your own content.',
    fr: 'Tu ne peux pas signaler ton propre contenu.',
  }),
  reasonRequired: defineRefusal(422, 'reason_required', {
    en: 'Give a reason. The author will read it.',
    fr: 'Indique un motif. L’auteur le lira.',
  }),
  moderatorSuspension: defineRefusal(409, 'moderator_suspension', {
    en: 'A moderator cannot be suspended. Ask the team to remove their role first.',
    fr: 'Impossible de suspendre un modérateur. Demande d’abord à l’équipe de lui retirer ce rôle.',
  }),
};
