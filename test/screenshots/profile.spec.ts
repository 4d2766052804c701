import { recordRoutes } from '@traction/core/api/records';
import { sessionRoutes } from '@traction/core/api/sessions';
import { defineScreenshotTour } from '../support/screenshots';

defineScreenshotTour('profile', async ({ server, world, openPhone, captureScreen, t, locale }) => {
  const { athlete } = world;
  if (locale === 'fr')
    await server.updateUser(athlete.id, { displayName: 'Éléonore Lefèvre-Çağlayan Démo' });
  await server.grantPro(athlete.id);
  const phone = await openPhone({ athlete });
  await phone.openTab(t('common.tabs.profile'));
  await captureScreen(phone, 'top');

  const lockedBadge = phone.getButton(/^Inspiration/);
  await lockedBadge.scrollIntoViewIfNeeded();
  await captureScreen(phone, 'badges');
  await lockedBadge.click();
  await captureScreen(phone, 'badge');
  await phone.tapButton(t('common.close'));

  const [best] = (await athlete.call(recordRoutes.listBests, { params: { id: athlete.id } })).items;
  const [session] = (await athlete.call(sessionRoutes.listSessions)).items;
  const storyQueries = {
    profile: '',
    record: `recordId=${best?.recordId}`,
    session: `sessionId=${session?.id}`,
    recap: `month=${session?.startedAt.slice(0, 7)}`,
  };
  for (const [kind, query] of Object.entries(storyQueries)) {
    await phone.openLink(`stories/${kind}?${query}`);
    await phone.getButton(t('common.share')).click({ trial: true });
    await captureScreen(phone, `story-${kind}`);
  }
});

defineScreenshotTour('new-profile', async ({ server, openPhone, captureScreen, t }) => {
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.openTab(t('common.tabs.profile'));
  const noRecordsTitle = phone.getText(t('arena.records.emptyTitle'));
  await noRecordsTitle.waitFor();
  await captureScreen(phone, 'top');

  await phone.setOffline(true);
  await captureScreen(phone, 'offline');
  await phone.getText(t('profile.badges.title')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'no-records');
});
