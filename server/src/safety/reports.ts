import {
  safetyRefusals,
  type ContentReportInput,
  type ReportTarget,
} from '@traction/core/api/safety';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { sql } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';

interface PublishedContent {
  authorId: string | null;
  excerpt?: string;
  mediaId?: string | null;
}

/** Resolves to undefined when `target` does not exist or is not shown to other athletes. */
export function findPublishedContent(
  db: Database,
  { kind, id }: ReportTarget,
): Promise<PublishedContent | undefined> {
  switch (kind) {
    case 'athlete':
      return db
        .selectFrom('users')
        .select(['id as authorId', 'displayName as excerpt', 'avatarMediaId as mediaId'])
        .where('id', '=', id)
        .executeTakeFirst();
    case 'review':
      return db
        .selectFrom('reviews')
        .select(['userId as authorId', 'text as excerpt'])
        .where('id', '=', id)
        .executeTakeFirst();
    case 'photo':
      return db
        .selectFrom('photos')
        .select(['userId as authorId', 'mediaId'])
        .where('id', '=', id)
        .where('status', '=', 'approved')
        .executeTakeFirst();
    case 'video':
      return db
        .selectFrom('records')
        .select(['userId as authorId', 'mediaId'])
        .where('id', '=', id)
        .where('status', '=', 'validated')
        .executeTakeFirst();
    case 'event':
      return db
        .selectFrom('events')
        .select('organizerId as authorId')
        .select(sql<string>`concat_ws(E'\\n', title, nullif(description, ''))`.as('excerpt'))
        .where('id', '=', id)
        .executeTakeFirst();
  }
}

/** Reporting a target again, while the caller's first report is open, changes nothing. */
export async function reportContent(
  { db }: Context,
  caller: Caller,
  { target, category, note }: ContentReportInput,
): Promise<void> {
  const content = await findPublishedContent(db, target);
  if (!content) throw new RefusalError(commonRefusals.notFound);
  if (content.authorId === caller.userId) throw new RefusalError(safetyRefusals.selfReport);
  await db
    .insertInto('contentReports')
    .values({
      ...content,
      reporterId: caller.userId,
      kind: target.kind,
      targetId: target.id,
      category,
      note,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
