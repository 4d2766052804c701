import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlace } from '../../api/places';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { IconButton } from '../IconButton';
import { CloseIcon } from '../icons/CloseIcon';
import { PinIcon } from '../icons/PinIcon';
import { Column, Row } from '../Layout';
import { ListGroup, ListRow } from '../ListRow';
import { PlacePickerSheet } from '../map/PlacePickerSheet';
import { Text } from '../Text';

interface Props {
  placeId: string | undefined;
  onChange(placeId: string | undefined): void;
}

function SelectedParkRow({ placeId, onPress }: { placeId: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatters();
  const { data: place } = usePlace(placeId);
  return (
    <ListRow
      icon={PinIcon}
      title={place ? formatPlaceName(place) : t('arena.board.scopes.park')}
      trailing={null}
      onPress={onPress}
    />
  );
}

/** The optional park of a new record. */
export function ParkField({ placeId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = () => setIsPicking(true);
  return (
    <Column $gap={space.x2}>
      <Text variant="captionStrong" color="quiet">
        {t('arena.form.park')}
      </Text>
      <ListGroup>
        {placeId ? (
          <Row>
            <Column $fill>
              <SelectedParkRow placeId={placeId} onPress={openPicker} />
            </Column>
            <IconButton
              icon={CloseIcon}
              label={t('arena.form.removePark')}
              variant="plain"
              color="quiet"
              onPress={() => onChange(undefined)}
            />
          </Row>
        ) : (
          <ListRow icon={PinIcon} title={t('arena.form.choosePark')} onPress={openPicker} />
        )}
      </ListGroup>
      <Text variant="caption" color="quiet">
        {t('arena.form.parkHint')}
      </Text>
      {isPicking && (
        <PlacePickerSheet
          onSelect={place => {
            setIsPicking(false);
            onChange(place.id);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}
