import { z } from 'zod';
import { TIERS } from '../tiers';
import { idSchema, localizedTextSchema, timeInputSchema, timeSchema } from './fields';
import { NOTIFICATION_KINDS, type NotificationKind } from './notificationPayload';
import { createPageSchema, pageQuerySchema } from './page';
import { defineRoute } from './route';
import { athleteSchema } from './users';

export const pushSettingsSchema = z.object({
  records: z.boolean(),
  followers: z.boolean(),
  events: z.boolean(),
  contributions: z.boolean(),
});
export type PushSettings = z.output<typeof pushSettingsSchema>;

export const PUSH_TOPICS = pushSettingsSchema.keyof().options;
export type PushTopic = keyof PushSettings;

/** The toggle that controls each kind of push. Null cannot be turned off. */
export const PUSH_TOPIC_BY_KIND: Record<NotificationKind, PushTopic | null> = {
  record: 'records',
  contribution: 'contributions',
  follow: 'followers',
  event: 'events',
  enforcement: null,
};

export const deviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  /** The raw APNs or FCM token. */
  token: z.string().regex(/^[\w:-]{1,1024}$/),
});
export type Device = z.output<typeof deviceSchema>;

export const inboxItemSchema = z.object({
  id: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  title: localizedTextSchema,
  body: localizedTextSchema,
  link: z.string(),
  /** The new follower, for a follow. */
  follower: athleteSchema.nullable(),
  /** The tier earned, for a validated record. */
  tier: z.enum(TIERS).nullable(),
  isRead: z.boolean(),
  createdAt: timeSchema,
});
export type InboxItem = z.output<typeof inboxItemSchema>;

export const notificationRoutes = {
  listNotifications: defineRoute({
    method: 'GET',
    path: '/notifications',
    summary: 'List the inbox, newest first',
    access: 'athlete',
    query: pageQuerySchema,
    response: createPageSchema(inboxItemSchema),
  }),
  getUnreadCount: defineRoute({
    method: 'GET',
    path: '/notifications/unread-count',
    summary: 'Count the unread notices',
    access: 'athlete',
    response: z.object({ count: z.int() }),
  }),
  markRead: defineRoute({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark as read every notice created up to a time',
    access: 'athlete',
    body: z.object({ until: timeInputSchema }),
  }),
  getPushSettings: defineRoute({
    method: 'GET',
    path: '/me/push-settings',
    summary: 'Get the push toggles',
    access: 'athlete',
    response: pushSettingsSchema,
  }),
  updatePushSettings: defineRoute({
    method: 'PATCH',
    path: '/me/push-settings',
    summary: 'Change push toggles',
    access: 'athlete',
    body: pushSettingsSchema.partial(),
    response: pushSettingsSchema,
  }),
  registerDevice: defineRoute({
    method: 'POST',
    path: '/devices',
    summary: 'Send pushes to this device until it signs out',
    access: 'athlete',
    body: deviceSchema,
  }),
};
