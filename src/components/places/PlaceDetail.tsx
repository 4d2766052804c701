import { useQueryClient } from '@tanstack/react-query';
import type { Place } from '@traction/core/api/places';
import { reviewRoutes } from '@traction/core/api/reviews';
import { useState, type ReactElement } from 'react';
import { useApiList } from '../../api/hooks';
import type { PlaceQuery } from '../../api/places';
import { useAccount } from '../../context/AccountContext';
import { space } from '../../theme';
import { ErrorState } from '../ErrorState';
import { Column } from '../Layout';
import { List } from '../List';
import { Skeleton } from '../Skeleton';
import { PlaceOverview } from './PlaceOverview';
import { PlaceTabs, type PlaceTab } from './PlaceTabs';
import { ReviewCard } from './ReviewCard';

interface Props {
  place: Place;
  query: PlaceQuery;
}

/** The body of the Place screen: one virtualized list whose rows are the reviews. */
export function PlaceDetail({ place, query }: Props): ReactElement {
  const { userId } = useAccount();
  const queryClient = useQueryClient();
  const [activeTab, setActiveTab] = useState<PlaceTab>('reviews');
  const isApproved = place.status === 'approved';
  const showsReviews =
    userId !== null && isApproved && place.ratingCount > 0 && activeTab === 'reviews';
  const reviewsQuery = useApiList(
    reviewRoutes.listReviews,
    { params: { id: place.id }, query: {} },
    { enabled: showsReviews },
  );
  const otherReviews = reviewsQuery.data?.items.filter(review => review.userId !== userId);

  function loadNextPage(): void {
    if (showsReviews && reviewsQuery.hasNextPage && !reviewsQuery.isFetchingNextPage)
      void reviewsQuery.fetchNextPage();
  }

  function renderReviewsStatus(): ReactElement | undefined {
    const { data, error, hasNextPage, refetch } = reviewsQuery;
    if (!showsReviews || (data && !hasNextPage)) return undefined;
    if (error) return <ErrorState error={error} onRetry={data ? loadNextPage : refetch} />;
    return <Skeleton heights={[96]} />;
  }

  return (
    <List
      data={showsReviews ? otherReviews : []}
      renderItem={({ item }) => <ReviewCard review={item} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      onEndReached={reviewsQuery.isFetchNextPageError ? undefined : loadNextPage}
      ListHeaderComponent={
        <Column $gap={space.x3}>
          <PlaceOverview place={place} query={query} />
          {isApproved && <PlaceTabs place={place} activeTab={activeTab} onChange={setActiveTab} />}
        </Column>
      }
      ListFooterComponent={renderReviewsStatus()}
    />
  );
}
