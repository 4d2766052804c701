import type { Place } from '@traction/core/api/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAccount } from '../../context/AccountContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { PlaceLeaderboard } from '../arena/PlaceLeaderboard';
import { EmptyState } from '../EmptyState';
import { PlaceEvents } from '../events/PlaceEvents';
import { PeopleIcon } from '../icons/PeopleIcon';
import { Column } from '../Layout';
import { SegmentedControl } from '../SegmentedControl';
import { MyReviewCard } from './MyReviewCard';
import { RatingSummary } from './RatingSummary';

const PLACE_TABS = ['reviews', 'leaderboard', 'events'] as const;
export type PlaceTab = (typeof PLACE_TABS)[number];

interface Props {
  place: Place;
  activeTab: PlaceTab;
  onChange(tab: PlaceTab): void;
}

/** The tabs of a place. Other athletes' reviews follow as rows of the parent list. */
export function PlaceTabs({ place, activeTab, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isGuest = useAccount().userId === null;
  const ratingSummary = place.ratingCount > 0 && <RatingSummary place={place} />;

  if (isGuest) {
    return (
      <Section $gap={space.x3}>
        {ratingSummary}
        <EmptyState
          icon={PeopleIcon}
          title={t('places.guestTitle')}
          message={t('places.guestMessage')}
          action={{
            label: t('common.guest.action'),
            onPress: () => navigation.navigate('SignInPrompt'),
          }}
        />
      </Section>
    );
  }
  return (
    <Section $gap={space.x3}>
      <SegmentedControl
        label={t('places.tabs.label')}
        options={PLACE_TABS.map(tab => ({ value: tab, label: t(`places.tabs.${tab}`) }))}
        value={activeTab}
        onChange={onChange}
      />
      {activeTab === 'reviews' && ratingSummary}
      {activeTab === 'reviews' && <MyReviewCard place={place} />}
      {activeTab === 'leaderboard' && <PlaceLeaderboard placeId={place.id} />}
      {activeTab === 'events' && <PlaceEvents placeId={place.id} />}
    </Section>
  );
}

const Section = styled(Column)`
  margin-top: ${space.x3}px;
`;
