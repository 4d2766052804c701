import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { describeError } from '../i18n/describeError';
import { createRequiredContext } from '../utils/requiredContext';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

export interface Toast {
  message: string;
  tone?: 'success' | 'error' | 'record' | 'info';
  action?: { label: string; onPress(): void };
}

interface ToastActions {
  showToast(toast: Toast): void;
  showError(error: unknown, retry?: () => void): void;
  hideToast(): void;
  /** Makes `outletId` the outlet that draws toasts, until the returned function is called. */
  registerOutlet(outletId: string): () => void;
}

interface ToastState {
  toast: Toast | null;
  activeOutletId: string | undefined;
  /** The app has one outlet, and each open sheet adds another. */
  isSheetOpen: boolean;
}

const [ToastActionsContext, useToast] = createRequiredContext<ToastActions>('ToastProvider');
const [ToastStateContext, useToastState] = createRequiredContext<ToastState>('ToastProvider');
export { useToast, useToastState };

/** Holds the current toast. `ToastOutlet` draws it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { i18n } = useTranslation();
  const [toast, setToast] = useState<Toast | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast: setToast,
      showError(error, retry) {
        const action = retry && { label: i18n.t('common.retry'), onPress: retry };
        setToast({ message: describeError(error, i18n), tone: 'error', action });
      },
      hideToast: () => setToast(null),
      registerOutlet(outletId) {
        setOutletIds(ids => [...ids, outletId]);
        return () => setOutletIds(ids => ids.filter(id => id !== outletId));
      },
    }),
    [i18n],
  );
  const state = useMemo(
    () => ({ toast, activeOutletId: outletIds.at(-1), isSheetOpen: outletIds.length > 1 }),
    [toast, outletIds],
  );

  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastActionsContext>
  );
}
