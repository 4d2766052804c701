import type { EventSummary } from '@traction/core/api/events';
import { computeDistanceMeters } from '@traction/core/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePosition } from '../../context/PositionContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { DirectionsIcon } from '../icons/DirectionsIcon';
import { PinIcon } from '../icons/PinIcon';
import { ListGroup, ListRow } from '../ListRow';

interface Props {
  place: EventSummary['place'];
}

/** The place of an event, with directions to it. */
export function EventVenue({ place }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { system } = useServices();
  const { showError } = useToast();
  const { formatDistance, formatPlaceName } = useFormatters();
  const { position } = usePosition();
  const name = formatPlaceName(place);
  const distance = position && formatDistance(computeDistanceMeters(position, place));
  return (
    <ListGroup>
      <ListRow
        icon={PinIcon}
        title={name}
        subtitle={[distance, place.town].filter(Boolean).join(' · ')}
        onPress={() => navigation.push('Place', { placeId: place.id })}
      />
      <ListRow
        icon={DirectionsIcon}
        title={t('events.directions')}
        onPress={() => system.openDirections(place, name).catch(showError)}
      />
    </ListGroup>
  );
}
