import { useIsFocused } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { isRefusal } from '../api/errors';
import type { Space } from '../theme';
import { ErrorState } from './ErrorState';
import { QueryView } from './QueryView';
import { Skeleton } from './Skeleton';
import { useScrollProps } from './useScrollProps';

// Screens of rows kept mounted around the visible one.
const WINDOW_SIZE = 7;

type ListProps<Item> = Omit<FlatListProps<Item>, 'onRefresh'> & {
  gap?: Space;
  onRefresh?(): Promise<unknown>;
};

/** A virtualized list that fills a `Screen`. */
export function List<Item>({ gap, onRefresh, ...listProps }: ListProps<Item>): ReactElement {
  const scrollProps = useScrollProps({ gap, onRefresh });
  return <FlatList windowSize={WINDOW_SIZE} {...scrollProps} {...listProps} />;
}

interface PagedListProps<Item> extends Pick<
  ListProps<Item>,
  'gap' | 'onScroll' | 'maintainVisibleContentPosition'
> {
  query: UseInfiniteQueryResult<{ items: Item[] }>;
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactElement | null;
  header?: ReactElement;
  empty: ReactElement;
}

/** A `List` over `useApiList`, with paging, pull to refresh and every state. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  header,
  empty,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  // A hidden list can have no height, and would then reach its end after every page.
  const loadsOnScroll = useIsFocused() && !query.isFetchNextPageError;

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage });
  }

  const footer = query.isFetchNextPageError ? (
    <ErrorState error={query.error} onRetry={loadNextPage} />
  ) : (
    <Skeleton heights={[64]} />
  );

  return (
    <List
      data={query.data && !isRefusal(query.error) ? query.data.items : []}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      {...listProps}
      onRefresh={query.refetch}
      onEndReached={loadsOnScroll ? loadNextPage : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={query.hasNextPage ? footer : undefined}
    />
  );
}
