import type { events as english } from '../en/events';
import type { Translation } from '../translation';

export const events: Translation<typeof english> = {};
