import { MAX_PAGE_SIZE } from '@traction/core/api/page';
import { defineRowsQuery } from '../database/batchedQuery';
import { ATHLETE_ROW_KEYS, buildUserJoin, type AthleteRow } from '../users/athlete';

export interface BoardArguments {
  viewerId: string;
  board: string;
  rowLimit: number;
  cursorScore: number;
  cursorTime: string;
  cursorRecordId: string;
}

export interface BoardRow extends AthleteRow {
  /** True for the extra row that holds the viewer's own entry. */
  isOwnEntry: boolean;
  isHidden: boolean;
  rank: number;
  score: number;
  achievedAt: string;
  recordId: string;
}

const BOARD_ROW_KEYS = [
  ...ATHLETE_ROW_KEYS,
  'isOwnEntry',
  'isHidden',
  'rank',
  'score',
  'achievedAt',
  'recordId',
] as const;

const BOARD_PARAMETER_TYPES = {
  viewerId: 'uuid',
  board: 'text',
  rowLimit: 'integer',
  cursorScore: 'integer',
  cursorTime: 'timestamptz',
  cursorRecordId: 'uuid',
};

const VIEWER_ID = 'args."viewerId"';
const SORT_KEY = '-score, achieved_at, record_id';
const IS_AFTER_KEY = `(${SORT_KEY}) > (-args."cursorScore", args."cursorTime", args."cursorRecordId")`;
const ENTRY_COLUMNS = 'user_id, score, achieved_at, record_id';

function joinAthletes(entriesSql: string): string {
  return `
    select entry.is_own as "isOwnEntry", entry.rank, entry.score, entry.record_id as "recordId",
      entry.user_id as "athleteId", entry.achieved_at as "achievedAt",
      users.display_name as "displayName", users.avatar_media_id as "avatarMediaId",
      users.pro_expires_at as "proExpiresAt", users.xp,
      users.suspension_reason is not null
        or entry.user_id in (select user_id from hidden_users where viewer_id = ${VIEWER_ID}) as "isHidden"
    from (${entriesSql}) as entry (is_own, rank)
    ${buildUserJoin('entry.user_id')}
    order by entry.rank`;
}

/** Ranks a whole set of entries on read, for the small boards of one place or of friends. */
function rankEntries(entriesSql: string): string {
  return `
    with ranked as (
      select row_number() over (order by ${SORT_KEY}) as rank, ${ENTRY_COLUMNS}
      from (${entriesSql}) as entries (${ENTRY_COLUMNS})
    )
    (select false, * from ranked where ${IS_AFTER_KEY} order by rank limit args."rowLimit")
    union all
    select true, * from ranked where user_id = ${VIEWER_ID}`;
}

// SORT_KEY in plain columns, from which the planner sees that a subquery is already sorted.
const PAGE_SORT_KEY = 'negated_score, achieved_at, record_id';

// The constant inner limit selects an index scan.
export const selectGlobalBoard = defineRowsQuery<BoardArguments & { cursorRank: number }, BoardRow>(
  {
    name: 'selectGlobalBoard',
    columnNames: BOARD_ROW_KEYS,
    parameterTypes: { ...BOARD_PARAMETER_TYPES, cursorRank: 'integer' },
    sql: joinAthletes(`
    (
      select false, args."cursorRank" + row_number() over (order by ${PAGE_SORT_KEY}), ${ENTRY_COLUMNS}
      from (
        select -score as negated_score, ${ENTRY_COLUMNS} from board_entries
        where board = args.board and ${IS_AFTER_KEY}
        order by ${PAGE_SORT_KEY} limit ${MAX_PAGE_SIZE + 1}
      ) as page
      order by ${PAGE_SORT_KEY} limit args."rowLimit"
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
    where user_id = ${VIEWER_ID} and board = args.board`),
  },
);

export const selectFriendsBoard = defineRowsQuery<BoardArguments, BoardRow>({
  name: 'selectFriendsBoard',
  columnNames: BOARD_ROW_KEYS,
  parameterTypes: BOARD_PARAMETER_TYPES,
  sql: joinAthletes(
    rankEntries(`
      select ${ENTRY_COLUMNS} from board_entries
      where board = args.board
        and user_id = any(array(select followee_id from follows where follower_id = ${VIEWER_ID}) || ${VIEWER_ID})`),
  ),
});

export const selectPlaceBoard = defineRowsQuery<BoardArguments & { placeId: string }, BoardRow>({
  name: 'selectPlaceBoard',
  columnNames: BOARD_ROW_KEYS,
  parameterTypes: { ...BOARD_PARAMETER_TYPES, placeId: 'uuid' },
  sql: joinAthletes(
    rankEntries(`
      select distinct on (user_id) user_id, value, created_at, id from records
      where place_id = args."placeId" and skill_id = args.board and status = 'validated'
      order by user_id, value desc, created_at, id`),
  ),
});

/** Selects the first entry of each skill's board at a place. */
export const selectPlaceLeaders = defineRowsQuery<
  { viewerId: string; placeId: string },
  BoardRow & { skillId: string; athleteCount: number }
>({
  name: 'selectPlaceLeaders',
  columnNames: [...BOARD_ROW_KEYS, 'skillId', 'athleteCount'],
  parameterTypes: { viewerId: 'uuid', placeId: 'uuid' },
  sql: `select leader.*, skills.skill_id as "skillId", skills.athlete_count as "athleteCount"
  from (
    select skill_id, count(distinct user_id) as athlete_count from records
    where place_id = args."placeId" and status = 'validated' group by skill_id
  ) as skills
  cross join lateral (${joinAthletes(`
    select false, 1, user_id, value as score, created_at as achieved_at, id as record_id from records
    where place_id = args."placeId" and skill_id = skills.skill_id and status = 'validated'
    order by value desc, created_at, id limit 1`)}) as leader
  order by skills.athlete_count desc, skills.skill_id`,
});
