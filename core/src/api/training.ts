import { z } from 'zod';
import { MOVEMENTS } from '../catalog/movement';
import { CATEGORIES, MEASURE_UNITS } from '../categories';
import { EQUIPMENT } from '../equipment';
import { GOALS, LEVELS } from '../profile';
import { defineRefusal } from '../refusal';
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  localizedTextSchema,
  timeInputSchema,
  timeSchema,
} from './fields';
import { createPageSchema } from './page';
import { defineRoute } from './route';
import { MAX_HOLD_SEC, MAX_LOAD_KG, MAX_REPS, MAX_REST_SEC, MIN_LOAD_KG } from './sessions';

export const MAX_CUSTOM_EXERCISE_COUNT = 1000;
export const MAX_CUSTOM_PLAN_COUNT = 50;
export const MAX_PLAN_DAY_COUNT = 7;
export const MAX_PLAN_DAY_ITEM_COUNT = 30;
export const MAX_PLAN_SET_COUNT = 30;
export const EXERCISE_NAME_MAX_LENGTH = 80;
export const PLAN_NAME_MAX_LENGTH = 60;

/** A catalog slug, or the UUID of an athlete's own exercise or plan. */
const trainingIdSchema = z.string().regex(/^[a-z0-9-]{1,60}$/);
const loadKgSchema = z.number().min(MIN_LOAD_KG).max(MAX_LOAD_KG);

export const exerciseSchema = z.object({
  id: z.string(),
  name: localizedTextSchema,
  category: z.enum(CATEGORIES),
  unit: z.enum(MEASURE_UNITS),
  /** All of these are needed. Empty when the ground, a step or a wall is enough. */
  equipment: z.array(z.enum(EQUIPMENT)),
  cues: z.object({ fr: z.array(z.string()), en: z.array(z.string()) }),
  movement: z.enum(MOVEMENTS).nullable(),
  difficulty: z.int(),
  /** Null for the catalog. */
  ownerId: idSchema.nullable(),
  isArchived: z.boolean(),
});
export type Exercise = z.output<typeof exerciseSchema>;

export const exerciseInputSchema = z.object({
  name: createTextSchema(1, EXERCISE_NAME_MAX_LENGTH),
  category: z.enum(CATEGORIES),
  unit: z.enum(MEASURE_UNITS).default('reps'),
  equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length).default([]),
  movement: z.enum(MOVEMENTS).nullable().default(null),
  notes: createTextSchema(0, 300).default(''),
  isArchived: z.boolean().default(false),
});
export type ExerciseInput = z.input<typeof exerciseInputSchema>;

export const customExerciseSchema = exerciseInputSchema.extend({
  id: idSchema,
  updatedAt: timeSchema,
});
export type CustomExercise = z.output<typeof customExerciseSchema>;

export const planItemSchema = z
  .object({
    exerciseId: trainingIdSchema,
    sets: z.int().min(1).max(MAX_PLAN_SET_COUNT),
    reps: z.int().min(1).max(MAX_REPS).optional(),
    holdSec: z.int().min(1).max(MAX_HOLD_SEC).optional(),
    restSec: z.int().min(0).max(MAX_REST_SEC),
    /** Forms a superset with the next item. */
    isLinkedToNext: z.boolean().optional(),
  })
  .refine(item => (item.reps === undefined) !== (item.holdSec === undefined), {
    error: 'Expected exactly one of reps and holdSec',
  });
export type PlanItem = z.output<typeof planItemSchema>;

export const planSchema = z.object({
  id: z.string(),
  name: localizedTextSchema,
  description: localizedTextSchema,
  level: z.enum(LEVELS),
  goals: z.array(z.enum(GOALS)),
  daysPerWeek: z.int(),
  days: z.array(z.array(planItemSchema)),
  /** One per element of `days`. */
  dayNames: z.array(localizedTextSchema),
  /** Null for the catalog. */
  ownerId: idSchema.nullable(),
});
export type Plan = z.output<typeof planSchema>;

