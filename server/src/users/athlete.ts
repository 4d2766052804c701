import type { Athlete } from '@traction/core/api/users';
import { getXpLevel } from '@traction/core/xp';
import { sql, type RawBuilder } from 'kysely';
import { isProActive } from '../auth/caller';
import { buildPublicMediaUrl } from '../media/urls';
import type { Settings } from '../settings';

/** The `users` columns that `toAthlete` needs. */
export const ATHLETE_COLUMNS = [
  'users.id as athleteId',
  'users.displayName',
  'users.avatarMediaId',
  'users.proExpiresAt',
  'users.xp',
] as const;

export interface AthleteRow {
  athleteId: string;
  displayName: string;
  avatarMediaId: string | null;
  proExpiresAt: string | null;
  xp: number;
}

export const ATHLETE_ROW_KEYS = [
  'athleteId',
  'displayName',
  'avatarMediaId',
  'proExpiresAt',
  'xp',
] as const;

export function toAthlete(settings: Settings, row: AthleteRow): Athlete {
  return {
    id: row.athleteId,
    displayName: row.displayName,
    avatarUrl:
      row.avatarMediaId && buildPublicMediaUrl(settings, row.avatarMediaId, 'thumbnail.jpg'),
    isPro: isProActive(row.proExpiresAt),
    xpLevel: getXpLevel(row.xp),
  };
}

/** SQL join to `users`. `limit 1` keeps it an index lookup where the planner would scan a small table. */
export function buildUserJoin(userIdColumn: string): string {
  return `cross join lateral (select * from users where id = ${userIdColumn} limit 1) as users`;
}

/** SQL condition: no block exists, in either direction, between `viewerId` and `userIdColumn`. */
export function isNotBlocked(viewerId: string | null, userIdColumn: string): RawBuilder<boolean> {
  return sql<boolean>`not exists (
    select 1 from hidden_users
    where hidden_users.viewer_id = ${viewerId} and hidden_users.user_id = ${sql.ref(userIdColumn)}
  )`;
}

/** SQL condition: `userIdColumn` is null, or names an athlete who is not suspended. */
export function isNotSuspended(userIdColumn: string): RawBuilder<boolean> {
  return sql<boolean>`not exists (
    select 1 from users as suspended_users
    where suspended_users.id = ${sql.ref(userIdColumn)}
      and suspended_users.suspension_reason is not null
  )`;
}
