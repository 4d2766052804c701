import type { Page, PageQuery } from '@traction/core/api/page';
import {
  MAX_FOLLOWING_COUNT,
  peopleRefusals,
  type FollowList,
  type Person,
} from '@traction/core/api/people';
import { RefusalError } from '@traction/core/refusal';
import { sql } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { buildPage, decodeCursor, timeCursorSchema } from '../database/pagination';
import { runTransaction } from '../database/transaction';
import { notifyUser } from '../notifications/notify';
import { awardBadges } from '../progress/badges';
import { publishToUser } from '../realtime/publish';
import { assertAthleteVisible, selectPeople, toPerson } from './person';

const LIST_COLUMNS = {
  followers: { owner: 'follows.followeeId', member: 'follows.followerId' },
  following: { owner: 'follows.followerId', member: 'follows.followeeId' },
} as const;

/**
 * Locks both users' rows, so that no follow outlives a concurrent block. The id order prevents
 * deadlocks between the triggers that update their counts.
 */
export async function lockAthletePair(
  transaction: Database,
  firstId: string,
  secondId: string,
): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [firstId, secondId])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

async function publishFollowChange(
  transaction: Database,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await publishToUser(transaction, followerId, { type: 'followingChanged' });
  await publishToUser(transaction, followeeId, { type: 'followersChanged' });
}

/** Call after the insert, whose trigger has updated the count. */
async function assertWithinFollowLimit(transaction: Database, followerId: string): Promise<void> {
  const { followingCount } = await transaction
    .selectFrom('users')
    .select('followingCount')
    .where('id', '=', followerId)
    .executeTakeFirstOrThrow();
  if (followingCount > MAX_FOLLOWING_COUNT) throw new RefusalError(peopleRefusals.followLimit);
}

export async function followAthlete(
  { db }: Context,
  caller: Caller,
  followeeId: string,
): Promise<void> {
  const followerId = caller.userId;
  if (followerId === followeeId) throw new RefusalError(peopleRefusals.selfFollow);
  await runTransaction(db, async transaction => {
    await lockAthletePair(transaction, followerId, followeeId);
    await assertAthleteVisible(transaction, caller, followeeId);
    const insertedRow = await transaction
      .insertInto('follows')
      .values({ followerId, followeeId })
      .onConflict(conflict => conflict.doNothing())
      .returning('followeeId')
      .executeTakeFirst();
    if (!insertedRow) return;

    await assertWithinFollowLimit(transaction, followerId);
    await notifyUser(transaction, followeeId, { kind: 'follow', followerId });
    await awardBadges(transaction, followeeId, 'follow');
    await publishFollowChange(transaction, followerId, followeeId);
  });
}

export async function deleteFollow(
  transaction: Database,
  followerId: string,
  followeeId: string,
): Promise<void> {
  const deletedRow = await transaction
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .returning('followeeId')
    .executeTakeFirst();
  if (deletedRow) await publishFollowChange(transaction, followerId, followeeId);
}

export function unfollowAthlete(
  { db }: Context,
  caller: Caller,
  followeeId: string,
): Promise<void> {
  return runTransaction(db, async transaction => {
    await lockAthletePair(transaction, caller.userId, followeeId);
    await deleteFollow(transaction, caller.userId, followeeId);
  });
}

export async function listFollows(
  { db, settings }: Context,
  caller: Caller,
  athleteId: string,
  list: FollowList,
  { cursor, limit }: PageQuery,
): Promise<Page<Person>> {
  await assertAthleteVisible(db, caller, athleteId);
  const { owner, member } = LIST_COLUMNS[list];
  const cursorKey = decodeCursor(timeCursorSchema, cursor);
  let query = selectPeople(db, caller)
    .innerJoin('follows', member, 'users.id')
    .select('follows.createdAt')
    .where(owner, '=', athleteId)
    .orderBy('follows.createdAt', 'desc')
    .orderBy(member, 'desc')
    .limit(limit + 1);
  if (cursorKey) {
    query = query.where(
      sql<boolean>`(follows.created_at, ${sql.ref(member)}) < (${sql.join(cursorKey)})`,
    );
  }
  return buildPage(
    await query.execute(),
    limit,
    row => toPerson(settings, row),
    row => [row.createdAt, row.athleteId],
  );
}
