import {
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  eventRoutes,
  type EventDetail,
  type eventDetailSchema,
  type EventSummary,
} from '@traction/core/api/events';
import type { Page } from '@traction/core/api/page';
import type { Route, RouteInput, RouteResponse } from '@traction/core/api/route';
import type { Coordinates } from '@traction/core/geo';
import { buildQueryKey, useApiList, useApiMutation, useApiQuery, type PagedData } from './hooks';

/** The routes whose responses a change to an event makes stale. */
export const EVENT_ROUTES = [
  eventRoutes.listNearbyEvents,
  eventRoutes.listPlaceEvents,
  eventRoutes.listJoinedEvents,
  eventRoutes.getEvent,
];

export function useEvent(id: string): UseQueryResult<EventDetail> {
  return useApiQuery(eventRoutes.getEvent, { params: { id } });
}

export function useNearbyEvents({
  lat,
  lon,
}: Coordinates): UseInfiniteQueryResult<PagedData<Page<EventSummary>>> {
  // Rounded to about 1 km, so that a short walk does not change the query key.
  const query = { lat: lat.toFixed(2), lon: lon.toFixed(2) };
  return useApiList(eventRoutes.listNearbyEvents, { query }, { keepsPreviousData: true });
}

type EventRoute = Route & { response: typeof eventDetailSchema };

interface EventMutationOptions {
  onSuccess?(event: EventDetail): void;
  onError?(error: Error): void;
}

/** A write that returns the event, which then replaces the cached one. */
export function useEventMutation<R extends EventRoute>(
  route: R,
  { onSuccess, onError }: EventMutationOptions = {},
): UseMutationResult<RouteResponse<R>, Error, RouteInput<R>> {
  const queryClient = useQueryClient();
  return useApiMutation(route, {
    invalidates: EVENT_ROUTES,
    onError,
    onSuccess(response) {
      const event = response as EventDetail;
      const queryKey = buildQueryKey(eventRoutes.getEvent, { params: { id: event.id } });
      queryClient.setQueryData(queryKey, event);
      onSuccess?.(event);
    },
  });
}
