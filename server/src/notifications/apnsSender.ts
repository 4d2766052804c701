import apn, { type ProviderOptions } from '@parse/node-apn';
import { SECOND_MS } from '@traction/core/duration';
import type { OutgoingPush, PushSender } from './pushSender';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

function buildNotification(bundleId: string, push: OutgoingPush): apn.Notification {
  return new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    collapseId: push.id,
    expiry: Math.floor(push.expiresAtMs / SECOND_MS),
    alert: { title: push.title, body: push.body },
    sound: 'default',
    payload: { link: push.link },
  });
}

export function createApnsSender(bundleId: string, options: ProviderOptions): PushSender {
  // The job queue retries with backoff; the library would retry at once.
  const provider = new apn.Provider({ ...options, connectionRetryLimit: 0 });
  return {
    async send(push) {
      const { failed } = await provider.send(buildNotification(bundleId, push), push.token);
      const [failure] = failed;
      if (!failure) return 'sent';
      const reason = failure.response?.reason ?? failure.error?.message ?? 'unknown';
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalid_token';
      throw new Error(`APNs request failed: status=${failure.status} reason=${reason}`);
    },
  };
}
