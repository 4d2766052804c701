import { randomUUID } from 'node:crypto';
import { safetyRoutes } from '@traction/core/api/safety';
import { blockAthlete, insertActivity, postWorkout } from '../support/community';
import { createTestEvent } from '../support/events';
import { defineScreenshotTour } from '../support/screenshots';

async function scrollDown({ page }, distance) {
  await page.mouse.move(160, 420);
  await page.mouse.wheel(0, distance);
}

defineScreenshotTour('feed', async ({ server, world, openPhone, captureScreen, t }) => {
  const [friend] = world.otherAthletes;
  await insertActivity(server, friend, {
    kind: 'badge',
    details: JSON.stringify({ badge: { code: 'followers_10' } }),
  });
  await insertActivity(server, friend, {
    kind: 'record',
    placeId: world.homePark.id,
    details: JSON.stringify({ record: { skillId: 'muscle-up', value: 14, tier: 'Platinum' } }),
  });
  await insertActivity(server, friend, { kind: 'checkin', placeId: world.homePark.id });
  const phone = await openPhone({ athlete: world.athlete });
  const reactionsButton = phone.getButton(t('feed.reactions.showAthletes')).first();
  await phone.openTab(t('common.tabs.feed'));
  await reactionsButton.waitFor();
  await captureScreen(phone, 'friends');
  await scrollDown(phone, 260);
  await captureScreen(phone, 'friends-scrolled');

  await phone.tapButton(t('feed.ownActivity'));
  await phone.page.getByRole('checkbox').first().waitFor();
  await captureScreen(phone, 'own-activity');
  await phone.tapButton(t('common.back'));

  await phone.openTab(t('feed.segments.community'));
  await reactionsButton.click();
  await phone.getText(/Demo/).first().waitFor();
  await captureScreen(phone, 'reactions');
  await phone.tapButton(t('common.back'));
  await postWorkout(friend, { placeId: world.homePark.id });
  await phone.getButton(t('feed.newActivity')).waitFor();
  await captureScreen(phone, 'community-new');

  await phone.openTab(t('feed.segments.friends'));
  await phone.page.getByRole('checkbox').first().click();
  await phone.setOffline(true);
  await captureScreen(phone, 'offline');

  const newcomerPhone = await openPhone({ athlete: await server.createAthlete() });
  await newcomerPhone.openTab(t('common.tabs.feed'));
  await newcomerPhone.getText(/Demo/).first().waitFor();
  await captureScreen(newcomerPhone, 'empty');

  const stalledRoutes = [];
  await newcomerPhone.page.route('**/api/feed*', route => stalledRoutes.push(route));
  await newcomerPhone.openTab(t('feed.segments.community'));
  await captureScreen(newcomerPhone, 'loading');
  await newcomerPhone.page.route('**/api/feed*', route => route.abort());
  await Promise.all(stalledRoutes.map(route => route.abort()));
  await newcomerPhone.getButton(t('common.retry')).waitFor();
  await captureScreen(newcomerPhone, 'error');
});

