import { z } from 'zod';
import { AMENITIES, EQUIPMENT, PLACE_TYPES } from '../equipment';
import { extractMapLink, MAX_MAP_LINK_LENGTH } from '../mapLink';
import {
  coordinatesQuerySchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timeSchema,
} from './fields';
import { placeSummarySchema } from './map';
import { createPageSchema } from './page';
import { photoMediaIdsSchema, photoSchema } from './photos';
import { noticeSchema, openReportSchema } from './reports';
import { reviewSchema } from './reviews';
import { defineRoute } from './route';

export const DUPLICATE_RADIUS_METERS = 30;

export const placeNameSchema = createTextSchema(1, 120);
export const placeAddressSchema = createTextSchema(0, 200).default('');
export const amenitiesInputSchema = z.partialRecord(z.enum(AMENITIES), z.boolean());

/** Pasted text, reduced to the URL in it. Empty text means no link. */
export const mapLinkSchema = createTextSchema(0, MAX_MAP_LINK_LENGTH)
  .refine(text => text === '' || extractMapLink(text) !== null, 'Expected an http(s) or geo URL')
  .overwrite(text => extractMapLink(text) ?? text);

export const placeInputSchema = z.object({
  /** Made on the phone, so that a retry creates no second place. */
  id: idSchema.nullish(),
  type: z.enum(PLACE_TYPES),
  name: placeNameSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  address: placeAddressSchema.nullish(),
  country: z
    .string()
    .regex(/^([A-Z]{2})?$/)
    .nullish(),
  equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length).default([]),
  amenities: amenitiesInputSchema.default({}),
  mapLink: mapLinkSchema.nullish(),
  mediaIds: photoMediaIdsSchema.default([]),
});
export type PlaceInput = z.output<typeof placeInputSchema>;

export const equipmentTallySchema = z.object({
  equipment: z.enum(EQUIPMENT),
  /** Includes the two votes of an import. */
  presentCount: z.int(),
  absentCount: z.int(),
  isImported: z.boolean(),
  myVote: z.boolean().nullable(),
});
export type EquipmentTally = z.output<typeof equipmentTallySchema>;

export const placeSchema = placeSummarySchema.extend({
  address: z.string(),
  country: z.string(),
  mapLink: z.string().nullable(),
  /** Null for an import, a deleted or blocked author, and whenever the viewer is a guest. */
  createdBy: idSchema.nullable(),
  rejectReason: z.string().nullable(),
  sources: z.array(z.string()),
  shareUrl: z.string(),
  /** One entry for each kind of equipment. */
  votes: z.array(equipmentTallySchema),
  /** The number of reviews with 1 star, 2 stars, and so on. */
  starCounts: z.array(z.int()),
  /** The viewer's pending photos, then the newest approved ones. */
  photos: z.array(photoSchema),
  openReports: z.array(openReportSchema),
  notices: z.array(noticeSchema),
  myReview: reviewSchema.nullable(),
  lastCheckInAt: timeSchema.nullable(),
  isFavorite: z.boolean(),
});
export type Place = z.output<typeof placeSchema>;

const voteParamsSchema = idParamsSchema.extend({ equipment: z.enum(EQUIPMENT) });

export const placeRoutes = {
  createPlace: defineRoute({
    method: 'POST',
    path: '/places',
    summary: 'Submit a place for moderation',
    access: 'athlete',
    body: placeInputSchema,
    response: placeSchema,
  }),
  listDuplicates: defineRoute({
    method: 'GET',
    path: '/places/duplicates',
    summary: `List the places of a type within ${DUPLICATE_RADIUS_METERS} m of a position`,
    access: 'athlete',
    query: coordinatesQuerySchema.extend({ type: z.enum(PLACE_TYPES) }),
    response: createPageSchema(placeSummarySchema),
  }),
  getPlace: defineRoute({
    method: 'GET',
    path: '/places/:id',
    summary: 'Get a place, or the place that it was merged into',
    access: 'guest',
    params: idParamsSchema,
    response: placeSchema,
  }),
  getSharePage: defineRoute({
    method: 'GET',
    path: '/share/places/:id',
    summary: 'Get the web page that opens a place in the app',
    access: 'public',
    params: idParamsSchema,
  }),
  saveVote: defineRoute({
    method: 'PUT',
    path: '/places/:id/votes/:equipment',
    summary: 'Vote on whether a place has an item',
    access: 'athlete',
    params: voteParamsSchema,
    body: z.object({ present: z.boolean() }),
    response: placeSchema,
  }),
  withdrawVote: defineRoute({
    method: 'DELETE',
    path: '/places/:id/votes/:equipment',
    summary: 'Withdraw your vote on an item',
    access: 'athlete',
    params: voteParamsSchema,
    response: placeSchema,
  }),
};
