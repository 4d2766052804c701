import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { billingRefusals, billingRoutes, PRO_PLAN_IDS } from '@traction/core/api/billing';
import { userRoutes } from '@traction/core/api/users';
import { RefusalError } from '@traction/core/refusal';
import { buildUser, createTestDevice } from '../../../../test/app/renderApp';

const proUser = buildUser({ isPro: true, proExpiresAt: '2099-01-01T12:00:00.000Z' });

function createDevice() {
  const device = createTestDevice();
  device.api.on(billingRoutes.submitReceipt, () => {
    device.api.on(userRoutes.getMe, () => proUser);
    return proUser;
  });
  return device;
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('buys the selected plan for the signed-in account', async () => {
  const device = createDevice();
  const purchase = jest.spyOn(device.services.billing, 'purchase');
  await device.renderScreen('Paywall');

  await fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await pressButton(/Subscribe for/);

  await screen.findByText('Welcome to Traction Pro!');
  expect(purchase).toHaveBeenCalledWith(PRO_PLAN_IDS.monthly, proUser.id);
});

test('leaves a purchase unfinished while the server is unreachable', async () => {
  const device = createDevice();
  await device.renderScreen('Paywall');
  await act(() => device.services.network.setOnline(false));

  await pressButton(/Subscribe for/);

  await screen.findByText('Your purchase is safe');
  expect(await device.services.billing.entitlement()).toMatchObject([{ isFinished: false }]);
});

test('submits an unverified purchase when the connection returns', async () => {
  const device = createDevice();
  await device.renderScreen('Paywall');
  await act(() => device.services.network.setOnline(false));
  await pressButton(/Subscribe for/);
  await screen.findByText('Your purchase is safe');

  await act(() => device.services.network.setOnline(true));

  expect(await screen.findByText('Welcome to Traction Pro!')).toBeOnTheScreen();
});

test("finishes a subscriber's unfinished renewal at launch", async () => {
  const device = createDevice();
  const { billing } = device.services;
  await billing.purchase(PRO_PLAN_IDS.monthly, proUser.id);

  await device.renderScreen('Paywall', { user: proUser });

  await waitFor(async () =>
    expect(await billing.entitlement()).toMatchObject([{ isFinished: true }]),
  );
});

test("says when the restored subscription is another account's", async () => {
  const device = createDevice();
  await device.services.billing.purchase(PRO_PLAN_IDS.monthly, 'other-user');
  device.api.on(billingRoutes.submitReceipt, () => {
    throw new RefusalError(billingRefusals.purchaseOwnedByOtherAccount);
  });
  await device.renderScreen('Paywall');

  await pressButton('Restore purchases');

  expect(await screen.findByText(/belongs to another Traction account/)).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await createDevice().renderScreen('Paywall');

  await pressButton('Restore purchases');

  expect(await screen.findByText(/No active subscription/)).toBeOnTheScreen();
});

test('offers a retry when the store lists no plan', async () => {
  const device = createDevice();
  const getPlans = jest.spyOn(device.services.billing, 'getPlans').mockResolvedValue([]);
  await device.renderScreen('Paywall');
  await screen.findByText('Prices did not load');
  getPlans.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByRole('radio', { name: /Yearly/ })).toBeChecked();
});

test('opens the terms in the language of the app', async () => {
  const device = createDevice();
  await device.renderScreen('Paywall');

  await fireEvent.press(await screen.findByRole('link', { name: 'Terms of use' }));

  expect(device.services.system.openUrl).toHaveBeenCalledWith(
    'http://api.invalid/legal/terms?locale=en',
  );
});

test("lets a subscriber open the store's subscription settings", async () => {
  const device = createDevice();
  const openSettings = jest.spyOn(device.services.billing, 'openSubscriptionSettings');
  await device.renderScreen('Paywall', { user: proUser });

  await pressButton('Manage subscription');

  expect(openSettings).toHaveBeenCalled();
});

test('names the other store when it bills the subscription', async () => {
  const device = createDevice();
  device.api.on(billingRoutes.getSubscription, () => ({ store: 'apple' }));

  await device.renderScreen('Paywall', { user: proUser });

  expect(await screen.findByText(/billed to your App Store account/)).toBeOnTheScreen();
});
