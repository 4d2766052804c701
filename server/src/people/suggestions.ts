import type { Page } from '@traction/core/api/page';
import type { Suggestion } from '@traction/core/api/people';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { selectPeople, toPerson } from './person';

const MAX_SUGGESTIONS = 12;
const SAMPLE_SIZE = 50;
const ACTIVITY_SAMPLE_SIZE = 200;

interface Candidate {
  userId: string;
  reason: Suggestion['reason'];
  score: number;
}

/** Each source is a bounded sample. None uses check-ins, which would reveal whereabouts. */
function selectCandidates(viewerId: string): RawBuilder<Candidate> {
  return sql`(
    select user_id, sum(weight) as score, (array_agg(reason order by weight desc))[1] as reason
    from (
      (select follower_id as user_id, 'follower' as reason, 20 as weight from follows
        where followee_id = ${viewerId} order by created_at desc limit ${SAMPLE_SIZE})
      union all
      (select second_degree.followee_id, 'friendOfFriend', 4
        from (
          select followee_id from follows where follower_id = ${viewerId}
          order by created_at desc limit ${SAMPLE_SIZE}
        ) as friends
        cross join lateral (
          select followee_id from follows
          where follower_id = friends.followee_id limit ${SAMPLE_SIZE}
        ) as second_degree)
      union all
      (select distinct user_id, 'active', 2 from (
        select user_id from activities where kind <> 'checkin'
        order by created_at desc limit ${ACTIVITY_SAMPLE_SIZE}
      ) as recent_activities)
      union all
      (select id, 'popular', 1 from users order by follower_count desc limit ${SAMPLE_SIZE})
    ) as signals
    group by user_id
  )`;
}

export async function listSuggestions(
  { db, settings }: Context,
  caller: Caller,
): Promise<Page<Suggestion>> {
  const followeeIds = db
    .selectFrom('follows')
    .select('followeeId')
    .where('followerId', '=', caller.userId);
  const rows = await selectPeople(db, caller)
    .innerJoin(selectCandidates(caller.userId).as('candidates'), 'candidates.userId', 'users.id')
    .select('candidates.reason')
    .where('users.id', '!=', caller.userId)
    .where('users.id', 'not in', followeeIds)
    .where('users.isOnboarded', '=', true)
    .orderBy('candidates.score', 'desc')
    .orderBy('users.xp', 'desc')
    .orderBy('users.id')
    .limit(MAX_SUGGESTIONS)
    .execute();
  return {
    items: rows.map(row => ({ ...toPerson(settings, row), reason: row.reason })),
    nextCursor: null,
  };
}
