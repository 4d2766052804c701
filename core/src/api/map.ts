import { z } from 'zod';
import { AMENITIES, EQUIPMENT, PLACE_TYPES } from '../equipment';
import {
  coordinatesQuerySchema,
  createQueryListSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  queryBooleanSchema,
  queryNumberSchema,
} from './fields';
import { createPageSchema } from './page';
import { defineRoute } from './route';

export const MIN_SEARCH_LENGTH = 2;
export const NEAREST_PLACE_COUNT = 20;
export const NEAREST_RADIUS_METERS = 100_000;

const coordinatesSchema = z.object({ lat: z.number(), lon: z.number() });

/** Enough to name a place and link to it. `name` is empty for an unnamed import. */
export const placeReferenceSchema = z.object({
  id: idSchema,
  type: z.enum(PLACE_TYPES),
  name: z.string(),
  town: z.string(),
});
export type PlaceReference = z.output<typeof placeReferenceSchema>;

export const placeSummarySchema = placeReferenceSchema.extend({
  ...coordinatesSchema.shape,
  equipment: z.array(z.enum(EQUIPMENT)),
  amenities: z.object({
    lighting: z.boolean(),
    parking: z.boolean(),
    wheelchair: z.boolean(),
    restrooms: z.boolean(),
  }),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  photoCount: z.int(),
  isVerified: z.boolean(),
  status: z.enum(['pending', 'approved', 'rejected']),
});
export type PlaceSummary = z.output<typeof placeSummarySchema>;

const clusterSchema = coordinatesSchema.extend({ count: z.int() });
export type Cluster = z.output<typeof clusterSchema>;

const mapContentSchema = z.object({
  places: z.array(placeSummarySchema),
  clusters: z.array(clusterSchema),
});
export type MapContent = z.output<typeof mapContentSchema>;

const townSchema = coordinatesSchema.extend({
  id: z.int(),
  name: z.string(),
  country: z.string(),
  /** Tells namesakes apart, in the caller's language: "France (69)". */
  region: z.string(),
  population: z.int(),
});
export type Town = z.output<typeof townSchema>;

const searchResultsSchema = z.object({
  places: z.array(placeSummarySchema),
  towns: z.array(townSchema),
});
export type SearchResults = z.output<typeof searchResultsSchema>;

/** A place must match every filter. The last three need Pro. */
export const placeFiltersSchema = z.object({
  equipment: createQueryListSchema(z.enum(EQUIPMENT)).optional(),
  amenities: createQueryListSchema(z.enum(AMENITIES)).optional(),
  type: z.enum(PLACE_TYPES).optional(),
  minRating: queryNumberSchema.min(0).max(5).optional(),
  verified: queryBooleanSchema.optional(),
  hasPhotos: queryBooleanSchema.optional(),
});
export type PlaceFilters = z.output<typeof placeFiltersSchema>;

// Map libraries report longitudes beyond ±180 once the view crosses the antimeridian.
const unwrappedLongitudeSchema = z.number().min(-720).max(720);

const boundingBoxSchema = createQueryListSchema(queryNumberSchema)
  .pipe(
    z.tuple([unwrappedLongitudeSchema, latitudeSchema, unwrappedLongitudeSchema, latitudeSchema]),
  )
  .refine(([, south, , north]) => south <= north, 'Expected bbox=west,south,east,north');

const viewportQuerySchema = placeFiltersSchema.extend({
  bbox: boundingBoxSchema,
  zoom: queryNumberSchema.min(0).max(24),
});
export type ViewportQuery = z.output<typeof viewportQuerySchema>;

const nearestQuerySchema = placeFiltersSchema.extend(coordinatesQuerySchema.shape);
export type NearestQuery = z.output<typeof nearestQuerySchema>;

const searchQuerySchema = coordinatesQuerySchema.partial().extend({ q: createTextSchema(0, 120) });
export type SearchQuery = z.output<typeof searchQuerySchema>;

export const mapRoutes = {
  getViewport: defineRoute({
    method: 'GET',
    path: '/places',
    summary: 'List the pins and clusters of a viewport, with the caller’s pending places',
    access: 'guest',
    query: viewportQuerySchema,
    response: mapContentSchema,
  }),
  listNearest: defineRoute({
    method: 'GET',
    path: '/places/nearest',
    summary: `List the ${NEAREST_PLACE_COUNT} nearest places within ${NEAREST_RADIUS_METERS / 1000} km`,
    access: 'guest',
    query: nearestQuerySchema,
    response: createPageSchema(placeSummarySchema),
  }),
  search: defineRoute({
    method: 'GET',
    path: '/places/search',
    summary: 'Search places and towns by name, preferring those near `lat` and `lon`',
    access: 'guest',
    query: searchQuerySchema,
    response: searchResultsSchema,
  }),
};

export const geoRoutes = {
  reverseGeocode: defineRoute({
    method: 'GET',
    path: '/geo/reverse',
    summary: 'Get the town and country of a position',
    access: 'guest',
    query: coordinatesQuerySchema,
    response: z.object({ address: z.string(), town: z.string(), country: z.string() }),
  }),
  getIpPosition: defineRoute({
    method: 'GET',
    path: '/geo/position',
    summary: 'Get the approximate position of the caller’s IP address',
    access: 'guest',
    response: z.object({ position: coordinatesSchema.nullable() }),
  }),
};
