import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { EmptyState } from '../../EmptyState';
import { LockIcon } from '../../icons/LockIcon';
import { ScrollScreen } from '../../Screen';

/** Shown in place of a trend when the athlete does not have Pro. */
export function LockedTrends(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ScrollScreen title={t('history.trends.title')}>
      <EmptyState
        icon={LockIcon}
        title={t('history.trends.lockedTitle')}
        message={t('history.trends.lockedMessage')}
        action={{
          label: t('history.trends.unlock'),
          onPress: () => navigation.navigate('Paywall'),
        }}
      />
    </ScrollScreen>
  );
}
