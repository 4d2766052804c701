import { AppState } from 'react-native';
import notifee from 'react-native-notify-kit';
import { createLocalNotifications } from '../localNotifications';
import { createPush } from '../push';
import NativePush from '../specs/NativePush';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-notify-kit', () => ({
  onBackgroundEvent: jest.fn(),
  createTriggerNotification: jest.fn(),
  cancelNotification: jest.fn(),
  AlarmType: {},
  AndroidVisibility: {},
  TriggerType: {},
}));
jest.mock('../storage', () => ({}));
jest.mock('../specs/NativePush', () => ({
  getToken: jest.fn(),
  dequeueMessages: jest.fn(),
  onMessageEnqueued: () => ({ remove: jest.fn() }),
}));

describe('local notifications', () => {
  const REST_MS = 90_000;
  const scheduledIds = new Set();
  const buildNotification = delayMs => ({
    id: 'rest',
    title: 'Rest over',
    body: '',
    fireAtMs: Date.now() + delayMs,
  });

  beforeEach(() => {
    jest.useFakeTimers();
    scheduledIds.clear();
    notifee.createTriggerNotification.mockImplementation(async ({ id }) => scheduledIds.add(id));
    notifee.cancelNotification.mockImplementation(async id => scheduledIds.delete(id));
  });
  afterEach(() => {
    jest.useRealTimers();
  });

  test.each([
    { appState: 'background', isScheduled: true },
    { appState: 'active', isScheduled: false },
  ])(
    'in state $appState, isScheduled is $isScheduled at the end of the rest',
    async ({ appState, isScheduled }) => {
      await createLocalNotifications().schedule(buildNotification(REST_MS));
      AppState.currentState = appState;

      await jest.advanceTimersByTimeAsync(REST_MS - 1);

      expect(scheduledIds.has('rest')).toBe(isScheduled);
    },
  );

  test('cancels a notification whose scheduling is still in progress', async () => {
    const notifications = createLocalNotifications();

    await Promise.all([
      notifications.schedule(buildNotification(REST_MS)),
      notifications.cancel('rest'),
    ]);

    expect(scheduledIds.size).toBe(0);
  });

  test('ignores a time in the past', async () => {
    await createLocalNotifications().schedule(buildNotification(-1));

    expect(scheduledIds.size).toBe(0);
  });
});

describe('push', () => {
  test('gives the first listener the tap that launched the app', async () => {
    const tap = { title: '', body: '', link: 'traction://inbox', wasTapped: true };
    NativePush.dequeueMessages.mockResolvedValue([tap]);

    expect(await new Promise(resolve => createPush().onMessage(resolve))).toEqual(tap);
  });

  test('maps a failed registration to a null token', async () => {
    NativePush.getToken.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    expect(await createPush().getToken()).toBeNull();
  });
});
