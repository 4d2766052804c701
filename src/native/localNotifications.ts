import { SECOND_MS } from '@traction/core/duration';
import { AppState, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidVisibility,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';
import type {
  ExactAlarms,
  LocalNotification,
  LocalNotifications,
} from '../services/localNotifications';
import { createMutex } from '../utils/mutex';

const FOREGROUND_CANCEL_LEAD_MS = SECOND_MS;

const exactAlarms: ExactAlarms = {
  isAllowed: canScheduleExactAlarms,
  openSettings: () => openSettings('alarms'),
};

function buildNotification({ id, title, body }: LocalNotification): Notification {
  return {
    id,
    title,
    body,
    // NotificationChannels.kt creates the channel, which sets the sound.
    android: {
      channelId: 'timers',
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PUBLIC,
    },
    ios: { sound: 'timer_end.wav', interruptionLevel: 'timeSensitive' },
  };
}

export function createLocalNotifications(): LocalNotifications {
  // A cancellation must not overtake the scheduling that precedes it.
  const runExclusive = createMutex();
  const foregroundTimers = new Map<string, ReturnType<typeof setTimeout>>();

  // A tap only opens the app, but the library requires a background handler.
  notifee.onBackgroundEvent(() => Promise.resolve());

  async function cancelNotification(id: string): Promise<void> {
    clearTimeout(foregroundTimers.get(id));
    foregroundTimers.delete(id);
    await notifee.cancelNotification(id);
  }

  /** Android would also show the notification over the app, which has its own alert. */
  function cancelIfInForeground(id: string): void {
    if (AppState.currentState !== 'active') return;
    runExclusive(() => cancelNotification(id)).catch(() => undefined);
  }

  async function scheduleNotification(notification: LocalNotification): Promise<void> {
    const { id, fireAtMs } = notification;
    await cancelNotification(id);
    // The library throws for a time in the past.
    if (fireAtMs <= Date.now()) return;
    await notifee.createTriggerNotification(buildNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAtMs,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
    const delayMs = fireAtMs - FOREGROUND_CANCEL_LEAD_MS - Date.now();
    foregroundTimers.set(
      id,
      setTimeout(() => cancelIfInForeground(id), delayMs),
    );
  }

  return {
    schedule: notification => runExclusive(() => scheduleNotification(notification)),
    cancel: id => runExclusive(() => cancelNotification(id)),
    exactAlarms: Platform.OS === 'android' ? exactAlarms : undefined,
  };
}
