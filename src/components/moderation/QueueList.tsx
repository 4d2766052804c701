import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { QueueItem } from '@traction/core/api/placeModeration';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { CheckIcon } from '../icons/CheckIcon';
import { PagedList } from '../List';

/** Queues hold private notes and signed URLs, so they are not stored on the phone. */
export const QUEUE_QUERY_OPTIONS = { persistence: 'none' } as const;

interface Props<Item> {
  query: UseInfiniteQueryResult<{ items: Item[] }>;
  card: ComponentType<{ item: Item }>;
}

/** A moderation queue, oldest first. */
export function QueueList<Item extends QueueItem>({
  query,
  card: ItemCard,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      getKey={item => item.id}
      renderItem={item => <ItemCard item={item} />}
      empty={
        <EmptyState
          icon={CheckIcon}
          title={t('moderation.emptyTitle')}
          message={t('moderation.emptyMessage')}
        />
      }
    />
  );
}
