import { hash } from 'node:crypto';
import { authRefusals, type Credential } from '@traction/core/api/auth';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { errors, jwtVerify, type JWTPayload } from 'jose';
import type { IdentityIssuer } from './adapters';

const CLOCK_TOLERANCE_SEC = 30;
const KEY_SET_ERROR_CODES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

export interface VerifiedIdentity {
  subject: string;
  name: string | undefined;
}

async function verifyClaims(issuer: IdentityIssuer, idToken: string): Promise<JWTPayload> {
  try {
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
function isNonceValid(claim: unknown, nonce: string | undefined): boolean {
  return claim === (nonce === undefined ? undefined : hash('sha256', nonce, 'hex'));
}

export async function verifyIdentityToken(
  issuer: IdentityIssuer,
  credential: Credential,
): Promise<VerifiedIdentity> {
  const claims = await verifyClaims(issuer, credential.idToken);
  if (!claims.sub || !isNonceValid(claims.nonce, credential.nonce)) {
    throw new RefusalError(authRefusals.invalidIdentityToken);
  }
  const name = typeof claims.name === 'string' ? claims.name : credential.name;
  return { subject: claims.sub, name };
}
