import { createAccountsAdapters, type AccountsAdapters } from './accounts/adapters';
import { createAuthAdapters, type AuthAdapters } from './auth/adapters';
import { createBillingAdapters, type BillingAdapters } from './billing/adapters';
import { createGeoAdapters, type GeoAdapters } from './geo/adapters';
import { createMediaAdapters, type MediaAdapters } from './media/adapters';
import { createNotificationsAdapters, type NotificationsAdapters } from './notifications/adapters';
import type { Environment } from './settings';

/** Everything through which the server reaches a system other than its database. */
export type Adapters = AccountsAdapters &
  AuthAdapters &
  BillingAdapters &
  GeoAdapters &
  MediaAdapters &
  NotificationsAdapters;

/** Builds the production adapters. Each subject validates its own settings. */
export function createAdapters(environment: Environment): Adapters {
  return {
    ...createAccountsAdapters(environment),
    ...createAuthAdapters(environment),
    ...createBillingAdapters(environment),
    ...createGeoAdapters(environment),
    ...createMediaAdapters(environment),
    ...createNotificationsAdapters(environment),
  };
}
