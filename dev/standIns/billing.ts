import { PRO_PLAN_IDS, type ProPlanId } from '@traction/core/api/billing';
import { DAY_MS } from '@traction/core/duration';
import type { Billing, BillingPlan, StorePurchase } from '../../src/services/billing';
import { createId } from '../../src/utils/createId';
import { createEmitter } from '../../src/utils/emitter';
import { encodeSandboxReceipt, type SandboxPurchase } from '../sandboxReceipt';

const PLANS: BillingPlan[] = [
  { id: PRO_PLAN_IDS.monthly, price: 3.99, formattedPrice: '3,99\u00a0€' },
  { id: PRO_PLAN_IDS.yearly, price: 29.99, formattedPrice: '29,99\u00a0€' },
];

/** `interrupted` takes the payment and never answers, as when the app is killed. */
export const PURCHASE_OUTCOMES = [
  'purchased',
  'cancelled',
  'pending',
  'error',
  'interrupted',
] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

export interface SandboxOrder {
  purchase: SandboxPurchase;
  state: 'pending' | 'paid' | 'finished';
}

/** Holds the sandbox store account's latest order. */
interface OrderStorage {
  get(): SandboxOrder | null;
  set(order: SandboxOrder): void;
}

interface BillingStandInOptions {
  chooseOutcome?(): Promise<PurchaseOutcome>;
  orderStorage?: OrderStorage;
}

export interface BillingStandIn extends Billing {
  emitPurchasesChange(): void;
}

function createMemoryOrderStorage(): OrderStorage {
  let storedOrder: SandboxOrder | null = null;
  return {
    get: () => storedOrder,
    set(order) {
      storedOrder = order;
    },
  };
}

function createPurchase(planId: ProPlanId, accountId: string): SandboxPurchase {
  const durationMs = (planId === PRO_PLAN_IDS.yearly ? 365 : 30) * DAY_MS;
  return {
    purchaseId: createId(),
    accountId,
    planId,
    expiresAt: new Date(Date.now() + durationMs).toISOString(),
    reportedAt: new Date().toISOString(),
  };
}

function toStorePurchase({ purchase, state }: SandboxOrder): StorePurchase {
  return {
    id: purchase.purchaseId,
    receipt: encodeSandboxReceipt(purchase),
    isFinished: state === 'finished',
  };
}

/** The sandbox store. By default every purchase succeeds. */
export function createBillingStandIn({
  chooseOutcome = async () => 'purchased',
  orderStorage = createMemoryOrderStorage(),
}: BillingStandInOptions = {}): BillingStandIn {
  const purchaseChanges = createEmitter();

  async function listPurchases(): Promise<StorePurchase[]> {
    const order = orderStorage.get();
    if (!order || order.state === 'pending') return [];
    return Date.parse(order.purchase.expiresAt) > Date.now() ? [toStorePurchase(order)] : [];
  }

  return {
    store: 'google',
    getPlans: async () => PLANS,
    async purchase(planId, userId) {
      const outcome = await chooseOutcome();
      if (outcome === 'error') throw new Error(`Sandbox purchase failed: planId=${planId}`);
      if (outcome === 'cancelled') return { status: 'cancelled' };

      const purchase = createPurchase(planId, userId);
      const order: SandboxOrder = { purchase, state: outcome === 'pending' ? 'pending' : 'paid' };
      orderStorage.set(order);
      if (outcome === 'interrupted') return new Promise(() => undefined);
      if (outcome === 'pending') return { status: 'pending' };
      return { status: 'purchased', purchase: toStorePurchase(order) };
    },
    restore: listPurchases,
    entitlement: listPurchases,
    async finishPurchase({ id }) {
      const order = orderStorage.get();
      if (order?.purchase.purchaseId === id) orderStorage.set({ ...order, state: 'finished' });
    },
    onPurchasesChange: purchaseChanges.subscribe,
    emitPurchasesChange: purchaseChanges.emit,
    openSubscriptionSettings: () => Promise.resolve(),
  };
}
