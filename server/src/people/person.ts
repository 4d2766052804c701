import type { AthleteProfile, Person } from '@traction/core/api/people';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import type { DB } from '../database/schema';
import type { Settings } from '../settings';
import { ATHLETE_COLUMNS, isNotBlocked, toAthlete, type AthleteRow } from '../users/athlete';

interface PersonRow extends AthleteRow {
  isFollowee: boolean;
  isFollower: boolean;
}

/** SQL condition: the row `users` has a name, and is neither suspended nor blocked. */
export function isVisibleAthlete(viewer: Caller): RawBuilder<boolean> {
  return sql<boolean>`(
    users.display_name <> '' and users.suspension_reason is null
    and ${isNotBlocked(viewer.userId, 'users.id')}
  )`;
}

/** Selects the athletes that `viewer` may see, with the columns that `toPerson` needs. */
export function selectPeople(
  db: Database,
  viewer: Caller,
): SelectQueryBuilder<DB, 'users', PersonRow> {
  return db
    .selectFrom('users')
    .select(ATHLETE_COLUMNS)
    .select([
      sql<boolean>`exists (
        select 1 from follows where follower_id = ${viewer.userId} and followee_id = users.id
      )`.as('isFollowee'),
      sql<boolean>`exists (
        select 1 from follows where follower_id = users.id and followee_id = ${viewer.userId}
      )`.as('isFollower'),
    ])
    .where(isVisibleAthlete(viewer));
}

export function toPerson(settings: Settings, row: PersonRow): Person {
  return { ...toAthlete(settings, row), isFollowee: row.isFollowee, isFollower: row.isFollower };
}

export async function assertAthleteVisible(
  db: Database,
  viewer: Caller,
  athleteId: string,
): Promise<void> {
  const row = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', athleteId)
    .where(isVisibleAthlete(viewer))
    .executeTakeFirst();
  if (!row) throw new RefusalError(commonRefusals.notFound);
}

export async function getAthleteProfile(
  { db, settings }: Context,
  viewer: Caller,
  athleteId: string,
): Promise<AthleteProfile> {
  const row = await selectPeople(db, viewer)
    .select(['level', 'followerCount', 'followingCount', 'createdAt'])
    .where('users.id', '=', athleteId)
    .executeTakeFirst();
  if (!row) throw new RefusalError(commonRefusals.notFound);
  return { ...row, ...toPerson(settings, row) };
}
