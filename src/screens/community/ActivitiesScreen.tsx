import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAthleteActivities } from '../../api/feed';
import { useAthleteProfile } from '../../api/people';
import { EmptyState } from '../../components/EmptyState';
import { ActivityCard } from '../../components/feed/ActivityCard';
import { FeedIcon } from '../../components/icons/FeedIcon';
import { PagedList } from '../../components/List';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';

/** Every activity of one athlete. */
export function ActivitiesScreen({ route }: ScreenProps<'Activities'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const { data: profile } = useAthleteProfile(userId);
  const activities = useAthleteActivities(userId);
  return (
    <Screen eyebrow={profile?.displayName} title={t('feed.activity')}>
      <PagedList
        query={activities}
        getKey={activity => activity.id}
        renderItem={activity => <ActivityCard activity={activity} opensProfile={false} />}
        empty={
          <EmptyState
            icon={FeedIcon}
            title={t('feed.empty.athlete.title')}
            message={t('feed.empty.athlete.message')}
          />
        }
      />
    </Screen>
  );
}
