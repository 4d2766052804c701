import type { SignInResult } from '@traction/core/api/auth';
import { displayNameSchema } from '@traction/core/api/users';
import type { Locale } from '@traction/core/locale';
import { DISPLAY_NAME_MAX_LENGTH, TERMS_VERSION } from '@traction/core/profile';
import { foldText, truncateText } from '@traction/core/text';
import { enqueueAppleCodeExchange } from '../accounts/appleTokens';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { acquireTransactionLock, runTransaction } from '../database/transaction';
import { getUser } from '../users/profile';
import type { VerifiedIdentity } from './identityToken';
import { issueToken } from './tokens';

function buildAuthId({ provider, subject }: VerifiedIdentity): string {
  return `${provider}:${subject}`;
}

/** Returns an empty name when the provider's is unusable, so that onboarding asks for one. */
function toDisplayName(name = ''): string {
  return displayNameSchema.safeParse(truncateText(name.trim(), DISPLAY_NAME_MAX_LENGTH)).data ?? '';
}

export function lockIdentity(transaction: Database, identity: VerifiedIdentity): Promise<void> {
  return acquireTransactionLock(transaction, buildAuthId(identity));
}

export async function findIdentityOwner(
  db: Database,
  { provider, subject }: VerifiedIdentity,
): Promise<string | null> {
  const row = await db
    .selectFrom('identities')
    .select('userId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  return row?.userId ?? null;
}

async function createUser(
  transaction: Database,
  identity: VerifiedIdentity,
  locale: Locale,
): Promise<string> {
  const displayName = toDisplayName(identity.name);
  const { id: userId } = await transaction
    .insertInto('users')
    .values({
      authId: buildAuthId(identity),
      displayName,
      searchName: foldText(displayName),
      locale,
      termsVersion: TERMS_VERSION,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('identities')
    .values({ provider: identity.provider, subject: identity.subject, userId })
    .execute();
  return userId;
}

/** Issues a token for a verified identity, creating its account the first time. */
export function signInIdentity(
  context: Context,
  identity: VerifiedIdentity,
  locale: Locale,
): Promise<SignInResult> {
  return runTransaction(context.db, async transaction => {
    await lockIdentity(transaction, identity);
    const userId =
      (await findIdentityOwner(transaction, identity)) ??
      (await createUser(transaction, identity, locale));
    await transaction
      .updateTable('users')
      .set({ termsVersion: TERMS_VERSION })
      .where('id', '=', userId)
      .execute();
    await enqueueAppleCodeExchange(transaction, identity);
    const token = await issueToken(transaction, userId);
    return { token, user: await getUser(transaction, context.settings, userId) };
  });
}
