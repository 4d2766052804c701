import type { Page, PageQuery } from '@traction/core/api/page';
import type { ContentReport } from '@traction/core/api/safety';
import { sql } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { buildPage, decodeCursor, timeCursorSchema } from '../database/pagination';
import { buildSignedMediaUrl } from '../media/urls';
import { ATHLETE_COLUMNS, toAthlete, type AthleteRow } from '../users/athlete';

const MAX_NOTES_PER_TARGET = 5;

type TargetSummary = Pick<ContentReport, 'reportCount' | 'categories' | 'notes'>;

const TARGET_SUMMARY = sql<TargetSummary>`(
  select count(*) as report_count, json_agg(distinct category) as categories,
    (array_remove(array_agg(note order by created_at), ''))[1:${sql.lit(MAX_NOTES_PER_TARGET)}] as notes
  from content_reports
  where target_id = queue.target_id and kind = queue.kind and status = 'open'
)`;

/** The oldest open report of each target, except those that `moderator` filed or is the subject of. */
export function selectContentQueue(db: Database, moderator: Caller) {
  const oldestReports = db
    .selectFrom('contentReports')
    .selectAll()
    .distinctOn(['targetId', 'kind'])
    .where('status', '=', 'open')
    .where('authorId', 'is distinct from', moderator.userId)
    .where('reporterId', 'is distinct from', moderator.userId)
    .orderBy('targetId')
    .orderBy('kind')
    .orderBy('createdAt')
    .orderBy('id');
  return db.selectFrom(oldestReports.as('queue'));
}

export async function listContentReports(
  { db, settings }: Context,
  moderator: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<ContentReport>> {
  const cursorKey = decodeCursor(timeCursorSchema, cursor);
  let query = selectContentQueue(db, moderator)
    .crossJoinLateral(TARGET_SUMMARY.as('summary'))
    .leftJoin('users', 'users.id', 'queue.authorId')
    .selectAll(['queue', 'summary'])
    .select(ATHLETE_COLUMNS)
    .orderBy('queue.createdAt')
    .orderBy('queue.id')
    .limit(limit + 1);
  if (cursorKey) {
    query = query.where(sql<boolean>`(queue.created_at, queue.id) > (${sql.join(cursorKey)})`);
  }
  return buildPage(
    await query.execute(),
    limit,
    row => ({
      ...row,
      target: { kind: row.kind, id: row.targetId },
      author: row.athleteId === null ? null : toAthlete(settings, row as AthleteRow),
      imageUrl: row.mediaId && buildSignedMediaUrl(settings, row.mediaId, 'full.jpg'),
    }),
    row => [row.createdAt, row.id],
  );
}
