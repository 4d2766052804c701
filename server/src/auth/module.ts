import { authRoutes, IDENTITY_PROVIDERS, signInRoutes } from '@traction/core/api/auth';
import type { Module } from '../module';
import { verifyIdentityToken } from './identityToken';
import { signInIdentity } from './signIn';
import { deleteExpiredGuestTokensJob, issueToken, revokeAllTokens, revokeToken } from './tokens';

export const authModule: Module = {
  jobs: [deleteExpiredGuestTokensJob],
  registerRoutes(router, context) {
    for (const provider of IDENTITY_PROVIDERS) {
      router.add(signInRoutes[provider], async ({ body, locale }) =>
        signInIdentity(context, await verifyIdentityToken(context, provider, body), locale),
      );
    }
    router.add(authRoutes.createGuestToken, async () => ({
      token: await issueToken(context.db, null),
    }));
    router.add(authRoutes.revokeToken, ({ caller }) => revokeToken(context, caller));
    router.add(authRoutes.revokeAllTokens, ({ caller }) => revokeAllTokens(context, caller));
  },
};