export const planInputSchema = z.object({
  name: createTextSchema(1, PLAN_NAME_MAX_LENGTH),
  level: z.enum(LEVELS),
  daysPerWeek: z.int().min(1).max(7).default(3),
  days: z
    .array(z.array(planItemSchema).min(1).max(MAX_PLAN_DAY_ITEM_COUNT))
    .min(1)
    .max(MAX_PLAN_DAY_COUNT),
  /** A day with a missing or empty name is shown by its number. */
  dayNames: z.array(createTextSchema(0, PLAN_NAME_MAX_LENGTH)).max(MAX_PLAN_DAY_COUNT).default([]),
});
export type PlanInput = z.input<typeof planInputSchema>;

export const customPlanSchema = planInputSchema.extend({ id: idSchema, updatedAt: timeSchema });
export type CustomPlan = z.output<typeof customPlanSchema>;

export const savedLoadSchema = z.object({
  exerciseId: z.string(),
  loadKg: z.number(),
  updatedAt: timeSchema,
});
export type SavedLoad = z.output<typeof savedLoadSchema>;

/** Everything that an athlete has added to the catalog. For each record, the latest `updatedAt` wins. */
export const trainingDataSchema = z.object({
  exercises: z.array(customExerciseSchema),
  plans: z.array(customPlanSchema),
  deletedPlanIds: z.array(idSchema),
  savedLoads: z.array(savedLoadSchema),
  /** Null until the athlete first chooses. `planId` is null when they follow no plan. */
  planSelection: z.object({ planId: z.string().nullable(), updatedAt: timeSchema }).nullable(),
});
export type TrainingData = z.output<typeof trainingDataSchema>;

/** The phone's time of the change. It defaults to the time of the request. */
const versionShape = { updatedAt: timeInputSchema.optional() };

export const trainingRoutes = {
  listExercises: defineRoute({
    method: 'GET',
    path: '/exercises',
    summary: 'List the catalog and the caller’s own exercises, with their saved loads',
    access: 'athlete',
    response: createPageSchema(exerciseSchema.extend({ defaultLoadKg: z.number().nullable() })),
  }),
  saveExercise: defineRoute({
    method: 'PUT',
    path: '/exercises/:id',
    summary: 'Create, edit or archive an own exercise. Its unit never changes',
    access: 'athlete',
    params: idParamsSchema,
    body: exerciseInputSchema.extend(versionShape),
  }),
  saveLoad: defineRoute({
    method: 'PUT',
    path: '/exercises/:id/load',
    summary: 'Save the load that prefills an exercise',
    access: 'athlete',
    params: z.object({ id: trainingIdSchema }),
    body: z.object({ loadKg: loadKgSchema, ...versionShape }),
  }),
  listPlans: defineRoute({
    method: 'GET',
    path: '/plans',
    summary: 'List the catalog plans and the caller’s own',
    access: 'athlete',
    response: createPageSchema(planSchema),
  }),
  savePlan: defineRoute({
    method: 'PUT',
    path: '/plans/:id',
    summary: 'Create or edit an own plan',
    access: 'athlete',
    params: idParamsSchema,
    body: planInputSchema.extend(versionShape),
  }),
  deletePlan: defineRoute({
    method: 'DELETE',
    path: '/plans/:id',
    summary: 'Delete an own plan',
    access: 'athlete',
    params: idParamsSchema,
  }),
  selectPlan: defineRoute({
    method: 'PUT',
    path: '/me/active-plan',
    summary: 'Choose the plan that the caller follows',
    access: 'athlete',
    body: z.object({ planId: trainingIdSchema.nullable(), ...versionShape }),
  }),
  getTrainingData: defineRoute({
    method: 'GET',
    path: '/me/training',
    summary: 'Get the caller’s own exercises, plans, saved loads and active plan',
    access: 'athlete',
    response: trainingDataSchema,
  }),
};

export const trainingRefusals = {
  tooManyExercises: defineRefusal(409, 'too_many_exercises', {
    en: `You can create up to ${MAX_CUSTOM_EXERCISE_COUNT} exercises.`,
    fr: `Tu peux créer jusqu’à ${MAX_CUSTOM_EXERCISE_COUNT} exercices.`,
  }),
  tooManyPlans: defineRefusal(409, 'too_many_plans', {
    en: `You can keep up to ${MAX_CUSTOM_PLAN_COUNT} plans. Delete one first.`,
    fr: `Tu peux garder jusqu’à ${MAX_CUSTOM_PLAN_COUNT} programmes. Supprimes-en un d’abord.`,
  }),
};
