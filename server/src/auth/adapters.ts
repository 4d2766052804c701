import type { IdentityProvider } from '@traction/core/api/auth';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { commaListSchema, parseEnvironment, type Environment } from '../settings';

/** What an identity token must match to be accepted. */
export interface IdentityIssuer {
  issuers: string[];
  audiences: string[];
  getKey: JWTVerifyGetKey;
}

export interface AuthAdapters {
  identityIssuers: Record<IdentityProvider, IdentityIssuer>;
}

const settingsSchema = z.object({
  APPLE_CLIENT_IDS: commaListSchema.default(['app.traction.mobile']),
  // An empty list matches no audience, so Google sign-in is refused until it is set.
  GOOGLE_CLIENT_IDS: commaListSchema.default([]),
});

export function createAuthAdapters(environment: Environment): AuthAdapters {
  const variables = parseEnvironment(settingsSchema, environment);
  return {
    identityIssuers: {
      apple: {
        issuers: ['https://appleid.apple.com'],
        audiences: variables.APPLE_CLIENT_IDS,
        getKey: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
      },
      google: {
        issuers: ['https://accounts.google.com', 'accounts.google.com'],
        audiences: variables.GOOGLE_CLIENT_IDS,
        getKey: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
      },
    },
  };
}
