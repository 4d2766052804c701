import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 10_000;

/** Sign in with Apple's REST API, which account deletion needs in order to revoke access. */
export interface AppleTokenClient {
  /** Returns the refresh token. */
  exchangeCode(clientId: string, authorizationCode: string): Promise<string>;
  revokeToken(clientId: string, refreshToken: string): Promise<void>;
}

interface AppleCredentials {
  teamId: string;
  keyId: string;
  privateKey: string;
  /** By client id. A code from the web flow that Android uses must be exchanged with its URI. */
  redirectUris: Record<string, string>;
}

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export function createAppleTokenClient(
  credentials: AppleCredentials,
  origin = APPLE_ORIGIN,
): AppleTokenClient {
  async function signClientSecret(clientId: string): Promise<string> {
    return new SignJWT({ iss: credentials.teamId, sub: clientId, aud: APPLE_ORIGIN })
      .setProtectedHeader({ alg: 'ES256', kid: credentials.keyId })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(credentials.privateKey, 'ES256'));
  }

  async function postForm(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<Response> {
    const response = await fetch(origin + path, {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: clientId,
        client_secret: await signClientSecret(clientId),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok)
      throw new Error(
        `Apple POST ${path} failed: status=${response.status} body=${await response.text()}`,
      );
    return response;
  }

  return {
    async exchangeCode(clientId, code) {
      const redirectUri = credentials.redirectUris[clientId];
      const response = await postForm('/auth/token', clientId, {
        grant_type: 'authorization_code',
        code,
        ...(redirectUri && { redirect_uri: redirectUri }),
      });
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },
    async revokeToken(clientId, token) {
      await postForm('/auth/revoke', clientId, { token, token_type_hint: 'refresh_token' });
    },
  };
}
