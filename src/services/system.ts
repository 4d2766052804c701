import type { Coordinates } from '@traction/core/geo';

export interface System {
  getLanguageTag(): string;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the system maps app with a route to `destination`. */
  openDirections(destination: Coordinates, label: string): Promise<void>;
  /** The link that launched the app, if any. */
  getInitialLink(): Promise<string | null>;
  onLink(listener: (url: string) => void): () => void;
}
