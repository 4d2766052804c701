import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../services/mapView';

// Android redraws a marker's bitmap on a timer while it tracks changes, so tracking stops once the
// content has had time to draw.
const DRAW_DURATION_MS = 500;

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

interface Props {
  marker: MapMarker;
  isScreenReaderEnabled: boolean;
}

/** One marker of react-native-maps, with custom content. */
export function MapMarkerView({ marker, isScreenReaderEnabled }: Props): ReactElement {
  const { position, label, content, anchor, onPress, onDragEnd } = marker;
  const [height, setHeight] = useState(0);
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    if (height === 0) return undefined;
    const timer = setTimeout(() => setIsDrawn(true), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [height]);

  return (
    <Marker
      coordinate={{ latitude: position.lat, longitude: position.lon }}
      // Google Maps reads `anchor`, Apple Maps `centerOffset`.
      anchor={ANCHORS[anchor]}
      centerOffset={{ x: 0, y: anchor === 'bottom' ? -height / 2 : 0 }}
      // Screen readers read only a marker's title, which also opens a callout on each tap.
      title={isScreenReaderEnabled ? label : undefined}
      tracksViewChanges={!isDrawn}
      draggable={onDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent: { coordinate } }) =>
        onDragEnd?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      <View collapsable={false} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
        {content}
      </View>
    </Marker>
  );
}
