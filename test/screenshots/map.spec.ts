import { sql } from 'kysely';
import { defineScreenshotTour } from '../support/screenshots';

const PLACES_URL_PATTERN = /\/api\/places(\/nearest)?\?/;
const MAP_DRAW_DELAY_MS = 1500;

function insertParksAcrossFrance(db) {
  return sql`
    insert into places (type, name, town, lat, lon, equipment_mask, status)
    select 'park', '', name, lat + sin(n) / 30, lon + cos(n * 3) / 20, (id + n) % 64, 'approved'
    from towns, generate_series(1, population / 25000) n
    where country = 'FR' and subdivision not in ('75', '92', '93', '94') and not is_district`.execute(
    db,
  );
}

defineScreenshotTour('map', async ({ server, world, openPhone, captureScreen, t }) => {
  await insertParksAcrossFrance(server.db);
  await server.insertPlace({
    name: 'Cour des Dips (demo)',
    lat: 48.8545,
    lon: 2.3432,
    status: 'pending',
    createdBy: world.athlete.id,
  });
  const phone = await openPhone({ athlete: world.athlete });
  const { page } = phone;

  async function captureMap(mapPhone, name) {
    await mapPhone.page.waitForTimeout(MAP_DRAW_DELAY_MS);
    await mapPhone.page.locator('[data-drawn]').waitFor();
    await captureScreen(mapPhone, name);
  }

  async function openNearbyParks() {
    await phone.openLink('skills/muscle-up');
    await phone.tapButton(t('arena.skill.nearbyParks'));
  }

  await captureMap(phone, 'home');
  await phone.tapButton(t('map.nearest.aroundYou'));
  await captureScreen(phone, 'nearest');
  await phone.tapButton(t('map.nearest.aroundYou'));

  await phone.tapButton(t('map.credits.short'));
  await captureScreen(phone, 'credits');
  await phone.tapButton(t('common.close'));

  await phone.tapButton(t('map.filters.title'));
  for (const name of [t('common.equipment.rings'), t('common.amenities.parking')]) {
    await page.getByRole('dialog').getByRole('checkbox', { name }).click();
  }
  await captureScreen(phone, 'filters');
  await phone.tapButton(t('map.filters.apply'));
  await captureScreen(phone, 'no-match');
  await phone.tapButton(t('map.filters.clear'));

  await page.getByRole('searchbox').click();
  await captureScreen(phone, 'search-start');
  await page.getByRole('searchbox').fill('zzqqx');
  await phone.getText(t('map.search.emptyTitle')).waitFor();
  await captureScreen(phone, 'search-empty');
  await page.getByRole('searchbox').fill('lyon');
  await phone.getText(t('map.search.towns')).waitFor();
  await captureScreen(phone, 'search');
  await phone.tapButton(t('common.back'));

  await openNearbyParks();
  await phone.getText(world.homePark.name).waitFor();
  await captureScreen(phone, 'nearby-parks');

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.getText(world.homePark.name).waitFor();
  await captureMap(phone, 'offline');
  await phone.setOffline(false);

  await page.route(PLACES_URL_PATTERN, () => undefined);
  await phone.setControls({ position: { lat: 64.146, lon: -21.9 } });
  await phone.tapButton(t('map.nearMe'));
  await captureMap(phone, 'loading');
  await page.route(PLACES_URL_PATTERN, route => route.abort());
  await phone.restartApp();
  await phone.getText(t('map.refreshFailed')).waitFor();
  await captureMap(phone, 'error');
  await page.unrouteAll();
  await phone.restartApp();
  await phone.getText(t('map.nearest.emptyTitle')).waitFor();
  await captureMap(phone, 'empty');
  await openNearbyParks();
  await phone.getText(t('map.nearbyParks.emptyTitle')).waitFor();
  await captureScreen(phone, 'nearby-parks-empty');

  const deniedPhone = await openPhone({
    athlete: world.otherAthletes[0],
    controls: { locationPermission: 'denied' },
  });
  await captureMap(deniedPhone, 'france');
});
