import type { Credential, IdentityProvider, SignInResult } from '@traction/core/api/auth';
import { displayNameSchema } from '@traction/core/api/users';
import type { Locale } from '@traction/core/locale';
import { DISPLAY_NAME_MAX_LENGTH, TERMS_VERSION } from '@traction/core/profile';
import { foldText, truncateText } from '@traction/core/text';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { acquireTransactionLock, runTransaction } from '../database/transaction';
import { getUser } from '../users/profile';
import { verifyIdentityToken, type VerifiedIdentity } from './identityToken';
import { issueToken } from './tokens';

export interface Identity extends VerifiedIdentity {
  provider: IdentityProvider | 'email';
}

/** Returns an empty name when the provider's is unusable, so that onboarding asks for one. */
function toDisplayName(name = ''): string {
  return displayNameSchema.safeParse(truncateText(name.trim(), DISPLAY_NAME_MAX_LENGTH)).data ?? '';
}

async function findOrCreateUser(
  transaction: Database,
  { provider, subject, name }: Identity,
  locale: Locale,
): Promise<string> {
  const authId = `${provider}:${subject}`;
  await acquireTransactionLock(transaction, authId);
  const identity = await transaction
    .selectFrom('identities')
    .select('userId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  if (identity) return identity.userId;

  const displayName = toDisplayName(name);
  const searchName = foldText(displayName);
  const user = await transaction
    .insertInto('users')
    .values({ authId, displayName, searchName, locale, termsVersion: TERMS_VERSION })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('identities')
    .values({ provider, subject, userId: user.id })
    .execute();
  return user.id;
}

/** Signs in an identity that is already verified, creating its account the first time. */
export async function signInIdentity(
  context: Context,
  identity: Identity,
  locale: Locale,
): Promise<SignInResult> {
  return runTransaction(context.db, async transaction => {
    const userId = await findOrCreateUser(transaction, identity, locale);
    await transaction
      .updateTable('users')
      .set({ termsVersion: TERMS_VERSION })
      .where('id', '=', userId)
      .execute();
    const token = await issueToken(transaction, userId);
    return { token, user: await getUser(transaction, context.settings, userId) };
  });
}

export async function signInWithProvider(
  context: Context,
  provider: IdentityProvider,
  credential: Credential,
  locale: Locale,
): Promise<SignInResult> {
  const identity = await verifyIdentityToken(
    context.adapters.identityIssuers[provider],
    credential,
  );
  return signInIdentity(context, { provider, ...identity }, locale);
}
