import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingRecords } from '../../api/records';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { EmptyState } from '../EmptyState';
import { CheckIcon } from '../icons/CheckIcon';
import { PagedList } from '../List';
import { RecordCard } from './RecordCard';

/** The pending records that a moderator can judge, oldest first. */
export function RecordQueue(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = usePendingRecords();
  return (
    <PagedList
      query={query}
      getKey={record => record.id}
      renderItem={record => (
        <RecordCard
          record={record}
          showsAthlete
          onPress={() => navigation.navigate('JudgeRecord', { recordId: record.id })}
        />
      )}
      empty={
        <EmptyState
          icon={CheckIcon}
          title={t('arena.judging.emptyTitle')}
          message={t('arena.judging.emptyMessage')}
        />
      }
    />
  );
}
