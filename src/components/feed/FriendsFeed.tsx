import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeed } from '../../api/feed';
import { useUser } from '../../context/AuthContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { EmptyState } from '../EmptyState';
import { PeopleIcon } from '../icons/PeopleIcon';
import { Column } from '../Layout';
import { PagedList } from '../List';
import { SuggestedAthletes } from '../people/SuggestedAthletes';
import { SectionLabel } from '../SectionLabel';
import { ActivityCard } from './ActivityCard';

// A live card scrolls into view at the top of the list, and moves nothing further down.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** The activities of followed athletes, or athletes to follow when there are none. */
export function FriendsFeed(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: userId } = useUser();
  const feed = useFeed('friends');
  const ownActivityAction = {
    label: t('feed.ownActivity'),
    onPress: () => navigation.push('Activities', { userId }),
  };
  const header = <SectionLabel title={t('feed.latest')} action={ownActivityAction} />;
  return (
    <PagedList
      query={feed}
      getKey={activity => activity.id}
      renderItem={activity => <ActivityCard activity={activity} />}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      header={feed.data?.items.length ? header : undefined}
      empty={
        <Column>
          <EmptyState
            icon={PeopleIcon}
            title={t('feed.empty.friends.title')}
            message={t('feed.empty.friends.message')}
          />
          <SuggestedAthletes />
        </Column>
      }
    />
  );
}
