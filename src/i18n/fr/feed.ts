import type { feed as english } from '../en/feed';
import type { Translation } from '../translation';

export const feed: Translation<typeof english> = {};
