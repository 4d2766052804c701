import { SECOND_MS } from '@traction/core/duration';
import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkMultiple,
  PERMISSIONS,
  requestLocationAccuracy,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type { Location, PositionFix, PositionOptions } from '../services/location';
import { createPermissionMethods } from './permission';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

// An approximate position is enough for the map, so the coarse permission decides on Android.
const REQUIRED_PERMISSION: Permission =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
const REQUESTED_PERMISSIONS: Permission[] =
  Platform.OS === 'ios'
    ? [REQUIRED_PERMISSION]
    : [REQUIRED_PERMISSION, PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];

const permissionMethods = createPermissionMethods({
  name: 'location',
  checkStatus: async () => (await checkMultiple(REQUESTED_PERMISSIONS))[REQUIRED_PERMISSION],
  requestStatus: async () => (await requestMultiple(REQUESTED_PERMISSIONS))[REQUIRED_PERMISSION],
});

/** Prompts only an athlete who has allowed an approximate position and no more. */
function requestPreciseLocation(): Promise<unknown> {
  return Platform.OS === 'ios'
    ? requestLocationAccuracy({ purposeKey: 'PreciseLocation' })
    : requestMultiple(REQUESTED_PERMISSIONS);
}

function readPosition({
  isHighAccuracy,
  maxAgeMs,
  allowsPrompts = false,
}: PositionOptions): Promise<PositionFix | null> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords, timestamp }) =>
        resolve({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyMeters: coords.accuracy,
          timestampMs: timestamp,
        }),
      () => resolve(null),
      {
        enableHighAccuracy: isHighAccuracy,
        // The default, `best`, makes iOS wait about ten seconds for a fix.
        accuracy: { ios: isHighAccuracy ? 'nearestTenMeters' : 'hundredMeters' },
        showLocationDialog: allowsPrompts,
        // Tries GPS alone when Google's location accuracy setting is off.
        forceRequestLocation: true,
        maximumAge: maxAgeMs,
        timeout: POSITION_TIMEOUT_MS,
      },
    ),
  );
}

export const location: Location = {
  ...permissionMethods,
  async getPosition(options) {
    if ((await permissionMethods.getPermission()) !== 'granted') return null;
    // After a refusal, the caller sees the approximate fix and its accuracy.
    if (options.allowsPrompts) await requestPreciseLocation().catch(() => undefined);
    return readPosition(options);
  },
};
