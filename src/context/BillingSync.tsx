import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { userRoutes } from '@traction/core/api/users';
import { SECOND_MS } from '@traction/core/duration';
import { useEffect } from 'react';
import { useSubmitPurchase } from '../api/billing';
import { isRefusal } from '../api/errors';
import { invalidateRoutes } from '../api/hooks';
import { createEmitter } from '../utils/emitter';
import { createMutex } from '../utils/mutex';
import { useUser } from './AuthContext';
import { useServices } from './ServicesContext';

const RETRY_DELAY_MS = 30 * SECOND_MS;

const retryRequests = createEmitter();

/** Makes `BillingSync` submit a purchase whose first submission failed. */
export const requestBillingRetry = retryRequests.emit;

/** Submits the purchases that the server may not know: at launch, on return and on reconnection. */
export function BillingSync(): null {
  const { billing } = useServices();
  const { isPro } = useUser();
  const submitPurchase = useSubmitPurchase();
  const queryClient = useQueryClient();

  useEffect(() => {
    const runExclusive = createMutex();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    async function submitPurchases(): Promise<void> {
      // A phone without a store account has no purchases to submit.
      const purchases = await billing.entitlement().catch(() => []);
      // Without Pro, a finished purchase means that the server missed a renewal notice.
      for (const purchase of purchases.filter(({ isFinished }) => !isFinished || !isPro)) {
        if (isStopped) return;
        await submitPurchase(purchase).catch(error => {
          if (!isRefusal(error)) scheduleRetry();
        });
      }
    }

    function startSync(): void {
      void runExclusive(submitPurchases);
    }

    function scheduleRetry(): void {
      clearTimeout(retryTimer);
      if (!isStopped) retryTimer = setTimeout(startSync, RETRY_DELAY_MS);
    }

    const cleanups = [
      billing.onPurchasesChange(startSync),
      retryRequests.subscribe(scheduleRetry),
      focusManager.subscribe(isFocused => isFocused && startSync()),
      onlineManager.subscribe(isOnline => isOnline && startSync()),
    ];
    startSync();
    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
      cleanups.forEach(cleanup => cleanup());
    };
  }, [billing, isPro, submitPurchase]);

  // A refund or an expiry leaves no purchase to submit: the store tells the server directly.
  useEffect(
    () => billing.onPurchasesChange(() => invalidateRoutes(queryClient, [userRoutes.getMe])),
    [billing, queryClient],
  );

  return null;
}
