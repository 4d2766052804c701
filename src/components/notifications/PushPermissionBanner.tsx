import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushPermission, useRequestPushPermission } from '../../api/notifications';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { Banner } from '../Banner';
import { BellIcon } from '../icons/BellIcon';

/** Says that the phone will show no push, and offers the way to allow it. */
export function PushPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showError } = useToast();
  const { data: permission } = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? {
          label: t('common.openSettings'),
          onPress: () => system.openAppSettings().catch(showError),
        }
      : { label: t('notifications.permission.allow'), onPress: requestPermission };
  return (
    <Banner
      icon={BellIcon}
      title={t('notifications.permission.title')}
      message={t(`notifications.permission.${permission}`)}
      action={action}
    />
  );
}
