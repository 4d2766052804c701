import type { NotificationPayload } from '@traction/core/api/notificationPayload';
import type { Database } from '../database/connection';
import { publishToUser } from '../realtime/publish';
import { enqueuePushes } from './pushDelivery';

/** Adds a notice to the inbox of `userId`, and sends it by realtime and push on commit. */
export async function notifyUser(
  transaction: Database,
  userId: string,
  payload: NotificationPayload,
): Promise<void> {
  const notification = await transaction
    .insertInto('notifications')
    .values({
      userId,
      payload: JSON.stringify(payload),
      followerId: payload.kind === 'follow' ? payload.followerId : null,
      eventId: payload.kind === 'event' ? payload.eventId : null,
      placeId: payload.kind === 'contribution' ? payload.placeId : null,
    })
    // The only possible conflict is a repeated follow.
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!notification) return;

  await publishToUser(transaction, userId, { type: 'notification', kind: payload.kind });
  await enqueuePushes(transaction, userId, notification.id);
}
