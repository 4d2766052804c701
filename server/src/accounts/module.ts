import { accountRoutes } from '@traction/core/api/accounts';
import { verifyIdentityToken } from '../auth/identityToken';
import { signInIdentity } from '../auth/signIn';
import type { Module } from '../module';
import { appleTokenJobs } from './appleTokens';
import { deleteAccount } from './deletion';
import { registerDeletionPage } from './deletionPage/register';
import { deleteOldEmailCodesJob, sendEmailCode } from './emailCodes';
import { exportAccount } from './export';
import { linkIdentity, listIdentities, verifyEmailIdentity } from './identities';

export const accountsModule: Module = {
  jobs: [...appleTokenJobs, deleteOldEmailCodesJob],
  async registerRoutes(router, context) {
    const { db } = context;
    router.add(accountRoutes.sendEmailCode, ({ body, locale }) =>
      sendEmailCode(context, body.email, locale),
    );
    router.add(accountRoutes.signInWithEmailCode, async ({ body, locale }) =>
      signInIdentity(context, await verifyEmailIdentity(context, body), locale),
    );
    router.add(accountRoutes.listIdentities, ({ caller }) => listIdentities(db, caller));
    router.add(accountRoutes.linkEmail, async ({ caller, body }) =>
      linkIdentity(db, caller, await verifyEmailIdentity(context, body)),
    );
    router.add(accountRoutes.linkProvider, async ({ caller, params, body }) =>
      linkIdentity(db, caller, await verifyIdentityToken(context, params.provider, body)),
    );
    router.add(accountRoutes.exportAccount, ({ caller }) => exportAccount(context, caller.userId));
    router.add(accountRoutes.deleteAccount, ({ caller }) => deleteAccount(context, caller.userId));
    await registerDeletionPage(router, context);
  },
};
