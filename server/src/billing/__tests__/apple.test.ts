import { randomUUID } from 'node:crypto';
import { Environment } from '@apple/app-store-server-library';
import { APPLICATION_ID, billingRoutes } from '@traction/core/api/billing';
import { userRoutes } from '@traction/core/api/users';
import { DAY_MS } from '@traction/core/duration';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createAppleVerifier } from '../appleVerifier';
import { APP_APPLE_ID, buildTransaction, createAppleSigner } from './appleSigner';

const signer = createAppleSigner();
const apple = createAppleVerifier({
  rootCertificates: [signer.rootCertificate],
  appAppleId: APP_APPLE_ID,
  environments: [Environment.PRODUCTION, Environment.SANDBOX],
  checksRevocation: false,
});
const server = setUpTestServer({ adapters: { storeVerifiers: { apple } } });

function submitReceipt(athlete, receipt) {
  return athlete.send(billingRoutes.submitReceipt, { body: { store: 'apple', receipt } });
}

async function submitTransaction(athlete, transaction) {
  return submitReceipt(athlete, await signer.signPayload(transaction));
}

function postNotice(signedPayload) {
  return server.anonymous.send(billingRoutes.receiveAppleNotice, { body: { signedPayload } });
}

async function sendNotice(type, transaction, renewalInfo?) {
  expect((await postNotice(await signer.signNotice(type, transaction, renewalInfo))).status).toBe(
    204,
  );
}

async function createSubscriber(overrides = {}) {
  const athlete = await server.createAthlete();
  const transaction = buildTransaction(athlete.id, overrides);
  await submitTransaction(athlete, transaction);
  return { athlete, transaction };
}

function buildRenewal(transaction) {
  return {
    ...transaction,
    transactionId: randomUUID(),
    expiresDate: transaction.expiresDate + 30 * DAY_MS,
  };
}

function buildRefund(transaction) {
  const signedDate = transaction.signedDate + 1;
  return { ...transaction, signedDate, revocationDate: signedDate };
}

const getMe = athlete => athlete.call(userRoutes.getMe);
const toIsoTime = timeMs => new Date(timeMs).toISOString();
const deleteAccount = ({ id }) => server.db.deleteFrom('users').where('id', '=', id).execute();

describe('receipts', () => {
  test.each(['Production', 'Sandbox'])(
    'a %s transaction gives Pro until its expiry',
    async environment => {
      const { athlete, transaction } = await createSubscriber({ environment });

      expect(await getMe(athlete)).toMatchObject({
        isPro: true,
        proExpiresAt: toIsoTime(transaction.expiresDate),
      });
    },
  );

  test('an expired transaction gives no Pro', async () => {
    const { athlete } = await createSubscriber({ expiresDate: Date.now() - 1 });

    expect(await getMe(athlete)).toMatchObject({ isPro: false, proExpiresAt: expect.any(String) });
  });

  test('the subscription names the store that bills it', async () => {
    const { athlete } = await createSubscriber();

    expect(await athlete.call(billingRoutes.getSubscription)).toEqual({ store: 'apple' });
  });

  test.each([
    { bundleId: 'com.example.other' },
    { productId: 'other_product' },
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
  ])('refuses a transaction with %o', async overrides => {
    const athlete = await server.createAthlete();

    const response = await submitTransaction(athlete, buildTransaction(athlete.id, overrides));

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_receipt' } });
  });

  test('refuses a transaction signed by an untrusted chain', async () => {
    const athlete = await server.createAthlete();
    const receipt = await createAppleSigner().signPayload(buildTransaction(athlete.id));

    expect((await submitReceipt(athlete, receipt)).status).toBe(422);
  });

  test('refuses a transaction that was changed after signing', async () => {
    const athlete = await server.createAthlete();
    const transaction = buildTransaction(athlete.id);
    const [header, , signature] = (await signer.signPayload(transaction)).split('.');
    const payload = Buffer.from(JSON.stringify(buildRenewal(transaction))).toString('base64url');

    expect((await submitReceipt(athlete, `${header}.${payload}.${signature}`)).status).toBe(422);
  });

  test('refuses arbitrary text as an invalid receipt', () =>
    fc.assert(
      fc.asyncProperty(fc.string(), async receipt => {
        await expect(apple.verifyReceipt(receipt)).rejects.toMatchObject({
          refusal: { status: 422 },
        });
      }),
    ));
});

