import { QueryClient } from '@tanstack/react-query';
import { removeCachedItem } from '../listCache';

const QUERY_KEY = ['/feed'];
const PAGE = { items: [{ id: 'first' }, { id: 'second' }], nextCursor: null };
let queryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(QUERY_KEY, { pages: [PAGE], pageParams: [null] });
});

afterEach(() => queryClient.clear());

test('an edit survives a fetch that was already in flight', async () => {
  const pendingFetch = queryClient.fetchInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => PAGE,
    initialPageParam: null,
  });

  removeCachedItem(queryClient, [QUERY_KEY], 'first');
  await pendingFetch;

  expect(queryClient.getQueryData(QUERY_KEY).pages[0].items).toEqual([{ id: 'second' }]);
});

test('an edit leaves an invalidated list stale', async () => {
  await queryClient.invalidateQueries();

  removeCachedItem(queryClient, [QUERY_KEY], 'first');

  expect(queryClient.getQueryCache().find({ queryKey: QUERY_KEY }).isStaleByTime(60_000)).toBe(
    true,
  );
});
