import { BADGE_METRICS, type BadgeMetric, type BadgeSubject } from '@traction/core/badges';
import { getTierPoints, type Tier } from '@traction/core/tiers';
import type { XpCause } from '@traction/core/xp';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';

export type MetricValues = Partial<Record<BadgeMetric, number>>;

type CountQuery = (userId: string) => RawBuilder<number>;

function countXpAwards(cause: XpCause): CountQuery {
  return userId =>
    sql`select count(*) from xp_awards where user_id = ${userId} and cause = ${cause}`;
}

function countRecorded(column: 'skillId' | 'category', minTier: Tier | null): CountQuery {
  return userId => sql`
    select count(distinct ${sql.ref(column)}) from records
    where user_id = ${userId} and status = 'validated' and tier_points >= ${getTierPoints(minTier)}`;
}

const COUNT_QUERIES: Record<BadgeMetric, CountQuery> = {
  recordedSkills: countRecorded('skillId', null),
  goldSkills: countRecorded('skillId', 'Gold'),
  diamondSkills: countRecorded('skillId', 'Diamond'),
  rankedCategories: countRecorded('category', 'Bronze'),
  sessions: countXpAwards('session'),
  checkIns: countXpAwards('checkin'),
  reviews: countXpAwards('review'),
  approvedPlaces: countXpAwards('place'),
  visitedPlaces: userId =>
    sql`select count(distinct place_id) from check_ins where user_id = ${userId}`,
  approvedPhotos: userId =>
    sql`select count(*) from photos where user_id = ${userId} and status = 'approved'`,
  followers: userId => sql`select follower_count from users where id = ${userId}`,
  organizedEvents: userId => sql`select count(*) from events where organizer_id = ${userId}`,
  joinedEvents: userId => sql`
    select count(*) from event_attendees join events on events.id = event_id
    where user_id = ${userId} and organizer_id is distinct from user_id`,
};

export async function measureSubject(
  db: Database,
  userId: string,
  subject: BadgeSubject,
): Promise<MetricValues> {
  const columns = BADGE_METRICS[subject].map(metric =>
    sql<number>`(${COUNT_QUERIES[metric](userId)})`.as(metric),
  );
  return db.selectNoFrom(columns).executeTakeFirstOrThrow();
}
