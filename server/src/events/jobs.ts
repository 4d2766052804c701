import { idSchema } from '@traction/core/api/fields';
import { DAY_MS } from '@traction/core/duration';
import { hasEventStarted } from '@traction/core/events';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { defineJob } from '../jobs/job';
import { notifyUser } from '../notifications/notify';
import { notifyAttendees } from './notifyAttendees';

const PAST_EVENT_RETENTION_MS = 90 * DAY_MS;

async function sendSeatAlerts(transaction: Database, eventId: string): Promise<void> {
  const joinableEvent = await transaction
    .selectFrom('events')
    .select('id')
    .where('id', '=', eventId)
    .where('status', '=', 'scheduled')
    .where('startsAt', '>', new Date().toISOString())
    .whereRef('attendeeCount', '<', 'capacity')
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!joinableEvent) return;
  const alerts = await transaction
    .deleteFrom('seatAlerts')
    .where('eventId', '=', eventId)
    .returning('userId')
    .execute();
  for (const { userId } of alerts) {
    await notifyUser(transaction, userId, { kind: 'event', change: 'seat_opened', eventId });
  }
}

/** Enqueued by the trigger on `events`. */
export const sendSeatAlertsJob = defineJob({
  name: 'sendSeatAlerts',
  payloadSchema: z.object({ eventId: idSchema }),
  run: ({ db }, { eventId }) =>
    runTransaction(db, transaction => sendSeatAlerts(transaction, eventId)),
});

async function sendReminder(transaction: Database, eventId: string): Promise<void> {
  // Clearing reminderDueAt claims the reminder, so that concurrent workers send it once.
  const event = await transaction
    .updateTable('events')
    .set({ reminderDueAt: null })
    .where('id', '=', eventId)
    .where('reminderDueAt', '<=', new Date().toISOString())
    .returning('startsAt')
    .executeTakeFirst();
  if (event && !hasEventStarted(event)) await notifyAttendees(transaction, eventId, 'reminder');
}

export const sendEventRemindersJob = defineJob({
  name: 'sendEventReminders',
  payloadSchema: z.unknown(),
  cron: '* * * * *',
  async run({ db }) {
    const dueEvents = await db
      .selectFrom('events')
      .select('id')
      .where('reminderDueAt', '<=', new Date().toISOString())
      .execute();
    for (const { id } of dueEvents) {
      await runTransaction(db, transaction => sendReminder(transaction, id));
    }
  },
});

export const deletePastEventsJob = defineJob({
  name: 'deletePastEvents',
  payloadSchema: z.unknown(),
  cron: '45 3 * * *',
  async run({ db }) {
    const cutoff = new Date(Date.now() - PAST_EVENT_RETENTION_MS).toISOString();
    await db.deleteFrom('events').where('startsAt', '<', cutoff).execute();
  },
});
