import type { NotificationsAdapters } from '../../../server/src/notifications/adapters';
import type { StandIn } from './standIn';

export function createNotificationsStandIn(): StandIn<NotificationsAdapters> {
  return { adapters: {} };
}
