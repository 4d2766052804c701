import { z } from 'zod';
import { defineJob } from '../jobs/job';

/** Play refunds a purchase that is not acknowledged within three days. */
export const acknowledgePurchaseJob = defineJob({
  name: 'acknowledgePurchase',
  payloadSchema: z.object({ purchaseToken: z.string() }),
  async run({ adapters }, { purchaseToken }) {
    const { google } = adapters.storeVerifiers;
    const purchase = await google.verifyReceipt(purchaseToken);
    if (purchase.needsAcknowledgement) await google.acknowledgePurchase(purchase);
  },
});
