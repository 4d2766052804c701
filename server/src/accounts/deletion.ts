import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { cancelEventsByOrganizer } from '../events/cancellation';
import { enqueueAppleTokenRevocation } from './appleTokens';

/** Foreign keys delete or anonymize the rest, and triggers remove the media files. */
export async function deleteAccount({ db, callers }: Context, userId: string): Promise<void> {
  await runTransaction(db, async transaction => {
    // Waits for writes in flight, so that an event being created is cancelled too.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forUpdate()
      .execute();
    await cancelEventsByOrganizer(transaction, userId);
    await enqueueAppleTokenRevocation(transaction, userId);
    await transaction.deleteFrom('moderationLog').where('targetId', '=', userId).execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
  callers.evictUser(userId);
}
