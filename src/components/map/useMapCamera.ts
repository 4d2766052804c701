import type { Coordinates } from '@traction/core/geo';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { usePosition, type CenterSource } from '../../context/PositionContext';
import type { MapCamera, MapViewHandle } from '../../services/mapView';
import { useLocateDevice } from './useLocateDevice';

const ZOOM_BY_SOURCE: Record<CenterSource, number> = { device: 14, ip: 11, default: 5 };

interface CameraControls {
  mapRef: RefObject<MapViewHandle | null>;
  initialCamera: MapCamera;
  isLocating: boolean;
  moveCamera(center: Coordinates, zoom: number): void;
  centerOnDevice(): Promise<void>;
  /** Keeps a position that arrives late from moving a map that the athlete is already using. */
  stopAutoCentering(): void;
}

/** Opens on `savedCamera`, then centers on the device or its IP address once that is known. */
export function useMapCamera(savedCamera: MapCamera | null): CameraControls {
  const { center, centerSource, refreshPosition } = usePosition();
  const mapRef = useRef<MapViewHandle>(null);
  const isAutoCentering = useRef(true);
  const { isLocating, locateDevice } = useLocateDevice();
  const [initialCamera] = useState(savedCamera ?? { center, zoom: ZOOM_BY_SOURCE[centerSource] });

  // Onboarding may have obtained the permission after the provider's first read.
  useEffect(() => void refreshPosition(), [refreshPosition]);

  useEffect(() => {
    if (!isAutoCentering.current || centerSource === 'default') return;
    mapRef.current?.moveCamera({ center, zoom: ZOOM_BY_SOURCE[centerSource] });
    isAutoCentering.current = centerSource !== 'device';
  }, [center, centerSource]);

  function stopAutoCentering(): void {
    isAutoCentering.current = false;
  }

  function moveCamera({ lat, lon }: Coordinates, zoom: number): void {
    stopAutoCentering();
    mapRef.current?.moveCamera({ center: { lat, lon }, zoom });
  }

  async function centerOnDevice(): Promise<void> {
    moveCamera(center, ZOOM_BY_SOURCE[centerSource]);
    const position = await locateDevice();
    if (position) moveCamera(position, ZOOM_BY_SOURCE.device);
  }

  return { mapRef, initialCamera, isLocating, moveCamera, centerOnDevice, stopAutoCentering };
}
