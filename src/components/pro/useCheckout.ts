import type { ProPlanId } from '@traction/core/api/billing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitPurchase } from '../../api/billing';
import { isRefusal } from '../../api/errors';
import { useUser } from '../../context/AuthContext';
import { requestBillingRetry } from '../../context/BillingSync';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import type { StorePurchase } from '../../services/billing';

/** `pending`: the store awaits the payment. `unverified`: paid, but the server was unreachable. */
export type CheckoutState = 'idle' | 'purchasing' | 'restoring' | 'pending' | 'unverified';

interface Checkout {
  state: CheckoutState;
  purchasePlan(planId: ProPlanId): void;
  restorePurchases(): void;
  retryVerification(): void;
}

/** Runs the Paywall's store operations and reports their failures. */
export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { id: userId } = useUser();
  const { showToast, showError, hideToast } = useToast();
  const submitPurchase = useSubmitPurchase();
  const [state, setState] = useState<CheckoutState>('idle');

  async function verifyPurchases(purchases: StorePurchase[]): Promise<CheckoutState> {
    const results = await Promise.allSettled(purchases.map(submitPurchase));
    if (results.some(result => result.status === 'fulfilled' && result.value.isPro)) return 'idle';

    const failure = results.find(result => result.status === 'rejected');
    if (!failure) {
      showToast({
        message: t('pro.nothingToRestore', { store: t(`pro.stores.${billing.store}`) }),
        tone: 'info',
      });
      return 'idle';
    }
    if (isRefusal(failure.reason)) {
      showError(failure.reason);
      return 'idle';
    }
    requestBillingRetry();
    return 'unverified';
  }

  function runStoreOperation(
    busyState: CheckoutState,
    operation: () => Promise<CheckoutState>,
  ): void {
    hideToast();
    setState(busyState);
    operation().then(setState, () => {
      setState('idle');
      showToast({ message: t('pro.storeError'), tone: 'error' });
    });
  }

  return {
    state,
    purchasePlan: planId =>
      runStoreOperation('purchasing', async () => {
        const result = await billing.purchase(planId, userId);
        if (result.status === 'purchased') return verifyPurchases([result.purchase]);
        return result.status === 'pending' ? 'pending' : 'idle';
      }),
    restorePurchases: () =>
      runStoreOperation('restoring', () => billing.restore().then(verifyPurchases)),
    retryVerification: () =>
      runStoreOperation('purchasing', () => billing.entitlement().then(verifyPurchases)),
  };
}
