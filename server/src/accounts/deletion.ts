import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { acquireTransactionLock, runTransaction } from '../database/transaction';
import { cancelEventsByOrganizer } from '../events/cancellation';
import { enqueueAppleTokenRevocation } from './appleTokens';

/**
 * Takes the locks that the cascade needs in the order that other writes use, which avoids deadlocks:
 * the session revision, users by id, then places (a trigger on `users`).
 */
async function lockAccount(transaction: Database, userId: string): Promise<void> {
  await acquireTransactionLock(transaction, 'account-deletion');
  await sql`select from session_revisions where user_id = ${userId} for update`.execute(
    transaction,
  );
  await sql`
    select from users where id in (
      select ${userId}::uuid
      union all select followee_id from follows where follower_id = ${userId}
      union all select follower_id from follows where followee_id = ${userId}
    )
    order by id for no key update`.execute(transaction);
  // Also waits for inserts that reference the user, so that an event being created is cancelled.
  await sql`select from users where id = ${userId} for update`.execute(transaction);
}

/** Foreign keys delete or anonymize the rest, and triggers remove the media files. */
export async function deleteAccount({ db, callers }: Context, userId: string): Promise<void> {
  await runTransaction(db, async transaction => {
    await lockAccount(transaction, userId);
    await cancelEventsByOrganizer(transaction, userId);
    await enqueueAppleTokenRevocation(transaction, userId);
    await transaction.deleteFrom('moderationLog').where('targetId', '=', userId).execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
  callers.evictUser(userId);
}
