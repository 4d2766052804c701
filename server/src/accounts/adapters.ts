import { z } from 'zod';
import { parseEnvironment, privateKeySchema, type Environment } from '../settings';
import { createAppleTokenClient, type AppleTokenClient } from './appleTokenClient';
import { createSmtpMailer, type Mailer } from './mailer';

/** Each is null when its settings are absent. */
export interface AccountsAdapters {
  mailer: Mailer | null;
  appleTokens: AppleTokenClient | null;
}

const mailSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
});

const appleSettingsSchema = z.object({
  PUBLIC_URL: z.url(),
  APPLE_SERVICE_ID: z.string().default(''),
  APPLE_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeySchema,
});

function createMailer(environment: Environment): Mailer | null {
  if (!environment.SMTP_URL) return null;
  const { SMTP_URL, MAIL_FROM } = parseEnvironment(mailSettingsSchema, environment);
  return createSmtpMailer(SMTP_URL, MAIL_FROM);
}

function createAppleTokens(environment: Environment): AppleTokenClient | null {
  if (!environment.APPLE_SIGN_IN_KEY_ID) return null;
  const variables = parseEnvironment(appleSettingsSchema, environment);
  return createAppleTokenClient({
    teamId: variables.APPLE_TEAM_ID,
    keyId: variables.APPLE_SIGN_IN_KEY_ID,
    privateKey: variables.APPLE_SIGN_IN_PRIVATE_KEY,
    redirectUris: {
      [variables.APPLE_SERVICE_ID]: new URL('/auth/apple/callback', variables.PUBLIC_URL).href,
    },
  });
}

export function createAccountsAdapters(environment: Environment): AccountsAdapters {
  return { mailer: createMailer(environment), appleTokens: createAppleTokens(environment) };
}
