import type { Page, PageQuery } from '@traction/core/api/page';
import { safetyRefusals } from '@traction/core/api/safety';
import type { Athlete } from '@traction/core/api/users';
import { RefusalError } from '@traction/core/refusal';
import { sql } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { buildPage, decodeCursor, timeCursorSchema } from '../database/pagination';
import { runTransaction } from '../database/transaction';
import { deleteFollow, lockAthletePair } from '../people/follows';
import { publishToUser } from '../realtime/publish';
import { ATHLETE_COLUMNS, toAthlete } from '../users/athlete';

/** Removes the follow and the reactions that `userId` has given to `otherUserId`. */
async function removeInteractions(
  transaction: Database,
  userId: string,
  otherUserId: string,
): Promise<void> {
  await deleteFollow(transaction, userId, otherUserId);
  await transaction
    .deleteFrom('reactions')
    .using('activities')
    .whereRef('activities.id', '=', 'reactions.activityId')
    .where('reactions.userId', '=', userId)
    .where('activities.userId', '=', otherUserId)
    .execute();
}

export async function blockAthlete(
  { db }: Context,
  { userId: blockerId }: Caller,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw new RefusalError(safetyRefusals.selfBlock);
  await runTransaction(db, async transaction => {
    await lockAthletePair(transaction, blockerId, blockedId);
    await transaction
      .insertInto('blocks')
      .values({ blockerId, blockedId })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await removeInteractions(transaction, blockerId, blockedId);
    await removeInteractions(transaction, blockedId, blockerId);
    // The blocked athlete gets no such event, which would tell them about the block.
    await publishToUser(transaction, blockerId, { type: 'blocksChanged' });
  });
}

export async function unblockAthlete(
  { db }: Context,
  { userId: blockerId }: Caller,
  blockedId: string,
): Promise<void> {
  await runTransaction(db, async transaction => {
    await transaction
      .deleteFrom('blocks')
      .where('blockerId', '=', blockerId)
      .where('blockedId', '=', blockedId)
      .execute();
    await publishToUser(transaction, blockerId, { type: 'blocksChanged' });
  });
}

export async function listBlockedAthletes(
  { db, settings }: Context,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<Athlete>> {
  const cursorKey = decodeCursor(timeCursorSchema, cursor);
  let query = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select([...ATHLETE_COLUMNS, 'blocks.createdAt'])
    .where('blockerId', '=', caller.userId)
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(limit + 1);
  if (cursorKey) {
    query = query.where(sql<boolean>`(blocks.created_at, blocked_id) < (${sql.join(cursorKey)})`);
  }
  return buildPage(
    await query.execute(),
    limit,
    row => toAthlete(settings, row),
    row => [row.createdAt, row.athleteId],
  );
}
