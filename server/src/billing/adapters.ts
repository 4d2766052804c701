import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Environment as AppleEnvironment } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { billingRoutes, type AppStore } from '@traction/core/api/billing';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { createRemoteJWKSet } from 'jose';
import { z } from 'zod';
import { commaListSchema, parseEnvironment, type Environment } from '../settings';
import { createAppleVerifier } from './appleVerifier';
import { createGoogleVerifier } from './googleVerifier';
import type { GoogleStoreVerifier, StoreVerifier } from './storeVerifier';

export interface BillingAdapters {
  storeVerifiers: { apple: StoreVerifier; google: GoogleStoreVerifier };
}

/** A setting that names a file. Its value is the result of `parseContent`. */
function createFileSchema<Content>(description: string, parseContent: (bytes: Buffer) => Content) {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue({ code: 'custom', message: `Expected ${description} at path=${path}` });
      return z.NEVER;
    }
  });
}

const certificateFileSchema = createFileSchema(
  'a certificate',
  bytes => new X509Certificate(bytes).raw,
);

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });
const serviceAccountFileSchema = createFileSchema('a service account key', bytes =>
  serviceAccountSchema.parse(JSON.parse(bytes.toString())),
);

const appleSettingsSchema = z.object({
  APP_STORE_APPLE_ID: z.coerce.number().int().positive(),
  APP_STORE_ROOT_CERTIFICATE_FILES: commaListSchema.pipe(z.array(certificateFileSchema).min(1)),
  // App Review and TestFlight buy in the sandbox, against the production server.
  APP_STORE_ACCEPTS_SANDBOX: z.stringbool().default(true),
});

const googleSettingsSchema = z.object({
  PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
  PLAY_NOTICE_SENDER_EMAIL: z.email(),
  PUBLIC_URL: z.url(),
});

function createUnconfiguredVerifier(store: AppStore): GoogleStoreVerifier {
  function refuseRequest(): Promise<never> {
    const cause = new Error(`Billing is not configured: store=${store}`);
    return Promise.reject(new RefusalError(commonRefusals.unavailable, { cause }));
  }
  return {
    verifyReceipt: refuseRequest,
    verifyNotice: refuseRequest,
    acknowledgePurchase: refuseRequest,
  };
}

function configureAppleVerifier(environment: Environment): StoreVerifier {
  if (!environment.APP_STORE_APPLE_ID) return createUnconfiguredVerifier('apple');
  const variables = parseEnvironment(appleSettingsSchema, environment);
  return createAppleVerifier({
    rootCertificates: variables.APP_STORE_ROOT_CERTIFICATE_FILES,
    appAppleId: variables.APP_STORE_APPLE_ID,
    environments: variables.APP_STORE_ACCEPTS_SANDBOX
      ? [AppleEnvironment.PRODUCTION, AppleEnvironment.SANDBOX]
      : [AppleEnvironment.PRODUCTION],
    checksRevocation: true,
  });
}

function configureGoogleVerifier(environment: Environment): GoogleStoreVerifier {
  if (!environment.PLAY_SERVICE_ACCOUNT_FILE) return createUnconfiguredVerifier('google');
  const variables = parseEnvironment(googleSettingsSchema, environment);
  // Without explicit credentials, the client would look for a cloud metadata server.
  const credentials = new auth.JWT({
    email: variables.PLAY_SERVICE_ACCOUNT_FILE.client_email,
    key: variables.PLAY_SERVICE_ACCOUNT_FILE.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
  });
  return createGoogleVerifier(androidpublisher({ version: 'v3', auth: credentials }), {
    // Pub/Sub's default audience is the push endpoint.
    audience: variables.PUBLIC_URL.replace(/\/$/, '') + billingRoutes.receiveGoogleNotice.path,
    serviceAccountEmail: variables.PLAY_NOTICE_SENDER_EMAIL,
    getKey: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
  });
}

export function createBillingAdapters(environment: Environment): BillingAdapters {
  return {
    storeVerifiers: {
      apple: configureAppleVerifier(environment),
      google: configureGoogleVerifier(environment),
    },
  };
}
