import { defineScreenshotTour } from '../support/screenshots';

defineScreenshotTour('moderation', async ({ world, openPhone, captureScreen, t }) => {
  const phone = await openPhone({ athlete: world.moderator });
  const { page } = phone;
  const selectQueue = queue =>
    page.getByRole('radio', { name: t(`moderation.queues.${queue}`) }).click();
  async function captureQueue(queue) {
    await selectQueue(queue);
    await page.getByRole('progressbar', { name: t('common.loading') }).waitFor({ state: 'hidden' });
    await captureScreen(phone, queue);
  }
  async function captureSheet(buttonName, name) {
    await phone.tapButton(buttonName);
    await captureScreen(phone, name);
    await phone.tapButton(t('common.close'));
  }

  await phone.openLink('moderation');
  await captureQueue('records');
  await captureQueue('places');
  await captureSheet(t('moderation.showMap'), 'map');
  await captureSheet(t('moderation.reject'), 'reason');
  await captureSheet(t('moderation.merge.action'), 'merge');
  await captureScreen(phone, 'duplicate');
  await captureQueue('corrections');
  await captureQueue('reports');
  await captureSheet(t('moderation.approve'), 'notice');
  await captureQueue('contentReports');

  await phone.setOffline(true);
  await selectQueue('photos');
  await captureScreen(phone, 'offline');
  await phone.setOffline(false);
  await captureQueue('photos');
  await phone.tapButton(t('moderation.approve'));
  await phone.getText(t('moderation.emptyTitle')).waitFor();
  await phone.getText(t('moderation.decided')).waitFor({ state: 'hidden' });
  await captureScreen(phone, 'empty');

  await phone.tapButton(t('moderation.log.title'));
  await captureScreen(phone, 'log');
});
