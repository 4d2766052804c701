import type { Billing } from '../../src/services/billing';

export function createBillingStandIn(): Billing {
  return {};
}
