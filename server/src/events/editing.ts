import { randomUUID } from 'node:crypto';
import {
  eventRefusals,
  type EventDetail,
  type EventUpdate,
  type NewEvent,
} from '@traction/core/api/events';
import { RefusalError } from '@traction/core/refusal';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { lockApprovedPlace } from '../places/visibility';
import { awardBadges } from '../progress/badges';
import { assertOrganizer, assertUpcoming, lockEvent } from './access';
import { getEvent } from './detail';
import { notifyAttendees } from './notifyAttendees';
import { resolveSchedule } from './schedule';

// A change of capacity alone does not affect those who already have a seat.
const NOTIFIED_FIELDS = ['title', 'description', 'placeId', 'startsAt'] as const;

export async function createEvent(
  context: Context,
  caller: Caller,
  input: NewEvent,
): Promise<EventDetail> {
  const { id = randomUUID(), title, description, capacity } = input;
  const { userId } = caller;
  await runTransaction(context.db, async transaction => {
    const place = await lockApprovedPlace(transaction, input.placeId);
    const schedule = await resolveSchedule(transaction, place, input);
    const insertedRow = await transaction
      .insertInto('events')
      .values({
        id,
        placeId: place.id,
        organizerId: userId,
        title,
        description,
        capacity,
        ...schedule,
      })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedRow) {
      await transaction.insertInto('eventAttendees').values({ eventId: id, userId }).execute();
      await awardBadges(transaction, userId, 'event');
    } else {
      assertOrganizer(caller, await lockEvent(transaction, caller, id));
    }
  });
  return getEvent(context, caller, id);
}

export async function updateEvent(
  context: Context,
  caller: Caller,
  eventId: string,
  update: EventUpdate,
): Promise<EventDetail> {
  await runTransaction(context.db, async transaction => {
    const event = await lockEvent(transaction, caller, eventId);
    assertOrganizer(caller, event);
    assertUpcoming(event);
    const requested = { ...event, ...update };
    const { title, description, capacity } = requested;
    if (capacity < event.attendeeCount) {
      throw new RefusalError(eventRefusals.capacityBelowAttendance);
    }

    const place = await lockApprovedPlace(transaction, requested.placeId);
    const schedule = await resolveSchedule(transaction, place, requested);
    const isRescheduled = schedule.startsAt !== event.startsAt;
    const reminderDueAt = isRescheduled ? schedule.reminderDueAt : event.reminderDueAt;
    const columns = { placeId: place.id, title, description, capacity, ...schedule, reminderDueAt };
    await transaction.updateTable('events').set(columns).where('id', '=', eventId).execute();

    if (NOTIFIED_FIELDS.some(field => columns[field] !== event[field])) {
      await notifyAttendees(transaction, eventId, 'updated', caller.userId);
    }
  });
  return getEvent(context, caller, eventId);
}

/** For a merge of duplicate places. */
export async function moveEventsToPlace(
  transaction: Database,
  fromPlaceId: string,
  toPlaceId: string,
): Promise<void> {
  await transaction
    .updateTable('events')
    .set({ placeId: toPlaceId })
    .where('placeId', '=', fromPlaceId)
    .execute();
}
