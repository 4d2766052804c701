import { XP_AWARDS, type XpCause } from '@traction/core/xp';
import type { Database } from '../database/connection';

/** Pays for `cause` once per `refId`. Returns the XP added, which is 0 on a repeat. */
export async function awardXp(
  transaction: Database,
  userId: string,
  cause: XpCause,
  refId: string,
): Promise<number> {
  const award = await transaction
    .insertInto('xpAwards')
    .values({ userId, cause, refId, amount: XP_AWARDS[cause] })
    .onConflict(conflict => conflict.doNothing())
    .returning('amount')
    .executeTakeFirst();
  return award?.amount ?? 0;
}

export async function revokeXp(
  transaction: Database,
  userId: string,
  cause: XpCause,
  refId: string,
): Promise<void> {
  await transaction
    .deleteFrom('xpAwards')
    .where('userId', '=', userId)
    .where('cause', '=', cause)
    .where('refId', '=', refId)
    .execute();
}
