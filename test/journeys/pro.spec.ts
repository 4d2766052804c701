import { randomUUID } from 'node:crypto';
import { billingRoutes, PRO_PLAN_IDS } from '@traction/core/api/billing';
import { userRoutes } from '@traction/core/api/users';
import { encodeSandboxReceipt } from '../../dev/sandboxReceipt';
import { expect, test } from '../support/journey';
import { PARIS } from '../support/testServer';

async function insertRatedParks(server) {
  await server.insertPlace({
    name: 'Five Star Park',
    lat: PARIS.lat + 0.002,
    ratingSum: 5,
    ratingCount: 1,
  });
  await server.insertPlace({
    name: 'Two Star Park',
    lon: PARIS.lon + 0.003,
    ratingSum: 2,
    ratingCount: 1,
  });
}

const getRatingFilter = phone => phone.page.getByRole('checkbox', { name: '4+', exact: true });
const getSubscribeButton = phone => phone.page.getByRole('button', { name: /^Subscribe for/ });
const getStoreOrder = phone =>
  phone.page.evaluate(() => JSON.parse(localStorage.getItem('control:storeOrder')));
const fetchIsPro = async athlete => (await athlete.call(userRoutes.getMe)).isPro;

async function tapRatingFilter(phone) {
  await phone.tapButton('Filters');
  await getRatingFilter(phone).click();
}

test('Acceptance 11: Pro gate', async ({ server, openPhone }) => {
  await insertRatedParks(server);
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await expect(phone.getText('Two Star Park')).toBeVisible();

  await tapRatingFilter(phone);
  await expect(phone.page.getByRole('heading', { name: 'Traction Pro' })).toBeVisible();
  await getSubscribeButton(phone).click();

  await expect(getRatingFilter(phone)).toBeChecked();
  await phone.tapButton('Show places');
  await expect(phone.getText('Two Star Park')).toBeHidden();
  await expect(phone.getText('Five Star Park')).toBeVisible();
});

test('a cancelled purchase returns to the Paywall', async ({ server, openPhone }) => {
  const athlete = await server.createAthlete();
  const phone = await openPhone({ athlete, controls: { purchaseOutcome: 'cancelled' } });
  await tapRatingFilter(phone);

  await getSubscribeButton(phone).click();

  await expect(getSubscribeButton(phone)).toBeEnabled();
  await expect(phone.getText(/could not complete/)).toBeHidden();
  expect(await fetchIsPro(athlete)).toBe(false);
});

test('leaving the Paywall does not apply the filter', async ({ server, openPhone }) => {
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await tapRatingFilter(phone);

  await phone.tapButton('Back');

  await phone.tapButton('Filters');
  await expect(getRatingFilter(phone)).not.toBeChecked();
});

test('a store error shows a toast', async ({ server, openPhone }) => {
  const phone = await openPhone({
    athlete: await server.createAthlete(),
    controls: { purchaseOutcome: 'error' },
  });
  await tapRatingFilter(phone);

  await getSubscribeButton(phone).click();

  await expect(phone.getText('The store could not complete this. Try again.')).toBeVisible();
});

test('restoring a purchase unlocks the filter that was tapped', async ({ server, openPhone }) => {
  const athlete = await server.createAthlete();
  const purchase = {
    purchaseId: randomUUID(),
    accountId: athlete.id,
    planId: PRO_PLAN_IDS.yearly,
    expiresAt: '2099-01-01T00:00:00.000Z',
    reportedAt: new Date().toISOString(),
  };
  const controls = { storeStatus: 'unsynced', storeOrder: { purchase, state: 'finished' } };
  const phone = await openPhone({ athlete, controls });
  await tapRatingFilter(phone);

  await phone.tapButton('Restore purchases');

  await expect(getRatingFilter(phone)).toBeChecked();
});

test('a lapse drops the Pro filter without an error', async ({ server, openPhone }) => {
  await insertRatedParks(server);
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await tapRatingFilter(phone);
  await getSubscribeButton(phone).click();
  await phone.tapButton('Show places');
  await expect(phone.getText('Two Star Park')).toBeHidden();

  const now = new Date().toISOString();
  const { purchase } = await getStoreOrder(phone);
  const data = encodeSandboxReceipt({ ...purchase, expiresAt: now, reportedAt: now });
  await server.anonymous.call(billingRoutes.receiveGoogleNotice, { body: { message: { data } } });
  await phone.restartApp();

  await expect(phone.getButton('Filters')).toBeVisible();
  await expect(phone.getText('Two Star Park')).toBeVisible();
  await expect(phone.getText(/Traction Pro|could not be updated/)).toBeHidden();
});

test('a pending payment gives Pro once the store approves it', async ({ server, openPhone }) => {
  const phone = await openPhone({
    athlete: await server.createAthlete(),
    controls: { purchaseOutcome: 'pending' },
  });
  await tapRatingFilter(phone);
  await getSubscribeButton(phone).click();
  await expect(phone.getText('Payment pending')).toBeVisible();

  const order = await getStoreOrder(phone);
  await phone.setControls({
    storeOrder: { ...order, state: 'paid' },
    storeChangedAtMs: Date.now(),
  });

  await expect(getRatingFilter(phone)).toBeChecked();
});

test('a purchase interrupted by a kill is verified and acknowledged at the next launch', async ({
  server,
  openPhone,
}) => {
  const athlete = await server.createAthlete();
  const phone = await openPhone({ athlete, controls: { purchaseOutcome: 'interrupted' } });
  await tapRatingFilter(phone);
  await getSubscribeButton(phone).click();
  await expect.poll(() => getStoreOrder(phone)).toMatchObject({ state: 'paid' });
  expect(await fetchIsPro(athlete)).toBe(false);

  await phone.restartApp();

  await expect.poll(() => fetchIsPro(athlete)).toBe(true);
  await expect.poll(() => server.standIns.billing.acknowledgedPurchaseIds.size).toBe(1);
});
