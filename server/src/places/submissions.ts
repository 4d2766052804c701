import type { Page, PageQuery } from '@traction/core/api/page';
import {
  MAX_PENDING_SUBMISSIONS,
  submissionRefusals,
  type Submission,
} from '@traction/core/api/submissions';
import { RefusalError } from '@traction/core/refusal';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { selectTimePage } from './timePage';

function selectSubmissions(userId: string): RawBuilder<unknown> {
  return sql`
    select id, 'place' as subject, id as place_id, reject_reason, created_at,
      case
        when merged_into_id is not null then 'merged'
        when status = 'rejected' and edited_at is not null then 'removed'
        else status::text
      end as status
    from places where created_by = ${userId}
    union all
    select id, 'photo', place_id, reject_reason, created_at, status::text
    from photos where user_id = ${userId} and not is_sent_with_place
    union all
    select id, 'report', place_id, reject_reason, created_at,
      case status when 'open' then 'pending' when 'resolved' then 'approved' else 'rejected' end
    from reports where user_id = ${userId}
    union all
    select id, 'correction', place_id, reject_reason, created_at, status::text
    from corrections where user_id = ${userId}
  `;
}

export function listSubmissions(
  { db }: Context,
  { userId }: Caller,
  pageQuery: PageQuery,
): Promise<Page<Submission>> {
  const submissions = sql<Submission>`
    select submissions.*,
      json_build_object('id', places.id, 'type', type, 'name', name, 'town', town) as place
    from (${selectSubmissions(userId)}) as submissions
    join places on places.id = submissions.place_id
  `;
  return selectTimePage(db, submissions, 'desc', pageQuery);
}

/** Call after the insert, with the user locked: the refusal rolls the transaction back. */
export async function assertWithinPendingLimit(
  transaction: Database,
  userId: string,
): Promise<void> {
  const { rows: excessRows } = await sql`
    select id from (${selectSubmissions(userId)}) as submissions
    where status = 'pending' offset ${MAX_PENDING_SUBMISSIONS} limit 1
  `.execute(transaction);
  if (excessRows.length > 0) throw new RefusalError(submissionRefusals.tooManyPending);
}
