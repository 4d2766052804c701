import { isProPlanId, PRO_PLAN_IDS } from '@traction/core/api/billing';
import { Platform } from 'react-native';
import type { Billing } from '../services/billing';
import NativeBilling from './specs/NativeBilling';

export const billing: Billing = {
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  async getPlans() {
    const products = await NativeBilling.getProducts(Object.values(PRO_PLAN_IDS));
    return products.flatMap(({ id, ...prices }) => (isProPlanId(id) ? [{ id, ...prices }] : []));
  },
  async purchase(planId, userId) {
    const { status, purchase } = await NativeBilling.purchaseProduct(planId, userId);
    if (status === 'cancelled' || status === 'pending') return { status };
    if (!purchase) throw new Error(`Purchase result has no purchase: status=${status}`);
    return { status: 'purchased', purchase };
  },
  async restore() {
    await NativeBilling.syncPurchases();
    return NativeBilling.getPurchases();
  },
  entitlement: () => NativeBilling.getPurchases(),
  finishPurchase: ({ id }) => NativeBilling.finishPurchase(id),
  onPurchasesChange(listener) {
    const subscription = NativeBilling.onPurchasesChange(listener);
    return () => subscription.remove();
  },
  openSubscriptionSettings: () => NativeBilling.openSubscriptionSettings(),
};
