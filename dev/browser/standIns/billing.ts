import type { Billing } from '../../../src/services/billing';
import { createBillingStandIn } from '../../standIns/billing';
import {
  purchaseOutcomeControl,
  storeChangeControl,
  storeOrderControl,
  storeStatusControl,
} from '../billingControls';
import { logDeviceEvent } from '../controls';

const sandboxStore = createBillingStandIn({
  chooseOutcome: async () => purchaseOutcomeControl.get(),
  orderStorage: storeOrderControl,
});

async function connectToStore(): Promise<void> {
  const status = storeStatusControl.get();
  if (status === 'unavailable') throw new Error('Sandbox store request failed: status=unavailable');
  if (status === 'stalled')
    await new Promise<void>(resolve => storeStatusControl.subscribe(resolve));
}

export const billing: Billing = {
  ...sandboxStore,
  getPlans: () => connectToStore().then(sandboxStore.getPlans),
  restore: () => connectToStore().then(sandboxStore.restore),
  entitlement: async () =>
    storeStatusControl.get() === 'unsynced' ? [] : sandboxStore.entitlement(),
  onPurchasesChange: storeChangeControl.subscribe,
  openSubscriptionSettings: async () => logDeviceEvent('subscriptionSettings', null),
};
