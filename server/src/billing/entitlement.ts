import type { AppStore } from '@traction/core/api/billing';
import { sql } from 'kysely';
import { isProActive } from '../auth/caller';
import type { Database } from '../database/connection';

function findLongestAccess(db: Database, userId: string) {
  return db
    .selectFrom('storePurchases')
    .select(['store', sql<string>`greatest(expires_at, grace_expires_at)`.as('endsAt')])
    .where('userId', '=', userId)
    .where('isRevoked', '=', false)
    .orderBy('endsAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Recomputes `users.pro_expires_at`, the one source of `isPro`, from the user's purchases. */
export async function updateProExpiry(transaction: Database, userId: string): Promise<void> {
  // The row lock makes the next query see a concurrent change to another of the user's purchases.
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
  const access = await findLongestAccess(transaction, userId);
  await transaction
    .updateTable('users')
    .set({ proExpiresAt: access?.endsAt ?? null })
    .where('id', '=', userId)
    .execute();
}

export async function getSubscription(
  db: Database,
  userId: string,
): Promise<{ store: AppStore | null }> {
  const access = await findLongestAccess(db, userId);
  return { store: access && isProActive(access.endsAt) ? access.store : null };
}
