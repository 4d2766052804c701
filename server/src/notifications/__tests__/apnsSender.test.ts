import { generateKeyPairSync } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { buildOutgoingPush, startApnsServer } from '../../../../test/support/pushServers';
import { createApnsSender } from '../apnsSender';

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const apnsServer = await startApnsServer({ publicKey, teamId: 'TEAM', keyId: 'KEY' });

afterAll(() => apnsServer.close());

function createSender(keyId = 'KEY') {
  return createApnsSender('app.traction.mobile', {
    address: '127.0.0.1',
    port: apnsServer.port,
    ca: [apnsServer.certificate],
    token: { teamId: 'TEAM', keyId, key: privateKey.export({ type: 'pkcs8', format: 'pem' }) },
  });
}

test('sends an alert with the link as a custom key', async () => {
  const push = buildOutgoingPush({ expiresAtMs: 1_800_000_000_500 });

  expect(await createSender().send(push)).toBe('sent');

  expect(apnsServer.requests.at(-1)).toMatchObject({
    path: '/3/device/abc123',
    headers: {
      'apns-topic': 'app.traction.mobile',
      'apns-push-type': 'alert',
      'apns-collapse-id': push.id,
      'apns-expiration': '1800000000',
    },
    body: { aps: { alert: { title: push.title, body: push.body } }, link: push.link },
  });
});

test.each(['unregistered', 'malformed'])('reports the %s token as invalid', async token => {
  expect(await createSender().send(buildOutgoingPush({ token }))).toBe('invalid_token');
});

test('throws when APNs is unavailable', async () => {
  await expect(createSender().send(buildOutgoingPush({ token: 'unavailable' }))).rejects.toThrow(
    'status=503',
  );
});

test('throws on wrong credentials instead of reporting an invalid token', async () => {
  await expect(createSender('OTHER').send(buildOutgoingPush())).rejects.toThrow(
    'InvalidProviderToken',
  );
});
