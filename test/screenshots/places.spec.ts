import { offsetNorth } from '@traction/core/geo';
import { drawParkPhoto } from '../../dev/demo/parkPhotos';
import { insertTestTowns } from '../support/events';
import { defineScreenshotTour } from '../support/screenshots';

function scrollToTop(locator) {
  return locator.last().evaluate(element => element.scrollIntoView({ block: 'start' }));
}

function selectRadio(phone, name) {
  return phone.page.getByRole('radio', { name }).last().click();
}

async function pickPhotos(phone, t, photoCount) {
  const file = {
    name: 'park.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawParkPhoto('bars', 'autumn'),
  };
  await phone.pickFiles(
    () => phone.tapButton(t('places.picker.library')),
    Array(photoCount).fill(file),
  );
}

defineScreenshotTour('place', async ({ world, openPhone, captureScreen, t }) => {
  const phone = await openPhone({ athlete: world.athlete });
  const { page } = phone;
  const reviewsTab = page.getByRole('tab', { name: t('places.tabs.reviews') });
  async function captureSheet(buttonName, name) {
    await phone.tapButton(buttonName);
    await captureScreen(phone, name);
    await phone.tapButton(t('common.close'));
  }

  await phone.openLink(`places/${world.otherPlaces[0].id}`);
  await phone.getButton(t('places.votes.action')).waitFor();
  await captureScreen(phone, 'notices');

  await phone.openLink(`places/${world.homePark.id}`);
  await phone.getButton(t('places.favorites.add')).waitFor();
  await captureScreen(phone, 'top');
  await phone.tapButton(t('places.photos.item', { number: 1 }));
  await phone.tapButton(t('places.photos.next'));
  await phone.getText(t('places.photos.position', { number: 2, total: 3 })).waitFor();
  await captureScreen(phone, 'gallery');
  await phone.tapButton(t('common.back'));

  await scrollToTop(phone.getButton(t('places.votes.action')));
  await captureScreen(phone, 'facilities');
  await captureSheet(t('places.votes.action'), 'votes');
  await captureSheet(t('places.report.action'), 'report');
  await captureSheet(t('places.photos.action'), 'add-photos');
  await phone.tapButton(t('places.correction.action'));
  await captureScreen(phone, 'correction');
  await selectRadio(phone, t('places.correction.kinds.duplicate'));
  await captureScreen(phone, 'correction-duplicate');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('common.discard.confirm'));

  for (const tab of ['leaderboard', 'events', 'reviews']) {
    await phone.openTab(t(`places.tabs.${tab}`));
    await page.getByRole('progressbar', { name: t('common.loading') }).waitFor({ state: 'hidden' });
    await scrollToTop(reviewsTab);
    await captureScreen(phone, tab);
  }

  await phone.setOffline(true);
  await selectRadio(phone, t('places.reviews.stars', { count: 4 }));
  await page.getByLabel(t('places.reviews.text')).fill('Barres neuves, bon grip.');
  await captureScreen(phone, 'review-form');
  await phone.tapButton(t('common.save'));
  await captureScreen(phone, 'review-queued');

  await phone.setControls({ position: offsetNorth(world.homePark, 500) });
  await phone.tapButton(t('places.checkIn.action'));
  await captureScreen(phone, 'check-in-too-far');
  await phone.setControls({ position: offsetNorth(world.homePark, 20) });
  await phone.tapButton(t('common.retry'));
  await captureScreen(phone, 'check-in-audience');
  await phone.tapButton(t('places.checkIn.confirm'));
  await captureScreen(phone, 'check-in-queued');
  await phone.setOffline(false);
  await page.getByText(t('places.checkIn.earned', { xp: 5 })).waitFor();
  await captureScreen(phone, 'check-in-done');
});

defineScreenshotTour('add-place', async ({ server, world, openPhone, captureScreen, t }) => {
  await insertTestTowns(server);
  const controls = { position: offsetNorth(world.homePark, 10), cameraPermission: 'denied' };
  const phone = await openPhone({ athlete: world.athlete, controls });
  const { page } = phone;

  await phone.tapButton(t('map.addPlace'));
  await captureScreen(phone, 'empty');
  await selectRadio(phone, t('places.types.gym'));
  await page.getByLabel(t('places.form.mapLink')).fill('https://maps.app.goo.gl/AbCdEf123');
  await captureScreen(phone, 'short-link');
  await selectRadio(phone, t('places.types.park'));
  await page.getByLabel(t('places.form.name'), { exact: true }).fill('Parvis des Dips (demo)');
  await page.getByRole('checkbox', { name: t('common.equipment.dips') }).click();
  await phone.tapButton(t('places.photos.pick'));
  await phone.tapButton(t('places.picker.photo.camera'));
  await captureScreen(phone, 'camera-denied');
  await pickPhotos(phone, t, 2);

  const stalledUpload = new Promise(resolve => page.route('**/api/media', resolve, { times: 1 }));
  await phone.tapButton(t('places.add.submit'));
  await phone.getButton(t('places.duplicate.open')).waitFor();
  await captureScreen(phone, 'duplicate');
  await phone.tapButton(t('places.duplicate.addAnyway'));
  const uploadRoute = await stalledUpload;
  await captureScreen(phone, 'uploading');
  await uploadRoute.abort();
  await captureScreen(phone, 'upload-failed');
  await phone.tapButton(t('common.retry'));
  await phone.getText(t('places.pendingMessage')).waitFor();
  await captureScreen(phone, 'pending');

  await phone.getText(t('places.add.sent')).waitFor({ state: 'hidden' });
  for (const path of ['submissions', 'favorites']) {
    await phone.openLink(path);
    await page.getByRole('progressbar', { name: t('common.loading') }).waitFor({ state: 'hidden' });
    await captureScreen(phone, path);
  }
});

defineScreenshotTour('place-states', async ({ server, world, openPhone, captureScreen, t }) => {
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.getText(world.homePark.name).waitFor();
  for (const path of ['submissions', 'favorites']) {
    await phone.openLink(path);
    await phone.getText(t(`places.${path}.emptyTitle`)).waitFor();
    await captureScreen(phone, `${path}-empty`);
  }

  const gym = await server.insertPlace({
    type: 'gym',
    name: '',
    town: 'Neuss',
    address: 'Neuss, Deutschland',
    lat: 51.2,
    lon: 6.69,
    sources: ['osm'],
  });
  await phone.page.route(`**/api/places/${gym.id}`, () => undefined);
  await phone.openLink(`places/${gym.id}`);
  await captureScreen(phone, 'loading');
  await phone.page.unrouteAll();
  await phone.getButton(t('places.votes.action')).waitFor();
  await captureScreen(phone, 'import');

  await phone.openLink('places/00000000-0000-4000-8000-000000000000');
  await phone.getText(t('places.unavailable.title')).waitFor();
  await captureScreen(phone, 'unavailable');

  await phone.setOffline(true);
  await phone.openLink(`places/${world.homePark.id}`);
  await captureScreen(phone, 'offline');

  const guestPhone = await openPhone();
  await guestPhone.tapButton(t('accounts.signIn.guest'));
  await guestPhone.page.getByRole('tablist').waitFor();
  await guestPhone.openLink(`places/${world.homePark.id}`);
  await scrollToTop(guestPhone.getText(t('places.guestTitle')));
  await captureScreen(guestPhone, 'guest');
});
