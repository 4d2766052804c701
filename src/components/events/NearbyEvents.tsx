import { eventRoutes } from '@traction/core/api/events';
import { NEARBY_EVENT_RADIUS_METERS } from '@traction/core/events';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearbyEvents } from '../../api/events';
import { useApiList } from '../../api/hooks';
import { usePosition } from '../../context/PositionContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { AddIcon } from '../icons/AddIcon';
import { CalendarIcon } from '../icons/CalendarIcon';
import { LocateIcon } from '../icons/LocateIcon';
import { Column, Row } from '../Layout';
import { PagedList } from '../List';
import { Pill } from '../Pill';
import { EventCard } from './EventCard';

const SCOPES = ['nearby', 'joined'] as const;

function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showError } = useToast();
  const { permission, locate } = usePosition();
  if (permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? {
          label: t('common.openSettings'),
          onPress: () => system.openAppSettings().catch(showError),
        }
      : { label: t('events.list.allowLocation'), onPress: () => locate().catch(showError) };
  return (
    <Banner icon={LocateIcon} color="data" message={t('events.list.noLocation')} action={action} />
  );
}

/** The upcoming events around the athlete, or those that they joined. */
export function NearbyEvents(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDistance } = useFormatters();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('nearby');
  const queries = {
    nearby: useNearbyEvents(usePosition().center),
    joined: useApiList(eventRoutes.listJoinedEvents, { query: {} }, { persistence: 'pinned' }),
  };
  const createAction = {
    label: t('events.create'),
    onPress: () => navigation.navigate('EventForm'),
  };
  const browseAction = { label: t('events.list.browse'), onPress: () => setScope('nearby') };

  const header = (
    <Column $gap={space.x2}>
      <Row $gap={space.x2}>
        <Row role="radiogroup" $fill $wrap $gap={space.x2}>
          {SCOPES.map(option => (
            <Pill
              key={option}
              role="radio"
              label={t(`events.list.${option}.label`)}
              isSelected={option === scope}
              onPress={() => setScope(option)}
            />
          ))}
        </Row>
        <IconButton icon={AddIcon} color="action" {...createAction} />
      </Row>
      {scope === 'nearby' && <LocationBanner />}
    </Column>
  );
  const empty = (
    <EmptyState
      icon={CalendarIcon}
      title={t(`events.list.${scope}.emptyTitle`, {
        radius: formatDistance(NEARBY_EVENT_RADIUS_METERS),
      })}
      message={t(`events.list.${scope}.emptyMessage`)}
      action={scope === 'nearby' ? createAction : browseAction}
    />
  );
  return (
    <PagedList
      query={queries[scope]}
      header={header}
      empty={empty}
      getKey={event => event.id}
      renderItem={event => <EventCard event={event} />}
    />
  );
}
