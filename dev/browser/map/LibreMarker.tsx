import type { Coordinates } from '@traction/core/geo';
import { Marker, type LngLat, type Map as LibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { MapMarker } from '../../../src/services/mapView';

interface Props extends Pick<MapMarker, 'position' | 'anchor' | 'onDragEnd'> {
  map: LibreMap;
  children: ReactNode;
}

export function toCoordinates(position: LngLat): Coordinates {
  return { lat: position.lat, lon: position.wrap().lng };
}

/** Renders `children` in a MapLibre marker. */
export function LibreMarker({ map, position, anchor, onDragEnd, children }: Props): ReactNode {
  const { lat, lon } = position;
  const element = useRef<HTMLDivElement>(null);
  const isDraggable = onDragEnd !== undefined;
  const reportDragEnd = useEffectEvent((marker: Marker) =>
    onDragEnd?.(toCoordinates(marker.getLngLat())),
  );

  useEffect(() => {
    if (!element.current) return undefined;
    const marker = new Marker({ element: element.current, anchor, draggable: isDraggable });
    marker.on('dragend', () => reportDragEnd(marker));
    marker.setLngLat([lon, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, anchor, isDraggable, lat, lon]);

  // MapLibre moves the inner element onto the map. A portal would add every React event listener to it.
  return (
    <div hidden>
      <div ref={element}>{children}</div>
    </div>
  );
}
