import type { ReactNode } from 'react';
import { isRefusal } from '../api/errors';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  skeletonHeights?: number[];
  children(data: Data): ReactNode;
}

/** Shows a skeleton, an error or the data. Cached data stays on show unless the server refuses it. */
export function QueryView<Data>({ query, skeletonHeights, children }: Props<Data>): ReactNode {
  if (query.data !== undefined && !isRefusal(query.error)) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton heights={skeletonHeights} />;
}