defineScreenshotTour('people', async ({ server, world, openPhone, captureScreen, t }) => {
  const [friend] = world.otherAthletes;
  await server.grantPro(friend.id);
  await server.updateUser(world.otherAthletes[1].id, {
    displayName: 'Jean-Baptiste de la Barre Demo',
  });
  const phone = await openPhone({ athlete: world.athlete });
  await phone.openTab(t('common.tabs.feed'));
  await phone.tapButton(t('people.search.title'));
  await phone.getText(t('people.followsYou')).first().waitFor();
  await captureScreen(phone, 'suggestions');
  await phone.page.getByRole('searchbox').fill('demo');
  await phone.getText(friend.user.displayName).waitFor();
  await captureScreen(phone, 'search');
  await phone.page.getByRole('searchbox').fill('zorro');
  await phone.getText(t('people.search.emptyMessage')).waitFor();
  await captureScreen(phone, 'search-empty');

  await phone.openLink(`athletes/${friend.id}`);
  await phone.getButton(t('common.more')).waitFor();
  await captureScreen(phone, 'athlete');
  await scrollDown(phone, 650);
  await captureScreen(phone, 'athlete-scrolled');
  await phone.tapButton(t('common.more'));
  await captureScreen(phone, 'menu');
  await phone.tapButton(t('safety.block.action'));
  await captureScreen(phone, 'block');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(t('common.more'));
  await phone.tapButton(t('safety.report.action'));
  await phone.tapButton(t('safety.report.send'));
  await captureScreen(phone, 'report');
  await phone.tapButton(t('common.close'));

  await phone.page
    .getByRole('button', { name: new RegExp(`\\d ${t('people.counts.followers_other')}$`) })
    .click();
  await phone.getText(world.athlete.user.displayName).waitFor();
  await captureScreen(phone, 'followers');

  await phone.openLink(`athletes/${randomUUID()}`);
  await phone.getText(t('people.unavailable.title')).waitFor();
  await captureScreen(phone, 'unavailable');
});

defineScreenshotTour('safety', async ({ server, world, openPhone, captureScreen, t }) => {
  const [reporter, offender] = world.otherAthletes;
  const { event } = await createTestEvent(server, {
    organizer: offender,
    placeId: world.homePark.id,
    title: 'Whey at half price',
    description: 'Bring cash.',
  });
  await reporter.call(safetyRoutes.reportContent, {
    body: { target: { kind: 'event', id: event.id }, category: 'spam' },
  });
  const record = await server.db
    .selectFrom('records')
    .select('id')
    .where('userId', '=', offender.id)
    .where('status', '=', 'validated')
    .executeTakeFirstOrThrow();
  await reporter.call(safetyRoutes.reportContent, {
    body: { target: { kind: 'video', id: record.id }, category: 'fake' },
  });
  await blockAthlete(world.moderator, reporter);
  const phone = await openPhone({ athlete: world.moderator });

  await phone.openLink('settings');
  await phone.getText(t('safety.whereabouts.title')).click();
  await captureScreen(phone, 'whereabouts');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('settings.blockedAthletes'));
  const unblockButton = phone.getButton(
    t('safety.block.unblockName', { name: reporter.user.displayName }),
  );
  await unblockButton.waitFor();
  await captureScreen(phone, 'blocked');
  await unblockButton.click();
  await phone.getText(t('safety.block.emptyTitle')).waitFor();
  await phone.getText(reporter.user.displayName).waitFor({ state: 'hidden' });
  await captureScreen(phone, 'blocked-empty');

  await phone.openLink('moderation');
  await phone.page.getByRole('radio', { name: t('moderation.queues.contentReports') }).click();
  const takeDownButton = phone.getButton(t('safety.queue.takeDown')).last();
  await takeDownButton.waitFor();
  await captureScreen(phone, 'queue');
  await takeDownButton.scrollIntoViewIfNeeded();
  await captureScreen(phone, 'queue-video');
  await takeDownButton.click();
  await captureScreen(phone, 'take-down');
  await phone.tapButton(t('safety.queue.removeAndSuspend'));
  await phone.page.getByRole('radio', { name: t('safety.queue.reasons.fake') }).click();
  await captureScreen(phone, 'reason');
  await phone.tapButton(t('safety.suspension.confirm'));
  await phone.getText(t('safety.queue.takenDown')).waitFor();

  await phone.tapButton(t('safety.suspension.listTitle'));
  await phone.getButton(t('safety.suspension.lift')).waitFor();
  await phone.getText(t('safety.queue.takenDown')).waitFor({ state: 'hidden' });
  await captureScreen(phone, 'suspensions');
  await phone.tapButton(t('safety.suspension.lift'));
  await captureScreen(phone, 'lift');
});
