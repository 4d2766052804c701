import { accountRefusals, type accountRoutes, type EmailCode } from '@traction/core/api/accounts';
import type { RouteResponse } from '@traction/core/api/route';
import { RefusalError } from '@traction/core/refusal';
import type { Caller } from '../auth/caller';
import type { VerifiedIdentity } from '../auth/identityToken';
import { findIdentityOwner, lockIdentity } from '../auth/signIn';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { enqueueAppleCodeExchange } from './appleTokens';
import { consumeEmailCode } from './emailCodes';

export async function verifyEmailIdentity(
  context: Context,
  emailCode: EmailCode,
): Promise<VerifiedIdentity> {
  await consumeEmailCode(context, emailCode);
  return { provider: 'email', subject: emailCode.email };
}

export async function listIdentities(
  db: Database,
  { userId }: Caller,
): Promise<RouteResponse<typeof accountRoutes.listIdentities>> {
  const rows = await db
    .selectFrom('identities')
    .select(['provider', 'subject'])
    .where('userId', '=', userId)
    .orderBy('provider')
    .execute();
  const items = rows.map(({ provider, subject }) => ({
    provider,
    email: provider === 'email' ? subject : null,
  }));
  return { items, nextCursor: null };
}

export function linkIdentity(
  db: Database,
  { userId }: Caller,
  identity: VerifiedIdentity,
): Promise<void> {
  return runTransaction(db, async transaction => {
    await lockIdentity(transaction, identity);
    const ownerId = await findIdentityOwner(transaction, identity);
    if (ownerId === userId) return;
    if (ownerId) throw new RefusalError(accountRefusals.identityInUse);

    await transaction
      .insertInto('identities')
      .values({ provider: identity.provider, subject: identity.subject, userId })
      .onConflict(conflict => conflict.doNothing())
      .returning('userId')
      .executeTakeFirstOrThrow(() => new RefusalError(accountRefusals.methodAlreadyLinked));
    await enqueueAppleCodeExchange(transaction, identity);
  });
}
