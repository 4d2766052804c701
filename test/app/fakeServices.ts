import { createBillingStandIn } from '../../dev/standIns/billing';
import { createPushStandIn } from '../../dev/standIns/push';
import { createEmitter } from '../../src/utils/emitter';
import { createMemoryStorage } from './memoryStorage';

function createFakeNetwork(api) {
  const connectivity = createEmitter();
  let isOnline = true;
  return {
    apiUrl: 'http://api.invalid',
    fetch: (url, init) =>
      isOnline ? api.fetch(url, init) : Promise.reject(new TypeError('isOnline=false')),
    openSocket: () => Object.assign(new EventTarget(), { send: jest.fn(), close: jest.fn() }),
    onConnectivityChange(listener) {
      listener(isOnline);
      return connectivity.subscribe(listener);
    },
    setOnline(value) {
      isOnline = value;
      connectivity.emit(value);
    },
  };
}

function createFakeTokenStorage() {
  let token = null;
  return {
    getToken: async () => token,
    async setToken(value) {
      token = value;
    },
    async clearToken() {
      token = null;
    },
  };
}

const mockResolved = (value?) => jest.fn(async () => value);

/** Device services for screen tests. Most are Jest mocks that a test can inspect or reprogram. */
export function createFakeServices(api) {
  return {
    billing: createBillingStandIn(),
    documentPicker: { pickCsv: mockResolved(null) },
    haptics: { trigger: jest.fn() },
    identity: { requestCredential: mockResolved({ idToken: 'identity-token' }) },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    localNotifications: { schedule: mockResolved(), cancel: mockResolved() },
    location: {
      getPermission: mockResolved('granted'),
      requestPermission: mockResolved('granted'),
      getPosition: jest.fn(async () => ({
        lat: 48.8566,
        lon: 2.3522,
        accuracyMeters: 10,
        timestampMs: Date.now(),
      })),
    },
    mediaPicker: {
      pickPhotos: mockResolved({ status: 'cancelled' }),
      pickVideo: mockResolved({ status: 'cancelled' }),
    },
    network: createFakeNetwork(api),
    push: createPushStandIn('push-token', () => 'granted'),
    sharing: { shareLink: mockResolved(), shareFile: mockResolved() },
    sounds: { play: jest.fn() },
    storage: createMemoryStorage(),
    system: {
      getLanguageTag: jest.fn(() => 'en'),
      openUrl: mockResolved(),
      openAppSettings: mockResolved(),
      openDirections: mockResolved(),
      getInitialLink: mockResolved(null),
      onLink: () => jest.fn(),
    },
    tokenStorage: createFakeTokenStorage(),
    DateTimePicker: jest.fn(() => null),
    MapView: jest.fn(() => null),
    VideoPlayer: jest.fn(() => null),
  };
}
