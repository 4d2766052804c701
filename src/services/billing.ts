import type { AppStore, ProPlanId } from '@traction/core/api/billing';

export interface BillingPlan {
  id: ProPlanId;
  /** In the store account's currency, for comparing plans. */
  price: number;
  formattedPrice: string;
}

export interface StorePurchase {
  id: string;
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
  /** False until the purchase is finished (App Store) or acknowledged (Play). */
  isFinished: boolean;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'cancelled' | 'pending' };

/** The phone's app store. Only the server turns its receipts into Pro. */
export interface Billing {
  store: AppStore;
  getPlans(): Promise<BillingPlan[]>;
  /** The store binds the purchase to `userId`. */
  purchase(planId: ProPlanId, userId: string): Promise<PurchaseResult>;
  /** Like `entitlement`, after a sync with the store that may ask the athlete to authenticate. */
  restore(): Promise<StorePurchase[]>;
  /** The store account's active and unfinished purchases. Never shows a prompt. */
  entitlement(): Promise<StorePurchase[]>;
  /** Call it only after the server has stored the purchase. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports a change made outside `purchase`, such as a renewal or an approved payment. */
  onPurchasesChange(listener: () => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}
