import type { Push, PushMessage } from '../../../src/services/push';
import { pollDevPushes } from '../../standIns/push';
import { answerPermissionPrompt, logDeviceEvent, notificationPermissionControl } from '../controls';
import { pushTokenControl, tappedPushControl } from '../pushControls';
import { network } from './network';

function getDeviceToken(): string {
  if (!pushTokenControl.get()) pushTokenControl.set(crypto.randomUUID());
  return pushTokenControl.get();
}

function subscribeToMessages(listener: (message: PushMessage) => void): () => void {
  function deliverTap(): void {
    const content = tappedPushControl.get();
    if (!content) return;
    tappedPushControl.set(null);
    listener({ ...content, wasTapped: true });
  }

  const stopPolling = pollDevPushes(network, getDeviceToken(), content => {
    if (notificationPermissionControl.get() !== 'granted') return;
    logDeviceEvent('push', content);
    listener({ ...content, wasTapped: false });
  });
  const unsubscribeFromTaps = tappedPushControl.subscribe(deliverTap);
  deliverTap();
  return () => {
    stopPolling();
    unsubscribeFromTaps();
  };
}

export const push: Push = {
  getPermission: async () => notificationPermissionControl.get(),
  requestPermission: async () => answerPermissionPrompt(notificationPermissionControl),
  getToken: async () => ({ platform: 'android', token: getDeviceToken() }),
  onMessage: subscribeToMessages,
};
