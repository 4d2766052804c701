import type { progression as english } from '../en/progression';
import type { Translation } from '../translation';

export const progression: Translation<typeof english> = {};
