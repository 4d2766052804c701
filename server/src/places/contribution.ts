import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { lockApprovedPlace, type PlaceRow } from './visibility';

/** Serializes an athlete's contributions with each other and with the deletion of the account. */
export async function lockContributor(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new RefusalError(commonRefusals.unauthenticated));
}

/**
 * Runs an athlete's write to an approved place in one transaction. It locks the user before the
 * place, as account deletion does, so that the two cannot deadlock.
 */
export function runContribution<Result>(
  db: Database,
  userId: string,
  placeId: string,
  operation: (transaction: Database, place: PlaceRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async transaction => {
    await lockContributor(transaction, userId);
    return operation(transaction, await lockApprovedPlace(transaction, placeId));
  });
}
