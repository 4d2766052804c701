import { MAX_PAGE_SIZE } from '@traction/core/api/page';
import { defineJsonRowsStatement } from '../database/statement';
import type { AthleteRow } from '../users/athlete';

/** The sort key of a board entry. */
export type BoardKey = [score: number, achievedAt: string, recordId: string];

export type BoardValues = [viewerId: string, board: string, limit: number, ...afterKey: BoardKey];

export interface BoardRow extends AthleteRow {
  /** True for the extra row that holds the viewer's own entry. */
  isOwnEntry: boolean;
  isHidden: boolean;
  rank: number;
  score: number;
  achievedAt: string;
  recordId: string;
}

const SORT_KEY = '-score, achieved_at, record_id';
const IS_AFTER_KEY = `(${SORT_KEY}) > (-$4::integer, $5::timestamptz, $6::uuid)`;
const ENTRY_COLUMNS = 'user_id, score, achieved_at, record_id';

// "limit 1" keeps the join an index lookup per row, even where the planner would scan a small
// users table.
function joinAthletes(entriesSql: string): string {
  return `
    select entry.is_own as "isOwnEntry", entry.rank, entry.score, entry.record_id as "recordId",
      entry.user_id as "athleteId", entry.achieved_at as "achievedAt",
      users.display_name as "displayName", users.avatar_media_id as "avatarMediaId",
      users.pro_expires_at as "proExpiresAt", users.xp,
      users.suspension_reason is not null
        or entry.user_id in (select user_id from hidden_users where viewer_id = $1) as "isHidden"
    from (${entriesSql}) as entry (is_own, rank)
    cross join lateral (select * from users where id = entry.user_id limit 1) as users
    order by entry.rank`;
}

/** Ranks a whole set of entries on read, for the small boards of one place or of friends. */
function rankEntries(entriesSql: string): string {
  return `
    with ranked as (
      select row_number() over (order by ${SORT_KEY}) as rank, ${ENTRY_COLUMNS}
      from (${entriesSql}) as entries (${ENTRY_COLUMNS})
    )
    (select false, * from ranked where ${IS_AFTER_KEY} order by rank limit $3)
    union all
    select true, * from ranked where user_id = $1`;
}

// The constant inner limit bounds the estimated cost, so PostgreSQL reuses one generic plan.
export const selectGlobalBoard = defineJsonRowsStatement<
  [...BoardValues, rankOffset: number],
  BoardRow
>(
  'selectGlobalBoard',
  joinAthletes(`
    (
      select false, $7 + row_number() over (order by ${SORT_KEY}), ${ENTRY_COLUMNS}
      from (
        select ${ENTRY_COLUMNS} from board_entries
        where board = $2 and ${IS_AFTER_KEY}
        order by ${SORT_KEY} limit ${MAX_PAGE_SIZE + 1}
      ) as page
      order by ${SORT_KEY} limit $3
    )
    union all
    select true,
      (
        select coalesce(sum(entry_count), 0) from board_score_counts
        where board = own.board and score > own.score
      ) + (
        select coalesce(sum(entry_count), 0) from board_week_counts
        where board = own.board and score = own.score
          and week_start < get_board_week_start(own.achieved_at)
      ) + (
        select count(*) from board_entries
        where board = own.board and -score = -own.score
          and achieved_at between get_board_week_start(own.achieved_at) and own.achieved_at
          and (achieved_at < own.achieved_at or record_id <= own.record_id)
      ),
      ${ENTRY_COLUMNS}
    from board_entries as own
    where user_id = $1 and board = $2`),
);

export const selectFriendsBoard = defineJsonRowsStatement<BoardValues, BoardRow>(
  'selectFriendsBoard',
  joinAthletes(
    rankEntries(`
      select ${ENTRY_COLUMNS} from board_entries
      where board = $2
        and user_id = any(array(select followee_id from follows where follower_id = $1) || $1::uuid)`),
  ),
);

export const selectPlaceBoard = defineJsonRowsStatement<
  [...BoardValues, placeId: string],
  BoardRow
>(
  'selectPlaceBoard',
  joinAthletes(
    rankEntries(`
      select distinct on (user_id) user_id, value, created_at, id from records
      where place_id = $7 and skill_id = $2 and status = 'validated'
      order by user_id, value desc, created_at, id`),
  ),
);

/** Selects the first entry of each skill's board at a place. */
export const selectPlaceLeaders = defineJsonRowsStatement<
  [viewerId: string, placeId: string],
  BoardRow & { skillId: string; athleteCount: number }
>(
  'selectPlaceLeaders',
  `select leader.*, skills.skill_id as "skillId", skills.athlete_count as "athleteCount"
  from (
    select skill_id, count(distinct user_id) as athlete_count from records
    where place_id = $2 and status = 'validated' group by skill_id
  ) as skills
  cross join lateral (${joinAthletes(`
    select false, 1, user_id, value as score, created_at as achieved_at, id as record_id from records
    where place_id = $2 and skill_id = skills.skill_id and status = 'validated'
    order by value desc, created_at, id limit 1`)}) as leader
  order by skills.athlete_count desc, skills.skill_id`,
);
