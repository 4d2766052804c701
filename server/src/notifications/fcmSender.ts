import { fcm, type fcm_v1 } from '@googleapis/fcm';
import { SECOND_MS } from '@traction/core/duration';
import { z } from 'zod';
import type { OutgoingPush, PushSender } from './pushSender';

const ANDROID_CHANNEL_ID = 'notices';
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

const errorDetailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});

const requestErrorSchema = z.object({
  response: z.object({
    data: z.object({ error: z.object({ details: z.array(errorDetailSchema) }) }),
  }),
});

function isInvalidTokenError(error: unknown): boolean {
  const details = requestErrorSchema.safeParse(error).data?.response.data.error.details ?? [];
  return details.some(
    ({ errorCode, fieldViolations }) =>
      errorCode === 'UNREGISTERED' ||
      fieldViolations.some(({ field }) => field === 'message.token'),
  );
}

function buildMessage(push: OutgoingPush): fcm_v1.Schema$Message {
  const ttlSec = Math.max(0, Math.round((push.expiresAtMs - Date.now()) / SECOND_MS));
  return {
    token: push.token,
    notification: { title: push.title, body: push.body },
    data: { link: push.link },
    android: {
      priority: 'HIGH',
      ttl: `${ttlSec}s`,
      notification: { channelId: ANDROID_CHANNEL_ID, tag: push.id },
    },
  };
}

/** `options.auth` is required: the client must never look for default credentials. */
export function createFcmSender(
  projectId: string,
  options: Required<Pick<fcm_v1.Options, 'auth'>> & Pick<fcm_v1.Options, 'rootUrl'>,
): PushSender {
  const client = fcm({ ...options, version: 'v1', timeout: REQUEST_TIMEOUT_MS, retry: false });
  return {
    async send(push) {
      try {
        await client.projects.messages.send({
          parent: `projects/${projectId}`,
          requestBody: { message: buildMessage(push) },
        });
        return 'sent';
      } catch (error) {
        if (isInvalidTokenError(error)) return 'invalid_token';
        throw error;
      }
    },
  };
}
