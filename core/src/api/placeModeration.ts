import { z } from 'zod';
import { EQUIPMENT } from '../equipment';
import { defineRefusal } from '../refusal';
import { CORRECTION_KINDS } from './corrections';
import { idParamsSchema, idSchema, timeInputSchema, timeSchema } from './fields';
import { placeSummarySchema } from './map';
import { decisionSchema } from './moderation';
import { createPageSchema, pageQuerySchema } from './page';
import { MAX_PHOTOS_PER_SUBMISSION, photoSchema } from './photos';
import { noteSchema, REPORT_KINDS } from './reports';
import { defineRoute } from './route';
import { athleteSchema } from './users';

export const DEFAULT_NOTICE_DAYS = 30;

const queueItemSchema = z.object({
  id: idSchema,
  place: placeSummarySchema,
  /** Null once the author's account is deleted. */
  author: athleteSchema.nullable(),
  createdAt: timeSchema,
});
export type QueueItem = z.output<typeof queueItemSchema>;

const pendingPlaceSchema = queueItemSchema.extend({
  address: z.string(),
  mapLink: z.string().nullable(),
  /** The items that the submitter ticked. */
  equipment: z.array(z.enum(EQUIPMENT)),
  photos: z.array(photoSchema),
  duplicates: z.array(placeSummarySchema),
});
export type PendingPlace = z.output<typeof pendingPlaceSchema>;

const pendingPhotoSchema = queueItemSchema.extend({ url: z.string() });
export type PendingPhoto = z.output<typeof pendingPhotoSchema>;

const pendingReportSchema = queueItemSchema.extend({
  kind: z.enum(REPORT_KINDS),
  note: z.string(),
});
export type PendingReport = z.output<typeof pendingReportSchema>;

/** A null field proposes no change. */
const pendingCorrectionSchema = queueItemSchema.extend({
  kind: z.enum(CORRECTION_KINDS),
  name: z.string().nullable(),
  position: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  amenities: placeSummarySchema.shape.amenities.nullable(),
  duplicateOf: placeSummarySchema.nullable(),
  note: z.string(),
});
export type PendingCorrection = z.output<typeof pendingCorrectionSchema>;

const placeDecisionSchema = decisionSchema.extend({
  /** On approval, the items that get the moderator's present vote. Defaults to those submitted. */
  equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length).optional(),
  /** On approval, the photos to leave out. */
  rejectedPhotoIds: z.array(idSchema).max(MAX_PHOTOS_PER_SUBMISSION).default([]),
  /** On rejection, the existing place that receives the submitted votes and photos. */
  mergeIntoId: idSchema.optional(),
});
export type PlaceDecision = z.output<typeof placeDecisionSchema>;

export const noticeInputSchema = z.object({ text: noteSchema, endsAt: timeInputSchema });
export type NoticeInput = z.output<typeof noticeInputSchema>;

const reportDecisionSchema = decisionSchema.extend({
  /** On approval, the notice to leave on the place. */
  notice: noticeInputSchema.optional(),
});
export type ReportDecision = z.output<typeof reportDecisionSchema>;

function defineQueueRoute<Item extends z.ZodType>(queue: string, itemSchema: Item) {
  return defineRoute({
    method: 'GET',
    path: `/moderation/${queue}`,
    summary: `List undecided ${queue}, oldest first`,
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(itemSchema),
  });
}

function defineDecisionRoute<Body extends z.ZodType>(queue: string, body: Body) {
  return defineRoute({
    method: 'POST',
    path: `/moderation/${queue}/:id`,
    summary: `Approve or reject an item of the ${queue} queue`,
    access: 'moderator',
    params: idParamsSchema,
    body,
  });
}

export const placeModerationRoutes = {
  listPlaces: defineQueueRoute('places', pendingPlaceSchema),
  listCorrections: defineQueueRoute('corrections', pendingCorrectionSchema),
  listPhotos: defineQueueRoute('photos', pendingPhotoSchema),
  listReports: defineQueueRoute('reports', pendingReportSchema),
  decidePlace: defineDecisionRoute('places', placeDecisionSchema),
  decideCorrection: defineDecisionRoute('corrections', decisionSchema),
  decidePhoto: defineDecisionRoute('photos', decisionSchema),
  decideReport: defineDecisionRoute('reports', reportDecisionSchema),
  endNotice: defineRoute({
    method: 'DELETE',
    path: '/moderation/notices/:id',
    summary: 'End a notice early',
    access: 'moderator',
    params: idParamsSchema,
  }),
};

export const placeModerationRefusals = {
  obsoleteCorrection: defineRefusal(409, 'obsolete_correction', {
    en: 'This place has since been merged or removed. Reject the correction.',
    fr: 'Ce spot a depuis été fusionné ou retiré. Refuse la correction.',
  }),
};
