import type { Services } from '../services';
import { requestAppleCredential } from './appleSignIn';
import { billing } from './billing';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { haptics, keepAwake } from './feedback';
import { requestGoogleCredential } from './googleSignIn';
import { createLocalNotifications } from './localNotifications';
import { location } from './location';
import { MapView } from './MapView';
import { mediaPicker } from './mediaPicker';
import { createNetwork } from './network';
import { createPush } from './push';
import { sharing } from './sharing';
import { createSounds } from './sounds';
import NativeBuildSettings from './specs/NativeBuildSettings';
import { storage, tokenStorage } from './storage';
import { system } from './system';
import { VideoPlayer } from './VideoPlayer';

/** Builds the adapters that a phone uses. Call it once, from an entry point. */
export function createNativeServices(): Services {
  const settings = NativeBuildSettings.getSettings();
  return {
    billing,
    documentPicker,
    haptics,
    identity: {
      requestCredential: provider =>
        provider === 'apple' ? requestAppleCredential(settings) : requestGoogleCredential(settings),
    },
    keepAwake,
    localNotifications: createLocalNotifications(),
    location,
    mediaPicker,
    network: createNetwork(settings.apiUrl),
    push: createPush(),
    sharing,
    sounds: createSounds(),
    storage,
    system,
    tokenStorage,
    DateTimePicker,
    MapView,
    VideoPlayer,
  };
}
