import type { RealtimeEvent } from '@traction/core/api/realtime';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

export const REALTIME_CHANNEL = 'realtime';

/** A payload of REALTIME_CHANNEL. Triggers in 0009_community.sql send all but `userEvent`. */
export type ChannelMessage =
  | { type: 'userEvent'; userId: string; event: RealtimeEvent }
  | { type: 'activityCreated' | 'activityUpdated' | 'activityDeleted'; activityId: string }
  | { type: 'tokenRevoked'; userId: string; tokenHash: string }
  | { type: 'userSuspended'; userId: string };

/** Sends `event` to the sockets of `userId`, on every server process, when `transaction` commits. */
export async function publishToUser(
  transaction: Database,
  userId: string,
  event: RealtimeEvent,
): Promise<void> {
  const message: ChannelMessage = { type: 'userEvent', userId, event };
  await sql`select pg_notify(${REALTIME_CHANNEL}, ${JSON.stringify(message)})`.execute(transaction);
}
