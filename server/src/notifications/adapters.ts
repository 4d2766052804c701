import type { Environment } from '../settings';

export interface NotificationsAdapters {}

export function createNotificationsAdapters(_environment: Environment): NotificationsAdapters {
  return {};
}
