import type { PermissionStatus } from '../../src/services/permission';
import type { TestLogin } from '../standIns/identity';
import { TEST_LOGINS } from '../testLogins';

/** A setting of the simulated phone. It lives in localStorage, shared by the panel and the app. */
export interface Control<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): () => void;
}

export function defineControl<Value>(name: string, defaultValue: Value): Control<Value> {
  const key = `control:${name}`;
  return {
    get() {
      const text = localStorage.getItem(key);
      return text === null ? defaultValue : (JSON.parse(text) as Value);
    },
    set(value) {
      localStorage.setItem(key, JSON.stringify(value));
      // The browser fires this event in other frames only.
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    subscribe(listener) {
      const handleChange = (event: StorageEvent) => event.key === key && listener();
      window.addEventListener('storage', handleChange);
      return () => window.removeEventListener('storage', handleChange);
    },
  };
}

interface SimulatedPosition {
  lat: number;
  lon: number;
  accuracyMeters?: number;
  ageMs?: number;
}

export const loginControl = defineControl<TestLogin | null>('login', TEST_LOGINS.athlete);
export const offlineControl = defineControl('isOffline', false);
export const positionControl = defineControl<SimulatedPosition>('position', {
  lat: 48.8566,
  lon: 2.3522,
});
export const locationPermissionControl = defineControl<PermissionStatus>(
  'locationPermission',
  'granted',
);
export const cameraPermissionControl = defineControl<PermissionStatus>(
  'cameraPermission',
  'granted',
);
export const notificationPermissionControl = defineControl<PermissionStatus>(
  'notificationPermission',
  'granted',
);

/** Answers a permission prompt as a phone does: it is granted unless it was already denied. */
export function answerPermissionPrompt(control: Control<PermissionStatus>): PermissionStatus {
  if (control.get() === 'undetermined') control.set('granted');
  return control.get();
}

interface DeviceEvent {
  type: string;
  detail: unknown;
}

const MAX_DEVICE_EVENTS = 200;

/** What the app asked of the phone: haptics, sounds, directions, notifications. */
export const deviceEventsControl = defineControl<DeviceEvent[]>('deviceEvents', []);

export function logDeviceEvent(type: string, detail: unknown): void {
  deviceEventsControl.set(
    [...deviceEventsControl.get(), { type, detail }].slice(-MAX_DEVICE_EVENTS),
  );
}
