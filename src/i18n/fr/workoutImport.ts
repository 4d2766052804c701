import type { workoutImport as english } from '../en/workoutImport';
import type { Translation } from '../translation';

export const workoutImport: Translation<typeof english> = {};
