import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import NativeMap, { type MapPressEvent } from 'react-native-maps';
import styled, { useTheme } from 'styled-components/native';
import type { MapCamera, MapViewProps } from '../services/mapView';
import { MAP_COLORS } from '../theme/mapColors';
import { useReducedMotion } from '../utils/useReducedMotion';
import { GOOGLE_MAP_STYLES } from './googleMapStyle';
import { MapMarkerView } from './MapMarkerView';
import { toRegion, toViewport, type MapSize } from './mapRegion';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

const MOVE_DURATION_MS = 400;

/** Apple Maps on iOS and Google Maps on Android, flat and north up. */
export function MapView({
  ref,
  initialCamera,
  markers,
  userPosition,
  bottomInset = 0,
  onViewportChange,
  onPress,
}: MapViewProps): ReactElement {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isFocused = useIsFocused();
  const nativeMap = useRef<NativeMap>(null);
  const [isReady, setIsReady] = useState(false);
  // The native map drops commands until it is ready.
  const startCamera = useRef(initialCamera);
  const [size, setSize] = useState<MapSize | null>(null);

  function moveCamera(camera: MapCamera): void {
    if (isReady && size) {
      const durationMs = isMotionReduced ? 0 : MOVE_DURATION_MS;
      nativeMap.current?.animateToRegion(toRegion(camera, size), durationMs);
    } else {
      startCamera.current = camera;
    }
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height - bottomInset });
  }

  function handleReady(mapSize: MapSize): void {
    if (isReady) return;
    setIsReady(true);
    const region = toRegion(startCamera.current, mapSize);
    nativeMap.current?.animateToRegion(region, 0);
    // Apple Maps reports no region until it has started to render tiles.
    onViewportChange?.(toViewport(region, mapSize));
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press')
      onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  // On Android, a map that another screen covers before it is ready never draws its markers.
  const canMountMap = isFocused || isReady;

  return (
    <Container onLayout={handleLayout}>
      {size && canMountMap && (
        <NativeMap
          ref={nativeMap}
          style={StyleSheet.absoluteFill}
          initialRegion={toRegion(initialCamera, size)}
          mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
          userInterfaceStyle={scheme}
          customMapStyle={GOOGLE_MAP_STYLES[scheme]}
          // Enabled only with a position, since iOS would otherwise show the permission prompt.
          showsUserLocation={Boolean(userPosition)}
          showsMyLocationButton={false}
          showsPointsOfInterests={false}
          showsIndoors={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          rotateEnabled={false}
          pitchEnabled={false}
          onMapReady={() => handleReady(size)}
          onRegionChangeComplete={region => onViewportChange?.(toViewport(region, size))}
          onPress={handlePress}
        >
          {markers.map(marker => (
            <MapMarkerView
              key={`${marker.key}:${colors.action}`}
              marker={marker}
              isScreenReaderEnabled={isScreenReaderEnabled}
            />
          ))}
        </NativeMap>
      )}
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  background-color: ${({ theme }) => MAP_COLORS[theme.scheme].land};
`;
