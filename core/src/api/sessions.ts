import { z } from 'zod';
import { defineRefusal } from '../refusal';
import { createTextSchema, idParamsSchema, idSchema, timeInputSchema, timeSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './page';
import { defineRoute } from './route';

export const MAX_REPS = 2000;
export const MAX_HOLD_SEC = 3600;
export const MIN_LOAD_KG = -200;
export const MAX_LOAD_KG = 500;
export const MAX_REST_SEC = 3600;
export const MAX_SETS_PER_SESSION = 500;
export const MAX_SESSION_DAYS = 7;
export const MAX_UTC_OFFSET_MIN = 14 * 60;
export const SESSION_TITLE_MAX_LENGTH = 80;
export const MAX_SESSIONS_PER_IMPORT_BATCH = 200;

/** A catalog slug, or the UUID of an athlete's own exercise or plan. */
const referenceSchema = z.string().regex(/^[\w-]{1,64}$/);

export const sessionTitleSchema = createTextSchema(0, SESSION_TITLE_MAX_LENGTH);

/**
 * A set has `reps` or `holdSec`; a negative `loadKg` is assistance. `findSessionRefusal` applies
 * the limits, so that a refused workout can still be stored and corrected.
 */
export const workoutSetSchema = z.object({
  exerciseId: z.string(),
  reps: z.number().optional(),
  holdSec: z.number().optional(),
  loadKg: z.number().optional(),
  restSec: z.number(),
});
export type WorkoutSet = z.output<typeof workoutSetSchema>;

export const sessionSchema = z.object({
  id: z.string(),
  planId: z.string().optional(),
  planDayIndex: z.int().optional(),
  placeId: z.string().optional(),
  /** Set on an imported workout, which earns no XP and posts no activity. */
  importId: z.string().optional(),
  title: z.string().optional(),
  startedAt: timeSchema,
  endedAt: timeSchema,
  utcOffsetMin: z.int(),
  state: z.enum(['active', 'finished']),
  updatedAt: timeSchema,
  sets: z.array(workoutSetSchema),
});
export type Session = z.output<typeof sessionSchema>;

const ownedSessionSchema = sessionSchema.extend({ userId: idSchema });
export type OwnedSession = z.output<typeof ownedSessionSchema>;

const setInputSchema = z.object({
  exerciseId: referenceSchema,
  reps: z.number().meta({ minimum: 1, maximum: MAX_REPS }).nullish(),
  holdSec: z.number().meta({ minimum: 1, maximum: MAX_HOLD_SEC }).nullish(),
  loadKg: z.number().meta({ minimum: MIN_LOAD_KG, maximum: MAX_LOAD_KG }).nullish(),
  restSec: z.number().meta({ minimum: 0, maximum: MAX_REST_SEC }).nullish(),
});

// Bounds the cost of validation. It exceeds the limit so that `tooManySets` can name that limit.
const MAX_PARSED_SETS = 4 * MAX_SETS_PER_SESSION;

const sessionInputSchema = z.object({
  planId: referenceSchema.nullish(),
  planDayIndex: z.int().min(0).max(999).nullish(),
  placeId: idSchema.nullish(),
  importId: idSchema.nullish(),
  title: sessionTitleSchema.nullish(),
  startedAt: timeInputSchema,
  /** Defaults to `startedAt`. */
  endedAt: timeInputSchema.nullish(),
  utcOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN).nullish(),
  state: sessionSchema.shape.state.default('finished'),
  updatedAt: timeInputSchema.nullish(),
  sets: z
    .array(setInputSchema)
    .max(MAX_PARSED_SETS)
    .meta({ minItems: 1, maxItems: MAX_SETS_PER_SESSION }),
});
export type SessionInput = z.output<typeof sessionInputSchema>;

const importBatchSchema = z.object({
  sessions: z
    .array(sessionInputSchema.extend({ id: idSchema }))
    .min(1)
    .max(MAX_SESSIONS_PER_IMPORT_BATCH),
});
export type ImportBatch = z.output<typeof importBatchSchema>;

