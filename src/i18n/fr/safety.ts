import type { safety as english } from '../en/safety';
import type { Translation } from '../translation';

export const safety: Translation<typeof english> = {};
