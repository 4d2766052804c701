import { readLastEmailCode } from '../support/emailCodes';
import { defineScreenshotTour } from '../support/screenshots';

defineScreenshotTour('welcome', async ({ server, openPhone, captureScreen, t }) => {
  // A fresh install is always dark. Signing out keeps the theme of the variant.
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.openLink('settings');
  await phone.tapButton(t('settings.signOut.device'));
  await captureScreen(phone, 'sign-out');
  await phone.tapButton(t('settings.signOut.device'));
  await phone.getButton(t('accounts.signIn.email')).waitFor();
  await captureScreen(phone, 'sign-in');

  await phone.tapButton(t('accounts.signIn.email'));
  await phone.page.getByLabel(t('accounts.email.address')).fill('demo@example.org');
  await phone.tapButton(t('accounts.email.sendCode'));
  await phone.page.getByLabel(t('accounts.email.code')).waitFor();
  await phone.page.getByLabel(t('accounts.email.code')).fill(readLastEmailCode(server));
  await captureScreen(phone, 'email-code');

  await phone.tapButton(t('common.continue'));
  await phone.page.getByLabel(t('accounts.profile.name')).fill('Demo Newcomer');
  for (const step of ['1-level', '2-goals', '3-preferences']) {
    await captureScreen(phone, step);
    await phone.tapButton(t('common.continue'));
  }
  await captureScreen(phone, '4-permissions');
});

defineScreenshotTour('settings', async ({ server, world, openPhone, captureScreen, t }) => {
  const phone = await openPhone({ athlete: world.athlete });

  async function captureRow(title, name, closeLabel = t('common.back')) {
    await phone.tapButton(new RegExp(`^${title}`));
    await captureScreen(phone, name);
    await phone.tapButton(closeLabel);
  }

  await phone.openLink('settings');
  await captureScreen(phone, 'top');
  await captureRow(t('accounts.profile.edit'), 'edit-profile');
  await captureRow(t('settings.signInMethods.title'), 'sign-in-methods');
  await phone.getText(t('settings.safety')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'middle');
  await captureRow(t('settings.credits.title'), 'credits');
  await captureRow(t('settings.deletion.row'), 'deletion', t('common.cancel'));

  await phone.setOffline(true);
  await phone.page.getByRole('radio', { name: t('settings.accents.violet') }).click();
  await captureRow(t('settings.queue.title'), 'offline-queue');
  await phone.setOffline(false);

  await server.updateUser(world.athlete.id, { suspensionReason: 'Repeated faked records (demo).' });
  await phone.restartApp();
  await phone.getButton(t('accounts.suspended.contest')).waitFor();
  await captureScreen(phone, 'suspended');
});
