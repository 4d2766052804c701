import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { CACHE_KEY_PREFIX, type StorageFormat, type Store } from './store';

const STORAGE_KEY = `${CACHE_KEY_PREFIX}queries`;
const WRITE_DELAY_MS = 500;
// Even at 3 bytes per character, this stays under Android's 2 MB limit for one value.
export const MAX_CACHE_CHARACTERS = 500_000;
// With DEFAULT_PAGE_SIZE, two pages are the last 50 items of a list.
const MAX_CACHED_PAGES = 2;

/** How a query is kept for offline use: evicted oldest first, evicted last, or not kept. */
export type Persistence = 'recent' | 'pinned' | 'none';

const cachedQuerySchema = z.object({
  queryKey: z.array(z.unknown()).readonly(),
  updatedAt: z.number(),
  isPinned: z.boolean(),
  data: z.unknown(),
});
type CachedQuery = z.output<typeof cachedQuerySchema>;

const FORMAT: StorageFormat<CachedQuery[]> = { version: 1, schema: z.array(cachedQuerySchema) };

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function toCachedQuery({ queryKey, state: { data, dataUpdatedAt }, meta }: Query): CachedQuery {
  return {
    queryKey,
    updatedAt: dataUpdatedAt,
    isPinned: meta?.persistence === 'pinned',
    data: isPaged(data)
      ? {
          pages: data.pages.slice(0, MAX_CACHED_PAGES),
          pageParams: data.pageParams.slice(0, MAX_CACHED_PAGES),
        }
      : data,
  };
}

function isPersisted(query: Query): boolean {
  return (
    query.state.data !== undefined && ['recent', 'pinned'].includes(String(query.meta?.persistence))
  );
}

function selectQueriesToCache(queryClient: QueryClient): CachedQuery[] {
  let characterCount = 0;
  return queryClient
    .getQueryCache()
    .findAll({ predicate: isPersisted })
    .map(toCachedQuery)
    .sort((a, b) => Number(b.isPinned) - Number(a.isPinned) || b.updatedAt - a.updatedAt)
    .filter(query => {
      characterCount += JSON.stringify(query).length;
      return characterCount <= MAX_CACHE_CHARACTERS;
    });
}

export async function restoreQueryCache(store: Store, queryClient: QueryClient): Promise<void> {
  for (const { queryKey, updatedAt, isPinned, data } of (await store.read(STORAGE_KEY, FORMAT)) ??
    []) {
    const meta = { persistence: isPinned ? 'pinned' : 'recent' };
    queryClient
      .getQueryCache()
      .build(queryClient, queryClient.defaultQueryOptions({ queryKey, meta }))
      .setState({
        data,
        dataUpdatedAt: updatedAt,
        dataUpdateCount: 1,
        status: 'success',
        isInvalidated: true,
      });
  }
}

export function writeQueryCache(store: Store, queryClient: QueryClient): Promise<void> {
  // A failed write only means that the data is fetched again.
  return store.write(STORAGE_KEY, FORMAT, selectQueriesToCache(queryClient)).catch(() => undefined);
}

/** Calls `write` at most once per `delayMs` when matching queries get data. Returns the cleanup. */
export function writeAfterQueryUpdates(
  queryClient: QueryClient,
  isMatch: (query: Query) => boolean,
  delayMs: number,
  write: () => Promise<void>,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleTimeout(): void {
    timer = undefined;
    void write();
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && event.action.type === 'success' && isMatch(event.query)) {
      timer ??= setTimeout(handleTimeout, delayMs);
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Writes the cache shortly after each change. Returns the function that stops it. */
export function persistQueryCache(store: Store, queryClient: QueryClient): () => void {
  return writeAfterQueryUpdates(queryClient, isPersisted, WRITE_DELAY_MS, () =>
    writeQueryCache(store, queryClient),
  );
}
