import { z } from 'zod';
import { TIERS } from '../tiers';
import { idSchema } from './fields';

const reasonSchema = z.string().nullable();

/** Everything that the server tells an athlete through the inbox, realtime and push. */
export const notificationPayloadSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('record'),
    outcome: z.enum(['validated', 'lowered', 'rejected', 'revoked']),
    recordId: idSchema,
    skillId: z.string(),
    value: z.int(),
    tier: z.enum(TIERS).nullable(),
    reason: reasonSchema,
  }),
  z.object({
    kind: z.literal('contribution'),
    subject: z.enum(['place', 'photo', 'report', 'correction']),
    outcome: z.enum(['approved', 'rejected']),
    placeId: idSchema,
    reason: reasonSchema,
  }),
  z.object({ kind: z.literal('follow'), followerId: idSchema }),
  z.object({
    kind: z.literal('event'),
    change: z.enum(['updated', 'cancelled', 'reminder', 'seat_opened']),
    eventId: idSchema,
  }),
  z.object({
    kind: z.literal('enforcement'),
    subject: z.enum(['account', 'profile', 'review', 'photo', 'video', 'event']),
    reason: z.string(),
  }),
]);
export type NotificationPayload = z.output<typeof notificationPayloadSchema>;

export const NOTIFICATION_KINDS = notificationPayloadSchema.options.map(
  option => option.shape.kind.value,
);
export type NotificationKind = NotificationPayload['kind'];
