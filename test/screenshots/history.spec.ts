import { readFileSync } from 'node:fs';
import { sessionRefusals } from '@traction/core/api/sessions';
import { findCatalogExercise } from '@traction/core/catalog/exercises';
import { LADDERS } from '@traction/core/catalog/ladders';
import { buildCsvFile, getWorkoutFixturePath, tapRow } from '../support/historyJourney';
import { defineScreenshotTour } from '../support/screenshots';

function scrollToText(phone, text, block = 'start') {
  return phone
    .getText(text)
    .last()
    .evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}

async function captureSessionScreens(phone, { captureScreen, t, locale }) {
  await phone.openLink('history');
  await phone.tapButton(t('history.previousMonth'));
  await captureScreen(phone, 'month');
  await scrollToText(phone, t('history.recap'));
  await captureScreen(phone, 'list');
  await tapRow(phone, /min ·/);
  await captureScreen(phone, 'session');
  await phone.tapButton(t('history.session.delete'));
  await captureScreen(phone, 'session-delete');
  await phone.tapButton(t('common.cancel'));
  await captureScreen(phone, 'session-end');

  await phone.tapButton(t('common.edit'));
  await captureScreen(phone, 'editor');
  await phone.page.getByLabel(t('history.editor.duration')).fill('99999');
  await phone.tapButton(t('common.save'));
  await captureScreen(phone, 'editor-invalid');
  await phone.page.getByLabel(t('history.editor.duration')).fill('50');
  await phone.setOffline(true);
  await phone.tapButton(t('common.save'));
  await captureScreen(phone, 'session-offline');

  const { status, code, message } = sessionRefusals.unknownExercise;
  await phone.page.route(/\/api\/sessions\/[\da-f-]{36}$/, route =>
    route.fulfill({ status, json: { code, message: message[locale] } }),
  );
  await phone.setOffline(false);
  await scrollToText(phone, t('history.sync.correct'), 'end');
  await captureScreen(phone, 'session-refused');
  await phone.tapButton(t('common.back'));
}

async function captureProgressScreens(phone, { captureScreen, t, locale }) {
  await tapRow(phone, t('history.trends.title'));
  await captureScreen(phone, 'trends');
  await phone.page.getByRole('searchbox', { name: t('history.trends.search') }).fill('dip');
  await tapRow(phone, new RegExp(`^${findCatalogExercise('dip').name[locale]}`));
  await captureScreen(phone, 'trend');
  await scrollToText(phone, t('history.trends.total'), 'center');
  await captureScreen(phone, 'trend-list');

  await phone.openLink('ladders');
  await captureScreen(phone, 'ladders');
  await tapRow(phone, LADDERS[0].name[locale]);
  await captureScreen(phone, 'ladder');
}

async function captureImportScreens(phone, { captureScreen, t }) {
  const pickText = (label, text) =>
    phone.pickFiles(() => phone.tapButton(label), buildCsvFile(text));
  const text = `${readFileSync(getWorkoutFixturePath('strong-comma'))}05/03/2026,Mix,30m,Running,1,0,0,5,1500\n05/03/2026,Mix,30m,Squat (Barbell),1,60,8\nTotal,,,,,,30`;

  await tapRow(phone, t('workoutImport.title'));
  await pickText(t('workoutImport.pickFile'), 'name,price\napple,3');
  await captureScreen(phone, 'import-error');
  await pickText(t('workoutImport.pickOtherFile'), text);
  await captureScreen(phone, 'import-date-order');
  await tapRow(phone, t('workoutImport.dateOrder.dayFirst'));
  await captureScreen(phone, 'import-preview');
  await phone.tapButton(t('workoutImport.skippedCount', { count: 2 }));
  await captureScreen(phone, 'import-skipped');
  await phone.tapButton(t('common.close'));
  await tapRow(phone, /^Chest Dip/);
  await captureScreen(phone, 'import-match');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('workoutImport.start', { count: 3 }));
  await phone.getText(t('workoutImport.doneMessage')).waitFor();
  await captureScreen(phone, 'import-done');
  await phone.tapButton(t('common.done'));
  await captureScreen(phone, 'month-offline');
  await tapRow(phone, t('workoutImport.title'));
  await captureScreen(phone, 'import-intro');
}

async function captureEmptyStates(phone, { captureScreen, t }) {
  await phone.page.route('**/api/sessions/changes*', () => undefined);
  await phone.page.getByRole('button', { name: /Google/ }).click({ timeout: 90_000 });
  await phone.openTab(t('common.tabs.workout'));
  await phone.openLink('history');
  await captureScreen(phone, 'loading');
  await phone.setOffline(true);
  await phone.restartApp();
  await phone.openTab(t('common.tabs.workout'));
  await phone.openLink('history');
  await captureScreen(phone, 'empty-offline');
}

defineScreenshotTour('history', async tour => {
  const { server, world, openPhone, captureScreen, t } = tour;
  await server.grantPro(world.athlete.id);
  const phone = await openPhone({ athlete: world.athlete });
  await phone.openTab(t('common.tabs.workout'));
  await phone.getText(t('history.cards.lastWorkout')).last().waitFor();
  await captureScreen(phone, 'workout-streak');
  await scrollToText(phone, t('history.cards.lastWorkout'), 'center');
  await captureScreen(phone, 'workout-tiles');
  await captureSessionScreens(phone, tour);
  await captureProgressScreens(phone, tour);

  const newPhone = await openPhone({ controls: { login: { subject: world.athlete.subject } } });
  await captureEmptyStates(newPhone, tour);
  await captureImportScreens(newPhone, tour);
});
