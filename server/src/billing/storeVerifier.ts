import type { AppStore, ProPlanId } from '@traction/core/api/billing';

/** A purchase as its store reported it at `reportedAt`. Times are ISO strings. */
export interface VerifiedPurchase {
  store: AppStore;
  purchaseId: string;
  /** Shared by the renewals of one subscription. */
  subscriptionId: string;
  /** The user id that the app gave to the store. Null for a purchase made outside the app. */
  accountId: string | null;
  planId: ProPlanId;
  expiresAt: string;
  graceExpiresAt: string | null;
  /** True when the purchase gives no access, whatever `expiresAt` says. */
  isRevoked: boolean;
  reportedAt: string;
  /** The purchase that a plan change or a new sign-up has replaced with this one. */
  replacedPurchaseId: string | null;
  needsAcknowledgement: boolean;
}

export interface StoreNotice {
  payload: string;
  /** The request's Authorization header. */
  authorization?: string;
}

/** Both methods throw a `RefusalError` for input that does not come from the store. */
export interface StoreVerifier {
  verifyReceipt(receipt: string): Promise<VerifiedPurchase>;
  /** Resolves to null for an authentic notice that concerns no Pro purchase. */
  verifyNotice(notice: StoreNotice): Promise<VerifiedPurchase | null>;
}

export interface GoogleStoreVerifier extends StoreVerifier {
  acknowledgePurchase(purchase: VerifiedPurchase): Promise<void>;
}
