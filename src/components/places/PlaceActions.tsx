import type { Place } from '@traction/core/api/places';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyCheckIn } from '../../api/checkIns';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../i18n/format';
import { useAccountGuard } from '../../navigation/useAccountGuard';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { Button } from '../Button';
import { BoltIcon } from '../icons/BoltIcon';
import { CheckIcon } from '../icons/CheckIcon';
import { DirectionsIcon } from '../icons/DirectionsIcon';
import { PinIcon } from '../icons/PinIcon';
import { Column, Row } from '../Layout';
import { ListGroup, ListRow } from '../ListRow';
import { CheckInSheet } from './CheckInSheet';
import { QueueEntryBanner } from './QueueEntryBanner';

/** Directions, Check in and Train here. */
export function PlaceActions({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatters();
  const { system } = useServices();
  const { showError } = useToast();
  const navigation = useStackNavigation();
  const requireAccount = useAccountGuard();
  const { isCheckedIn, queueEntries } = useMyCheckIn(place);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isApproved = place.status === 'approved';

  function openTrainHere(): void {
    setIsSheetOpen(false);
    navigation.navigate('TrainHere', { placeId: place.id });
  }

  return (
    <Column $gap={space.x2}>
      <Row $wrap $gap={space.x2}>
        <Button
          fill
          icon={DirectionsIcon}
          label={t('places.directions')}
          onPress={() =>
            system
              .openDirections({ lat: place.lat, lon: place.lon }, formatPlaceName(place))
              .catch(showError)
          }
        />
        {isApproved && (
          <Button
            fill
            variant="secondary"
            icon={isCheckedIn ? CheckIcon : PinIcon}
            label={t(isCheckedIn ? 'places.checkIn.done' : 'places.checkIn.action')}
            onPress={requireAccount(() => setIsSheetOpen(true))}
          />
        )}
      </Row>
      {!isSheetOpen &&
        queueEntries.map(entry => <QueueEntryBanner key={entry.key} entry={entry} />)}
      {isApproved && (
        <ListGroup>
          <ListRow
            icon={BoltIcon}
            title={t('places.trainHere')}
            subtitle={t('places.trainHereHint')}
            onPress={requireAccount(openTrainHere)}
          />
        </ListGroup>
      )}
      {isSheetOpen && (
        <CheckInSheet
          place={place}
          onTrainHere={openTrainHere}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
