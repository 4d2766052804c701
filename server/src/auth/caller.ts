import type { Locale } from '@traction/core/locale';
import type { Role } from '@traction/core/profile';
import { commonRefusals, RefusalError } from '@traction/core/refusal';

/** The holder of a valid bearer token. `userId` and `locale` are null for a guest. */
export interface Viewer {
  tokenHash: string;
  userId: string | null;
  role: Role | null;
  locale: Locale | null;
  proExpiresAt: string | null;
  suspensionReason: string | null;
}

/** A viewer who has an account. */
export interface Caller extends Viewer {
  userId: string;
}

export function isProActive(proExpiresAt: string | null): boolean {
  return proExpiresAt !== null && Date.parse(proExpiresAt) > Date.now();
}

export function assertPro(viewer: Viewer): void {
  if (!isProActive(viewer.proExpiresAt)) throw new RefusalError(commonRefusals.proRequired);
}
