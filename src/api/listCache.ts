import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Page } from '@traction/core/api/page';

/** Edits the `useApiList` caches that match `queryKeys`. `updatePages` must be idempotent. */
export function updateCachedPages<Item>(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
  updatePages: (pages: Page<Item>[]) => Page<Item>[],
): void {
  function updateQuery({ queryKey, state }: Query): void {
    queryClient.setQueryData<InfiniteData<Page<Item>>>(
      queryKey,
      data => data && { ...data, pages: updatePages(data.pages) },
      // A partial edit must not make a stale list count as fresh.
      { updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt },
    );
  }

  const queryCache = queryClient.getQueryCache();
  for (const query of queryKeys.flatMap(queryKey => queryCache.findAll({ queryKey }))) {
    updateQuery(query);
    // A fetch in flight overwrites the edit when it succeeds. It reports its own failure.
    if (query.state.fetchStatus === 'fetching') {
      query.promise?.then(
        () => updateQuery(query),
        () => undefined,
      );
    }
  }
}

export function updateCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
  itemId: string,
  updateItem: (item: Item) => Item,
): void {
  updateCachedPages<Item>(queryClient, queryKeys, pages =>
    pages.map(page => ({
      ...page,
      items: page.items.map(item => (item.id === itemId ? updateItem(item) : item)),
    })),
  );
}

export function removeCachedItem(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
  itemId: string,
): void {
  updateCachedPages<{ id: string }>(queryClient, queryKeys, pages =>
    pages.map(page => ({ ...page, items: page.items.filter(item => item.id !== itemId) })),
  );
}
