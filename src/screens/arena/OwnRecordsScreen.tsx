import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnRecords } from '../../api/records';
import { NoOwnRecords } from '../../components/arena/NoOwnRecords';
import { RecordCard } from '../../components/arena/RecordCard';
import { PagedList } from '../../components/List';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

/** Every record that the signed-in athlete has submitted, with its state. */
export function OwnRecordsScreen({ navigation }: ScreenProps<'OwnRecords'>): ReactElement {
  const { t } = useTranslation();
  const query = useOwnRecords();
  return (
    <Screen eyebrow={t('common.tabs.arena')} title={t('arena.records.own')}>
      <PagedList
        query={query}
        gap={space.x2}
        getKey={record => record.id}
        renderItem={record => (
          <RecordCard
            record={record}
            onPress={() => navigation.navigate('Record', { recordId: record.id })}
          />
        )}
        empty={<NoOwnRecords />}
      />
    </Screen>
  );
}
