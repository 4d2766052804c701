import { hash } from 'node:crypto';
import type { SignInMethod } from '@traction/core/api/accounts';
import { authRefusals, type Credential, type IdentityProvider } from '@traction/core/api/auth';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { decodeJwt, errors, jwtVerify, type JWTPayload } from 'jose';
import type { Context } from '../context';
import type { IdentityIssuer } from './adapters';

const CLOCK_TOLERANCE_SEC = 30;
const KEY_SET_ERROR_CODES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

export interface VerifiedIdentity {
  provider: SignInMethod;
  subject: string;
  name?: string;
  /** What is needed to obtain the Apple token that account deletion revokes. */
  appleGrant?: { clientId: string; authorizationCode: string };
}

async function verifyClaims(issuer: IdentityIssuer, idToken: string): Promise<JWTPayload> {
  try {
    // Checked first, so that a token from another issuer never causes a key download.
    if (!issuer.issuers.includes(decodeJwt(idToken).iss ?? '')) {
      throw new errors.JWTInvalid('Unexpected "iss" claim');
    }
    const { payload } = await jwtVerify(idToken, issuer.getKey, {
      algorithms: ['RS256'],
      issuer: issuer.issuers,
      audience: issuer.audiences,
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_TOLERANCE_SEC,
    });
    return payload;
  } catch (cause) {
    const isTokenInvalid =
      cause instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(cause.code);
    const refusal = isTokenInvalid ? authRefusals.invalidIdentityToken : commonRefusals.unavailable;
    throw new RefusalError(refusal, { cause });
  }
}

/** The claim is the nonce's SHA-256, so a stolen token does not reveal the nonce that it needs. */
function isNonceValid(
  provider: IdentityProvider,
  claim: unknown,
  nonce: string | undefined,
): boolean {
  if (nonce !== undefined) return claim === hash('sha256', nonce, 'hex');
  // Google's iOS SDK adds a nonce of its own, which it checks and never reveals.
  return provider === 'google' || claim === undefined;
}

export async function verifyIdentityToken(
  { adapters }: Context,
  provider: IdentityProvider,
  { idToken, nonce, name, authorizationCode }: Credential,
): Promise<VerifiedIdentity> {
  const claims = await verifyClaims(adapters.identityIssuers[provider], idToken);
  if (!claims.sub || !isNonceValid(provider, claims.nonce, nonce)) {
    throw new RefusalError(authRefusals.invalidIdentityToken);
  }
  return {
    provider,
    subject: claims.sub,
    name: typeof claims.name === 'string' ? claims.name : name,
    appleGrant:
      provider === 'apple' && authorizationCode
        ? { clientId: String(claims.aud), authorizationCode }
        : undefined,
  };
}
