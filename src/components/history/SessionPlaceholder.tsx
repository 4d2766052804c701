import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { EmptyState } from '../EmptyState';
import { HistoryIcon } from '../icons/HistoryIcon';
import { ScrollScreen } from '../Screen';
import { Skeleton } from '../Skeleton';

interface Props {
  isLoading: boolean;
}

/** The screen of a workout that is loading, or that the history does not have. */
export function SessionPlaceholder({ isLoading }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ScrollScreen title={t('history.session.defaultTitle')}>
      {isLoading ? (
        <Skeleton heights={[80, 180, 180]} />
      ) : (
        <EmptyState
          icon={HistoryIcon}
          title={t('history.session.missingTitle')}
          message={t('history.session.missingMessage')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      )}
    </ScrollScreen>
  );
}
