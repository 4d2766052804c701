import {
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type Environment,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { APPLICATION_ID, billingRefusals, isProPlanId } from '@traction/core/api/billing';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { StoreVerifier, VerifiedPurchase } from './storeVerifier';

export interface AppleVerifierOptions {
  rootCertificates: Buffer[];
  appAppleId: number;
  /** Excludes Xcode and LocalTesting, in which Apple's library checks no signature. */
  environments: (Environment.PRODUCTION | Environment.SANDBOX)[];
  /** Asks the OCSP responder that each certificate names. */
  checksRevocation: boolean;
}

function toIsoTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function toVerifiedPurchase(
  transaction: JWSTransactionDecodedPayload,
  renewalInfo: JWSRenewalInfoDecodedPayload = {},
): VerifiedPurchase | null {
  const { transactionId, originalTransactionId, productId, expiresDate, signedDate } = transaction;
  if (!transactionId || !originalTransactionId || !expiresDate || !signedDate) return null;
  if (!isProPlanId(productId)) return null;
  const { gracePeriodExpiresDate } = renewalInfo;
  return {
    store: 'apple',
    purchaseId: transactionId,
    subscriptionId: originalTransactionId,
    accountId: transaction.appAccountToken ?? null,
    planId: productId,
    expiresAt: toIsoTime(expiresDate),
    graceExpiresAt: gracePeriodExpiresDate ? toIsoTime(gracePeriodExpiresDate) : null,
    isRevoked: transaction.revocationDate !== undefined || transaction.isUpgraded === true,
    reportedAt: toIsoTime(signedDate),
    replacedPurchaseId: null,
    needsAcknowledgement: false,
  };
}

async function decodeNotice(
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<VerifiedPurchase | null> {
  const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
  if (!data?.signedTransactionInfo) return null;
  const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
  const renewalInfo = data.signedRenewalInfo
    ? await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo)
    : undefined;
  return toVerifiedPurchase(transaction, renewalInfo);
}

function isRetryableFailure(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

export function createAppleVerifier(options: AppleVerifierOptions): StoreVerifier {
  const { rootCertificates, checksRevocation, appAppleId } = options;
  const verifiers = options.environments.map(
    environment =>
      new SignedDataVerifier(
        rootCertificates,
        checksRevocation,
        environment,
        APPLICATION_ID,
        appAppleId,
      ),
  );

  async function decodeInAnyEnvironment<Result>(
    decode: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    for (const verifier of verifiers) {
      try {
        return await decode(verifier);
      } catch (cause) {
        if (isRetryableFailure(cause))
          throw new RefusalError(commonRefusals.unavailable, { cause });
        if (!(cause instanceof VerificationException)) throw cause;
      }
    }
    throw new RefusalError(billingRefusals.invalidReceipt);
  }

  return {
    async verifyReceipt(receipt) {
      const purchase = toVerifiedPurchase(
        await decodeInAnyEnvironment(verifier => verifier.verifyAndDecodeTransaction(receipt)),
      );
      if (!purchase) throw new RefusalError(billingRefusals.invalidReceipt);
      return purchase;
    },
    verifyNotice: ({ payload }) =>
      decodeInAnyEnvironment(verifier => decodeNotice(verifier, payload)),
  };
}
