import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import type { Push, PushMessage } from '../services/push';
import { createEmitter } from '../utils/emitter';
import { createPermissionMethods } from './permission';
import NativePush from './specs/NativePush';

export function createPush(): Push {
  const messages = createEmitter<PushMessage>();

  async function deliverQueuedMessages(): Promise<void> {
    for (const message of await NativePush.dequeueMessages()) {
      messages.emit({ ...message, link: message.link ?? null });
    }
  }

  return {
    ...createPermissionMethods({
      name: 'notifications',
      checkStatus: async () => (await checkNotifications()).status,
      requestStatus: async () => (await requestNotifications(['alert', 'sound'])).status,
    }),
    async getToken() {
      // Registration fails offline, and on an Android phone without Google Play services.
      const token = await NativePush.getToken().catch(() => null);
      return token ? { platform: Platform.OS === 'ios' ? 'ios' : 'android', token } : null;
    },
    onMessage(listener) {
      const unsubscribe = messages.subscribe(listener);
      const subscription = NativePush.onMessageEnqueued(deliverQueuedMessages);
      void deliverQueuedMessages();
      return () => {
        subscription.remove();
        unsubscribe();
      };
    },
  };
}
