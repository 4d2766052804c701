import type { workout as english } from '../en/workout';
import type { Translation } from '../translation';

export const workout: Translation<typeof english> = {};
