import { trainingRoutes } from '@traction/core/api/training';
import { userRoutes } from '@traction/core/api/users';
import {
  buildCsvFile,
  getWorkoutFixturePath,
  listServerSessions,
  saveServerSession,
  tapRow,
} from '../support/historyJourney';
import { expect, test } from '../support/journey';
import { buildSession, buildSet } from '../support/sessions';

async function pickFile(phone, file) {
  await tapRow(phone, /^Import workouts/);
  await phone.pickFiles(() => phone.tapButton('Choose a CSV file'), file);
}

test('importing twice adds nothing, and the import can be undone', async ({
  server,
  openPhone,
}) => {
  const athlete = await server.createAthlete();
  const phone = await openPhone({ athlete });
  await phone.openLink('history');

  await pickFile(phone, getWorkoutFixturePath('strong-comma'));
  await phone.tapButton('Import 2 workouts');
  await expect(phone.getText('2 workouts imported')).toBeVisible();
  await expect
    .poll(() => listServerSessions(athlete))
    .toMatchObject([
      { title: 'Push', sets: [{ exerciseId: 'dip', reps: 8, loadKg: 12.5 }] },
      { title: 'Pull', sets: [{ reps: 9 }, { reps: 5 }, { exerciseId: 'plank', holdSec: 60 }] },
    ]);
  expect((await athlete.call(userRoutes.getMe)).xp).toBe(0);
  await phone.tapButton('Done');

  await pickFile(phone, getWorkoutFixturePath('strong-comma'));
  await expect(phone.getText('2 workouts are already in your history.')).toBeVisible();
  await phone.tapButton('Back');

  await tapRow(phone, /^Import workouts/);
  await phone.tapButton('Undo this import');
  await phone.tapButton('Remove the workouts');
  await expect.poll(() => listServerSessions(athlete)).toEqual([]);
  await phone.tapButton('Back');
  await expect(phone.getText('No workouts yet')).toBeVisible();
});

test('an offline import lists skipped rows, takes a corrected match and creates an own exercise', async ({
  server,
  openPhone,
}) => {
  const athlete = await server.createAthlete();
  const phone = await openPhone({ athlete });
  await phone.setOffline(true);
  await phone.openLink('history');
  const rows = [
    'Date,Exercise Name,Reps,Distance',
    '2026-03-02,Klimmzug,8,',
    '2026-03-02,Rope Climb,2,',
    '2026-03-02,Running,,5',
  ];

  await pickFile(phone, buildCsvFile(rows.join('\n')));
  await phone.tapButton('1 row cannot be imported');
  await expect(phone.getText('Line 4 · Running')).toBeVisible();
  await phone.tapButton('Close');
  await tapRow(phone, /^Klimmzug/);
  await phone.page.getByRole('searchbox', { name: 'Search exercises' }).fill('pull-up');
  await tapRow(phone, /^Pull-up/);
  await phone.tapButton('Import 1 workout');
  await expect(phone.getText('1 workout imported')).toBeVisible();
  await phone.setOffline(false);

  await expect.poll(() => listServerSessions(athlete)).toHaveLength(1);
  const { exercises } = await athlete.call(trainingRoutes.getTrainingData);
  expect(exercises).toMatchObject([{ name: 'Rope Climb' }]);
  expect(await listServerSessions(athlete)).toMatchObject([
    { sets: [{ exerciseId: 'pull-up' }, { exerciseId: exercises[0].id }] },
  ]);
});

test('an export imports into another account as the same workout', async ({
  server,
  openPhone,
}) => {
  const [athlete, otherAthlete] = [await server.createAthlete(), await server.createAthlete()];
  const sets = [buildSet({ loadKg: -12.5 }), buildSet({ exerciseId: 'l-sit', holdSec: 20 })];
  const session = buildSession({ title: '=1+1', utcOffsetMin: -300, sets });
  await saveServerSession(athlete, session);
  const phone = await openPhone({ athlete });
  await phone.openLink('history');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    tapRow(phone, /^Export workouts/),
  ]);

  const otherPhone = await openPhone({ athlete: otherAthlete });
  await otherPhone.openLink('history');
  await pickFile(otherPhone, await download.path());
  await otherPhone.tapButton('Import 1 workout');

  const expected = { ...session, id: expect.any(String), updatedAt: expect.any(String) };
  await expect.poll(() => listServerSessions(otherAthlete)).toMatchObject([expected]);
});
