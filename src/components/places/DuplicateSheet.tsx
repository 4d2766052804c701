import type { PlaceSummary } from '@traction/core/api/map';
import { DUPLICATE_RADIUS_METERS } from '@traction/core/api/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../Button';
import { PlaceRow } from '../map/PlaceRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface Props {
  /** Nearest first. The sheet is closed while there are none. */
  duplicates: PlaceSummary[];
  onAddAnyway(): void;
  onClose(): void;
}

/** Warns that the place being added may already be on the map. */
export function DuplicateSheet({ duplicates, onAddAnyway, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const navigation = useStackNavigation();
  const [nearestPlace] = duplicates;
  if (!nearestPlace) return null;

  function openPlace(placeId: string): void {
    onClose();
    navigation.push('Place', { placeId });
  }

  const footer = (
    <>
      <Button label={t('places.duplicate.open')} onPress={() => openPlace(nearestPlace.id)} />
      <Button variant="secondary" label={t('places.duplicate.addAnyway')} onPress={onAddAnyway} />
    </>
  );
  return (
    <Sheet title={t('places.duplicate.title')} footer={footer} onClose={onClose}>
      <Text color="quiet">
        {t('places.duplicate.message', { radius: formatDistance(DUPLICATE_RADIUS_METERS) })}
      </Text>
      {duplicates.map(place => (
        <PlaceRow key={place.id} place={place} onPress={() => openPlace(place.id)} />
      ))}
    </Sheet>
  );
}
