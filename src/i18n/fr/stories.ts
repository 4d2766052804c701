import type { stories as english } from '../en/stories';
import type { Translation } from '../translation';

export const stories: Translation<typeof english> = {};
