export const workoutImport = {} as const;
