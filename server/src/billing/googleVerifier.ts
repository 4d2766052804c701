import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { APPLICATION_ID, billingRefusals, isProPlanId } from '@traction/core/api/billing';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { assertNoticeSender, parsePurchaseToken, type NoticeSender } from './googleNotice';
import type { GoogleStoreVerifier, VerifiedPurchase } from './storeVerifier';

// The phone, Pub/Sub and the job queue each retry on their own schedule.
const REQUEST_OPTIONS = { timeout: 10_000, retry: false };
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

// A cancelled subscription runs until its expiry time, and a grace period extends that time.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

function toVerifiedPurchase(
  purchaseToken: string,
  subscription: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
  reportedAt: string,
): VerifiedPurchase | null {
  const { productId, expiryTime } = subscription.lineItems?.[0] ?? {};
  if (!isProPlanId(productId)) return null;
  const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState ?? '');
  // A subscription restarted from the Play Store carries the account of the one that expired.
  const account =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    store: 'google',
    purchaseId: purchaseToken,
    subscriptionId: purchaseToken,
    accountId: account?.obfuscatedExternalAccountId ?? null,
    planId: productId,
    expiresAt: new Date(expiryTime ?? reportedAt).toISOString(),
    graceExpiresAt: null,
    isRevoked: !isEntitled,
    reportedAt,
    replacedPurchaseId: isEntitled ? (subscription.linkedPurchaseToken ?? null) : null,
    needsAcknowledgement:
      isEntitled && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

function getHttpStatus(error: unknown): number {
  return error instanceof Error && 'status' in error ? Number(error.status ?? 0) : 0;
}

/** Drops the client's own error, whose URL would put the purchase token in the log. */
function createUnavailableError(error: unknown): RefusalError {
  const cause = new Error(`Play Developer API request failed: status=${getHttpStatus(error)}`);
  return new RefusalError(commonRefusals.unavailable, { cause });
}

export function createGoogleVerifier(
  { purchases }: androidpublisher_v3.Androidpublisher,
  noticeSender: NoticeSender,
): GoogleStoreVerifier {
  async function fetchPurchase(token: string): Promise<VerifiedPurchase | null> {
    const reportedAt = new Date().toISOString();
    try {
      const params = { packageName: APPLICATION_ID, token };
      const { data } = await purchases.subscriptionsv2.get(params, REQUEST_OPTIONS);
      return toVerifiedPurchase(token, data, reportedAt);
    } catch (error) {
      if (UNKNOWN_TOKEN_STATUSES.includes(getHttpStatus(error))) return null;
      throw createUnavailableError(error);
    }
  }

  return {
    async verifyReceipt(receipt) {
      const purchase = await fetchPurchase(receipt);
      if (!purchase) throw new RefusalError(billingRefusals.invalidReceipt);
      return purchase;
    },
    // A notice only names a purchase. Reading its current state makes the notices' order irrelevant.
    async verifyNotice({ payload, authorization }) {
      await assertNoticeSender(noticeSender, authorization);
      const purchaseToken = parsePurchaseToken(payload);
      return purchaseToken ? fetchPurchase(purchaseToken) : null;
    },
    async acknowledgePurchase({ planId, purchaseId }) {
      try {
        await purchases.subscriptions.acknowledge(
          {
            packageName: APPLICATION_ID,
            subscriptionId: planId,
            token: purchaseId,
            requestBody: {},
          },
          REQUEST_OPTIONS,
        );
      } catch (error) {
        throw createUnavailableError(error);
      }
    },
  };
}
