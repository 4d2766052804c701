import type { Database } from '../database/connection';
import { notifyUser } from '../notifications/notify';

/** Notifies every attendee except `authorId`, who made the change. */
export async function notifyAttendees(
  transaction: Database,
  eventId: string,
  change: 'updated' | 'cancelled' | 'reminder',
  authorId: string | null = null,
): Promise<void> {
  const attendees = await transaction
    .selectFrom('eventAttendees')
    .select('userId')
    .where('eventId', '=', eventId)
    .where('userId', 'is distinct from', authorId)
    .execute();
  for (const { userId } of attendees) {
    await notifyUser(transaction, userId, { kind: 'event', change, eventId });
  }
}
