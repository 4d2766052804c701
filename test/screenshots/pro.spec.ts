import { defineScreenshotTour } from '../support/screenshots';

defineScreenshotTour('pro', async ({ server, openPhone, captureScreen, t }) => {
  const athlete = await server.createAthlete();
  const phone = await openPhone({ athlete, controls: { storeStatus: 'stalled' } });
  const { page } = phone;

  async function captureText(text, name) {
    await phone.getText(text).scrollIntoViewIfNeeded();
    await captureScreen(phone, name);
  }

  async function purchasePlan(purchaseOutcome) {
    await phone.setControls({ purchaseOutcome });
    await page.getByRole('button', { name: t('pro.subscribe') }).click();
  }

  await phone.openLink('pro');
  await captureText(t('pro.headline'), 'loading');

  await phone.setControls({ storeStatus: 'available' });
  await page.getByRole('radiogroup').waitFor();
  await captureScreen(phone, 'offer');
  await captureText(t('pro.privacy'), 'terms');

  await purchasePlan('pending');
  await captureText(t('pro.pending.title'), 'pending');

  await phone.setControls({ storeStatus: 'unavailable' });
  await server.updateUser(athlete.id, { proExpiresAt: '2026-12-01T12:00:00.000Z' });
  await phone.restartApp();
  await page.getByRole('tablist').last().waitFor();
  await phone.openLink('pro');
  await captureText(t('pro.plansUnavailable.message'), 'lapsed-store-unavailable');

  await phone.setControls({ storeStatus: 'available' });
  await phone.tapButton(t('common.retry'));
  await purchasePlan('error');
  await captureText(t('pro.storeError'), 'error');

  await phone.setOffline(true);
  await purchasePlan('purchased');
  await captureText(t('pro.unverified.title'), 'offline');

  await phone.setOffline(false);
  await phone.getText(t('pro.welcome')).waitFor();
  await phone.getText(t('pro.welcome')).waitFor({ state: 'hidden' });
  await phone.openLink('pro');
  await captureText(t('pro.activeHeadline'), 'active');
});
