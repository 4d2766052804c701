import type { PlaceSummary } from '@traction/core/api/map';
import { computeDistanceMeters } from '@traction/core/geo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useFormatters } from '../../i18n/format';
import type { MapMarker } from '../../services/mapView';
import { Button } from '../Button';
import { MapIcon } from '../icons/MapIcon';
import { PlacePin } from '../map/PlacePin';
import { Sheet } from '../Sheet';

const MIN_ZOOM = 2;
const MAX_ZOOM = 18;
const VISIBLE_RADIUS_AT_MAX_ZOOM_METERS = 50;

interface Props {
  /** Drawn with a dashed pin, at the center. */
  subject: PlaceSummary;
  /** Drawn with solid pins. */
  references: PlaceSummary[];
}

function computeZoom({ subject, references }: Props): number {
  const distances = references.map(reference => computeDistanceMeters(subject, reference));
  const scale = Math.max(1, ...distances.map(meters => meters / VISIBLE_RADIUS_AT_MAX_ZOOM_METERS));
  return Math.max(MIN_ZOOM, MAX_ZOOM - Math.log2(scale));
}

/** Opens a map that compares the position under review with existing places. */
export function MapPreviewButton({ subject, references }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatters();
  const { MapView } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const markers = [subject, ...references].map((place, index): MapMarker => ({
    key: String(index),
    position: place,
    label: formatPlaceName(place),
    content: <PlacePin type={place.type} isPending={place === subject} />,
    anchor: 'bottom',
  }));

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={MapIcon}
        label={t('moderation.showMap')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={formatPlaceName(subject)} isFullHeight onClose={() => setIsOpen(false)}>
          <MapView
            initialCamera={{ center: subject, zoom: computeZoom({ subject, references }) }}
            markers={markers}
          />
        </Sheet>
      )}
    </>
  );
}
