import type { BillingAdapters } from '../../../server/src/billing/adapters';
import type { StandIn } from './standIn';

export function createBillingStandIn(): StandIn<BillingAdapters> {
  return { adapters: {} };
}