const sessionChangesSchema = z.object({
  sessions: z.array(sessionSchema),
  deletedIds: z.array(idSchema),
  /** Sent with the next request. */
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type SessionChanges = z.output<typeof sessionChangesSchema>;

const trendPointSchema = z.object({
  sessionId: z.string(),
  startedAt: timeSchema,
  utcOffsetMin: z.int(),
  /** The highest reps or seconds in one set. */
  bestValue: z.number(),
  totalValue: z.number(),
  maxLoadKg: z.number(),
  sets: z.array(workoutSetSchema),
});
export type TrendPoint = z.output<typeof trendPointSchema>;

export const sessionRefusals = {
  noSets: defineRefusal(422, 'session_has_no_sets', {
    en: 'A workout needs at least one set.',
    fr: 'Une séance doit contenir au moins une série.',
  }),
  tooManySets: defineRefusal(422, 'session_has_too_many_sets', {
    en: `A workout holds at most ${MAX_SETS_PER_SESSION} sets.`,
    fr: `Une séance contient au plus ${MAX_SETS_PER_SESSION} séries.`,
  }),
  notFinished: defineRefusal(422, 'session_not_finished', {
    en: 'Finish the workout before saving it.',
    fr: 'Termine la séance avant de l’enregistrer.',
  }),
  invalidDuration: defineRefusal(422, 'invalid_session_duration', {
    en: `A workout must end after it starts, and within ${MAX_SESSION_DAYS} days.`,
    fr: `Une séance doit finir après son début, et dans les ${MAX_SESSION_DAYS} jours.`,
  }),
  invalidSetValue: defineRefusal(422, 'invalid_set_value', {
    en: `A set needs 1 to ${MAX_REPS} reps, or a hold of 1 to ${MAX_HOLD_SEC} seconds.`,
    fr: `Une série compte de 1 à ${MAX_REPS} reps, ou un maintien de 1 à ${MAX_HOLD_SEC} secondes.`,
  }),
  invalidLoad: defineRefusal(422, 'invalid_set_load', {
    en: `A set takes at most ${MAX_LOAD_KG}\u00a0kg of load, or ${-MIN_LOAD_KG}\u00a0kg of assistance.`,
    fr: `Une série accepte au plus ${MAX_LOAD_KG}\u00a0kg de lest, ou ${-MIN_LOAD_KG}\u00a0kg d’assistance.`,
  }),
  invalidRest: defineRefusal(422, 'invalid_set_rest', {
    en: `A rest lasts from 0 to ${MAX_REST_SEC / 60} minutes.`,
    fr: `Un repos dure de 0 à ${MAX_REST_SEC / 60} minutes.`,
  }),
  unknownExercise: defineRefusal(422, 'unknown_exercise', {
    en: 'This workout has an exercise that is not in your catalog. Replace it and save again.',
    fr: 'Un exercice de cette séance n’est pas dans ton catalogue. Remplace-le, puis enregistre.',
  }),
};

export const sessionRoutes = {
  saveSession: defineRoute({
    method: 'PUT',
    path: '/sessions/:id',
    summary: 'Save a finished workout; the newest updatedAt wins',
    access: 'athlete',
    params: idParamsSchema,
    body: sessionInputSchema,
    response: ownedSessionSchema,
  }),
  deleteSession: defineRoute({
    method: 'DELETE',
    path: '/sessions/:id',
    summary: 'Delete a workout, with its XP and its activity',
    access: 'athlete',
    params: idParamsSchema,
  }),
  listSessions: defineRoute({
    method: 'GET',
    path: '/sessions',
    summary: 'List your workouts, newest first',
    access: 'athlete',
    query: pageQuerySchema,
    response: createPageSchema(ownedSessionSchema),
  }),
  listChanges: defineRoute({
    method: 'GET',
    path: '/sessions/changes',
    summary: 'List the workouts saved or deleted since a cursor',
    access: 'account',
    query: pageQuerySchema,
    response: sessionChangesSchema,
  }),
  importSessions: defineRoute({
    method: 'POST',
    path: '/session-imports/:id',
    summary: 'Add a batch of workouts to an import',
    access: 'athlete',
    params: idParamsSchema,
    body: importBatchSchema,
  }),
  undoImport: defineRoute({
    method: 'DELETE',
    path: '/session-imports/:id',
    summary: 'Delete every workout of an import',
    access: 'athlete',
    params: idParamsSchema,
  }),
  getExerciseTrend: defineRoute({
    method: 'GET',
    path: '/exercises/:id/trend',
    summary: 'List your results in one exercise, newest first (Pro)',
    access: 'athlete',
    params: z.object({ id: referenceSchema }),
    query: pageQuerySchema,
    response: createPageSchema(trendPointSchema),
  }),
};
