import type { PermissionStatus } from './permission';

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

export interface PushMessage {
  title: string;
  body: string;
  /** The `traction://` link to open. */
  link: string | null;
  /** True when the athlete tapped the notification; false when it arrived in the foreground. */
  wasTapped: boolean;
}

export interface Push {
  /** Never shows a system prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The raw APNs or FCM token, or null when the device has none. */
  getToken(): Promise<PushToken | null>;
  /** The first listener also receives the tapped message that launched the app. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
