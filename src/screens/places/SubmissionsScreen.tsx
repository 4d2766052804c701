import { submissionRoutes } from '@traction/core/api/submissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { EmptyState } from '../../components/EmptyState';
import { PinIcon } from '../../components/icons/PinIcon';
import { Column } from '../../components/Layout';
import { PagedList } from '../../components/List';
import { QueueEntryBanner } from '../../components/places/QueueEntryBanner';
import { SubmissionCard } from '../../components/places/SubmissionCard';
import { Screen } from '../../components/Screen';
import { useQueueEntries } from '../../context/AccountContext';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

/** The athlete's submissions and their decisions, under any unsent reviews and check-ins. */
export function SubmissionsScreen({ navigation }: ScreenProps<'Submissions'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiList(submissionRoutes.listSubmissions, { query: {} });
  const queueEntries = useQueueEntries().filter(
    ({ kind }) => kind === 'review' || kind === 'checkIn',
  );
  const queueBanners = (
    <Column $gap={space.x2}>
      {queueEntries.map(entry => (
        <QueueEntryBanner key={entry.key} entry={entry} />
      ))}
    </Column>
  );

  return (
    <Screen title={t('places.submissions.title')}>
      <PagedList
        query={query}
        gap={space.x2}
        header={queueEntries.length > 0 ? queueBanners : undefined}
        getKey={submission => submission.id}
        renderItem={submission => (
          <SubmissionCard
            submission={submission}
            onPress={() => navigation.push('Place', { placeId: submission.place.id })}
          />
        )}
        empty={
          <EmptyState
            icon={PinIcon}
            title={t('places.submissions.emptyTitle')}
            message={t('places.submissions.emptyMessage')}
            action={{
              label: t('places.add.title'),
              onPress: () => navigation.navigate('AddPlace'),
            }}
          />
        }
      />
    </Screen>
  );
}
