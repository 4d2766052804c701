// The visibility rules of activities, shared by HTTP and realtime. Each function takes the SQL
// expression of the viewer's id, and expects the author's row as `users`.

export interface ViewerFacts {
  /** True where the query already requires that the viewer follows the author. It saves a lookup. */
  isFollower: boolean;
}

/** SQL condition: the viewer may see the author's check-ins and the place of their workouts. */
function buildWhereaboutsCondition(viewerId: string, facts?: ViewerFacts): string {
  return `(
    users.id = ${viewerId}
    or (
      users.whereabouts <> 'private'
      and ${facts?.isFollower ? 'true' : buildFollowCondition(viewerId, 'users.id')}
      and (users.whereabouts = 'followers' or ${buildFollowCondition('users.id', viewerId)})
    )
  )`;
}

/** SQL condition: the viewer may see the author. */
export function buildAuthorCondition(viewerId: string): string {
  return `(
    users.suspension_reason is null
    and users.id not in (select user_id from hidden_users where viewer_id = ${viewerId})
  )`;
}

/** SQL condition: the viewer may see the author's activities of the kind of `activities`. */
export function buildKindCondition(viewerId: string, facts?: ViewerFacts): string {
  return `(activities.kind <> 'checkin' or ${buildWhereaboutsCondition(viewerId, facts)})`;
}

/** SQL condition: the viewer may see the row `activities`. */
export function buildVisibilityCondition(viewerId: string, facts?: ViewerFacts): string {
  return `(${buildAuthorCondition(viewerId)} and ${buildKindCondition(viewerId, facts)})`;
}

/** SQL condition: the viewer may see the place of `activities`. A record's place is public. */
export function buildPlaceCondition(viewerId: string, facts?: ViewerFacts): string {
  return `(
    activities.place_id is not null
    and (activities.kind = 'record' or ${buildWhereaboutsCondition(viewerId, facts)})
  )`;
}

// A scalar subquery is always one index lookup. With EXISTS, the planner may hash all of a
// popular athlete's followers instead.
function buildFollowCondition(followerId: string, followeeId: string): string {
  return `(
    select true from follows as link
    where link.follower_id = ${followerId} and link.followee_id = ${followeeId}
  ) is true`;
}
