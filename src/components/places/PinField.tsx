import type { PlaceType } from '@traction/core/equipment';
import type { Coordinates } from '@traction/core/geo';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { usePosition, type CenterSource } from '../../context/PositionContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import type { MapMarker, MapViewHandle } from '../../services/mapView';
import { radius, space } from '../../theme';
import { IconButton } from '../IconButton';
import { LocateIcon } from '../icons/LocateIcon';
import { Column } from '../Layout';
import { PlacePin } from '../map/PlacePin';
import { Text } from '../Text';

const PIN_ZOOM = 17;
const ZOOM_WITHOUT_PIN: Record<CenterSource, number> = { device: 14, ip: 11, default: 5 };

interface Props {
  type: PlaceType;
  /** Null until the athlete places the pin. */
  value: Coordinates | null;
  error?: string;
  onChange(position: Coordinates): void;
}

/** The form field that places a pin: by dragging it, by tapping the map, or at the device. */
export function PinField({ type, value, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { showToast } = useToast();
  const { position, center, centerSource, locate } = usePosition();
  const mapRef = useRef<MapViewHandle>(null);
  const zoomRef = useRef(PIN_ZOOM);

  const { lat, lon } = value ?? {};
  useEffect(() => {
    if (lat === undefined || lon === undefined) return;
    mapRef.current?.moveCamera({ center: { lat, lon }, zoom: Math.max(zoomRef.current, PIN_ZOOM) });
  }, [lat, lon]);

  async function movePinToDevice(): Promise<void> {
    const devicePosition = await locate();
    if (devicePosition) onChange(devicePosition);
    else showToast({ message: t('places.form.positionUnavailable'), tone: 'info' });
  }

  const marker: MapMarker | null = value && {
    key: type,
    position: value,
    label: t('places.form.pin'),
    content: <PlacePin type={type} />,
    anchor: 'bottom',
    onDragEnd: onChange,
  };

  return (
    <Column $gap={space.x2}>
      <Text variant="captionStrong" color="quiet">
        {t('places.form.position')}
      </Text>
      <MapFrame $hasError={error !== undefined}>
        <MapView
          ref={mapRef}
          initialCamera={
            value
              ? { center: value, zoom: PIN_ZOOM }
              : { center, zoom: ZOOM_WITHOUT_PIN[centerSource] }
          }
          markers={marker ? [marker] : []}
          userPosition={position}
          onPress={onChange}
          onViewportChange={({ zoom }) => {
            zoomRef.current = zoom;
          }}
        />
        <LocateButton
          icon={LocateIcon}
          label={t('places.form.useMyPosition')}
          onPress={movePinToDevice}
        />
      </MapFrame>
      <Text
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'destructive' : 'quiet'}
      >
        {error ?? t(value ? 'places.form.pinHint' : 'places.form.pinRequired')}
      </Text>
    </Column>
  );
}

const MapFrame = styled.View<{ $hasError: boolean }>`
  height: 220px;
  overflow: hidden;
  border-radius: ${radius.card}px;
  border: 1px solid
    ${({ theme: { colors }, $hasError }) => ($hasError ? colors.destructive : colors.hairline)};
  background-color: ${({ theme }) => theme.colors.raised};
`;

const LocateButton = styled(IconButton)`
  position: absolute;
  top: ${space.x2}px;
  right: ${space.x2}px;
`;
