import { sessionRoutes } from '@traction/core/api/sessions';
import { trainingRoutes } from '@traction/core/api/training';
import { expect, test } from '../support/journey';

async function addExercise(phone, name, query = name) {
  await phone.tapButton('Add exercise');
  await phone.page.getByRole('searchbox', { name: 'Search exercises' }).fill(query);
  await phone.tapButton(new RegExp(`^${name},`));
}

async function startQuickWorkout(phone) {
  await phone.openTab('Workout');
  await phone.tapButton('Quick start');
}

async function enterLoad(phone, digits) {
  await phone.tapButton('0 Load kg');
  for (const digit of digits) await phone.tapButton(digit);
  await phone.tapButton('OK');
}

async function finishWorkout(phone) {
  await phone.tapButton('Finish');
  await phone.tapButton('Finish workout');
  await expect(phone.getText('Workout complete')).toBeVisible();
}

async function listSessions(athlete) {
  return (await athlete.call(sessionRoutes.listSessions, { query: {} })).items;
}

test('Acceptance 8: Session recovery', async ({ server, openPhone }) => {
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await startQuickWorkout(phone);
  await addExercise(phone, 'Pull-up');
  await phone.tapButton('Log set 1');
  await phone.tapButton('Reps: less');
  await phone.tapButton('Log set 2');
  await expect(phone.getButton('Set 2: 7 reps')).toBeVisible();

  await phone.restartApp();
  await phone.tapButton(/^Resume workout/);

  await expect(phone.getButton('Set 1: 8 reps')).toBeVisible();
  await expect(phone.getButton('Set 2: 7 reps')).toBeVisible();
});

test('Acceptance 9: Saved load', async ({ server, openPhone }) => {
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.setOffline(true);
  await startQuickWorkout(phone);
  await addExercise(phone, 'Dip', 'weighted dips');
  await enterLoad(phone, '10');
  await phone.tapButton('Log set 1');
  await finishWorkout(phone);
  await phone.tapButton('Done');

  await startQuickWorkout(phone);
  await addExercise(phone, 'Dip');

  await expect(phone.getButton('+10 Load kg')).toBeVisible();
});

test('a new phone gets back own exercises, plans and saved loads', async ({
  server,
  openPhone,
}) => {
  const athlete = await server.createAthlete();
  const phone = await openPhone({ athlete });
  await phone.setOffline(true);
  await startQuickWorkout(phone);
  await phone.tapButton('Add exercise');
  await phone.tapButton('New exercise');
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Towel pull-up');
  await phone.tapButton('Save');
  await enterLoad(phone, '5');
  await phone.tapButton('Log set 1');
  await finishWorkout(phone);
  await phone.tapButton('Save as a plan');
  await phone.page.getByRole('textbox', { name: 'Plan name' }).fill('Grip month');
  await phone.page.getByRole('switch', { name: 'Follow this plan' }).check();
  await phone.tapButton('Save');
  await expect(phone.getText('Plan saved')).toBeVisible();
  await phone.setOffline(false);
  await expect
    .poll(async () => (await athlete.call(trainingRoutes.getTrainingData)).planSelection)
    .not.toBeNull();

  const newPhone = await openPhone({ athlete });
  await newPhone.openTab('Workout');
  await expect(newPhone.getText(/^Grip month · /)).toBeVisible();
  await newPhone.tapButton('Start');

  await expect(newPhone.getButton('Options for Towel pull-up')).toBeVisible();
  await expect(newPhone.getButton('+5 Load kg')).toBeVisible();
});

test.describe('Train here, with the network off', () => {
  let athlete;
  let place;
  let phone;

  test.beforeEach(async ({ server, openPhone }) => {
    athlete = await server.createAthlete({ level: 'intermediate', goals: ['strength'] });
    place = await server.insertPlace({ equipment: ['bars', 'dips'] });
    phone = await openPhone({ athlete });
    await phone.openLink(`places/${place.id}`);
    await expect(phone.getButton(/^Train here/)).toBeVisible();
    await phone.setOffline(true);
    await phone.tapButton(/^Train here/);
    await phone.page.getByRole('radio', { name: 'Pull' }).click();
  });

  test('logs the plan day fitted to the park', async () => {
    await expect(phone.getText('No rings here: replaces Ring row')).toBeVisible();
    await phone.tapButton('Start workout');
    await phone.tapButton(/^Inverted row/);
    await phone.tapButton('Log set 1');
    await finishWorkout(phone);

    await phone.setOffline(false);

    await expect
      .poll(() => listSessions(athlete))
      .toMatchObject([
        { placeId: place.id, planDayIndex: 1, sets: [{ exerciseId: 'row', reps: 10 }] },
      ]);
  });

  test('undoes a swap', async () => {
    await phone.tapButton('Undo: back to Ring row');
    await phone.tapButton('Start workout');
    await expect(phone.getButton('Options for Ring row')).toBeVisible();
  });

  test('swaps an exercise by hand', async () => {
    await phone.tapButton('Swap Chin-up');
    await phone
      .getButton(/^Negative pull-up,/)
      .first()
      .click();
    await phone.tapButton('Start workout');
    await expect(phone.getButton('Options for Negative pull-up')).toBeVisible();
  });
});

test.describe('circuits, with the network off', () => {
  let athlete;
  let phone;

  test.beforeEach(async ({ server, openPhone }) => {
    athlete = await server.createAthlete();
    phone = await openPhone({ athlete });
    await phone.page.clock.install();
    await phone.setOffline(true);
    await phone.openTab('Workout');
    await phone.tapButton('Circuit');
    await addExercise(phone, 'Burpee');
  });

  test('an EMOM logs one set a minute, across a kill', async () => {
    await phone.tapButton('Start · 5:00');
    await expect(phone.getText(/Round 1\/5/)).toBeVisible();
    await phone.page.clock.fastForward('02:15');
    await expect(phone.getButton('Set 2: 8 reps')).toBeVisible();
    await phone.restartApp();
    await phone.tapButton(/^Resume workout/);
    await phone.page.clock.fastForward('03:00');
    await expect(phone.getButton('All sets done · Finish')).toBeVisible();
    await finishWorkout(phone);

    await phone.setOffline(false);

    await expect
      .poll(() => listSessions(athlete))
      .toMatchObject([{ title: 'EMOM', sets: Array(5).fill({ exerciseId: 'burpee', reps: 8 }) }]);
  });

  test('intervals signal the start and the end of work', async () => {
    await phone.page.getByRole('radio', { name: 'Intervals' }).click();
    await phone.tapButton('Start · 3:30');
    await expect(phone.getText(/Round 1\/5/)).toBeVisible();

    await phone.page.clock.runFor('00:41');

    await expect(phone.getButton('Set 1: 8 reps')).toBeVisible();
    expect(await phone.getDeviceEvents('sound')).toEqual(
      expect.arrayContaining(['countdown', 'timerEnd']),
    );
    expect(await phone.getDeviceEvents('haptic')).toContain('alert');
  });
});
