import { idSchema } from '@traction/core/api/fields';
import { PUSH_TOPIC_BY_KIND } from '@traction/core/api/notifications';
import { DAY_MS } from '@traction/core/duration';
import { describeNotice } from '@traction/core/notices/describeNotice';
import type { Notice } from '@traction/core/notices/notice';
import { truncateText } from '@traction/core/text';
import { z } from 'zod';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { defineJob, enqueueJob } from '../jobs/job';
import { selectNotices, toNotice } from './noticeRows';
import { getPushSettings } from './pushSettings';

// With the worker's exponential backoff, the last attempt runs about 3.5 hours after the first.
const MAX_PUSH_ATTEMPTS = 10;
const PUSH_LIFETIME_MS = 3 * DAY_MS;
// At 4 bytes per character, this fits the 4 KB payload limit of APNs and FCM.
const MAX_BODY_LENGTH = 400;

const pushJobSchema = z.object({ userId: idSchema, notificationId: idSchema, deviceId: idSchema });

function selectDevices(db: Database, userId: string) {
  return db
    .selectFrom('devices')
    .innerJoin('authTokens', 'authTokens.tokenHash', 'devices.authTokenHash')
    .innerJoin('users', 'users.id', 'authTokens.userId')
    .select(['devices.id', 'devices.platform', 'devices.token', 'users.locale'])
    .where('users.id', '=', userId);
}

function computeExpiryMs({ event }: Notice): number {
  return Math.min(Date.now() + PUSH_LIFETIME_MS, event ? Date.parse(event.startsAt) : Infinity);
}

async function isTopicEnabled(db: Database, userId: string, notice: Notice): Promise<boolean> {
  const topic = PUSH_TOPIC_BY_KIND[notice.payload.kind];
  return topic === null || (await getPushSettings(db, userId))[topic];
}

/** Reads the device, the toggles and the language at each attempt, since any may have changed. */
async function sendPush(
  { db, adapters, logger }: Context,
  { userId, notificationId, deviceId }: z.output<typeof pushJobSchema>,
): Promise<void> {
  const device = await selectDevices(db, userId)
    .where('devices.id', '=', deviceId)
    .executeTakeFirst();
  const row = await selectNotices(db, userId)
    .where('notifications.id', '=', notificationId)
    .executeTakeFirst();
  if (!device || !row) return;
  const notice = toNotice(row);
  const expiresAtMs = computeExpiryMs(notice);
  if (expiresAtMs <= Date.now() || !(await isTopicEnabled(db, userId, notice))) return;

  const { platform, token, locale } = device;
  const sender = adapters.pushSenders[platform];
  if (!sender) {
    logger.warn({ platform }, 'Push dropped: no credentials are set for this platform');
    return;
  }
  const { title, body, link } = describeNotice(notice);
  const outcome = await sender.send({
    id: notificationId,
    token,
    title: title[locale],
    body: truncateText(body[locale], MAX_BODY_LENGTH),
    link,
    expiresAtMs,
  });
  if (outcome === 'invalid_token') {
    await db.deleteFrom('devices').where('id', '=', deviceId).execute();
  }
}

export const sendPushJob = defineJob({
  name: 'sendPush',
  payloadSchema: pushJobSchema,
  run: sendPush,
});

/** Enqueues one job per device, so that a retry for one device does not resend to the others. */
export async function enqueuePushes(
  transaction: Database,
  userId: string,
  notificationId: string,
): Promise<void> {
  for (const device of await selectDevices(transaction, userId).execute()) {
    const payload = { userId, notificationId, deviceId: device.id };
    await enqueueJob(transaction, sendPushJob, payload, { maxAttempts: MAX_PUSH_ATTEMPTS });
  }
}
