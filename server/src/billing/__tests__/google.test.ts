import { randomUUID } from 'node:crypto';
import { APPLICATION_ID, billingRoutes, PRO_PLAN_IDS } from '@traction/core/api/billing';
import { userRoutes } from '@traction/core/api/users';
import { DAY_MS } from '@traction/core/duration';
import { generateKeyPair, SignJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createGoogleVerifier } from '../googleVerifier';
import { startPlayServer } from './playServer';

const AUDIENCE = 'https://api.invalid/billing/notices/google';
const SENDER_EMAIL = 'play-notices@project.invalid';

const { publicKey, privateKey } = await generateKeyPair('RS256');
const play = await startPlayServer();
const google = createGoogleVerifier(play.client, {
  audience: AUDIENCE,
  serviceAccountEmail: SENDER_EMAIL,
  getKey: () => publicKey,
});
const server = setUpTestServer({
  settings: { logLevel: 'silent' },
  adapters: { storeVerifiers: { google } },
});
afterAll(play.stop);

function buildState(state, remainingDays = 30) {
  const expiryTime = new Date(Date.now() + remainingDays * DAY_MS).toISOString();
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ productId: PRO_PLAN_IDS.monthly, expiryTime }],
  };
}

function createPurchase(athlete, overrides = {}) {
  const token = randomUUID();
  play.subscriptions.set(token, {
    ...buildState('ACTIVE'),
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: athlete.id },
    ...overrides,
  });
  return token;
}

function submitReceipt(athlete, receipt) {
  return athlete.send(billingRoutes.submitReceipt, { body: { store: 'google', receipt } });
}

async function createSubscriber(overrides = {}) {
  const athlete = await server.createAthlete();
  const token = createPurchase(athlete, overrides);
  await submitReceipt(athlete, token);
  return { athlete, token, subscription: play.subscriptions.get(token) };
}

function signSenderToken(claims = {}, key = privateKey) {
  const defaults = {
    iss: 'https://accounts.google.com',
    aud: AUDIENCE,
    email: SENDER_EMAIL,
    email_verified: true,
  };
  return new SignJWT({ ...defaults, exp: Date.now() / 1000 + 600, ...claims })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(key);
}

async function postNotice(notification, senderToken?) {
  const data = Buffer.from(
    JSON.stringify({ packageName: APPLICATION_ID, ...notification }),
  ).toString('base64');
  const response = await server.app.inject({
    method: 'POST',
    url: billingRoutes.receiveGoogleNotice.path,
    headers: { authorization: `Bearer ${senderToken ?? (await signSenderToken())}` },
    payload: {
      message: { data, messageId: '1' },
      subscription: 'projects/test/subscriptions/play',
    },
  });
  return response.statusCode;
}

const sendNotice = purchaseToken => postNotice({ subscriptionNotification: { purchaseToken } });
const getMe = athlete => athlete.call(userRoutes.getMe);

describe('receipts', () => {
  test('an active purchase gives Pro until its expiry', async () => {
    const { athlete, subscription } = await createSubscriber();

    expect(await getMe(athlete)).toMatchObject({
      isPro: true,
      proExpiresAt: subscription.lineItems[0].expiryTime,
    });
  });

  test('acknowledges a verified purchase', async () => {
    const { subscription } = await createSubscriber();

    await server.runJobs();

    expect(subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test('does not acknowledge a pending payment', async () => {
    const { subscription } = await createSubscriber(buildState('PENDING'));

    await server.runJobs();

    expect(subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_PENDING');
  });

  test('refuses a token that Play does not know for this app', async () => {
    expect((await submitReceipt(await server.createAthlete(), 'unknown-token')).status).toBe(422);
  });

  test('refuses a purchase of another product', async () => {
    const athlete = await server.createAthlete();
    const token = createPurchase(athlete, { lineItems: [{ productId: 'other_product' }] });

    expect((await submitReceipt(athlete, token)).status).toBe(422);
  });

  test("refuses another account's purchase", async () => {
    const { token } = await createSubscriber();

    expect((await submitReceipt(await server.createAthlete(), token)).status).toBe(409);
  });

  test.each([403, 429, 500])(
    'answers 503 when Play answers %i, so that the app retries',
    async status => {
      const athlete = await server.createAthlete();
      const token = createPurchase(athlete);
      play.failureStatuses.set(token, status);

      expect((await submitReceipt(athlete, token)).status).toBe(503);
    },
  );

  test('a replaced purchase no longer serves its account', async () => {
    const { athlete, token } = await createSubscriber();

    await createSubscriber({ linkedPurchaseToken: token });

    expect((await getMe(athlete)).isPro).toBe(false);
  });
});

describe('notices', () => {
  test.each([
    { state: 'ACTIVE', isPro: true },
    { state: 'CANCELED', isPro: true },
    { state: 'IN_GRACE_PERIOD', isPro: true },
    { state: 'PENDING', isPro: false },
    { state: 'ON_HOLD', isPro: false },
    { state: 'PAUSED', isPro: false },
    { state: 'EXPIRED', isPro: false },
  ])('state $state sets isPro to $isPro', async ({ state, isPro }) => {
    const { athlete, token, subscription } = await createSubscriber(
      buildState(isPro ? 'ON_HOLD' : 'ACTIVE'),
    );
    Object.assign(subscription, buildState(state));

    await sendNotice(token);

    expect((await getMe(athlete)).isPro).toBe(isPro);
  });

  test('a late expiry notice does not undo a renewal', async () => {
    const { athlete, token, subscription } = await createSubscriber();
    const expiredNotificationType = 13;
    Object.assign(subscription, buildState('ACTIVE', 60));

    await postNotice({
      subscriptionNotification: { purchaseToken: token, notificationType: expiredNotificationType },
    });

    expect((await getMe(athlete)).proExpiresAt).toBe(subscription.lineItems[0].expiryTime);
  });

  test('a voided purchase ends Pro', async () => {
    const { athlete, token, subscription } = await createSubscriber();
    Object.assign(subscription, buildState('EXPIRED', 0));

    await postNotice({ voidedPurchaseNotification: { purchaseToken: token } });

    expect((await getMe(athlete)).isPro).toBe(false);
  });

  test('acknowledges a purchase that the app never submits', async () => {
    const token = createPurchase(await server.createAthlete());

    await sendNotice(token);
    await server.runJobs();

    expect(play.subscriptions.get(token).acknowledgementState).toBe(
      'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    );
  });

  test('accepts a test notice', async () => {
    expect(await postNotice({ testNotification: { version: '1.0' } })).toBe(204);
  });

  test.each([
    { email: 'other@project.invalid' },
    { email_verified: false },
    { aud: 'https://other.invalid' },
    { iss: 'https://other.invalid' },
    { exp: 1 },
  ])('refuses a sender token with %o', async claims => {
    expect(await postNotice({}, await signSenderToken(claims))).toBe(403);
  });

  test('refuses a sender token signed by another key', async () => {
    const otherKeys = await generateKeyPair('RS256');

    expect(await postNotice({}, await signSenderToken({}, otherKeys.privateKey))).toBe(403);
  });

  test('refuses a notice without a sender token', async () => {
    expect(await postNotice({}, '')).toBe(403);
  });
});
