import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { space } from '../../../theme';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { BellIcon } from '../../icons/BellIcon';
import { Row } from '../../Layout';
import { Text } from '../../Text';

const DISMISSAL_KEY = 'isTimerPermissionDismissed';
const DISMISSAL_FORMAT = { version: 1, schema: z.boolean() };

type TimerPermission = 'notifications' | 'alarms';

/** Offers the permission that the lock-screen rest notification still lacks, until it is dismissed. */
export function TimerPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const {
    push,
    localNotifications: { exactAlarms },
  } = useServices();
  const { store } = useAccount();
  const { showError } = useToast();

  async function findMissingPermission(): Promise<TimerPermission | null> {
    if (await store.read(DISMISSAL_KEY, DISMISSAL_FORMAT)) return null;
    const status = await push.getPermission();
    if (status === 'undetermined') return 'notifications';
    return status === 'granted' && exactAlarms && !(await exactAlarms.isAllowed())
      ? 'alarms'
      : null;
  }

  // As a query, the check runs again when the athlete returns from the system settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['timerPermission'],
    queryFn: findMissingPermission,
    staleTime: 0,
    meta: { persistence: 'none' },
  });
  if (!permission) return null;

  function requestPermission(): void {
    const request =
      permission === 'alarms' ? exactAlarms?.openSettings() : push.requestPermission();
    request?.then(() => refetch(), showError);
  }

  function dismissBanner(): void {
    store.write(DISMISSAL_KEY, DISMISSAL_FORMAT, true).then(() => refetch(), showError);
  }

  return (
    <Card>
      <Row $gap={space.x3} $align="flex-start">
        <BellIcon size={20} color="timer" />
        <Text variant="caption" fill>
          {t(`workout.permissions.${permission}`)}
        </Text>
      </Row>
      <Row $gap={space.x2} $justify="flex-end" $wrap>
        <Button
          label={t('workout.permissions.dismiss')}
          variant="plain"
          isCompact
          onPress={dismissBanner}
        />
        <Button
          label={t('workout.permissions.allow')}
          variant="secondary"
          isCompact
          onPress={requestPermission}
        />
      </Row>
    </Card>
  );
}
