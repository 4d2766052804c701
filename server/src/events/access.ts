import { eventRefusals } from '@traction/core/api/events';
import { hasEventStarted } from '@traction/core/events';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Selectable } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Database } from '../database/connection';
import type { DB } from '../database/schema';
import { isNotBlocked } from '../users/athlete';

export type StoredEvent = Selectable<DB['events']>;

/** Locks the event's row, which serializes every change to its seats. */
export async function lockEvent(
  transaction: Database,
  caller: Caller,
  eventId: string,
): Promise<StoredEvent> {
  const event = await transaction
    .selectFrom('events')
    .selectAll()
    .where('id', '=', eventId)
    .where(isNotBlocked(caller.userId, 'events.organizerId'))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!event) throw new RefusalError(commonRefusals.notFound);
  return event;
}

export function assertUpcoming(event: StoredEvent): void {
  if (event.status === 'cancelled') throw new RefusalError(eventRefusals.cancelled);
  if (hasEventStarted(event)) throw new RefusalError(eventRefusals.started);
}

export function assertOrganizer(caller: Caller, event: StoredEvent): void {
  if (event.organizerId !== caller.userId) throw new RefusalError(commonRefusals.forbidden);
}
