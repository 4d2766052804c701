import { z } from 'zod';
import { defineRefusal } from '../refusal';
import { createTextSchema } from './fields';

export const MAX_REASON_LENGTH = 500;

/** The fields that every `POST /moderation/:queue/:id` body starts from. */
export const decisionSchema = z.object({
  decision: z.enum(['approve', 'reject']),
  reason: createTextSchema(0, MAX_REASON_LENGTH).optional(),
});
export type Decision = z.output<typeof decisionSchema>;

export const moderationRefusals = {
  ownSubmission: defineRefusal(403, 'own_submission', {
    en: 'Another moderator has to decide on your own submission.',
    fr: 'Un autre modérateur doit examiner ta propre contribution.',
  }),
  alreadyDecided: defineRefusal(409, 'already_decided', {
    en: 'Another moderator has already decided on this.',
    fr: 'Un autre modérateur a déjà pris une décision.',
  }),
};
