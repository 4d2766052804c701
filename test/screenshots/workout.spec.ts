import { sessionRoutes } from '@traction/core/api/sessions';
import { findCatalogExercise } from '@traction/core/catalog/exercises';
import { HOUR_MS } from '@traction/core/duration';
import { buildSession, buildSets, getTimeDaysAgo } from '../support/sessions';
import { defineScreenshotTour } from '../support/screenshots';

async function createTrainedAthlete(server) {
  const athlete = await server.createAthlete({ level: 'intermediate', goals: ['strength'] });
  const days = [
    {
      dayCount: 12,
      planDayIndex: 0,
      sets: [...buildSets('dip', [8, 8, 8, 8], 10), ...buildSets('pike-push-up', [8, 7, 6])],
    },
    {
      dayCount: 5,
      planDayIndex: 0,
      sets: [...buildSets('dip', [8, 8, 8, 8], 10), ...buildSets('pike-push-up', [8, 8, 7])],
    },
    { dayCount: 1, planDayIndex: 2, sets: buildSets('bulgarian-split-squat', [10, 10, 10]) },
  ];
  for (const { dayCount, ...fields } of days) {
    const session = buildSession({
      ...fields,
      planId: 'push-pull-legs',
      startedAt: getTimeDaysAgo(dayCount),
    });
    await athlete.call(sessionRoutes.saveSession, { params: { id: session.id }, body: session });
  }
  return athlete;
}

/** Opens the Workout tab, and returns the steps that the tours share. */
async function openWorkoutTab({ openPhone, captureScreen, t, locale }, athlete) {
  const phone = await openPhone({ athlete });
  const getName = exerciseId => findCatalogExercise(exerciseId).name[locale];
  const tapLabel = (key, values?) => phone.tapButton(t(key, values));
  await phone.openTab(t('common.tabs.workout'));
  return {
    phone,
    getName,
    tapLabel,
    captureScreen: name => captureScreen(phone, name),
    async addExercise(exerciseId) {
      await tapLabel('training.addExercise');
      await phone.page
        .getByRole('searchbox', { name: t('training.catalog.search') })
        .fill(getName(exerciseId));
      await phone.tapButton(new RegExp(`^${getName(exerciseId)},`));
    },
  };
}

defineScreenshotTour('workout', async tour => {
  const { server, t } = tour;
  const { phone, getName, tapLabel, captureScreen } = await openWorkoutTab(
    tour,
    await createTrainedAthlete(server),
  );
  await phone
    .getText(/55\sreps/)
    .first()
    .waitFor();
  await captureScreen('tab');
  await phone.setOffline(true);
  await tapLabel('training.plans.start');
  await captureScreen('live');
  await tapLabel('workout.entry.log', { number: 1 });
  await tapLabel('workout.entry.log', { number: 2 });
  await captureScreen('best');
  await phone.page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen('rest');
  await phone.tapButton(/^\+10 .+ kg$/);
  await captureScreen('keypad');
  for (const digit of '999') await phone.tapButton(digit);
  await tapLabel('workout.numbers.confirm');
  await captureScreen('keypad-error');
  await tapLabel('common.close');
  await phone.tapButton(/ 2\s?: 9 ×/);
  await captureScreen('set-editor');
  await tapLabel('common.close');
  await tapLabel('workout.entry.options', { name: getName('pike-push-up') });
  await captureScreen('entry-menu');
  await tapLabel('workout.swap.action');
  await captureScreen('swap');
  await tapLabel('common.close');
  await tapLabel('training.linkToNext');
  await phone.tapButton(new RegExp(`^${getName('hollow-hold')}`));
  await captureScreen('superset');
  await tapLabel('workout.hold.start');
  await phone.page
    .getByRole('timer')
    .getByText(/^0:(0[4-9]|[1-5]\d)$/)
    .waitFor();
  await captureScreen('hold');
  await tapLabel('workout.hold.stop');
  await tapLabel('workout.live.minimize');
  await captureScreen('resume-offline');
  await phone.getText(t('workout.resume.label')).click();
  await tapLabel('workout.live.finish');
  await captureScreen('finish');
  await tapLabel('common.close');
  await phone.page.clock.setSystemTime(Date.now() + 14 * HOUR_MS);
  await tapLabel('workout.live.finish');
  await captureScreen('forgotten');
  await phone.tapButton(new RegExp(`^${t('workout.finish.endAt', { time: '' })}`));
  await phone.getText(t('workout.summary.eyebrow')).waitFor();
  await captureScreen('summary');
});

