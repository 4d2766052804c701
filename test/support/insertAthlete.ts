import { randomUUID } from 'node:crypto';
import { TERMS_VERSION } from '@traction/core/profile';
import { foldText } from '@traction/core/text';
import { issueToken } from '../../server/src/auth/tokens';

/** Inserts an onboarded account and a bearer token for it, without an identity provider. */
export async function insertAthlete(db, { displayName = 'Test Athlete', ...columns } = {}) {
  const { id, authId } = await db
    .insertInto('users')
    .values({
      authId: `google:${randomUUID()}`,
      displayName,
      searchName: foldText(displayName),
      termsVersion: TERMS_VERSION,
      isOnboarded: true,
      ...columns,
    })
    .returning(['id', 'authId'])
    .executeTakeFirstOrThrow();
  return { id, authId, displayName, token: await issueToken(db, id) };
}
