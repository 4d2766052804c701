import type { Adapters } from '../../../server/src/adapters';
import { createAccountsStandIn } from './accounts';
import { createAuthStandIn } from './auth';
import { createBillingStandIn } from './billing';
import { createGeoStandIn } from './geo';
import { createMediaStandIn } from './media';
import { createNotificationsStandIn } from './notifications';

export type StandIns = ReturnType<typeof createStandIns>;

export function createStandIns(mediaDirectory: string) {
  return {
    accounts: createAccountsStandIn(),
    auth: createAuthStandIn(),
    billing: createBillingStandIn(),
    geo: createGeoStandIn(),
    media: createMediaStandIn(mediaDirectory),
    notifications: createNotificationsStandIn(),
  };
}

export function collectAdapters(standIns: StandIns): Adapters {
  return {
    ...standIns.accounts.adapters,
    ...standIns.auth.adapters,
    ...standIns.billing.adapters,
    ...standIns.geo.adapters,
    ...standIns.media.adapters,
    ...standIns.notifications.adapters,
  };
}
