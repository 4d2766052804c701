import type { EventSummary } from '@traction/core/api/events';
import { countFreeSeats, hasEventStarted } from '@traction/core/events';
import type { ColorName } from '../../theme';

export type EventState = 'cancelled' | 'started' | 'organizing' | 'attending' | 'full' | 'open';

export const EVENT_STATE_COLORS: Record<EventState, ColorName> = {
  cancelled: 'destructive',
  started: 'data',
  organizing: 'action',
  attending: 'action',
  full: 'notice',
  open: 'data',
};

/** Returns the state of `event` for the signed-in athlete, which decides its tag and its action. */
export function getEventState(event: EventSummary, userId: string): EventState {
  if (event.status === 'cancelled') return 'cancelled';
  if (hasEventStarted(event)) return 'started';
  if (event.organizerId === userId) return 'organizing';
  if (event.isAttending) return 'attending';
  return countFreeSeats(event) === 0 ? 'full' : 'open';
}
