import type { QueryClient } from '@tanstack/react-query';
import { badgeRoutes } from '@traction/core/api/badges';
import { feedRoutes, type Activity } from '@traction/core/api/feed';
import type { NotificationPayload } from '@traction/core/api/notificationPayload';
import { peopleRoutes } from '@traction/core/api/people';
import type { RealtimeEvent } from '@traction/core/api/realtime';
import type { Route } from '@traction/core/api/route';
import { userRoutes } from '@traction/core/api/users';
import { insertActivity } from '@traction/core/feed';
import { EVENT_ROUTES } from '../events';
import { ACTIVITY_QUERY_KEYS } from '../feed';
import { buildQueryKey, invalidateRoutes } from '../hooks';
import { removeCachedItem, updateCachedItem, updateCachedPages } from '../listCache';
import { INBOX_ROUTES } from '../notifications';
import { FOLLOW_ROUTES } from '../people';
import { RECORD_ROUTES } from '../records';
import { communityUpdates } from './topics';

const FRIENDS_FEED_KEY = buildQueryKey(feedRoutes.listFeed, { query: { scope: 'friends' } });

/** What each kind of notification makes stale besides the inbox. */
const STALE_ROUTES: Record<NotificationPayload['kind'], Route[] | 'all'> = {
  record: [...RECORD_ROUTES, userRoutes.getMe, badgeRoutes.listBadges],
  follow: [badgeRoutes.listBadges],
  event: EVENT_ROUTES,
  contribution: 'all',
  enforcement: 'all',
};

function invalidateAfterNotification(
  queryClient: QueryClient,
  kind: NotificationPayload['kind'],
): void {
  const routes = STALE_ROUTES[kind];
  if (routes === 'all') void queryClient.invalidateQueries();
  else invalidateRoutes(queryClient, [...INBOX_ROUTES, ...routes]);
}

/** Refetches everything that events keep current, after a time without a connection. */
export function invalidateLiveQueries(queryClient: QueryClient): void {
  const routes = [
    ...FOLLOW_ROUTES,
    ...INBOX_ROUTES,
    ...EVENT_ROUTES,
    ...RECORD_ROUTES,
    userRoutes.getMe,
  ];
  // A return to the foreground has usually started the same fetches already.
  invalidateRoutes(queryClient, routes, { cancelRefetch: false });
}

/** Activity events carry their content, so they cause no request. */
export function applyRealtimeEvent(queryClient: QueryClient, event: RealtimeEvent): void {
  switch (event.type) {
    case 'activityCreated':
      updateCachedPages<Activity>(queryClient, [FRIENDS_FEED_KEY], pages =>
        insertActivity(pages, { ...event.activity, myReactions: [] }),
      );
      break;
    case 'activityUpdated':
      updateCachedItem<Activity>(queryClient, ACTIVITY_QUERY_KEYS, event.activity.id, item => ({
        ...item,
        ...event.activity,
      }));
      break;
    case 'activityDeleted':
      removeCachedItem(queryClient, ACTIVITY_QUERY_KEYS, event.activityId);
      break;
    case 'communityUpdated':
      communityUpdates.emit();
      break;
    case 'followersChanged':
      invalidateRoutes(queryClient, [peopleRoutes.getAthlete, peopleRoutes.listFollowers]);
      break;
    case 'followingChanged':
      invalidateRoutes(queryClient, FOLLOW_ROUTES);
      break;
    case 'blocksChanged':
      void queryClient.invalidateQueries();
      break;
    case 'notification':
      invalidateAfterNotification(queryClient, event.kind);
      break;
    case 'heartbeat':
      break;
  }
}
