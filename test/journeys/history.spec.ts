import { userRoutes } from '@traction/core/api/users';
import { listServerSessions, saveServerSession, tapRow } from '../support/historyJourney';
import { expect, test } from '../support/journey';
import { buildSession, buildSets } from '../support/sessions';

async function openHistory(phone) {
  await phone.openTab('Workout');
  await tapRow(phone, /^History/);
}

async function getXp(athlete) {
  return (await athlete.call(userRoutes.getMe)).xp;
}

test('a past workout added offline survives a kill and syncs once', async ({
  server,
  openPhone,
}) => {
  const athlete = await server.createAthlete();
  const phone = await openPhone({ athlete });
  await phone.setOffline(true);
  await openHistory(phone);

  await phone.tapButton('Add a past workout');
  await phone.page.getByLabel('Name (optional)').fill('Sunrise dips');
  await phone.page.getByLabel('Date', { exact: true }).fill('2026-03-02');
  await phone.page.getByLabel('Start time').fill('07:30');
  await phone.tapButton('Add an exercise');
  await phone.page.getByRole('searchbox', { name: 'Search exercises' }).fill('ring dip');
  await tapRow(phone, /^Ring dip/);
  await phone.tapButton('Add a set');
  await phone.tapButton('Save');
  await expect(phone.getText(/1 change is saved on this phone/)).toBeVisible();

  await phone.restartApp();
  await openHistory(phone);
  await expect(phone.getText('Sunrise dips')).toBeVisible();
  await phone.setOffline(false);

  await expect
    .poll(() => listServerSessions(athlete))
    .toMatchObject([
      {
        startedAt: '2026-03-02T06:30:00.000Z',
        utcOffsetMin: 60,
        sets: Array(2).fill({ exerciseId: 'ring-dip' }),
      },
    ]);
  await expect(phone.getText(/waiting to sync/i)).toHaveCount(0);
  expect(await getXp(athlete)).toBe(20);
});

test('a new phone in Montréal restores a Paris workout on its Paris day', async ({
  server,
  openPhone,
}) => {
  const athlete = await server.createAthlete();
  await saveServerSession(athlete, buildSession({ startedAt: '2026-02-01T00:30+01:00' }));
  const phone = await openPhone({ athlete, timezoneId: 'America/Toronto' });

  await openHistory(phone);

  await expect(phone.getButton('Sunday 1 February, 1 workout')).toBeVisible();
  await expect(
    phone.page.getByRole('img', { name: 'January 2026, 0 reps. February 2026, 8 reps' }),
  ).toBeVisible();
});

test('an edit and a deletion reach the other phone', async ({ server, openPhone }) => {
  const athlete = await server.createAthlete();
  await saveServerSession(
    athlete,
    buildSession({ title: 'Pull day', sets: buildSets('pull-up', [8, 7]) }),
  );
  const [phone, otherPhone] = [await openPhone({ athlete }), await openPhone({ athlete })];
  await openHistory(phone);
  await tapRow(phone, 'Pull day');

  await phone.tapButton('Edit');
  await tapRow(phone, /^2 7\sreps/);
  await phone.tapButton('Reps: more');
  await phone.tapButton('Save');
  await expect(phone.getButton(/^2 8\sreps/)).toBeVisible();
  await phone.tapButton('Save');
  await expect
    .poll(() => listServerSessions(athlete))
    .toMatchObject([{ sets: [{ reps: 8 }, { reps: 8 }] }]);
  await otherPhone.restartApp();
  await openHistory(otherPhone);
  await expect(otherPhone.getText(/^16\sreps$/)).toBeVisible();

  await phone.tapButton('Delete workout');
  await phone.tapButton('Delete');
  await expect.poll(() => getXp(athlete)).toBe(0);
  await otherPhone.restartApp();
  await openHistory(otherPhone);
  await expect(otherPhone.getText('No workouts yet')).toBeVisible();
});

test('meeting a ladder target in two workouts suggests the next step, offline', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.setOffline(true);

  async function trainFirstStep(metCount) {
    await phone.openLink('ladders');
    await tapRow(phone, /^One-arm push-up/);
    await expect(phone.getText(`Hit in ${metCount} of 2 workouts`)).toBeVisible();
    await phone.tapButton('Train this step');
    for (const setNumber of [1, 2, 3]) await tapRow(phone, `Log set ${setNumber}`);
    await phone.tapButton('Finish');
    await phone.tapButton('Finish workout');
    await phone.tapButton('Done');
    await phone.restartApp();
    await phone.openTab('Workout');
  }

  await trainFirstStep(0);
  await trainFirstStep(1);

  await tapRow(phone, /^Next step unlocked Push-up/i);
  await expect(phone.page.getByRole('button', { name: /Knee push-up.*Completed/ })).toBeVisible();
  await expect(phone.page.getByRole('button', { name: /Push-up.*You are here/ })).toBeVisible();
});

test('a past workout can be shared and repeated offline', async ({ server, openPhone }) => {
  const athlete = await server.createAthlete();
  await saveServerSession(athlete, buildSession({ title: 'Pull day' }));
  const phone = await openPhone({ athlete });
  await openHistory(phone);
  await phone.tapButton('Monday 2 March, 1 workout');
  await phone.setOffline(true);

  await phone.tapButton('Share');
  await expect(phone.getText('Your story')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapButton('Repeat this workout');

  await expect(phone.page.getByRole('button', { name: 'Log set 1' })).toBeVisible();
});

test('the monthly recap opens after a purchase, and so do the trends', async ({
  server,
  openPhone,
}) => {
  const athlete = await server.createAthlete();
  await saveServerSession(athlete, buildSession({ sets: buildSets('dip', [5, 4]) }));
  await saveServerSession(
    athlete,
    buildSession({ startedAt: '2026-03-09', sets: buildSets('dip', [7]) }),
  );
  const phone = await openPhone({ athlete });
  await openHistory(phone);

  await tapRow(phone, 'Monthly recap');
  await tapRow(phone, /^Subscribe for/);
  await expect(phone.getText('Your story')).toBeVisible();
  await phone.tapButton('Back');

  await tapRow(phone, 'Exercise trends');
  await tapRow(phone, /^Dip/);
  await phone.tapButton('Show all time');
  const chart = phone.page.getByRole('img', { name: 'Best set: from 5 reps to 7 reps' });
  await chart.click({ position: { x: 80, y: 60 } });
  // Once in the list, and once in the reading of the selected point.
  await expect(phone.getText(/^9\sreps$/)).toHaveCount(2);
});
