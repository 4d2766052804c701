import type { InboxItem } from '@traction/core/api/notifications';
import type { Page, PageQuery } from '@traction/core/api/page';
import { DAY_MS } from '@traction/core/duration';
import { describeNotice } from '@traction/core/notices/describeNotice';
import { getEarnedTier } from '@traction/core/notices/recordNotice';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { buildPage, decodeCursor, timeCursorSchema } from '../database/pagination';
import { defineJob } from '../jobs/job';
import type { Settings } from '../settings';
import { toAthlete } from '../users/athlete';
import { selectNotices, selectVisibleNotifications, toNotice, type NoticeRow } from './noticeRows';

const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;

function toInboxItem(settings: Settings, row: NoticeRow): InboxItem {
  const notice = toNotice(row);
  const { athleteId, displayName, xp } = row;
  const hasFollower = athleteId !== null && displayName !== null && xp !== null;
  return {
    ...describeNotice(notice),
    id: row.id,
    kind: notice.payload.kind,
    follower: hasFollower ? toAthlete(settings, { ...row, athleteId, displayName, xp }) : null,
    tier: notice.payload.kind === 'record' ? getEarnedTier(notice.payload) : null,
    isRead: row.readAt !== null,
    createdAt: row.createdAt,
  };
}

export async function listNotifications(
  { db, settings }: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<InboxItem>> {
  let query = selectNotices(db, userId)
    .orderBy('notifications.createdAt', 'desc')
    .orderBy('notifications.id', 'desc')
    .limit(limit + 1);
  const key = decodeCursor(timeCursorSchema, cursor);
  if (key) {
    query = query.where(
      sql<boolean>`(notifications.created_at, notifications.id) < (${sql.join(key)})`,
    );
  }
  return buildPage(
    await query.execute(),
    limit,
    row => toInboxItem(settings, row),
    row => [row.createdAt, row.id],
  );
}

export function countUnreadNotifications(db: Database, userId: string): Promise<{ count: number }> {
  return selectVisibleNotifications(db, userId)
    .select(builder => builder.fn.countAll<number>().as('count'))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** `until` is the newest notice on screen, so that one arriving meanwhile stays unread. */
export async function markNotificationsRead(
  db: Database,
  userId: string,
  until: string,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ readAt: new Date().toISOString() })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where('createdAt', '<=', until)
    .execute();
}

export const deleteOldNotificationsJob = defineJob({
  name: 'deleteOldNotifications',
  payloadSchema: z.unknown(),
  cron: '40 3 * * *',
  async run({ db }) {
    const cutoff = new Date(Date.now() - NOTIFICATION_RETENTION_MS).toISOString();
    await db.deleteFrom('notifications').where('createdAt', '<', cutoff).execute();
  },
});
