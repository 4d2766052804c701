import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartWorkout } from '../../../context/useStartWorkout';
import { EmptyState } from '../../EmptyState';
import { TrendIcon } from '../../icons/TrendIcon';

/** The empty state of the trend screens. */
export function EmptyTrend(): ReactElement {
  const { t } = useTranslation();
  const { startQuickWorkout } = useStartWorkout();
  return (
    <EmptyState
      icon={TrendIcon}
      title={t('history.trends.emptyTitle')}
      message={t('history.trends.emptyMessage')}
      action={{ label: t('history.trends.start'), onPress: startQuickWorkout }}
    />
  );
}
