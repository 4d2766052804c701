import { billingRoutes } from '@traction/core/api/billing';
import { encodeSandboxReceipt } from '../sandboxReceipt';
import type { PurchaseOutcome, SandboxOrder } from '../standIns/billing';
import { defineControl } from './controls';

export const purchaseOutcomeControl = defineControl<PurchaseOutcome>(
  'purchaseOutcome',
  'purchased',
);
export const storeOrderControl = defineControl<SandboxOrder | null>('storeOrder', null);

/** `unsynced` hides the order until the athlete restores it, as on a new phone. */
export const storeStatusControl = defineControl<
  'available' | 'unsynced' | 'stalled' | 'unavailable'
>('storeStatus', 'available');

/** Setting it tells the app that its purchases changed outside the purchase flow. */
export const storeChangeControl = defineControl('storeChangedAtMs', 0);

export function approvePayment(order: SandboxOrder): void {
  storeOrderControl.set({ ...order, state: 'paid' });
  storeChangeControl.set(Date.now());
}

/** Ends the subscription now, and sends the server the notice that a store would. */
export async function expireSubscription(order: SandboxOrder): Promise<void> {
  const now = new Date().toISOString();
  const purchase = { ...order.purchase, expiresAt: now, reportedAt: now };
  storeOrderControl.set({ ...order, purchase });
  await fetch(`/api${billingRoutes.receiveGoogleNotice.path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ message: { data: encodeSandboxReceipt(purchase) } }),
  });
  storeChangeControl.set(Date.now());
}
