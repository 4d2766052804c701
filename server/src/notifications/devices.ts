import type { Device } from '@traction/core/api/notifications';
import type { Caller } from '../auth/caller';
import type { Database } from '../database/connection';
import { acquireTransactionLock, runTransaction } from '../database/transaction';

/** Makes `token` the only push token of the caller's sign-in, taking it from any other sign-in. */
export function registerDevice(
  db: Database,
  { tokenHash: authTokenHash }: Caller,
  { platform, token }: Device,
): Promise<void> {
  return runTransaction(db, async transaction => {
    await acquireTransactionLock(transaction, `devices:${authTokenHash}`);
    await transaction
      .deleteFrom('devices')
      .where('authTokenHash', '=', authTokenHash)
      .where('token', '<>', token)
      .execute();
    await transaction
      .insertInto('devices')
      .values({ authTokenHash, platform, token })
      .onConflict(conflict => conflict.column('token').doUpdateSet({ authTokenHash, platform }))
      .execute();
  });
}
