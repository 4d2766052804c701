import { billingRefusals, type AppStore } from '@traction/core/api/billing';
import { RefusalError } from '@traction/core/refusal';
import type { BillingAdapters } from '../../../server/src/billing/adapters';
import type {
  GoogleStoreVerifier,
  VerifiedPurchase,
} from '../../../server/src/billing/storeVerifier';
import { decodeSandboxReceipt, type SandboxPurchase } from '../../sandboxReceipt';
import type { StandIn } from './standIn';

interface BillingStandIn extends StandIn<BillingAdapters> {
  acknowledgedPurchaseIds: Set<string>;
}

function parseReceipt(receipt: string): SandboxPurchase {
  try {
    return decodeSandboxReceipt(receipt);
  } catch (cause) {
    throw new RefusalError(billingRefusals.invalidReceipt, { cause });
  }
}

/** Accepts the sandbox store's receipts. A sandbox notice's payload is a receipt. */
export function createBillingStandIn(): BillingStandIn {
  const purchasesById = new Map<string, SandboxPurchase>();
  const acknowledgedPurchaseIds = new Set<string>();

  function createVerifier(store: AppStore): GoogleStoreVerifier {
    async function verifyReceipt(receipt: string): Promise<VerifiedPurchase> {
      // As on Play, the id of a known purchase also serves as its receipt.
      const purchase = purchasesById.get(receipt) ?? parseReceipt(receipt);
      purchasesById.set(purchase.purchaseId, purchase);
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
