import type { EventDetail } from '@traction/core/api/events';
import { commonRefusals } from '@traction/core/refusal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesRefusal } from '../../api/errors';
import { useEvent } from '../../api/events';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { CancelEventButton } from '../../components/events/CancelEventButton';
import { EventAttendees } from '../../components/events/EventAttendees';
import { EventHeaderActions } from '../../components/events/EventHeaderActions';
import { EventMainAction } from '../../components/events/EventMainAction';
import { EventOverview } from '../../components/events/EventOverview';
import { getEventState } from '../../components/events/eventState';
import { EventVenue } from '../../components/events/EventVenue';
import { BellIcon } from '../../components/icons/BellIcon';
import { CalendarIcon } from '../../components/icons/CalendarIcon';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/Screen';
import { useUser } from '../../context/AuthContext';
import type { ScreenProps } from '../../navigation/types';
import { useStackNavigation } from '../../navigation/useStackNavigation';

function useBrowseAction(): { label: string; onPress(): void } {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return {
    label: t('events.list.browse'),
    onPress: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'FeedTab', params: { screen: 'Feed', params: { segment: 'events' }, pop: true } },
        { pop: true },
      ),
  };
}

function EventContent({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const browseAction = useBrowseAction();
  const state = getEventState(event, useUser().id);
  return (
    <>
      {state === 'cancelled' && (
        <Banner color="destructive" message={t('events.cancel.notice')} action={browseAction} />
      )}
      <EventOverview event={event} state={state} />
      {state === 'full' && (
        <Banner
          icon={event.hasSeatAlert ? BellIcon : undefined}
          message={t(event.hasSeatAlert ? 'events.seatAlert.active' : 'events.seatAlert.offer')}
        />
      )}
      <EventVenue place={event.place} />
      {state !== 'cancelled' && <EventAttendees event={event} />}
      {state === 'organizing' && <CancelEventButton eventId={event.id} />}
    </>
  );
}

/** One event: when, where, who is coming, and the action open to this athlete. */
export function EventScreen({ route }: ScreenProps<'Event'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const browseAction = useBrowseAction();
  const query = useEvent(route.params.eventId);

  if (matchesRefusal(query.error, commonRefusals.notFound)) {
    return (
      <ScrollScreen title={t('events.title')}>
        <EmptyState
          icon={CalendarIcon}
          title={t('events.unavailable.title')}
          message={t('events.unavailable.message')}
          action={browseAction}
        />
      </ScrollScreen>
    );
  }

  function renderFooter(event: EventDetail): ReactElement | null {
    const state = getEventState(event, user.id);
    if (state === 'cancelled' || state === 'started') return null;
    return <EventMainAction event={event} state={state} />;
  }

  return (
    <ScrollScreen
      // Remounting resets the scroll offset, which brings the cancellation banner into view.
      key={query.data?.status ?? 'scheduled'}
      title={t('events.title')}
      actions={query.data && <EventHeaderActions event={query.data} />}
      footer={query.data && renderFooter(query.data)}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeletonHeights={[260, 120, 64, 64]}>
        {event => <EventContent event={event} />}
      </QueryView>
    </ScrollScreen>
  );
}
