import type { EventDetail } from '@traction/core/api/events';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { assertOrganizer, assertUpcoming, lockEvent } from './access';
import { getEvent } from './detail';
import { notifyAttendees } from './notifyAttendees';

type EventFilter = { id: string } | { placeId: string } | { organizerId: string };

async function cancelUpcomingEvents(
  transaction: Database,
  filter: EventFilter,
  authorId: string | null = null,
): Promise<void> {
  const events = await transaction
    .updateTable('events')
    .set({ status: 'cancelled', reminderDueAt: null })
    .where(builder => builder.and({ ...filter, status: 'scheduled' }))
    .where('startsAt', '>', new Date().toISOString())
    .returning('id')
    .execute();
  for (const { id } of events) await notifyAttendees(transaction, id, 'cancelled', authorId);
}

export async function cancelOwnEvent(
  context: Context,
  caller: Caller,
  eventId: string,
): Promise<EventDetail> {
  await runTransaction(context.db, async transaction => {
    const event = await lockEvent(transaction, caller, eventId);
    assertOrganizer(caller, event);
    if (event.status === 'cancelled') return;
    assertUpcoming(event);
    await cancelUpcomingEvents(transaction, { id: eventId }, caller.userId);
  });
  return getEvent(context, caller, eventId);
}

/** Cancels an upcoming event and notifies its attendees. Checks no access. */
export function cancelEvent(transaction: Database, eventId: string): Promise<void> {
  return cancelUpcomingEvents(transaction, { id: eventId });
}

export function cancelEventsAtPlace(transaction: Database, placeId: string): Promise<void> {
  return cancelUpcomingEvents(transaction, { placeId });
}

export function cancelEventsByOrganizer(transaction: Database, userId: string): Promise<void> {
  return cancelUpcomingEvents(transaction, { organizerId: userId }, userId);
}

/** Takes an event down: its attendees are told that it is cancelled, and its text is deleted. */
export async function removeEvent(transaction: Database, eventId: string): Promise<void> {
  await transaction.deleteFrom('notifications').where('eventId', '=', eventId).execute();
  await cancelEvent(transaction, eventId);
  await transaction.deleteFrom('events').where('id', '=', eventId).execute();
}
