import { notificationPayloadSchema } from '@traction/core/api/notificationPayload';
import type { Notice } from '@traction/core/notices/notice';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../database/connection';
import { ATHLETE_COLUMNS, isNotBlocked, isNotSuspended } from '../users/athlete';

/** Selects from the notices of `userId`, without those that come from a hidden athlete. */
export function selectVisibleNotifications(db: Database, userId: string) {
  return db
    .selectFrom('notifications')
    .leftJoin('events', 'events.id', 'notifications.eventId')
    .where('notifications.userId', '=', userId)
    .where(isNotBlocked(userId, 'notifications.followerId'))
    .where(isNotSuspended('notifications.followerId'))
    .where(isNotBlocked(userId, 'events.organizerId'));
}

/** Adds the follower, event and place that each notice refers to. */
export function selectNotices(db: Database, userId: string) {
  return selectVisibleNotifications(db, userId)
    .leftJoin('users', 'users.id', 'notifications.followerId')
    .leftJoin('places', join =>
      join.on(sql<boolean>`places.id = coalesce(notifications.place_id, events.place_id)`),
    )
    .select(['notifications.id', 'payload', 'readAt', 'notifications.createdAt'])
    .select(['events.title', 'events.startsAt', 'events.utcOffsetMin'])
    .select(['places.name as placeName', 'places.town', ...ATHLETE_COLUMNS]);
}

export type NoticeRow = InferResult<ReturnType<typeof selectNotices>>[number];

export function toNotice(row: NoticeRow): Notice {
  const { title, startsAt, utcOffsetMin } = row;
  const hasEvent = title !== null && startsAt !== null && utcOffsetMin !== null;
  return {
    payload: notificationPayloadSchema.parse(row.payload),
    followerName: row.displayName,
    placeName: row.placeName || row.town || null,
    event: hasEvent ? { title, startsAt, utcOffsetMin } : null,
  };
}
