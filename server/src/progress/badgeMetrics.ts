import { BADGE_METRICS, type BadgeMetric, type BadgeSubject } from '@traction/core/badges';
import type { XpCause } from '@traction/core/xp';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';

export type MetricValues = Partial<Record<BadgeMetric, number>>;

function countXpAwards(cause: XpCause): (userId: string) => RawBuilder<number> {
  return userId =>
    sql`select count(*) from xp_awards where user_id = ${userId} and cause = ${cause}`;
}

const COUNT_QUERIES: Partial<Record<BadgeMetric, (userId: string) => RawBuilder<number>>> = {
  sessions: countXpAwards('session'),
  checkIns: countXpAwards('checkin'),
  reviews: countXpAwards('review'),
  approvedPlaces: countXpAwards('place'),
  visitedPlaces: userId =>
    sql`select count(distinct place_id) from check_ins where user_id = ${userId}`,
  followers: userId => sql`select count(*) from follows where followee_id = ${userId}`,
};

export async function measureSubject(
  db: Database,
  userId: string,
  subject: BadgeSubject,
): Promise<MetricValues> {
  const columns = BADGE_METRICS[subject].map(metric =>
    sql<number>`(${COUNT_QUERIES[metric]?.(userId) ?? sql`0`})`.as(metric),
  );
  return db.selectNoFrom(columns).executeTakeFirstOrThrow();
}
