import { eventRefusals, type EventUpdate } from '@traction/core/api/events';
import { EVENT_REMINDER_LEAD_MS, hasEventStarted, type EventStart } from '@traction/core/events';
import type { Coordinates } from '@traction/core/geo';
import { RefusalError } from '@traction/core/refusal';
import type { Database } from '../database/connection';
import { findNearestTown } from '../geo/towns';
import { convertLocalTime, getUtcOffsetMin } from './timeZone';

interface Schedule extends EventStart {
  reminderDueAt: string | null;
}

/** Resolves a requested start in the time zone of `place`. Refuses a start that is not ahead. */
export async function resolveSchedule(
  db: Database,
  place: Coordinates,
  request: Pick<EventUpdate, 'startsAt' | 'localStartsAt'>,
): Promise<Schedule> {
  const timeZone = (await findNearestTown(db, place))?.timeZone ?? 'UTC';
  const startsAt = request.localStartsAt
    ? convertLocalTime(timeZone, request.localStartsAt)
    : request.startsAt;
  if (!startsAt) throw new RefusalError(eventRefusals.nonexistentLocalTime);
  if (hasEventStarted({ startsAt })) throw new RefusalError(eventRefusals.startInPast);

  const startMs = Date.parse(startsAt);
  const reminderMs = startMs - EVENT_REMINDER_LEAD_MS;
  return {
    startsAt,
    utcOffsetMin: getUtcOffsetMin(timeZone, startMs),
    reminderDueAt: reminderMs > Date.now() ? new Date(reminderMs).toISOString() : null,
  };
}
