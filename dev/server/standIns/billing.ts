import { billingRefusals, type AppStore } from '@traction/core/api/billing';
import { RefusalError } from '@traction/core/refusal';
import type { BillingAdapters } from '../../../server/src/billing/adapters';
import type {
  GoogleStoreVerifier,
  VerifiedPurchase,
} from '../../../server/src/billing/storeVerifier';
import { decodeSandboxReceipt } from '../../sandboxReceipt';
import type { StandIn } from './standIn';

interface BillingStandIn extends StandIn<BillingAdapters> {
  acknowledgedPurchaseIds: Set<string>;
}

/** Accepts the sandbox store's receipts. A sandbox notice's payload is a receipt. */
export function createBillingStandIn(): BillingStandIn {
  const acknowledgedPurchaseIds = new Set<string>();

  function createVerifier(store: AppStore): GoogleStoreVerifier {
    async function verifyReceipt(receipt: string): Promise<VerifiedPurchase> {
      try {
        const purchase = decodeSandboxReceipt(receipt);
        return {
          ...purchase,
          store,
          subscriptionId: purchase.purchaseId,
          graceExpiresAt: null,
          isRevoked: false,
          replacedPurchaseId: null,
          needsAcknowledgement:
            store === 'google' && !acknowledgedPurchaseIds.has(purchase.purchaseId),
        };
      } catch (cause) {
        throw new RefusalError(billingRefusals.invalidReceipt, { cause });
      }
    }

    return {
      verifyReceipt,
      verifyNotice: ({ payload }) => verifyReceipt(payload),
      acknowledgePurchase: async ({ purchaseId }) => void acknowledgedPurchaseIds.add(purchaseId),
    };
  }

  return {
    adapters: {
      storeVerifiers: { apple: createVerifier('apple'), google: createVerifier('google') },
    },
    acknowledgedPurchaseIds,
  };
}
