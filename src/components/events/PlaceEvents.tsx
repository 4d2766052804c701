import { eventRoutes } from '@traction/core/api/events';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { AddIcon } from '../icons/AddIcon';
import { CalendarIcon } from '../icons/CalendarIcon';
import { Column } from '../Layout';
import { QueryView } from '../QueryView';
import { EventCard } from './EventCard';

interface Props {
  placeId: string;
}

/** The upcoming events of a place, as a section of its screen. Requires an account. */
export function PlaceEvents({ placeId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useApiList(eventRoutes.listPlaceEvents, { params: { id: placeId }, query: {} });
  const createAction = {
    label: t('events.create'),
    onPress: () => navigation.navigate('EventForm', { placeId }),
  };

  return (
    <QueryView query={query} skeletonHeights={[160]}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon={CalendarIcon}
            title={t('events.place.emptyTitle')}
            message={t('events.place.emptyMessage')}
            action={createAction}
          />
        ) : (
          <Column $gap={space.x3}>
            {items.map(event => (
              <EventCard key={event.id} event={event} showsPlace={false} />
            ))}
            {query.hasNextPage && (
              <Button
                label={t('events.place.showMore')}
                variant="plain"
                isLoading={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
            <Button icon={AddIcon} variant="secondary" {...createAction} />
          </Column>
        )
      }
    </QueryView>
  );
}
