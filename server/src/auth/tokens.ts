import { hash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@traction/core/duration';
import { z } from 'zod';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { defineJob } from '../jobs/job';
import type { Caller } from './caller';

const GUEST_TOKEN_LIFETIME_MS = 30 * DAY_MS;

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Creates a bearer token for `userId`, or a guest token for null. Only its hash is stored. */
export async function issueToken(db: Database, userId: string | null): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('authTokens')
    .values({ tokenHash: hashToken(token), userId })
    .execute();
  return token;
}

export async function revokeToken({ db, callers }: Context, caller: Caller): Promise<void> {
  await db.deleteFrom('authTokens').where('tokenHash', '=', caller.tokenHash).execute();
  callers.evictUser(caller.userId);
}

export async function revokeAllTokens({ db, callers }: Context, caller: Caller): Promise<void> {
  await db.deleteFrom('authTokens').where('userId', '=', caller.userId).execute();
  callers.evictUser(caller.userId);
}

export const deleteExpiredGuestTokensJob = defineJob({
  name: 'deleteExpiredGuestTokens',
  payloadSchema: z.unknown(),
  cron: '10 3 * * *',
  async run({ db }) {
    const cutoff = new Date(Date.now() - GUEST_TOKEN_LIFETIME_MS).toISOString();
    await db
      .deleteFrom('authTokens')
      .where('userId', 'is', null)
      .where('createdAt', '<', cutoff)
      .execute();
  },
});
