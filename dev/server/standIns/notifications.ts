import { deviceSchema } from '@traction/core/api/notifications';
import type { NotificationsAdapters } from '../../../server/src/notifications/adapters';
import type { OutgoingPush, PushSender } from '../../../server/src/notifications/pushSender';
import type { StandIn } from './standIn';

const MAX_KEPT_PUSHES = 1000;

interface SentPush extends OutgoingPush {
  isDelivered: boolean;
}

interface NotificationsStandIn extends StandIn<NotificationsAdapters> {
  /** The latest pushes, oldest first. */
  sentPushes: SentPush[];
}

/** Replaces APNs and FCM: keeps each push until the device with its token polls for it. */
export function createNotificationsStandIn(): NotificationsStandIn {
  const sentPushes: SentPush[] = [];
  const sender: PushSender = {
    async send(push) {
      sentPushes.push({ ...push, isDelivered: false });
      if (sentPushes.length > MAX_KEPT_PUSHES) sentPushes.shift();
      return 'sent';
    },
  };
  return {
    sentPushes,
    adapters: { pushSenders: { ios: sender, android: sender } },
    registerDevRoutes(app) {
      const options = { schema: { body: deviceSchema.pick({ token: true }) } };
      app.post<{ Body: { token: string } }>('/dev/push-deliveries', options, async ({ body }) => {
        const pushes = sentPushes.filter(push => push.token === body.token && !push.isDelivered);
        for (const push of pushes) push.isDelivered = true;
        return pushes.map(push => ({ title: push.title, body: push.body, link: push.link }));
      });
    },
  };
}
