import type { EventSummary } from '@traction/core/api/events';
import type { Athlete } from '@traction/core/api/users';
import { sql, type InferResult, type RawBuilder } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { ATHLETE_COLUMNS, isNotBlocked, isNotSuspended, toAthlete } from '../users/athlete';

/** SQL condition: `userId` has a row for the current event in `table`. */
export function hasEventRow(
  table: 'eventAttendees' | 'seatAlerts',
  userId: string,
): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select 1 from ${sql.table(table)} where event_id = events.id and user_id = ${userId}
  )`;
}

/** Selects events with their place, without those whose organizer is hidden from `viewerId`. */
export function selectEvents(db: Database, viewerId: string) {
  return db
    .selectFrom('events')
    .innerJoin('places', 'places.id', 'events.placeId')
    .selectAll('events')
    .select(['places.type', 'places.name', 'places.town', 'places.lat', 'places.lon'])
    .select(hasEventRow('eventAttendees', viewerId).as('isAttending'))
    .where(isNotBlocked(viewerId, 'events.organizerId'));
}

export type EventQuery = ReturnType<typeof selectEvents>;
type EventRow = InferResult<EventQuery>[number];

/** Returns the first `limit` attendees of each event that `viewerId` may see, by event id. */
export async function loadAttendees(
  { db, settings }: Context,
  viewerId: string,
  eventIds: string[],
  limit: number,
): Promise<Map<string, Athlete[]>> {
  const attendeesByEventId = new Map<string, Athlete[]>(eventIds.map(id => [id, []]));
  if (eventIds.length === 0) return attendeesByEventId;
  const rows = await db
    .selectFrom('events')
    .crossJoinLateral(builder =>
      builder
        .selectFrom('eventAttendees')
        .select(['userId', 'joinedAt'])
        .whereRef('eventId', '=', 'events.id')
        .where(isNotBlocked(viewerId, 'eventAttendees.userId'))
        .where(isNotSuspended('eventAttendees.userId'))
        .orderBy('joinedAt')
        .limit(limit)
        .as('attendees'),
    )
    .innerJoin('users', 'users.id', 'attendees.userId')
    .select(['events.id as eventId', ...ATHLETE_COLUMNS])
    .where('events.id', 'in', eventIds)
    .orderBy('attendees.joinedAt')
    .execute();
  for (const row of rows) attendeesByEventId.get(row.eventId)?.push(toAthlete(settings, row));
  return attendeesByEventId;
}

export function toEventSummary(row: EventRow, attendees: Athlete[] = []): EventSummary {
  const { placeId, type, name, town, lat, lon } = row;
  return {
    id: row.id,
    placeId,
    place: { id: placeId, type, name, town, lat, lon },
    organizerId: row.organizerId,
    title: row.title,
    startsAt: row.startsAt,
    utcOffsetMin: row.utcOffsetMin,
    capacity: row.capacity,
    attendeeCount: row.attendeeCount,
    attendees,
    isAttending: row.isAttending,
    status: row.status,
  };
}