describe('ownership', () => {
  test("refuses another account's purchase, even before its buyer submits it", async () => {
    const [buyer, other] = await Promise.all([server.createAthlete(), server.createAthlete()]);

    const response = await submitTransaction(other, buildTransaction(buyer.id));

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'purchase_owned_by_other_account' },
    });
    expect((await getMe(other)).isPro).toBe(false);
  });

  test('gives a purchase without an account token to one of several concurrent claimants', async () => {
    const athletes = await Promise.all([1, 2, 3].map(() => server.createAthlete()));
    const transaction = buildTransaction(undefined);

    const responses = await Promise.all(
      athletes.map(athlete => submitTransaction(athlete, transaction)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test("renews a deleted account's subscription on the account that restored it", async () => {
    const { athlete, transaction } = await createSubscriber();
    await deleteAccount(athlete);
    const successor = await server.createAthlete();
    await submitTransaction(successor, transaction);
    const renewal = buildRenewal(transaction);

    await sendNotice('DID_RENEW', renewal);

    expect((await getMe(successor)).proExpiresAt).toBe(toIsoTime(renewal.expiresDate));
  });

  test('gives a resubscription to the account that paid for it', async () => {
    const { transaction } = await createSubscriber({ expiresDate: Date.now() - 1 });
    const other = await server.createAthlete();

    await submitTransaction(other, { ...buildRenewal(transaction), appAccountToken: other.id });

    expect((await getMe(other)).isPro).toBe(true);
  });

  test('a refunded receipt gives no Pro to a new account', async () => {
    const { athlete, transaction } = await createSubscriber();
    await sendNotice('REFUND', buildRefund(transaction));
    await deleteAccount(athlete);

    const response = await submitTransaction(await server.createAthlete(), transaction);

    expect(response.body.isPro).toBe(false);
  });
});

describe('notices', () => {
  test('a notice gives Pro when the app never submits the receipt', async () => {
    const athlete = await server.createAthlete();

    await sendNotice('SUBSCRIBED', buildTransaction(athlete.id));

    expect((await getMe(athlete)).isPro).toBe(true);
  });

  test('a refund ends Pro', async () => {
    const { athlete, transaction } = await createSubscriber();

    await sendNotice('REFUND', buildRefund(transaction));

    expect((await getMe(athlete)).isPro).toBe(false);
  });

  test('a reversed refund restores Pro', async () => {
    const { athlete, transaction } = await createSubscriber();
    await sendNotice('REFUND', buildRefund(transaction));

    await sendNotice('REFUND_REVERSED', { ...transaction, signedDate: transaction.signedDate + 2 });

    expect((await getMe(athlete)).isPro).toBe(true);
  });

  test('a grace period outlasts a later receipt that does not mention it', async () => {
    const { athlete, transaction } = await createSubscriber({ expiresDate: Date.now() - 1 });
    const gracePeriodExpiresDate = Date.now() + 16 * DAY_MS;

    await sendNotice('DID_FAIL_TO_RENEW', transaction, { gracePeriodExpiresDate });
    await submitTransaction(athlete, { ...transaction, signedDate: Date.now() });

    expect((await getMe(athlete)).proExpiresAt).toBe(toIsoTime(gracePeriodExpiresDate));
  });

  test('any order and repetition of the same notices gives the same expiry', async () => {
    const orderArbitrary = fc.shuffledSubarray([0, 0, 1, 1, 2, 2, 3], { minLength: 7 });
    const property = fc.asyncProperty(orderArbitrary, async order => {
      const athlete = await server.createAthlete();
      const first = buildTransaction(athlete.id);
      const second = buildRenewal(first);
      const third = buildRenewal(second);
      const notices = [
        ['SUBSCRIBED', first],
        ['DID_RENEW', second],
        ['DID_RENEW', third],
        ['REFUND', buildRefund(third)],
      ];

      for (const index of order) await sendNotice(...notices[index]);

      expect((await getMe(athlete)).proExpiresAt).toBe(toIsoTime(second.expiresDate));
    });
    await fc.assert(property, { numRuns: 10 });
  });

  test('refuses a notice signed by an untrusted chain', async () => {
    const signedPayload = await createAppleSigner().signNotice(
      'SUBSCRIBED',
      buildTransaction(randomUUID()),
    );

    expect((await postNotice(signedPayload)).status).toBe(422);
  });

  test('accepts a test notice, which has no transaction', async () => {
    const data = { bundleId: APPLICATION_ID, environment: 'Sandbox' };

    expect(
      (await postNotice(await signer.signPayload({ notificationType: 'TEST', data }))).status,
    ).toBe(204);
  });
});
