export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  fireAtMs: number;
}

/** Notifications that the phone shows by itself while the app is in the background or killed. */
export interface LocalNotifications {
  /** Replaces any scheduled notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
}
