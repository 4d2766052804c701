import { useQueryClient } from '@tanstack/react-query';
import type { Athlete } from '@traction/core/api/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/errors';
import { useAthleteActivities } from '../../api/feed';
import { useAthleteProfile } from '../../api/people';
import { AthleteRecords } from '../../components/arena/AthleteRecords';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ActivityCard } from '../../components/feed/ActivityCard';
import { IconButton } from '../../components/IconButton';
import { PersonIcon } from '../../components/icons/PersonIcon';
import { ShareIcon } from '../../components/icons/ShareIcon';
import { AthleteMenu } from '../../components/people/AthleteMenu';
import { FollowButton } from '../../components/people/FollowButton';
import { useShareProfile } from '../../components/people/useShareProfile';
import { BadgeCollection } from '../../components/profile/BadgeCollection';
import { ProfileCard } from '../../components/profile/ProfileCard';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import type { ScreenProps } from '../../navigation/types';
import { useStackNavigation } from '../../navigation/useStackNavigation';

const RECENT_ACTIVITY_COUNT = 3;

function ProfileActions({ athlete }: { athlete: Athlete }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const shareProfile = useShareProfile(athlete);
  return (
    <>
      <IconButton icon={ShareIcon} label={t('people.shareProfile')} onPress={shareProfile} />
      {athlete.id !== userId && <AthleteMenu athlete={athlete} />}
    </>
  );
}

function RecentActivities({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const activities = useAthleteActivities(userId, RECENT_ACTIVITY_COUNT);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.push('Activities', { userId }),
  };
  return (
    <>
      <SectionLabel
        title={t('feed.recentActivity')}
        action={activities.hasNextPage ? seeAllAction : undefined}
      />
      <QueryView query={activities} skeletonHeights={[160]}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(activity => (
              <ActivityCard key={activity.id} activity={activity} opensProfile={false} />
            ))
          ) : (
            <Card>
              <Text color="quiet">{t('feed.empty.athlete.message')}</Text>
            </Card>
          )
        }
      </QueryView>
    </>
  );
}

/** An athlete's profile as others see it. */
export function AthleteScreen({ navigation, route }: ScreenProps<'Athlete'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const queryClient = useQueryClient();
  const query = useAthleteProfile(userId);

  if (isRefusal(query.error)) {
    return (
      <ScrollScreen title={t('people.athlete')}>
        <EmptyState
          icon={PersonIcon}
          color="data"
          title={t('people.unavailable.title')}
          message={t('people.unavailable.message')}
          action={{
            label: t('people.search.title'),
            onPress: () => navigation.replace('AthleteSearch'),
          }}
        />
      </ScrollScreen>
    );
  }

  /** Each section owns its query, and each of those has `userId` in its key. */
  function refetchSections(): Promise<void> {
    return queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryHash }) => queryHash.includes(userId),
    });
  }

  return (
    <ScrollScreen
      title={t('people.athlete')}
      actions={query.data && <ProfileActions athlete={query.data} />}
      onRefresh={refetchSections}
    >
      <QueryView query={query} skeletonHeights={[300, 140, 140]}>
        {profile => (
          <>
            <ProfileCard
              athlete={profile}
              tags={profile.isFollower && <Tag label={t('people.followsYou')} />}
            >
              <FollowButton person={profile} />
            </ProfileCard>
            <AthleteRecords userId={userId} />
            <BadgeCollection userId={userId} />
            <RecentActivities userId={userId} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
