import type { Billing } from './billing';
import type { DateTimePicker } from './dateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { Haptics, KeepAwake, Sounds } from './feedback';
import type { Identity } from './identity';
import type { LocalNotifications } from './localNotifications';
import type { Location } from './location';
import type { MapView } from './mapView';
import type { MediaPicker } from './mediaPicker';
import type { Network } from './network';
import type { Push } from './push';
import type { Sharing } from './sharing';
import type { KeyValueStorage, TokenStorage } from './storage';
import type { System } from './system';
import type { VideoPlayer } from './videoPlayer';

/** Everything through which the app reaches the device. An entry point hands these to `<App>`. */
export interface Services {
  billing: Billing;
  documentPicker: DocumentPicker;
  haptics: Haptics;
  identity: Identity;
  keepAwake: KeepAwake;
  localNotifications: LocalNotifications;
  location: Location;
  mediaPicker: MediaPicker;
  network: Network;
  push: Push;
  sharing: Sharing;
  sounds: Sounds;
  storage: KeyValueStorage;
  system: System;
  tokenStorage: TokenStorage;
  DateTimePicker: DateTimePicker;
  MapView: MapView;
  VideoPlayer: VideoPlayer;
}
