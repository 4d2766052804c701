import type { arena as english } from '../en/arena';
import type { Translation } from '../translation';

export const arena: Translation<typeof english> = {};
