import type { Credential, IdentityProvider } from '@traction/core/api/auth';

export interface Identity {
  /** Runs the provider's sign-in flow. Resolves to null when the athlete cancels. */
  requestCredential(provider: IdentityProvider): Promise<Credential | null>;
}
