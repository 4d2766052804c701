import type { BadgeStatus } from '@traction/core/api/badges';
import type { Page } from '@traction/core/api/page';
import { BADGE_METRICS, BADGES, type BadgeSubject } from '@traction/core/badges';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Caller } from '../auth/caller';
import type { Database } from '../database/connection';
import { deleteActivity, upsertActivity } from '../feed/activities';
import { isNotBlocked } from '../users/athlete';
import { measureSubject, type MetricValues } from './badgeMetrics';

/** Awards the badges that `userId` has just earned through a change to `subject`. */
export async function awardBadges(
  transaction: Database,
  userId: string,
  subject: BadgeSubject,
): Promise<void> {
  const values = await measureSubject(transaction, userId, subject);
  const reachedBadges = BADGES.filter(({ metric, target }) => (values[metric] ?? 0) >= target);
  if (reachedBadges.length === 0) return;

  const newBadges = await transaction
    .insertInto('badges')
    .values(reachedBadges.map(({ code }) => ({ code, earnedBy: userId })))
    .onConflict(conflict => conflict.doNothing())
    .returning(['id', 'code'])
    .execute();
  // A card for a check-in badge would tell everyone when the athlete checked in.
  if (subject === 'checkin') return;
  for (const { id, code } of newBadges) {
    await upsertActivity(transaction, {
      userId,
      kind: 'badge',
      refId: id,
      details: { badge: { code } },
    });
  }
}

/** Takes back the record badges whose target `userId` no longer reaches, with their cards. */
export async function revokeRecordBadges(transaction: Database, userId: string): Promise<void> {
  const values = await measureSubject(transaction, userId, 'record');
  const lostBadges = BADGES.filter(({ metric, target }) => (values[metric] ?? target) < target);
  if (lostBadges.length === 0) return;

  const deletedBadges = await transaction
    .deleteFrom('badges')
    .where('earnedBy', '=', userId)
    .where(
      'code',
      'in',
      lostBadges.map(({ code }) => code),
    )
    .returning('id')
    .execute();
  for (const { id } of deletedBadges) await deleteActivity(transaction, 'badge', id);
}

async function measureAllSubjects(db: Database, userId: string): Promise<MetricValues> {
  const values: MetricValues = {};
  for (const subject of Object.keys(BADGE_METRICS) as BadgeSubject[]) {
    Object.assign(values, await measureSubject(db, userId, subject));
  }
  return values;
}

export async function listBadges(
  db: Database,
  caller: Caller,
  userId: string,
): Promise<Page<BadgeStatus>> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('badges', 'badges.earnedBy', 'users.id')
    .select(['code', 'at'])
    .where('users.id', '=', userId)
    .where('suspensionReason', 'is', null)
    .where(isNotBlocked(caller.userId, 'users.id'))
    .execute();
  if (rows.length === 0) throw new RefusalError(commonRefusals.notFound);

  if (caller.userId !== userId) {
    const earnedStatuses = BADGES.flatMap(({ code, target }) => {
      const at = rows.find(row => row.code === code)?.at;
      // Only the day: the time of a check-in badge is the time of a check-in.
      return at ? [{ code, progress: target, at: `${at.slice(0, 10)}T12:00:00.000Z` }] : [];
    });
    return { items: earnedStatuses, nextCursor: null };
  }

  const values = await measureAllSubjects(db, userId);
  const statuses = BADGES.map(({ code, metric, target }) => {
    const at = rows.find(row => row.code === code)?.at ?? null;
    return { code, at, progress: at ? target : Math.min(target, values[metric] ?? 0) };
  });
  return { items: statuses, nextCursor: null };
}
