import type { Preferences } from '@traction/core/api/users';
import type { Coordinates } from '@traction/core/geo';

export interface System {
  getLanguageTag(): string;
  /** Makes the keyboard, dialogs and system bars follow the app's theme, where there are any. */
  applyThemeMode?(mode: Preferences['theme']): void;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the system maps app with a route to `destination`. */
  openDirections(destination: Coordinates, label: string): Promise<void>;
  /** The link that launched the app, if any. */
  getInitialLink(): Promise<string | null>;
  onLink(listener: (url: string) => void): () => void;
}
