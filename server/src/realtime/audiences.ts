import { defineStatement } from '../database/statement';
import { buildActivityColumns, type ActivityRow } from '../feed/activityRow';
import { buildPlaceCondition, buildVisibilityCondition } from '../feed/visibility';

/** One version of an activity, with or without its place, and the viewers who may see it. */
export interface AudienceRow extends ActivityRow {
  viewerIds: string[];
}

/** Applies the visibility rules to the (activity, viewer) pairs that `candidateQuery` selects. */
function buildAudienceQuery(candidateQuery: string): string {
  return `
    select ${buildActivityColumns('audiences.sees_place')}, audiences.viewer_ids as "viewerIds"
    from (
      select activities.id, ${buildPlaceCondition('candidates.user_id')} as sees_place,
        json_agg(candidates.user_id) as viewer_ids
      from (${candidateQuery}) as candidates (activity_id, user_id)
      join activities on activities.id = candidates.activity_id
      join users on users.id = activities.user_id
      where ${buildVisibilityCondition('candidates.user_id')}
      group by activities.id, sees_place
    ) as audiences
    join activities on activities.id = audiences.id
    join users on users.id = activities.user_id`;
}

export const selectFollowerAudiences = defineStatement<
  [activityIds: string[], connectedUserIds: string[]],
  AudienceRow
>(
  'selectFollowerAudiences',
  buildAudienceQuery(`
    select activities.id, follows.follower_id
    from activities join follows on follows.followee_id = activities.user_id
    where activities.id = any($1) and (follows.follower_id in (select unnest($2::uuid[]))) is true`),
);

/** The two arrays are parallel: each index is one subscription. */
export const selectSubscriberAudiences = defineStatement<
  [activityIds: string[], userIds: string[]],
  AudienceRow
>('selectSubscriberAudiences', buildAudienceQuery('select * from unnest($1::uuid[], $2::uuid[])'));

/** One row for each of the activities that the Community feed carries. */
export const selectCommunityExclusions = defineStatement<
  [activityIds: string[]],
  { excludedUserIds: string[] }
>(
  'selectCommunityExclusions',
  `select array(select viewer_id from hidden_users where user_id = users.id) as "excludedUserIds"
  from activities join users on users.id = activities.user_id
  where activities.id = any($1) and activities.kind <> 'checkin' and users.suspension_reason is null`,
);
