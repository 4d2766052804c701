import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NearbyEvents } from '../../components/events/NearbyEvents';
import { CommunityFeed } from '../../components/feed/CommunityFeed';
import { FriendsFeed } from '../../components/feed/FriendsFeed';
import { IconButton } from '../../components/IconButton';
import { MagnifierIcon } from '../../components/icons/MagnifierIcon';
import { InboxButton } from '../../components/notifications/InboxButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ScreenProps } from '../../navigation/types';

const SEGMENTS = ['friends', 'community', 'events'] as const;

/** The Feed tab: friends' activity, everyone's activity, and events nearby. */
export function FeedScreen({ navigation, route }: ScreenProps<'Feed'>): ReactElement {
  const { t } = useTranslation();
  // A link can carry any value.
  const segment = SEGMENTS.find(value => value === route.params?.segment) ?? 'friends';
  return (
    <Screen
      eyebrow={t('feed.eyebrow')}
      title={t('common.tabs.feed')}
      actions={
        <>
          <IconButton
            icon={MagnifierIcon}
            label={t('people.search.title')}
            onPress={() => navigation.navigate('AthleteSearch')}
          />
          <InboxButton />
        </>
      }
      toolbar={
        <SegmentedControl
          label={t('feed.segments.label')}
          options={SEGMENTS.map(value => ({ value, label: t(`feed.segments.${value}`) }))}
          value={segment}
          onChange={value => navigation.setParams({ segment: value })}
        />
      }
    >
      {segment === 'friends' && <FriendsFeed />}
      {segment === 'community' && <CommunityFeed />}
      {segment === 'events' && <NearbyEvents />}
    </Screen>
  );
}
