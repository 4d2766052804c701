import { eventRefusals, type EventDetail } from '@traction/core/api/events';
import { countFreeSeats } from '@traction/core/events';
import { RefusalError } from '@traction/core/refusal';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { awardBadges } from '../progress/badges';
import { assertUpcoming, lockEvent } from './access';
import { getEvent } from './detail';

interface SeatKey {
  eventId: string;
  userId: string;
}

async function isAttending(transaction: Database, key: SeatKey): Promise<boolean> {
  const row = await transaction
    .selectFrom('eventAttendees')
    .select('userId')
    .where(builder => builder.and(key))
    .executeTakeFirst();
  return row !== undefined;
}

async function deleteSeatAlert(db: Database, key: SeatKey): Promise<void> {
  await db
    .deleteFrom('seatAlerts')
    .where(builder => builder.and(key))
    .execute();
}

export async function joinEvent(
  context: Context,
  caller: Caller,
  eventId: string,
): Promise<EventDetail> {
  const key = { eventId, userId: caller.userId };
  await runTransaction(context.db, async transaction => {
    const event = await lockEvent(transaction, caller, eventId);
    assertUpcoming(event);
    if (await isAttending(transaction, key)) return;
    if (countFreeSeats(event) === 0) throw new RefusalError(eventRefusals.full);
    await transaction.insertInto('eventAttendees').values(key).execute();
    await deleteSeatAlert(transaction, key);
    await awardBadges(transaction, caller.userId, 'event');
  });
  return getEvent(context, caller, eventId);
}

export async function leaveEvent(
  context: Context,
  caller: Caller,
  eventId: string,
): Promise<EventDetail> {
  await runTransaction(context.db, async transaction => {
    const event = await lockEvent(transaction, caller, eventId);
    assertUpcoming(event);
    if (event.organizerId === caller.userId) {
      throw new RefusalError(eventRefusals.organizerCannotLeave);
    }
    await transaction
      .deleteFrom('eventAttendees')
      .where('eventId', '=', eventId)
      .where('userId', '=', caller.userId)
      .execute();
  });
  return getEvent(context, caller, eventId);
}

export async function addSeatAlert(
  context: Context,
  caller: Caller,
  eventId: string,
): Promise<EventDetail> {
  const key = { eventId, userId: caller.userId };
  await runTransaction(context.db, async transaction => {
    const event = await lockEvent(transaction, caller, eventId);
    assertUpcoming(event);
    if (await isAttending(transaction, key)) return;
    if (countFreeSeats(event) > 0) throw new RefusalError(eventRefusals.notFull);
    await transaction
      .insertInto('seatAlerts')
      .values(key)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
  return getEvent(context, caller, eventId);
}

export async function removeSeatAlert(
  context: Context,
  caller: Caller,
  eventId: string,
): Promise<EventDetail> {
  await deleteSeatAlert(context.db, { eventId, userId: caller.userId });
  return getEvent(context, caller, eventId);
}
