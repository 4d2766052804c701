/** Exercises with the same movement train the same thing and can replace each other. */
export const MOVEMENTS = [
  'verticalPull',
  'horizontalPull',
  'muscleUp',
  'horizontalPush',
  'dip',
  'overheadPush',
  'squat',
  'posteriorChain',
  'trunk',
  'compression',
  'hang',
  'lever',
  'planche',
  'handstand',
  'flag',
  'barTrick',
  'conditioning',
] as const;
export type Movement = (typeof MOVEMENTS)[number];

/** Difficulty runs from 1 to this value, on one scale for all movements. */
export const MAX_DIFFICULTY = 10;
