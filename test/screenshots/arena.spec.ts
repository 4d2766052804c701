import { recordRoutes } from '@traction/core/api/records';
import { expect } from '../support/journey';
import { createPendingRecord } from '../support/records';
import { defineScreenshotTour } from '../support/screenshots';
import { createVideoFile, SHOULD_SKIP_VIDEO_TESTS } from '../support/videos';

const scrollToTop = locator => locator.evaluate(element => element.scrollIntoView());

async function tourBoards({ phone, captureScreen, t }) {
  await phone.openTab(t('common.tabs.arena'));
  await phone.getText(t('arena.home.withinReach')).waitFor();
  await captureScreen(phone, 'home');
  await phone.tapButton(
    new RegExp(t('arena.board.ranking', { category: t('common.categories.Strength') })),
  );
  await phone.getText(t('arena.board.you')).last().waitFor();
  await captureScreen(phone, 'ranking');

  await phone.openLink('skills/front-lever');
  await phone.getText('Malik Demo').first().waitFor();
  await captureScreen(phone, 'skill');
  await scrollToTop(phone.page.getByRole('heading', { name: t('arena.board.title'), exact: true }));
  await captureScreen(phone, 'skill-board');
  await phone.openTab(t('arena.board.scopes.park'));
  await phone.tapButton(/Quai des Anneaux/);
  await captureScreen(phone, 'skill-park-board');
}

async function tourSections({ phone, captureScreen, t, world }) {
  await phone.openLink(`places/${world.homePark.id}`);
  await phone.openTab(t('places.tabs.leaderboard'));
  await scrollToTop(phone.getText(/^Front lever$/));
  await captureScreen(phone, 'place-leaders');
  await phone.openTab(t('common.tabs.profile'));
  await scrollToTop(
    phone.page.getByRole('heading', { name: t('arena.records.title'), exact: true }),
  );
  await captureScreen(phone, 'profile-records');
}

async function tourRecords({ phone, captureScreen, t, world }) {
  const { items } = await world.athlete.call(recordRoutes.listOwnRecords, { query: {} });
  for (const status of ['validated', 'rejected', 'pending']) {
    await phone.openLink(`records/${items.find(record => record.status === status).id}`);
    await phone
      .getText(t(`arena.status.${status}`))
      .first()
      .waitFor();
    await captureScreen(phone, `record-${status}`);
  }
  await phone.tapButton(t('arena.record.withdraw'));
  await captureScreen(phone, 'record-withdraw');
}

async function tourEmptyStates({ phone, captureScreen, t }) {
  await phone.openTab(t('common.tabs.arena'));
  await captureScreen(phone, 'home-empty');
  await phone.tapButton(t('arena.records.own'));
  await captureScreen(phone, 'own-records-empty');
  await phone.tapButton(t('common.back'));

  await phone.page.route('**/api/categories/*/leaderboard?scope=everyone', () => undefined);
  await phone.page.route('**/api/categories/*/leaderboard?scope=friends', route => route.abort());
  await phone.tapButton(
    new RegExp(t('arena.board.ranking', { category: t('common.categories.Strength') })),
  );
  await captureScreen(phone, 'ranking-loading');
  await phone.openTab(t('arena.board.scopes.friends'));
  await phone.getButton(t('common.retry')).waitFor();
  await captureScreen(phone, 'ranking-error');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.tapButton(t('common.retry'));
  await captureScreen(phone, 'ranking-empty');
  await phone.tapButton(t('common.back'));
}

async function tourUpload({ phone, captureScreen, t }) {
  await phone.tapButton(new RegExp(t('arena.form.addVideo')));
  await phone.pickFiles(
    () => phone.tapButton(t('places.picker.library')),
    await createVideoFile(14),
  );
  await phone.page.route('**/api/media', () => undefined);
  await phone.getButton(t('arena.form.replaceVideo')).waitFor();
  await phone.tapButton(t('arena.form.send'));
  await captureScreen(phone, 'form-uploading');
  await phone.tapButton(t('arena.form.cancelUpload'));
}

async function tourForm(tour) {
  const { phone, captureScreen, t, server, athlete } = tour;
  await phone.tapButton(t('arena.submit'));
  await phone.tapButton(t('arena.form.send'));
  await captureScreen(phone, 'form-errors');
  await phone.tapButton(t('arena.form.chooseSkill'));
  await captureScreen(phone, 'form-skills');
  await phone.page.getByRole('radio', { name: 'Front lever', exact: true }).click();
  await phone.page.getByRole('textbox').fill('12');
  await captureScreen(phone, 'form');
  if (!SHOULD_SKIP_VIDEO_TESTS) await tourUpload(tour);

  await phone.setOffline(true);
  await captureScreen(phone, 'form-offline');
  for (const skillId of ['planche', 'dip', 'straddle-front-lever'])
    await createPendingRecord(server, athlete, { skillId });
  await phone.setOffline(false);
  await phone.getButton(t('arena.records.own')).waitFor();
  await captureScreen(phone, 'form-limit');
  await phone.tapButton(t('arena.records.own'));
  await captureScreen(phone, 'own-records');

  await phone.page.route('**/api/records/*', async route => {
    const record = await (await route.fetch()).json();
    await route.fulfill({ json: { ...record, videoStatus: 'processing' } });
  });
  await phone.tapButton(/planche/i);
  await phone.getText(t('arena.player.processing')).waitFor();
  await captureScreen(phone, 'record-processing');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
}

async function tourJudging({ phone, captureScreen, t, world }) {
  const { items } = await world.moderator.call(recordRoutes.listPendingRecords, { query: {} });
  await phone.openTab(t('common.tabs.profile'));
  await phone.tapButton(new RegExp(`^${t('profile.moderation')}`));
  await phone.getText('Chloé Demo').waitFor();
  await captureScreen(phone, 'queue');
  await phone.openLink(`records/${items[0].id}`);
  await phone.tapButton(t('arena.record.judge'));
  await captureScreen(phone, 'judging');
  await phone.tapButton(t('arena.judging.reject'));
  await captureScreen(phone, 'judging-reject');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('arena.judging.approve'));
  await expect(phone.getButton(t('arena.judging.revoke'))).toBeVisible();
  await captureScreen(phone, 'record-moderator');
}

defineScreenshotTour('arena', async tour => {
  const { server, world, openPhone } = tour;
  const phone = await openPhone({ athlete: world.athlete });
  await tourBoards({ ...tour, phone });
  await tourSections({ ...tour, phone });
  await tourRecords({ ...tour, phone });

  const athlete = await server.createAthlete();
  const newcomerTour = { ...tour, athlete, phone: await openPhone({ athlete }) };
  await tourEmptyStates(newcomerTour);
  await tourForm(newcomerTour);

  await tourJudging({ ...tour, phone: await openPhone({ athlete: world.moderator }) });
});
