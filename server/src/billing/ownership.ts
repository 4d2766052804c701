import { idSchema } from '@traction/core/api/fields';
import type { Database } from '../database/connection';
import type { VerifiedPurchase } from './storeVerifier';

async function findBuyerId(db: Database, { accountId }: VerifiedPurchase): Promise<string | null> {
  const { data: userId } = idSchema.safeParse(accountId);
  if (!userId) return null;
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.id ?? null;
}

async function findSubscriberId(db: Database, purchase: VerifiedPurchase): Promise<string | null> {
  const subscriptionIds = [purchase.subscriptionId, purchase.replacedPurchaseId].filter(
    id => id !== null,
  );
  const latestPurchase = await db
    .selectFrom('storePurchases')
    .select('userId')
    .where('store', '=', purchase.store)
    .where('subscriptionId', 'in', subscriptionIds)
    .where('userId', 'is not', null)
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latestPurchase?.userId ?? null;
}

/**
 * A purchase belongs to the account that made it. When that account is unknown or deleted, it
 * belongs to the account that holds the same subscription. Null means that it is unclaimed.
 */
export async function findOwnerId(
  db: Database,
  purchase: VerifiedPurchase,
): Promise<string | null> {
  return (await findBuyerId(db, purchase)) ?? findSubscriberId(db, purchase);
}
