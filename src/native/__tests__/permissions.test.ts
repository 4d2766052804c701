import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { checkMultiple, PERMISSIONS, requestLocationAccuracy } from 'react-native-permissions';
import { location } from '../location';
import { createPermissionMethods } from '../permission';
import { storage } from '../storage';

jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('../storage', () => ({
  storage: require('../../../test/app/memoryStorage').createMemoryStorage(),
}));

const POSITION_OPTIONS = { isHighAccuracy: false, maxAgeMs: 0 };

function createPermission({ os, status, answer }) {
  jest.replaceProperty(Platform, 'OS', os);
  return createPermissionMethods({
    name: 'test',
    checkStatus: async () => status,
    requestStatus: async () => answer,
  });
}

afterEach(() => {
  storage.items.clear();
  jest.clearAllMocks();
});

test.each([
  { os: 'ios', status: 'granted', expected: 'granted' },
  { os: 'ios', status: 'denied', expected: 'undetermined' },
  { os: 'ios', status: 'blocked', expected: 'denied' },
  { os: 'ios', status: 'unavailable', expected: 'denied' },
  { os: 'android', status: 'denied', expected: 'undetermined' },
])('maps $status to $expected on $os', async ({ os, status, expected }) => {
  expect(await createPermission({ os, status }).getPermission()).toBe(expected);
});

test('remembers a refusal on Android', async () => {
  const permission = createPermission({ os: 'android', status: 'denied', answer: 'denied' });

  await permission.requestPermission();

  expect(await permission.getPermission()).toBe('denied');
});

test('treats an expired one-time grant on Android as undetermined', async () => {
  const permission = createPermission({ os: 'android', status: 'denied', answer: 'granted' });

  await permission.requestPermission();

  expect(await permission.getPermission()).toBe('undetermined');
});

test('reads no position without permission', async () => {
  checkMultiple.mockResolvedValueOnce({ [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]: 'blocked' });

  expect(await location.getPosition(POSITION_OPTIONS)).toBeNull();
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test.each([
  { allowsPrompts: true, promptCount: 1 },
  { allowsPrompts: false, promptCount: 0 },
])(
  'asks for precise location only with allowsPrompts: $allowsPrompts',
  async ({ allowsPrompts, promptCount }) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
      onError({ code: 3 }),
    );

    await location.getPosition({ ...POSITION_OPTIONS, allowsPrompts });

    expect(requestLocationAccuracy).toHaveBeenCalledTimes(promptCount);
  },
);

test('maps a position timeout to null', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code: 3 }));

  expect(await location.getPosition(POSITION_OPTIONS)).toBeNull();
});

test('reports the accuracy and time of a fix', async () => {
  const position = { coords: { latitude: 48, longitude: 2, accuracy: 12 }, timestamp: 1000 };
  Geolocation.getCurrentPosition.mockImplementation(onSuccess => onSuccess(position));

  expect(await location.getPosition(POSITION_OPTIONS)).toEqual({
    lat: 48,
    lon: 2,
    accuracyMeters: 12,
    timestampMs: 1000,
  });
});
