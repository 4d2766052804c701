export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  fireAtMs: number;
}

/** Android's "Alarms & reminders" access. Without it, a notification can be a minute late. */
export interface ExactAlarms {
  isAllowed(): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** Notifications that the phone shows by itself while the app is in the background or killed. */
export interface LocalNotifications {
  /** Replaces any scheduled notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Absent where notifications are always on time. */
  exactAlarms?: ExactAlarms;
}
