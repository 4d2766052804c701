import { COMMUNITY_TOPIC } from '@traction/core/api/realtime';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useFeed } from '../../api/feed';
import { communityUpdates, useTopicSubscription } from '../../api/realtime/topics';
import { useToast } from '../../context/ToastContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ChevronUpIcon } from '../icons/ChevronUpIcon';
import { GlobeIcon } from '../icons/GlobeIcon';
import { PagedList } from '../List';
import { ActivityCard } from './ActivityCard';

/** Everyone's activities. New ones wait behind a button, so that a busy feed stays readable. */
export function CommunityFeed(): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const navigation = useStackNavigation();
  const feed = useFeed('community');
  const [hasNewActivity, setHasNewActivity] = useState(false);
  const [listKey, setListKey] = useState(0);

  useTopicSubscription(COMMUNITY_TOPIC, !hasNewActivity);
  useEffect(() => communityUpdates.subscribe(() => setHasNewActivity(true)), []);
  useEffect(() => {
    if (feed.isRefetching) setHasNewActivity(false);
  }, [feed.isRefetching]);

  async function showNewActivity(): Promise<void> {
    setHasNewActivity(false);
    // Remounting returns the list to the top without rendering the rows on the way.
    setListKey(listKey + 1);
    const { error } = await feed.refetch();
    if (error) showError(error, showNewActivity);
  }

  return (
    <>
      <PagedList
        key={listKey}
        query={feed}
        getKey={activity => activity.id}
        renderItem={activity => <ActivityCard activity={activity} />}
        empty={
          <EmptyState
            icon={GlobeIcon}
            title={t('feed.empty.community.title')}
            message={t('feed.empty.community.message')}
            action={{
              label: t('feed.empty.community.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'WorkoutTab' }),
            }}
          />
        }
      />
      {hasNewActivity && (
        <FloatingButton
          label={t('feed.newActivity')}
          icon={ChevronUpIcon}
          isCompact
          onPress={showNewActivity}
        />
      )}
    </>
  );
}

const FloatingButton = styled(Button)`
  position: absolute;
  top: ${space.x2}px;
  align-self: center;
`;
