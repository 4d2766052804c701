import { z } from 'zod';
import { LOCALES } from '../locale';
import {
  ACCENTS,
  DISPLAY_NAME_MAX_LENGTH,
  DISPLAY_NAME_MIN_LENGTH,
  GOALS,
  LEVELS,
  ROLES,
  THEME_MODES,
  WEIGHT_UNITS,
  WHEREABOUTS_AUDIENCES,
} from '../profile';
import { createTextSchema, idSchema, timeSchema } from './fields';
import { defineRoute } from './route';

export const displayNameSchema = createTextSchema(DISPLAY_NAME_MIN_LENGTH, DISPLAY_NAME_MAX_LENGTH);

/** The public fields shown wherever an athlete is named. */
export const athleteSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  isPro: z.boolean(),
  xpLevel: z.int(),
});
export type Athlete = z.output<typeof athleteSchema>;

export const preferencesSchema = z.object({
  locale: z.enum(LOCALES),
  theme: z.enum(THEME_MODES),
  accent: z.enum(ACCENTS),
  weightUnit: z.enum(WEIGHT_UNITS),
});
export type Preferences = z.output<typeof preferencesSchema>;

/** The signed-in athlete's own account. `displayName` is empty until one is known. */
export const userSchema = z.object({
  ...athleteSchema.shape,
  ...preferencesSchema.shape,
  authId: z.string(),
  level: z.enum(LEVELS),
  goals: z.array(z.enum(GOALS)),
  whereabouts: z.enum(WHEREABOUTS_AUDIENCES),
  xp: z.int(),
  role: z.enum(ROLES),
  proExpiresAt: timeSchema.nullable(),
  isOnboarded: z.boolean(),
  suspensionReason: z.string().nullable(),
  createdAt: timeSchema,
});
export type User = z.output<typeof userSchema>;

export const userUpdateSchema = z
  .object({
    ...preferencesSchema.shape,
    displayName: displayNameSchema,
    avatarMediaId: idSchema.nullable(),
    level: z.enum(LEVELS),
    goals: z.array(z.enum(GOALS)).max(GOALS.length),
    whereabouts: z.enum(WHEREABOUTS_AUDIENCES),
    /** Onboarding cannot be undone, so `false` changes nothing. */
    isOnboarded: z.boolean(),
  })
  .partial();
export type UserUpdate = z.output<typeof userUpdateSchema>;

export const userRoutes = {
  getMe: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in account',
    access: 'account',
    response: userSchema,
  }),
  updateMe: defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: 'Update the profile and preferences',
    access: 'athlete',
    body: userUpdateSchema,
    response: userSchema,
  }),
};
