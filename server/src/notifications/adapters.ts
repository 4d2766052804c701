import { auth } from '@googleapis/fcm';
import type { Device } from '@traction/core/api/notifications';
import { z } from 'zod';
import { parseEnvironment, privateKeySchema, type Environment } from '../settings';
import { createApnsSender } from './apnsSender';
import { createFcmSender } from './fcmSender';
import type { PushSender } from './pushSender';

export interface NotificationsAdapters {
  /** Null for a platform whose credentials are not set. */
  pushSenders: Record<Device['platform'], PushSender | null>;
}

const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const apnsSettingsSchema = z.object({
  APNS_TEAM_ID: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_PRIVATE_KEY: privateKeySchema,
  APNS_BUNDLE_ID: z.string().default('app.traction.mobile'),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});

const fcmSettingsSchema = z.object({
  FCM_PROJECT_ID: z.string(),
  FCM_CLIENT_EMAIL: z.email(),
  FCM_PRIVATE_KEY: privateKeySchema,
});

/** Returns null when none of the variables is set, and refuses an incomplete group. */
function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> | null {
  const isConfigured = Object.keys(schema.shape).some(name => environment[name]);
  return isConfigured ? parseEnvironment(schema, environment) : null;
}

function createIosSender(environment: Environment): PushSender | null {
  const variables = parseOptionalGroup(apnsSettingsSchema, environment);
  if (!variables) return null;
  return createApnsSender(variables.APNS_BUNDLE_ID, {
    production: variables.APNS_ENVIRONMENT === 'production',
    token: {
      teamId: variables.APNS_TEAM_ID,
      keyId: variables.APNS_KEY_ID,
      key: Buffer.from(variables.APNS_PRIVATE_KEY),
    },
  });
}

function createAndroidSender(environment: Environment): PushSender | null {
  const variables = parseOptionalGroup(fcmSettingsSchema, environment);
  if (!variables) return null;
  return createFcmSender(variables.FCM_PROJECT_ID, {
    auth: new auth.JWT({
      email: variables.FCM_CLIENT_EMAIL,
      key: variables.FCM_PRIVATE_KEY,
      scopes: [FCM_SCOPE],
    }),
  });
}

export function createNotificationsAdapters(environment: Environment): NotificationsAdapters {
  return {
    pushSenders: { ios: createIosSender(environment), android: createAndroidSender(environment) },
  };
}
