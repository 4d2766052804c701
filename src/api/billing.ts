import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { billingRefusals, billingRoutes, type AppStore } from '@traction/core/api/billing';
import type { User } from '@traction/core/api/users';
import { useCallback } from 'react';
import { useAuth } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import type { Billing, BillingPlan, StorePurchase } from '../services/billing';
import { matchesRefusal } from './errors';
import { useApiQuery } from './hooks';

async function loadPlans(billing: Billing): Promise<BillingPlan[]> {
  const plans = await billing.getPlans();
  if (plans.length === 0) throw new Error(`The store lists no Pro plan: store=${billing.store}`);
  return plans;
}

export function useProPlans(): UseQueryResult<BillingPlan[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['billingPlans'], queryFn: () => loadPlans(billing) });
}

/** The store that bills the athlete's subscription, which may not be this phone's store. */
export function useSubscriptionStore(): AppStore | null {
  return useApiQuery(billingRoutes.getSubscription, {}).data?.store ?? null;
}

/** Returns a function that has the server verify a purchase, then finishes it with the store. */
export function useSubmitPurchase(): (purchase: StorePurchase) => Promise<User> {
  const { billing } = useServices();
  const { api, setUser } = useAuth();
  const queryClient = useQueryClient();
  return useCallback(
    async purchase => {
      // A purchase that stays unfinished is submitted again by the next sync.
      const finishPurchase = () => billing.finishPurchase(purchase).catch(() => undefined);
      const body = { store: billing.store, receipt: purchase.receipt };
      try {
        const user = await api.call(billingRoutes.submitReceipt, { body });
        await finishPurchase();
        setUser(user);
        void queryClient.invalidateQueries();
        return user;
      } catch (error) {
        // The server has stored this purchase for its owner.
        if (matchesRefusal(error, billingRefusals.purchaseOwnedByOtherAccount))
          await finishPurchase();
        throw error;
      }
    },
    [api, billing, queryClient, setUser],
  );
}
