import { billingRefusals, type AppStore, type Receipt } from '@traction/core/api/billing';
import type { User } from '@traction/core/api/users';
import { RefusalError } from '@traction/core/refusal';
import { sql } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { acquireTransactionLock, runTransaction } from '../database/transaction';
import { enqueueJob } from '../jobs/job';
import { getUser } from '../users/profile';
import { acknowledgePurchaseJob } from './acknowledgement';
import { updateProExpiry } from './entitlement';
import { findOwnerId } from './ownership';
import type { StoreNotice, VerifiedPurchase } from './storeVerifier';

/** The stored row is the same for any order and any repetition of the store's reports. */
async function upsertPurchase(
  transaction: Database,
  purchase: VerifiedPurchase,
  userId: string | null,
): Promise<void> {
  const { store, purchaseId, subscriptionId, planId, expiresAt, isRevoked, reportedAt } = purchase;
  const state = { planId, expiresAt, isRevoked, reportedAt };
  await transaction
    .insertInto('storePurchases')
    .values({ store, purchaseId, subscriptionId, ...state })
    .onConflict(conflict =>
      conflict
        .columns(['store', 'purchaseId'])
        .doUpdateSet(state)
        .where('storePurchases.reportedAt', '<=', reportedAt),
    )
    .execute();
  await transaction
    .updateTable('storePurchases')
    // Only a notice reports a grace period, so a later receipt must not erase it.
    .set({ userId, graceExpiresAt: sql`greatest(grace_expires_at, ${purchase.graceExpiresAt})` })
    .where('store', '=', store)
    .where('purchaseId', '=', purchaseId)
    .execute();
}

/** Returns the id of the user who held the replaced purchase. */
async function revokeReplacedPurchase(
  transaction: Database,
  { store, replacedPurchaseId, reportedAt }: VerifiedPurchase,
): Promise<string | null> {
  if (!replacedPurchaseId) return null;
  const replacedPurchase = await transaction
    .updateTable('storePurchases')
    .set({ isRevoked: true, reportedAt })
    .where('store', '=', store)
    .where('purchaseId', '=', replacedPurchaseId)
    .returning('userId')
    .executeTakeFirst();
  return replacedPurchase?.userId ?? null;
}

/** Stores `purchase`, gives it to `claimantId` if it is unclaimed, and returns its owner's id. */
async function recordPurchase(
  context: Context,
  purchase: VerifiedPurchase,
  claimantId: string | null,
): Promise<string | null> {
  const result = await runTransaction(context.db, async transaction => {
    await acquireTransactionLock(transaction, `subscription:${purchase.subscriptionId}`);
    const ownerId = (await findOwnerId(transaction, purchase)) ?? claimantId;
    await upsertPurchase(transaction, purchase, ownerId);
    const previousOwnerId = await revokeReplacedPurchase(transaction, purchase);
    const affectedUserIds = [ownerId, previousOwnerId].filter(userId => userId !== null);
    for (const userId of affectedUserIds) await updateProExpiry(transaction, userId);
    if (ownerId && purchase.needsAcknowledgement) {
      await enqueueJob(transaction, acknowledgePurchaseJob, { purchaseToken: purchase.purchaseId });
    }
    return { ownerId, affectedUserIds };
  });
  for (const userId of result.affectedUserIds) context.callers.evictUser(userId);
  return result.ownerId;
}

export async function submitReceipt(
  context: Context,
  { userId }: Caller,
  { store, receipt }: Receipt,
): Promise<User> {
  const purchase = await context.adapters.storeVerifiers[store].verifyReceipt(receipt);
  const ownerId = await recordPurchase(context, purchase, userId);
  if (ownerId !== userId) throw new RefusalError(billingRefusals.purchaseOwnedByOtherAccount);
  return getUser(context.db, context.settings, userId);
}

export async function receiveNotice(
  context: Context,
  store: AppStore,
  notice: StoreNotice,
): Promise<void> {
  const purchase = await context.adapters.storeVerifiers[store].verifyNotice(notice);
  if (purchase) await recordPurchase(context, purchase, null);
}
