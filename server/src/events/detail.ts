import type { EventDetail } from '@traction/core/api/events';
import { countDaysUntilEvent, hasEventStarted, MAX_EVENT_CAPACITY } from '@traction/core/events';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { hasEventRow, loadAttendees, selectEvents, toEventSummary } from './eventRows';

/** A past event stays visible to its attendees until the end of its day, and to moderators. */
export async function getEvent(
  context: Context,
  { userId, role }: Caller,
  eventId: string,
): Promise<EventDetail> {
  const row = await selectEvents(context.db, userId)
    .select(hasEventRow('seatAlerts', userId).as('hasSeatAlert'))
    .where('events.id', '=', eventId)
    .executeTakeFirst();
  if (!row) throw new RefusalError(commonRefusals.notFound);
  const isExpired = row.isAttending ? countDaysUntilEvent(row) < 0 : hasEventStarted(row);
  if (isExpired && role !== 'moderator') throw new RefusalError(commonRefusals.notFound);

  const attendeesByEventId = await loadAttendees(context, userId, [eventId], MAX_EVENT_CAPACITY);
  const summary = toEventSummary(row, attendeesByEventId.get(eventId));
  return {
    ...summary,
    description: row.description,
    attendeeIds: summary.attendees.map(attendee => attendee.id),
    hasSeatAlert: row.hasSeatAlert,
  };
}
