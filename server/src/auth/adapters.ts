import type { IdentityProvider } from '@traction/core/api/auth';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../settings';

/** What an identity token must match to be accepted. */
export interface IdentityIssuer {
  issuers: string[];
  /** An empty list refuses every token. */
  audiences: string[];
  getKey: JWTVerifyGetKey;
  /** The browser flow that the account deletion page offers. */
  webSignIn?: { authorizationUrl: string; parameters: Record<string, string> };
}

export interface AuthAdapters {
  identityIssuers: Record<IdentityProvider, IdentityIssuer>;
}

const settingsSchema = z.object({
  APPLE_BUNDLE_ID: z.string().default('app.traction.mobile'),
  APPLE_SERVICE_ID: z.string().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
});

function createAppleIssuer(bundleId: string, serviceId: string | undefined): IdentityIssuer {
  return {
    issuers: ['https://appleid.apple.com'],
    audiences: [bundleId, serviceId].filter(id => id !== undefined),
    getKey: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
    webSignIn: serviceId
      ? {
          authorizationUrl: 'https://appleid.apple.com/auth/authorize',
          parameters: { client_id: serviceId, response_type: 'code id_token' },
        }
      : undefined,
  };
}

function createGoogleIssuer(
  webClientId: string | undefined,
  iosClientId: string | undefined,
): IdentityIssuer {
  return {
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    audiences: [webClientId, iosClientId].filter(id => id !== undefined),
    getKey: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
    webSignIn: webClientId
      ? {
          authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
          parameters: { client_id: webClientId, response_type: 'id_token', scope: 'openid' },
        }
      : undefined,
  };
}

export function createAuthAdapters(environment: Environment): AuthAdapters {
  const variables = parseEnvironment(settingsSchema, environment);
  return {
    identityIssuers: {
      apple: createAppleIssuer(variables.APPLE_BUNDLE_ID, variables.APPLE_SERVICE_ID),
      google: createGoogleIssuer(variables.GOOGLE_WEB_CLIENT_ID, variables.GOOGLE_IOS_CLIENT_ID),
    },
  };
}
