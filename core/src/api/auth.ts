import { z } from 'zod';
import { defineRefusal } from '../refusal';
import { createTextSchema } from './fields';
import { defineRoute } from './route';
import { userSchema } from './users';

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

export const credentialSchema = z.object({
  idToken: z.string().min(1).max(8192),
  /** The raw nonce, whose SHA-256 is the token's nonce claim. */
  nonce: z.string().max(256).optional(),
  /** Apple gives the name to the device, once, and never puts it in the token. */
  name: createTextSchema(0, 200).optional(),
  /** Apple only: exchanged for the refresh token that account deletion revokes. */
  authorizationCode: createTextSchema(0, 2048).optional(),
});
export type Credential = z.output<typeof credentialSchema>;

export const signInResultSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResult = z.output<typeof signInResultSchema>;

const MAX_SIGN_INS_PER_MINUTE = 60;

function defineSignInRoute(provider: IdentityProvider) {
  return defineRoute({
    method: 'POST',
    path: `/auth/${provider}`,
    summary: `Exchange an identity token from ${provider} for a bearer token`,
    access: 'public',
    maxRequestsPerMinute: MAX_SIGN_INS_PER_MINUTE,
    body: credentialSchema,
    response: signInResultSchema,
  });
}

export const signInRoutes = {
  apple: defineSignInRoute('apple'),
  google: defineSignInRoute('google'),
};

export const authRoutes = {
  createGuestToken: defineRoute({
    method: 'POST',
    path: '/auth/guest',
    summary: 'Get a read-only guest token',
    access: 'public',
    maxRequestsPerMinute: MAX_SIGN_INS_PER_MINUTE,
    response: z.object({ token: z.string() }),
  }),
  revokeToken: defineRoute({
    method: 'DELETE',
    path: '/auth/token',
    summary: 'Sign out this device',
    access: 'account',
  }),
  revokeAllTokens: defineRoute({
    method: 'DELETE',
    path: '/auth/tokens',
    summary: 'Sign out every device',
    access: 'account',
  }),
};

export const authRefusals = {
  invalidIdentityToken: defineRefusal(401, 'invalid_identity_token', {
    en: 'We could not confirm who you are. Try signing in again.',
    fr: 'Impossible de confirmer ton identité. Réessaie de te connecter.',
  }),
};
