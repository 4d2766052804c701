import type { NotificationPayload } from '@traction/core/api/notificationPayload';
import type { Database } from '../database/connection';

/** Adds a notice to the inbox of `userId`. */
export async function notifyUser(
  transaction: Database,
  userId: string,
  payload: NotificationPayload,
): Promise<void> {
  await transaction
    .insertInto('notifications')
    .values({ userId, payload: JSON.stringify(payload) })
    .execute();
}
