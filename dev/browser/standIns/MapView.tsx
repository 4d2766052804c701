import type { Coordinates } from '@traction/core/geo';
import { normalizeBounds } from '@traction/core/mapGeometry';
import { Map as LibreMap, ScaleControl, setWorkerUrl, type CameraOptions } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { useTheme } from 'styled-components/native';
import type { MapCamera, MapViewport, MapViewProps } from '../../../src/services/mapView';
import { MAP_COLORS } from '../../../src/theme/mapColors';
import { showBaseMap } from '../map/baseMap';
import { LibreMarker, toCoordinates } from '../map/LibreMarker';
import '../map/map.css';

// MapLibre counts zoom in tiles of 512 pixels.
const ZOOM_OFFSET = 1;
const STYLE_URL: string | undefined = import.meta.env.VITE_MAP_STYLE_URL;

setWorkerUrl(workerUrl);

function toCameraOptions({ center, zoom }: MapCamera): CameraOptions {
  return { center: [center.lon, center.lat], zoom: zoom - ZOOM_OFFSET };
}

function getViewport(map: LibreMap): MapViewport {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return {
    center: toCoordinates(map.getCenter()),
    zoom: map.getZoom() + ZOOM_OFFSET,
    bounds: normalizeBounds({ west, south, east, north }),
  };
}

function createMap(container: HTMLElement, camera: MapCamera): LibreMap {
  const map = new LibreMap({
    ...toCameraOptions(camera),
    container,
    style: STYLE_URL,
    minZoom: 0,
    maxZoom: 19,
    maxPitch: 0,
    dragRotate: false,
    fadeDuration: 0,
    attributionControl: STYLE_URL ? { compact: true } : false,
  });
  map.touchZoomRotate.disableRotation();
  map.addControl(new ScaleControl());
  // As on a phone, the list of nearest places is the way to use the map without touching it.
  map.getCanvas().tabIndex = -1;
  // Screenshots wait for this attribute.
  map.on('render', () => container.removeAttribute('data-drawn'));
  map.on('idle', () => container.setAttribute('data-drawn', ''));
  return map;
}

/** The map on MapLibre. It needs no network unless VITE_MAP_STYLE_URL names a tile style. */
export function MapView({
  ref,
  initialCamera,
  markers,
  userPosition,
  bottomInset = 0,
  onViewportChange,
  onPress,
}: MapViewProps): ReactElement {
  const colors = MAP_COLORS[useTheme().scheme];
  const container = useRef<HTMLDivElement>(null);
  const mapRef = useRef<LibreMap>(null);
  const [startCamera] = useState(initialCamera);
  const [map, setMap] = useState<LibreMap | null>(null);

  const reportViewport = useEffectEvent((movedMap: LibreMap) => {
    // A hidden screen has no size, and MapLibre then assumes a default one.
    if (movedMap.getContainer().clientWidth > 0) onViewportChange?.(getViewport(movedMap));
  });
  const reportPress = useEffectEvent((position: Coordinates) => onPress?.(position));

  useEffect(() => {
    if (!container.current) return undefined;
    const createdMap = createMap(container.current, startCamera);
    createdMap.on('moveend', () => reportViewport(createdMap));
    createdMap.on('click', event => reportPress(toCoordinates(event.lngLat)));
    reportViewport(createdMap);
    mapRef.current = createdMap;
    setMap(createdMap);
    return () => createdMap.remove();
  }, [startCamera]);

  useEffect(() => (map && !STYLE_URL ? showBaseMap(map, colors) : undefined), [map, colors]);

  useImperativeHandle(ref, () => ({
    moveCamera: camera => void mapRef.current?.easeTo(toCameraOptions(camera)),
  }));

  const variables = {
    '--map-land': colors.land,
    '--map-label': colors.label,
    '--map-user-dot': colors.userDot,
    '--map-bottom-inset': `${bottomInset}px`,
  } as CSSProperties;

  return (
    <div className="map" style={variables}>
      <div ref={container} />
      {map && userPosition && (
        <LibreMarker map={map} position={userPosition} anchor="center">
          <div className="map-user-dot" />
        </LibreMarker>
      )}
      {map &&
        markers.map(({ key, position, anchor, onDragEnd, label, content, onPress: onClick }) => (
          <LibreMarker
            key={key}
            map={map}
            position={position}
            anchor={anchor}
            onDragEnd={onDragEnd}
          >
            <div
              className="map-marker"
              role={onClick ? 'button' : 'img'}
              aria-label={label}
              onClick={onClick}
            >
              {content}
            </div>
          </LibreMarker>
        ))}
    </div>
  );
}
