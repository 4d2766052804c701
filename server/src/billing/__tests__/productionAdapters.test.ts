import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { billingRoutes, PRO_PLAN_IDS } from '@traction/core/api/billing';
import { userRoutes } from '@traction/core/api/users';
import Fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { encodeSandboxReceipt } from '../../../../dev/sandboxReceipt';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createAdapters } from '../../adapters';
import { APP_APPLE_ID, buildTransaction, createAppleSigner } from './appleSigner';

// It has no route, so every revocation check fails.
const ocspResponder = Fastify();
const signer = createAppleSigner({
  ocspUrl: await ocspResponder.listen({ host: '127.0.0.1', port: 0 }),
});
const directory = await mkdtemp(join(tmpdir(), 'traction-billing-'));
const rootCertificatePath = join(directory, 'root.cer');
await writeFile(rootCertificatePath, signer.rootCertificate);

// Play stays unconfigured, because its configured client would call Google.
const environment = {
  MEDIA_DIRECTORY: directory,
  OPERATOR_NAME: 'Test Operator',
  OPERATOR_ADDRESS: '1 Test Street',
  OPERATOR_EMAIL: 'operator@traction.invalid',
  APP_STORE_APPLE_ID: String(APP_APPLE_ID),
  APP_STORE_ROOT_CERTIFICATE_FILES: rootCertificatePath,
};
const { storeVerifiers } = createAdapters(environment);
const server = setUpTestServer({ settings: { logLevel: 'silent' }, adapters: { storeVerifiers } });

afterAll(async () => {
  ocspResponder.server.closeAllConnections();
  await ocspResponder.close();
  await rm(directory, { recursive: true });
});

function buildSandboxReceipt(athlete) {
  return encodeSandboxReceipt({
    purchaseId: 'sandbox-purchase',
    accountId: athlete.id,
    planId: PRO_PLAN_IDS.yearly,
    expiresAt: '2099-01-01T00:00:00.000Z',
    reportedAt: new Date().toISOString(),
  });
}

test.each([
  { store: 'apple', status: 422 },
  { store: 'google', status: 503 },
])('refuses a dev sandbox receipt for store $store', async ({ store, status }) => {
  const athlete = await server.createAthlete();

  const response = await athlete.send(billingRoutes.submitReceipt, {
    body: { store, receipt: buildSandboxReceipt(athlete) },
  });

  expect(response.status).toBe(status);
  expect((await athlete.call(userRoutes.getMe)).isPro).toBe(false);
});

test('a dev sandbox notice gives no Pro', async () => {
  const athlete = await server.createAthlete();
  const payload = buildSandboxReceipt(athlete);

  await server.anonymous.send(billingRoutes.receiveAppleNotice, {
    body: { signedPayload: payload },
  });
  await server.anonymous.send(billingRoutes.receiveGoogleNotice, {
    body: { message: { data: payload } },
  });

  expect((await athlete.call(userRoutes.getMe)).isPro).toBe(false);
});

test('answers 503 when the certificate revocation check is unavailable', async () => {
  const athlete = await server.createAthlete();
  const receipt = await signer.signPayload(buildTransaction(athlete.id));

  const response = await athlete.send(billingRoutes.submitReceipt, {
    body: { store: 'apple', receipt },
  });

  expect(response.status).toBe(503);
});

test.each(['APP_STORE_ROOT_CERTIFICATE_FILES', 'PLAY_SERVICE_ACCOUNT_FILE'])(
  'names %s when its file is missing',
  name => {
    expect(() => createAdapters({ ...environment, [name]: join(directory, 'missing') })).toThrow(
      name,
    );
  },
);
