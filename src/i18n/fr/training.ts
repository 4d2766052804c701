import type { training as english } from '../en/training';
import type { Translation } from '../translation';

export const training: Translation<typeof english> = {};
