import type { EventSummary } from '@traction/core/api/events';
import type { Page, PageQuery } from '@traction/core/api/page';
import { NEARBY_EVENT_RADIUS_METERS } from '@traction/core/events';
import type { Coordinates } from '@traction/core/geo';
import { sql } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { buildPage, decodeCursor, timeCursorSchema } from '../database/pagination';
import { getVisiblePlace } from '../places/visibility';
import {
  hasEventRow,
  loadAttendees,
  selectEvents,
  toEventSummary,
  type EventQuery,
} from './eventRows';

const ATTENDEE_PREVIEW_COUNT = 3;

async function listEvents(
  context: Context,
  { userId }: Caller,
  { cursor, limit }: PageQuery,
  applyFilter: (query: EventQuery) => EventQuery,
): Promise<Page<EventSummary>> {
  let query = applyFilter(selectEvents(context.db, userId))
    .where('events.status', '=', 'scheduled')
    .orderBy('events.startsAt')
    .orderBy('events.id')
    .limit(limit + 1);
  const key = decodeCursor(timeCursorSchema, cursor);
  if (key) query = query.where(sql<boolean>`(events.starts_at, events.id) > (${sql.join(key)})`);

  const rows = await query.execute();
  const eventIds = rows.map(row => row.id);
  const attendees = await loadAttendees(context, userId, eventIds, ATTENDEE_PREVIEW_COUNT);
  return buildPage(
    rows,
    limit,
    row => toEventSummary(row, attendees.get(row.id)),
    row => [row.startsAt, row.id],
  );
}

function filterUpcoming(query: EventQuery): EventQuery {
  return query.where('events.startsAt', '>', new Date().toISOString());
}

export function listNearbyEvents(
  context: Context,
  caller: Caller,
  { lat, lon, ...page }: PageQuery & Coordinates,
): Promise<Page<EventSummary>> {
  const isNearby = sql<boolean>`places.status = 'approved' and st_dwithin(
    to_geography(events.place_lat, events.place_lon),
    to_geography(${lat}, ${lon}),
    ${NEARBY_EVENT_RADIUS_METERS},
    use_spheroid => false
  )`;
  return listEvents(context, caller, page, query => filterUpcoming(query).where(isNearby));
}

export async function listPlaceEvents(
  context: Context,
  caller: Caller,
  placeId: string,
  page: PageQuery,
): Promise<Page<EventSummary>> {
  const place = await getVisiblePlace(context.db, caller, placeId);
  return listEvents(context, caller, page, query =>
    filterUpcoming(query).where('events.placeId', '=', place.id),
  );
}

export function listJoinedEvents(
  context: Context,
  caller: Caller,
  page: PageQuery,
): Promise<Page<EventSummary>> {
  const offset = sql`make_interval(mins => events.utc_offset_min)`;
  const isTodayOrLater = sql<boolean>`(events.starts_at at time zone ${offset})::date
    >= (${new Date().toISOString()}::timestamptz at time zone ${offset})::date`;
  return listEvents(context, caller, page, query =>
    query.where(hasEventRow('eventAttendees', caller.userId)).where(isTodayOrLater),
  );
}
