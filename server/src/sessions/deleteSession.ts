import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Caller } from '../auth/caller';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { deleteActivity } from '../feed/activities';
import { revokeXp } from '../progress/xp';
import { acquireRevision, insertTombstones } from './sessionRow';

/** An unknown id also gets a tombstone, because its PUT may still be in flight. */
export function deleteSession(db: Database, { userId }: Caller, sessionId: string): Promise<void> {
  return runTransaction(db, async transaction => {
    const revision = await acquireRevision(transaction, userId);
    const session = await transaction
      .selectFrom('sessions')
      .select('userId')
      .where('id', '=', sessionId)
      .executeTakeFirst();
    if (session && session.userId !== userId) throw new RefusalError(commonRefusals.forbidden);

    await insertTombstones(transaction, userId, [sessionId], revision);
    if (!session) return;
    await transaction.deleteFrom('sessions').where('id', '=', sessionId).execute();
    await deleteActivity(transaction, 'session', sessionId);
    await revokeXp(transaction, userId, 'session', sessionId);
  });
}
