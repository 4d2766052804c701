import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InvalidateOptions,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@traction/core/api/page';
import type { Route, RouteInput, RouteResponse, UrlInput } from '@traction/core/api/route';
import { MINUTE_MS } from '@traction/core/duration';
import type { z } from 'zod';
import { useAuth } from '../context/AuthContext';
import { useToast } from '../context/ToastContext';
import type { Persistence } from '../storage/queryCache';
import { buildRequest } from './client';
import { useEnabledWhileFocused } from './useEnabledWhileFocused';

type PagedRoute = Route & { response: z.ZodType<Page<unknown>> };
type PageOf<R extends PagedRoute> = z.output<R['response']>;

export interface PagedData<FirstPage extends Page<unknown>> {
  items: FirstPage['items'];
  firstPage: FirstPage;
}

interface QueryOptions {
  enabled?: boolean;
  persistence?: Persistence;
  /** Shows the previous input's data while the new input loads. */
  keepsPreviousData?: boolean;
  staleTimeMs?: number;
}

interface MutationOptions<R extends Route> {
  /** The routes whose cached responses this write makes stale. */
  invalidates?: Route[];
  onSuccess?(response: RouteResponse<R>, input: RouteInput<R>): void;
  /** Replaces the default, which shows the error as a toast. */
  onError?(error: Error, input: RouteInput<R>): void;
}

/** Without `input`, the key matches every cached response of `route`. */
export function buildQueryKey<R extends Route>(route: R, input?: Partial<RouteInput<R>>): QueryKey {
  return input ? [route.path, input] : [route.path];
}

export function invalidateRoutes(
  queryClient: QueryClient,
  routes: Route[],
  options?: InvalidateOptions,
): void {
  const paths = new Set<unknown>(routes.map(route => route.path));
  void queryClient.invalidateQueries(
    { predicate: ({ queryKey }) => paths.has(queryKey[0]) },
    options,
  );
}

function useSharedOptions({
  enabled,
  persistence = 'recent',
  keepsPreviousData,
  staleTimeMs,
}: QueryOptions) {
  return {
    enabled: useEnabledWhileFocused(enabled),
    meta: { persistence, staleTimeMs },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...(staleTimeMs !== undefined && { staleTime: staleTimeMs }),
    ...(persistence === 'none' && { gcTime: MINUTE_MS }),
  };
}

export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: QueryOptions = {},
): UseQueryResult<RouteResponse<R>> {
  const { api } = useAuth();
  return useQuery({
    ...useSharedOptions(options),
    queryKey: buildQueryKey(route, input),
    queryFn: ({ signal }) => api.call(route, input, signal),
  });
}

function flattenPages<P extends Page<unknown>>({ pages }: { pages: P[] }): PagedData<P> {
  return { items: pages.flatMap(page => page.items), firstPage: pages[0] as P };
}

/** Reads a `{items, nextCursor}` route page by page. */
export function useApiList<R extends PagedRoute>(
  route: R,
  input: RouteInput<R>,
  options: QueryOptions = {},
): UseInfiniteQueryResult<PagedData<PageOf<R>>> {
  const { api } = useAuth();
  return useInfiniteQuery({
    ...useSharedOptions(options),
    queryKey: [...buildQueryKey(route, input), 'pages'],
    queryFn({ pageParam: cursor, signal }) {
      const query = { ...(input as UrlInput).query, cursor };
      return api.send(buildRequest(route, { ...input, query }), signal) as Promise<PageOf<R>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<PageOf<R>>,
  });
}

/** A write that needs a connection. Writes that must survive offline use the offline queue. */
export function useApiMutation<R extends Route>(
  route: R,
  { invalidates = [], onSuccess, onError }: MutationOptions<R> = {},
): UseMutationResult<RouteResponse<R>, Error, RouteInput<R>> {
  const { api } = useAuth();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  return useMutation({
    mutationFn: (input: RouteInput<R>) => api.call(route, input),
    onSuccess,
    onError: onError ?? (error => showError(error)),
    // Also after a refusal, which usually means that the cached data is out of date.
    onSettled: () => invalidateRoutes(queryClient, invalidates),
  });
}
