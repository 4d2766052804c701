import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { EmptyState } from '../EmptyState';
import { TrophyIcon } from '../icons/TrophyIcon';

/** The empty state of the signed-in athlete's records. */
export function NoOwnRecords(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon={TrophyIcon}
      color="record"
      title={t('arena.records.emptyTitle')}
      message={t('arena.records.emptyOwnMessage')}
      action={{ label: t('arena.submit'), onPress: () => navigation.navigate('SubmitRecord') }}
    />
  );
}
