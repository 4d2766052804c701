import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../api/errors';
import { useIsOnline } from '../api/queryClient';
import { describeError } from '../i18n/describeError';
import { EmptyState } from './EmptyState';
import { OfflineIcon } from './icons/OfflineIcon';
import { WarningIcon } from './icons/WarningIcon';

interface Props {
  error: unknown;
  onRetry(): void;
}

/** Explains a failed load and offers a retry. */
export function ErrorState({ error, onRetry }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const isOffline = !useIsOnline() && error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? OfflineIcon : WarningIcon}
      color={isOffline ? 'data' : 'notice'}
      title={t(isOffline ? 'common.offline.title' : 'common.errors.title')}
      message={describeError(error, i18n)}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
