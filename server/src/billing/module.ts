import { billingRoutes, type EarlyAccessFeature } from '@traction/core/api/billing';
import type { Module } from '../module';
import { acknowledgePurchaseJob } from './acknowledgement';
import { getSubscription } from './entitlement';
import { receiveNotice, submitReceipt } from './purchases';

/** Removing a feature from this list opens it to everyone, without an app release. */
const FEATURES_IN_EARLY_ACCESS: EarlyAccessFeature[] = ['monthlyRecap'];

export const billingModule: Module = {
  jobs: [acknowledgePurchaseJob],
  registerRoutes(router, context) {
    router.add(billingRoutes.submitReceipt, ({ caller, body }) =>
      submitReceipt(context, caller, body),
    );
    router.add(billingRoutes.getSubscription, ({ caller }) =>
      getSubscription(context.db, caller.userId),
    );
    router.add(billingRoutes.receiveAppleNotice, ({ body }) =>
      receiveNotice(context, 'apple', { payload: body.signedPayload }),
    );
    router.add(billingRoutes.receiveGoogleNotice, ({ body, request }) =>
      receiveNotice(context, 'google', {
        payload: body.message.data,
        authorization: request.headers.authorization,
      }),
    );
    router.add(billingRoutes.getFeatures, () => ({ earlyAccess: FEATURES_IN_EARLY_ACCESS }));
  },
};
