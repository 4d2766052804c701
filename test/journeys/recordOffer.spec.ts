import { expect, test } from '../support/journey';
import { readStoredText } from '../support/storedText';

test('offline, a set that is worth a tier opens a prefilled record form', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await expect.poll(() => readStoredText(phone)).toContain('/bests');
  await phone.setOffline(true);
  await phone.restartApp();
  await phone.openTab('Workout');
  await phone.tapButton('Quick start');
  await phone.tapButton('Add exercise');
  await phone.page.getByRole('searchbox', { name: 'Search exercises' }).fill('Pull-up');
  await phone.tapButton(/^Pull-up,/);
  await phone.tapButton('Log set 1');
  await phone.tapButton('Finish');
  await phone.tapButton('Finish workout');

  await expect(phone.getText('8 reps would earn you Bronze.')).toBeVisible();
  await phone.tapButton('Film it: Pull-ups');

  await expect(phone.getButton('Pull-ups')).toBeVisible();
  await expect(phone.page.getByRole('textbox', { name: 'Reps' })).toHaveValue('8');
});

test('the record form has no prefilled park when whereabouts are private', async ({
  server,
  openPhone,
}) => {
  const place = await server.insertPlace({ equipment: ['bars'] });
  const athlete = await server.createAthlete({ level: 'intermediate', whereabouts: 'private' });
  const phone = await openPhone({ athlete });
  await phone.openLink(`places/${place.id}`);
  await phone.tapButton(/^Train here/);
  await phone.page.getByRole('radio', { name: 'Pull', exact: true }).click();
  await phone.tapButton('Start workout');
  await phone.tapButton('Log set 1');
  await phone.tapButton('Finish');
  await phone.tapButton('Finish workout');

  await phone.tapButton('Film it: Pull-ups');

  await expect(phone.getButton('Choose a park')).toBeVisible();
});