defineScreenshotTour('training', async tour => {
  const { server, t } = tour;
  const { phone, getName, tapLabel, captureScreen, addExercise } = await openWorkoutTab(
    tour,
    await server.createAthlete(),
  );
  await captureScreen('first-workout');
  await tapLabel('workout.home.viewPlan');
  await captureScreen('plan');
  await tapLabel('common.back');
  await phone.tapButton(new RegExp(`^${t('training.catalog.title')}`));
  await captureScreen('catalog');
  const searchField = phone.page.getByRole('searchbox', { name: t('training.catalog.search') });
  await searchField.fill(getName('pull-up'));
  await phone.tapButton(new RegExp(`^${getName('pull-up')},`));
  await captureScreen('exercise');
  await tapLabel('common.back');
  await searchField.fill('Hefesto');
  await captureScreen('catalog-empty');
  await tapLabel('training.catalog.newExercise');
  await captureScreen('exercise-form');
  await tapLabel('common.save');
  await tapLabel('training.exercise.archive');
  await captureScreen('exercise-archived');
  await tapLabel('common.back');
  await tapLabel('common.back');
  await phone.getButton(new RegExp(t('common.goals.weight'))).scrollIntoViewIfNeeded();
  await captureScreen('plans');
  await tapLabel('training.plans.newPlan');
  await tapLabel('common.save');
  await captureScreen('plan-editor-errors');
  await phone.page.getByRole('textbox', { name: t('training.planEditor.name') }).fill('Full body');
  await addExercise('pull-up');
  await addExercise('plank');
  await captureScreen('plan-editor');
  await phone.tapButton(new RegExp(`^${getName('pull-up')}`));
  await captureScreen('plan-item');
});

defineScreenshotTour('start', async tour => {
  const { server, world, t } = tour;
  const athlete = await server.createAthlete({ level: 'intermediate' });
  const { phone, tapLabel, captureScreen, addExercise } = await openWorkoutTab(tour, athlete);
  await tapLabel('workout.home.quickStart');
  await captureScreen('quick');
  await tapLabel('workout.live.finish');
  await captureScreen('no-sets');
  await tapLabel('workout.live.keepTraining');
  await tapLabel('training.addExercise');
  await captureScreen('picker');
  await tapLabel('common.close');
  await tapLabel('workout.circuit.title');
  await phone.page.getByRole('radio', { name: t('workout.circuit.modes.intervals') }).click();
  await addExercise('burpee');
  await addExercise('plank');
  await captureScreen('circuit-setup');
  await tapLabel('workout.circuit.start', { duration: '7:15' });
  await phone.getText(`${t('workout.circuit.phases.work')} ·`).waitFor();
  await captureScreen('circuit');
  await tapLabel('workout.circuit.stop');
  await tapLabel('workout.live.minimize');
  await phone.openLink(`places/${world.homePark.id}`);
  await phone.tapButton(new RegExp(`^${t('places.trainHere')}`));
  await captureScreen('train-here');
  await phone.getText(t('workout.trainHere.missing.rings')).scrollIntoViewIfNeeded();
  await captureScreen('train-here-swap');
});

defineScreenshotTour('train-here', async ({ server, openPhone, captureScreen, t }) => {
  // Opened through a merged duplicate and far from the map's view, the place is in no cache.
  const place = await server.insertPlace({ lat: 43.3, lon: 5.4 });
  const duplicate = await server.insertPlace({ status: 'rejected', mergedIntoId: place.id });
  const placeUrlPattern = `**/api/places/${place.id}`;
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.openLink(`places/${duplicate.id}`);

  const stalledRoutes = [];
  await phone.page.route(placeUrlPattern, route => stalledRoutes.push(route));
  await phone.tapButton(new RegExp(`^${t('places.trainHere')}`));
  await captureScreen(phone, 'loading');

  await phone.setOffline(true);
  await Promise.all(stalledRoutes.map(route => route.abort()));
  await phone.getText(t('workout.trainHere.unknownEquipment')).waitFor();
  await captureScreen(phone, 'offline');

  await phone.page.unrouteAll();
  await server.db.deleteFrom('places').where('id', 'in', [place.id, duplicate.id]).execute();
  await phone.setOffline(false);
  await phone.getText(t('places.unavailable.title')).waitFor();
  await captureScreen(phone, 'error');
});
