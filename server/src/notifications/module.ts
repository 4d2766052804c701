import { notificationRoutes } from '@traction/core/api/notifications';
import type { Module } from '../module';
import { registerDevice } from './devices';
import {
  countUnreadNotifications,
  deleteOldNotificationsJob,
  listNotifications,
  markNotificationsRead,
} from './inbox';
import { sendPushJob } from './pushDelivery';
import { getPushSettings, updatePushSettings } from './pushSettings';

export const notificationsModule: Module = {
  jobs: [deleteOldNotificationsJob, sendPushJob],
  registerRoutes(router, context) {
    const { db } = context;
    router.add(notificationRoutes.listNotifications, ({ caller, query }) =>
      listNotifications(context, caller.userId, query),
    );
    router.add(notificationRoutes.getUnreadCount, ({ caller }) =>
      countUnreadNotifications(db, caller.userId),
    );
    router.add(notificationRoutes.markRead, ({ caller, body }) =>
      markNotificationsRead(db, caller.userId, body.until),
    );
    router.add(notificationRoutes.getPushSettings, ({ caller }) =>
      getPushSettings(db, caller.userId),
    );
    router.add(notificationRoutes.updatePushSettings, ({ caller, body }) =>
      updatePushSettings(db, caller.userId, body),
    );
    router.add(notificationRoutes.registerDevice, ({ caller, body }) =>
      registerDevice(db, caller, body),
    );
  },
};
