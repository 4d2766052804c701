import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { createNotificationsAdapters } from '../adapters';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const PEM = privateKey.export({ type: 'pkcs8', format: 'pem' });
const APNS_SETTINGS = { APNS_TEAM_ID: 'TEAM', APNS_KEY_ID: 'KEY', APNS_PRIVATE_KEY: PEM };

test('creates no sender without credentials', () => {
  expect(createNotificationsAdapters({}).pushSenders).toEqual({ ios: null, android: null });
});

test('accepts a private key whose newlines are escaped', () => {
  const settings = { ...APNS_SETTINGS, APNS_PRIVATE_KEY: PEM.replaceAll('\n', '\\n') };

  expect(createNotificationsAdapters(settings).pushSenders.ios).not.toBeNull();
});

test('names the variables missing from an incomplete group', () => {
  expect(() => createNotificationsAdapters({ FCM_PROJECT_ID: 'traction' })).toThrow(
    /FCM_CLIENT_EMAIL.*FCM_PRIVATE_KEY/,
  );
});

test('refuses a private key that is not PEM', () => {
  expect(() =>
    createNotificationsAdapters({ ...APNS_SETTINGS, APNS_PRIVATE_KEY: 'key.p8' }),
  ).toThrow('Expected a PEM private key');
});
