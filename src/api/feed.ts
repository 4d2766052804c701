import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  feedRoutes,
  type Activity,
  type FeedScope,
  type ReactionType,
} from '@traction/core/api/feed';
import { DEFAULT_PAGE_SIZE } from '@traction/core/api/page';
import type { Route } from '@traction/core/api/route';
import { MINUTE_MS } from '@traction/core/duration';
import { applyReaction } from '@traction/core/feed';
import { useEffect } from 'react';
import { useAuth } from '../context/AuthContext';
import { buildQueryKey, useApiList } from './hooks';
import { updateCachedItem } from './listCache';
import { useOptimisticToggle } from './useOptimisticToggle';

const OFFLINE_ITEM_COUNT = 50;
const OFFLINE_PAGE_COUNT = OFFLINE_ITEM_COUNT / DEFAULT_PAGE_SIZE;
// Realtime events keep a feed current between fetches.
const FEED_STALE_TIME_MS = 2 * MINUTE_MS;

export const ACTIVITY_ROUTES: Route[] = [feedRoutes.listFeed, feedRoutes.listAthleteActivities];
export const ACTIVITY_QUERY_KEYS = ACTIVITY_ROUTES.map(route => buildQueryKey(route));

export type ActivityQuery = UseInfiniteQueryResult<{ items: Activity[] }>;

/** Drops the deep pages, which a refetch would request one by one, and marks the rest stale. */
function expireFeed(queryClient: QueryClient, scope: FeedScope): void {
  queryClient.setQueriesData<InfiniteData<unknown>>(
    { queryKey: buildQueryKey(feedRoutes.listFeed, { query: { scope } }) },
    data =>
      data && {
        pages: data.pages.slice(0, OFFLINE_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, OFFLINE_PAGE_COUNT),
      },
    { updatedAt: 0 },
  );
}

export function useFeed(scope: FeedScope): ActivityQuery {
  const queryClient = useQueryClient();
  const feed = useApiList(
    feedRoutes.listFeed,
    { query: { scope } },
    {
      persistence: 'pinned',
      staleTimeMs: FEED_STALE_TIME_MS,
    },
  );

  const { data, hasNextPage, isFetching, isError, fetchNextPage } = feed;
  const itemCount = data?.items.length ?? 0;
  const needsOfflineItems =
    hasNextPage && itemCount < OFFLINE_ITEM_COUNT && !isFetching && !isError;
  useEffect(() => {
    if (needsOfflineItems) void fetchNextPage();
  }, [needsOfflineItems, fetchNextPage]);

  // A feed that is not mounted has no subscriptions, so it must be fetched again when it returns.
  useEffect(() => () => expireFeed(queryClient, scope), [queryClient, scope]);

  function refetchFirstPages() {
    expireFeed(queryClient, scope);
    return feed.refetch();
  }

  return { ...feed, refetch: refetchFirstPages };
}

export function useAthleteActivities(userId: string, limit = DEFAULT_PAGE_SIZE): ActivityQuery {
  return useApiList(feedRoutes.listAthleteActivities, { params: { id: userId }, query: { limit } });
}

export function useReactionToggle(activity: Activity, type: ReactionType): () => void {
  const { api } = useAuth();
  const queryClient = useQueryClient();
  const { id } = activity;
  return useOptimisticToggle({
    key: `reaction:${id}:${type}`,
    value: activity.myReactions.includes(type),
    showValue: isSet =>
      updateCachedItem<Activity>(queryClient, ACTIVITY_QUERY_KEYS, id, item =>
        applyReaction(item, type, isSet),
      ),
    saveValue: isSet =>
      api.call(isSet ? feedRoutes.addReaction : feedRoutes.removeReaction, {
        params: { id, type },
      }),
  });
}
