import type { ReactionType } from '@traction/core/api/feed';
import { MAX_PAGE_SIZE } from '@traction/core/api/page';
import { defineRowsQuery } from '../database/batchedQuery';
import { ATHLETE_ROW_KEYS, buildUserJoin } from '../users/athlete';
import { buildActivityColumns, type ActivityRow } from './activityRow';
import {
  buildAuthorCondition,
  buildKindCondition,
  buildPlaceCondition,
  buildVisibilityCondition,
  type ViewerFacts,
} from './visibility';

export interface PageArguments {
  viewerId: string;
  cursorTime: string;
  cursorId: string;
  rowLimit: number;
}

export interface PageRow extends ActivityRow {
  myReactions: ReactionType[] | null;
}

const PAGE_ROW_KEYS = [
  ...ATHLETE_ROW_KEYS,
  'id',
  'kind',
  'refId',
  'createdAt',
  'details',
  'fireCount',
  'clapCount',
  'strongCount',
  'place',
  'myReactions',
] as const;

const MIN_FOLLOWEES_FOR_TIMELINE_SCAN = 300;
const MAX_TIMELINE_SCAN_ROWS = 12_000;
const SAMPLES_PER_FOLLOWEE = 2;

const PAGE_PARAMETER_TYPES = {
  viewerId: 'uuid',
  cursorTime: 'timestamptz',
  cursorId: 'uuid',
  rowLimit: 'integer',
};

const VIEWER_ID = 'args."viewerId"';
const ROW_LIMIT = 'args."rowLimit"';
const IS_AFTER_CURSOR =
  '(activities.created_at, activities.id) < (args."cursorTime", args."cursorId")';
const NEWEST_FIRST = 'order by activities.created_at desc, activities.id desc';

function buildCardColumns(facts?: ViewerFacts): string {
  return `${buildActivityColumns(buildPlaceCondition(VIEWER_ID, facts))},
    case when activities.fire_count + activities.clap_count + activities.strong_count > 0 then array(
      select type from reactions
      where reactions.activity_id = activities.id and reactions.user_id = ${VIEWER_ID}
    ) end as "myReactions"`;
}

/** The first page of `activityQuery`. The constant inner limit selects an index scan. */
function limitToPage(activityQuery: string): string {
  return `
    select * from (${activityQuery} ${NEWEST_FIRST} limit ${MAX_PAGE_SIZE + 1}) as page
    limit ${ROW_LIMIT}`;
}

/** A page of the visible cards among the rows of `source`, which are named `activities`. */
function buildCardQuery(source: string, condition: string, facts?: ViewerFacts): string {
  return limitToPage(`
    select ${buildCardColumns(facts)} from ${source} ${buildUserJoin('activities.user_id')}
    where ${condition} and ${buildVisibilityCondition(VIEWER_ID, facts)}`);
}

export const selectCommunityPage = defineRowsQuery<PageArguments, PageRow>({
  name: 'selectCommunityPage',
  columnNames: PAGE_ROW_KEYS,
  parameterTypes: PAGE_PARAMETER_TYPES,
  sql: buildCardQuery('activities', `${IS_AFTER_CURSOR} and activities.kind <> 'checkin'`),
});

export const selectAthletePage = defineRowsQuery<PageArguments & { authorId: string }, PageRow>({
  name: 'selectAthletePage',
  columnNames: PAGE_ROW_KEYS,
  parameterTypes: { ...PAGE_PARAMETER_TYPES, authorId: 'uuid' },
  sql: buildCardQuery('activities', `${IS_AFTER_CURSOR} and activities.user_id = args."authorId"`),
});

const AS_FOLLOWER: ViewerFacts = { isFollower: true };
const IS_VISIBLE_TO_FOLLOWER = buildKindCondition(VIEWER_ID, AS_FOLLOWER);
const HAS_MANY_FOLLOWEES = `
  (select following_count from users where id = ${VIEWER_ID}) >= ${MIN_FOLLOWEES_FOR_TIMELINE_SCAN}`;

/**
 * Samples each followee's newest activities after the cursor. The newest samples tell which
 * followees can be on the page, and how far back it can reach, so the cost depends on neither the
 * page's depth nor the table's size.
 */
export const selectFolloweePage = defineRowsQuery<
  PageArguments & { allowsManyFollowees: boolean },
  PageRow
>({
  name: 'selectFolloweePage',
  columnNames: PAGE_ROW_KEYS,
  parameterTypes: { ...PAGE_PARAMETER_TYPES, allowsManyFollowees: 'boolean' },
  sql: `
    with samples as (
      select users.id, display_name, xp, avatar_media_id, pro_expires_at, whereabouts, sampled_at
      from follows
      ${buildUserJoin('follows.followee_id')}
      cross join lateral (
        select activities.id as activity_id, activities.created_at as sampled_at from activities
        where activities.user_id = follows.followee_id and ${IS_AFTER_CURSOR}
          and ${IS_VISIBLE_TO_FOLLOWER}
        ${NEWEST_FIRST} limit ${SAMPLES_PER_FOLLOWEE}
      ) as newest
      where follows.follower_id = ${VIEWER_ID} and ${buildAuthorCondition(VIEWER_ID)}
        and (args."allowsManyFollowees" or not ${HAS_MANY_FOLLOWEES})
      order by sampled_at desc, activity_id desc limit ${ROW_LIMIT}
    ),
    page_bound as (
      select case when count(*) = ${ROW_LIMIT} then min(sampled_at) else '-infinity' end as oldest_at
      from samples
    )
    select ${buildCardColumns(AS_FOLLOWER)}
    from (select distinct on (id) * from samples) as users
    cross join lateral (${limitToPage(`
      select * from activities
      where activities.user_id = users.id and ${IS_AFTER_CURSOR} and ${IS_VISIBLE_TO_FOLLOWER}
        and activities.created_at >= (select oldest_at from page_bound)`)}
    ) as activities
    ${NEWEST_FIRST} limit ${ROW_LIMIT}`,
});

// The scan reads only its index. The first `is true` makes the follows a hashed filter, which keeps
// that order. The second finds each row again in the same index pages, not in the primary key.
const RECENT_FOLLOWEE_ACTIVITIES = `(
  select timeline.*, content.*
  from (
    select id, user_id, kind, created_at from activities
    where ${IS_AFTER_CURSOR} ${NEWEST_FIRST} limit ${MAX_TIMELINE_SCAN_ROWS}
  ) as timeline
  cross join lateral (
    select ref_id, place_id, details, fire_count, clap_count, strong_count from activities
    where created_at = timeline.created_at and (id = timeline.id) is true limit 1
  ) as content
  where (timeline.user_id in (select followee_id from follows where follower_id = ${VIEWER_ID})) is true
) as activities`;

/** A bounded scan of everyone's timeline, which usually fills the page of a viewer with many followees. */
export const selectTimelinePage = defineRowsQuery<PageArguments, PageRow>({
  name: 'selectTimelinePage',
  columnNames: PAGE_ROW_KEYS,
  parameterTypes: PAGE_PARAMETER_TYPES,
  sql: buildCardQuery(RECENT_FOLLOWEE_ACTIVITIES, HAS_MANY_FOLLOWEES, AS_FOLLOWER),
});
