import type { BoundingBox, Coordinates } from '@traction/core/geo';
import type { ComponentType, ReactElement, Ref } from 'react';

export interface MapCamera {
  center: Coordinates;
  /** Web Mercator zoom for 256-point tiles. */
  zoom: number;
}

export interface MapViewport extends MapCamera {
  bounds: BoundingBox;
}

export interface MapMarker {
  /** Must change whenever `content` looks different: a phone draws each marker once. */
  key: string;
  position: Coordinates;
  label: string;
  content: ReactElement;
  anchor: 'center' | 'bottom';
  onPress?(): void;
  /** Makes the marker draggable. */
  onDragEnd?(position: Coordinates): void;
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: MapCamera;
  markers: MapMarker[];
  userPosition?: Coordinates | null;
  /** The height covered at the bottom. The provider's logo and legal link stay above it. */
  bottomInset?: number;
  /** Called when the map is first laid out, and after each move ends. */
  onViewportChange?(viewport: MapViewport): void;
  onPress?(position: Coordinates): void;
}

/** Fills its parent. It only draws: tiles, markers and the user's dot. */
export type MapView = ComponentType<MapViewProps>;
