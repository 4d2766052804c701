export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const GOALS = ['strength', 'skills', 'endurance', 'weight'] as const;
export type Goal = (typeof GOALS)[number];

export const ROLES = ['athlete', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

export const THEME_MODES = ['system', 'dark', 'light'] as const;

export const ACCENTS = ['green', 'blue', 'orange', 'violet'] as const;
export type Accent = (typeof ACCENTS)[number];

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** Audience of an athlete's check-ins and of the place attached to their workouts. */
export const WHEREABOUTS_AUDIENCES = ['private', 'mutual', 'followers'] as const;
export type WhereaboutsAudience = (typeof WHEREABOUTS_AUDIENCES)[number];

export const DISPLAY_NAME_MIN_LENGTH = 3;
export const DISPLAY_NAME_MAX_LENGTH = 30;

export const TERMS_VERSION = '2027-01-08';
