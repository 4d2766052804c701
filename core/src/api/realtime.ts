import { z } from 'zod';
import { SECOND_MS } from '../duration';
import { activityContentSchema } from './feed';
import { idSchema } from './fields';
import { notificationPayloadSchema } from './notificationPayload';
import { defineRoute } from './route';

export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_SUBSCRIBED_TOPICS = 100;

/** The topic of new activities in the Community feed. Every other topic is an activity id. */
export const COMMUNITY_TOPIC = 'community';

export const CLOSE_CODES = {
  policyViolation: 1008,
  /** The server may have missed events, so the client must reconnect and refetch. */
  serviceRestart: 1012,
  /** The token was revoked or the account suspended. */
  accessRevoked: 4001,
} as const;

/** The only message that a client sends. It replaces the socket's topics. */
export const subscribeMessageSchema = z.object({
  type: z.literal('subscribe'),
  topics: z.array(z.union([z.literal(COMMUNITY_TOPIC), idSchema])).max(MAX_SUBSCRIBED_TOPICS),
});
export type SubscribeMessage = z.output<typeof subscribeMessageSchema>;

const notificationKindSchema = z.enum(
  notificationPayloadSchema.options.map(option => option.shape.kind.value),
);

export const realtimeEventSchema = z.discriminatedUnion('type', [
  /** Sent once the socket is registered, then every HEARTBEAT_INTERVAL_MS. */
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('notification'), kind: notificationKindSchema }),
  z.object({ type: z.literal('followersChanged') }),
  z.object({ type: z.literal('followingChanged') }),
  z.object({ type: z.literal('blocksChanged') }),
  /** Sent to the author's followers. */
  z.object({ type: z.literal('activityCreated'), activity: activityContentSchema }),
  /** Sent to the subscribers of the activity after an edit or a reaction. */
  z.object({ type: z.literal('activityUpdated'), activity: activityContentSchema }),
  z.object({ type: z.literal('activityDeleted'), activityId: idSchema }),
  /** Sent to the subscribers of COMMUNITY_TOPIC, and ends that subscription. */
  z.object({ type: z.literal('communityUpdated') }),
]);
export type RealtimeEvent = z.output<typeof realtimeEventSchema>;

export const realtimeRoutes = {
  openSocket: defineRoute({
    method: 'GET',
    path: '/realtime',
    summary: 'Open the WebSocket that carries live events',
    access: 'athlete',
    maxRequestsPerMinute: 60,
  }),
};
