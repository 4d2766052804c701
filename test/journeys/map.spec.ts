import { offsetNorth } from '@traction/core/geo';
import { expect, test } from '../support/journey';
import { PARIS } from '../support/testServer';

const LYON = { lat: 45.75, lon: 4.85 };

test('Acceptance 3: Equipment filter', async ({ server, openPhone }) => {
  await server.insertPlace({ name: 'Rings Park', equipment: ['bars', 'rings'] });
  await server.insertPlace({ name: 'Bars Park', equipment: ['bars'], ...offsetNorth(PARIS, 600) });
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await expect(phone.getButton('Bars Park')).toBeVisible();

  await phone.tapButton('Filters');
  await phone.page.getByRole('dialog').getByRole('checkbox', { name: 'Rings' }).click();
  await phone.tapButton('Show places');

  await expect(phone.page.getByRole('button', { name: 'Bars Park' })).toHaveCount(0);
  await expect(phone.getButton('Rings Park')).toBeVisible();
  await expect(phone.getText('Rings Park')).toBeVisible();
});

test('a tap on a cluster zooms in on its places', async ({ server, openPhone }) => {
  await server.insertPlace({ name: 'South Park', ...offsetNorth(PARIS, 300) });
  await server.insertPlace({ name: 'North Park', ...offsetNorth(PARIS, 450) });
  const phone = await openPhone({ athlete: await server.createAthlete() });

  await phone.tapButton('2 places, zoom in');

  await expect(phone.getButton('South Park')).toBeInViewport();
  await expect(phone.getButton('North Park')).toBeInViewport();
});

test('the map shows cached places after an offline restart', async ({ server, openPhone }) => {
  await server.insertPlace({ name: 'Cached Park' });
  const phone = await openPhone({ athlete: await server.createAthlete() });
  // The cache is written after the pin appears.
  await expect
    .poll(async () => JSON.stringify(await phone.page.context().storageState({ indexedDB: true })))
    .toContain('Cached Park');

  await phone.setOffline(true);
  await phone.restartApp();

  await expect(phone.getButton('Cached Park')).toBeInViewport();
});

test.describe('with the gazetteer', () => {
  test.use({ hasGazetteer: true });

  test('an athlete searches a town, opens a park and gets directions', async ({
    server,
    openPhone,
  }) => {
    await server.insertPlace({ name: 'Riverside Park', town: 'Lyon', ...LYON });
    const phone = await openPhone({ athlete: await server.createAthlete() });

    await phone.page.getByRole('searchbox').fill('lyon');
    await phone.tapButton('Lyon France (69)');
    await phone.tapButton('Riverside Park');
    await phone.tapButton('Directions');

    await expect.poll(() => phone.getDeviceEvents('directions')).toMatchObject([LYON]);
  });
});
