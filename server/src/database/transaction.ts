import { sql } from 'kysely';
import type { Database } from './connection';
import { isDeadlockError } from './errors';

const MAX_ATTEMPTS = 3;

/** Runs `operation` in a transaction, again after a deadlock: it must have no other effects. */
export async function runTransaction<Result>(
  db: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(operation);
    } catch (error) {
      if (!isDeadlockError(error) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

/** Serializes transactions that use the same `key`, where no row exists to lock. */
export async function acquireTransactionLock(transaction: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
