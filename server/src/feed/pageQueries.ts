import type { ReactionType } from '@traction/core/api/feed';
import { MAX_PAGE_SIZE } from '@traction/core/api/page';
import { defineRowsQuery } from '../database/batchedQuery';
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

const HAS_VISIBLE_AUTHOR = `(
  select ${buildVisibilityCondition(VIEWER_ID)} from users where users.id = activities.user_id
)`;

/** The newest rows of `source` after the cursor. The constant limit selects an index scan. */
function buildNewestQuery(source: string, condition: string): string {
  return `
    select * from (
      select * from ${source} as activities
      where ${IS_AFTER_CURSOR} and ${condition}
      ${NEWEST_FIRST} limit ${MAX_PAGE_SIZE + 1}
    ) as activities
    ${NEWEST_FIRST} limit ${ROW_LIMIT}`;
}

function buildCardColumns(facts?: ViewerFacts): string {
  return `${buildActivityColumns(buildPlaceCondition(VIEWER_ID, facts))},
    case when activities.fire_count + activities.clap_count + activities.strong_count > 0 then array(
      select type from reactions
      where reactions.activity_id = activities.id and reactions.user_id = ${VIEWER_ID}
    ) end as "myReactions"`;
}

/** Selects the cards of the activities whose ids `idQuery` selects. */
function buildCardQuery(idQuery: string): string {
  return `
    select ${buildCardColumns()} from activities join users on users.id = activities.user_id
    where activities.id = any(array(select id from (${idQuery}) as page))
    ${NEWEST_FIRST}`;
}

export const selectCommunityPage = defineRowsQuery<PageArguments, PageRow>({
  name: 'selectCommunityPage',
  parameterTypes: PAGE_PARAMETER_TYPES,
  sql: buildCardQuery(
    buildNewestQuery('activities', `activities.kind <> 'checkin' and ${HAS_VISIBLE_AUTHOR}`),
  ),
});

export const selectAthletePage = defineRowsQuery<PageArguments & { authorId: string }, PageRow>({
  name: 'selectAthletePage',
  parameterTypes: { ...PAGE_PARAMETER_TYPES, authorId: 'uuid' },
  sql: buildCardQuery(
    buildNewestQuery(
      'activities',
      `activities.user_id = args."authorId" and ${HAS_VISIBLE_AUTHOR}`,
    ),
  ),
});

const IS_VISIBLE_TO_FOLLOWER = buildKindCondition(VIEWER_ID, { isFollower: true });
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
  parameterTypes: { ...PAGE_PARAMETER_TYPES, allowsManyFollowees: 'boolean' },
  sql: `
    with samples as (
      select users.id, display_name, xp, avatar_media_id, pro_expires_at, whereabouts, sampled_at
      from follows
      join users on users.id = follows.followee_id
      cross join lateral (
        select activities.id as activity_id, activities.created_at as sampled_at from activities
        where activities.user_id = users.id and ${IS_AFTER_CURSOR}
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
    select ${buildCardColumns({ isFollower: true })}
    from (select distinct on (id) * from samples) as users
    cross join lateral (${buildNewestQuery(
      'activities',
      `activities.user_id = users.id and activities.created_at >= (select oldest_at from page_bound)
      and ${IS_VISIBLE_TO_FOLLOWER}`,
    )}) as activities
    ${NEWEST_FIRST} limit ${ROW_LIMIT}`,
});

const RECENT_ACTIVITIES = `(
  select id, user_id, kind, created_at from activities
  where ${IS_AFTER_CURSOR} ${NEWEST_FIRST} limit ${MAX_TIMELINE_SCAN_ROWS}
)`;

/** A bounded scan of everyone's timeline, which usually fills the page of a viewer with many followees. */
export const selectTimelinePage = defineRowsQuery<PageArguments, PageRow>({
  name: 'selectTimelinePage',
  parameterTypes: PAGE_PARAMETER_TYPES,
  sql: buildCardQuery(
    // `is true` turns the join into a hashed filter, which keeps the scan in index order.
    buildNewestQuery(
      RECENT_ACTIVITIES,
      `${HAS_MANY_FOLLOWEES}
      and (activities.user_id in (select followee_id from follows where follower_id = ${VIEWER_ID})) is true
      and ${HAS_VISIBLE_AUTHOR}`,
    ),
  ),
});
