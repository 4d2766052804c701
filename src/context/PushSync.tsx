import { useMutation, useQueryClient } from '@tanstack/react-query';
import { notificationRoutes } from '@traction/core/api/notifications';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateRoutes } from '../api/hooks';
import { INBOX_ROUTES, usePushPermission } from '../api/notifications';
import { openLink } from '../navigation/links';
import { useAuth } from './AuthContext';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

/** Runs after each permission check, which retries a failure and picks up a rotated token. */
function useDeviceRegistration(): void {
  const { push } = useServices();
  const { api } = useAuth();
  const { data: permission, dataUpdatedAt: checkedAtMs } = usePushPermission();
  const registeredToken = useRef<string | null>(null);
  const { mutate: registerDevice } = useMutation({
    scope: { id: 'deviceRegistration' },
    async mutationFn() {
      const device = await push.getToken();
      if (!device || device.token === registeredToken.current) return;
      await api.call(notificationRoutes.registerDevice, { body: device });
      registeredToken.current = device.token;
    },
  });

  useEffect(() => {
    if (permission === 'granted') registerDevice();
  }, [permission, checkedAtMs, registerDevice]);
}

function usePushMessages(): void {
  const { i18n } = useTranslation();
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  useEffect(
    () =>
      push.onMessage(({ title, body, link, wasTapped }) => {
        invalidateRoutes(queryClient, INBOX_ROUTES);
        if (wasTapped) {
          if (link) openLink(link);
          return;
        }
        const action = link
          ? { label: i18n.t('notifications.open'), onPress: () => openLink(link) }
          : undefined;
        const [firstBodyLine] = body.split('\n');
        showToast({ message: `${title}\n${firstBodyLine}`, tone: 'info', action });
      }),
    [push, queryClient, showToast, i18n],
  );
}

/** Registers this phone for pushes, and handles those that arrive or are tapped. */
export function PushSync(): null {
  useDeviceRegistration();
  usePushMessages();
  return null;
}
