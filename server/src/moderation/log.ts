import type { LogEntry } from '@traction/core/api/moderation';
import type { Page, PageQuery } from '@traction/core/api/page';
import { sql } from 'kysely';
import type { Context } from '../context';
import { selectTimePage } from '../places/timePage';

// Names are joined at read time, so that a deleted account leaves none in the log.
const TARGET_NAME = sql<string | null>`coalesce(
  (
    select coalesce(nullif(name, ''), town) from places where places.id = coalesce(
      (select place_id from photos where photos.id = target_id),
      (select place_id from reports where reports.id = target_id),
      (select place_id from corrections where corrections.id = target_id),
      target_id
    )
  ),
  (
    select display_name from users as athletes where athletes.id = coalesce(
      (select user_id from records where records.id = target_id),
      (select author_id from content_reports where content_reports.id = moderation_log.target_id),
      target_id
    )
  )
)`;

export function listLog({ db }: Context, pageQuery: PageQuery): Promise<Page<LogEntry>> {
  const entries = db
    .selectFrom('moderationLog')
    .leftJoin('users', 'users.id', 'moderationLog.moderatorId')
    .selectAll('moderationLog')
    .select(['users.displayName as moderatorName', TARGET_NAME.as('targetName')]);
  return selectTimePage(db, entries, 'desc', pageQuery);
}
