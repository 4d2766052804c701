import type { Coordinates } from '@traction/core/geo';
import { Marker, type LngLat, type Map as LibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../src/services/mapView';

interface Props extends Pick<MapMarker, 'position' | 'anchor' | 'onDragEnd'> {
  map: LibreMap;
  children: ReactNode;
}

export function toCoordinates(position: LngLat): Coordinates {
  return { lat: position.lat, lon: position.wrap().lng };
}

/** Renders `children` in a MapLibre marker, with the app's React contexts. */
export function MarkerPortal({ map, position, anchor, onDragEnd, children }: Props): ReactNode {
  const { lat, lon } = position;
  const [marker] = useState(() => new Marker({ element: document.createElement('div'), anchor }));

  useEffect(() => void marker.setLngLat([lon, lat]), [marker, lat, lon]);

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  useEffect(() => {
    marker.setDraggable(onDragEnd !== undefined);
    return marker.on('dragend', () => onDragEnd?.(toCoordinates(marker.getLngLat()))).unsubscribe;
  }, [marker, onDragEnd]);

  return createPortal(children, marker.getElement());
}
