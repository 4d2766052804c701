import { z } from 'zod';
import type { VerifiedIdentity } from '../auth/identityToken';
import type { Database } from '../database/connection';
import { defineJob, enqueueJob } from '../jobs/job';

// An authorization code expires after five minutes, which these attempts cover.
const MAX_EXCHANGE_ATTEMPTS = 6;

const revokeAppleTokenJob = defineJob({
  name: 'revokeAppleToken',
  payloadSchema: z.object({ clientId: z.string(), refreshToken: z.string() }),
  run: async ({ adapters }, { clientId, refreshToken }) =>
    adapters.appleTokens?.revokeToken(clientId, refreshToken),
});

const exchangeAppleCodeJob = defineJob({
  name: 'exchangeAppleCode',
  payloadSchema: z.object({
    subject: z.string(),
    clientId: z.string(),
    authorizationCode: z.string(),
  }),
  async run({ adapters, db }, { subject, clientId, authorizationCode }) {
    if (!adapters.appleTokens) return;
    const refreshToken = await adapters.appleTokens.exchangeCode(clientId, authorizationCode);
    const identity = await db
      .updateTable('identities')
      .set({ clientId, refreshToken })
      .where('provider', '=', 'apple')
      .where('subject', '=', subject)
      .returning('userId')
      .executeTakeFirst();
    const wasAccountDeleted = identity === undefined;
    if (wasAccountDeleted) await enqueueJob(db, revokeAppleTokenJob, { clientId, refreshToken });
  },
});

export const appleTokenJobs = [exchangeAppleCodeJob, revokeAppleTokenJob];

export async function enqueueAppleCodeExchange(
  transaction: Database,
  { subject, appleGrant }: VerifiedIdentity,
): Promise<void> {
  if (!appleGrant) return;
  await enqueueJob(
    transaction,
    exchangeAppleCodeJob,
    { subject, ...appleGrant },
    { maxAttempts: MAX_EXCHANGE_ATTEMPTS },
  );
}

export async function enqueueAppleTokenRevocation(
  transaction: Database,
  userId: string,
): Promise<void> {
  const identity = await transaction
    .selectFrom('identities')
    .select(['clientId', 'refreshToken'])
    .where('userId', '=', userId)
    .where('provider', '=', 'apple')
    .forUpdate()
    .executeTakeFirst();
  const { clientId, refreshToken } = identity ?? {};
  if (clientId && refreshToken)
    await enqueueJob(transaction, revokeAppleTokenJob, { clientId, refreshToken });
}
