import type { Environment } from '../settings';

export interface BillingAdapters {}

export function createBillingAdapters(_environment: Environment): BillingAdapters {
  return {};
}
