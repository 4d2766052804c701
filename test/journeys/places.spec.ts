import { placeModerationRoutes } from '@traction/core/api/placeModeration';
import { userRoutes } from '@traction/core/api/users';
import { offsetNorth } from '@traction/core/geo';
import { getPlace, getXp, sendReview, sendVote } from '../support/contributions';
import { expect, test } from '../support/journey';

async function openPlace(openPhone, athlete, place, options = {}) {
  const phone = await openPhone({ athlete, ...options });
  await phone.openLink(`places/${place.id}`);
  await phone.getButton('Vote').waitFor();
  return phone;
}

function selectRadio(phone, name) {
  return phone.page.getByRole('radio', { name }).last().click();
}

test('Acceptance 2: Add a park', async ({ server, openPhone }) => {
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.tapButton('Add a place');
  await phone.page.getByLabel('Name', { exact: true }).fill('Riverside Bars');
  await phone.page.getByRole('checkbox', { name: 'Bars', exact: true }).click();
  await phone.page.getByRole('checkbox', { name: 'Lighting' }).click();
  await phone.tapButton('Submit place');
  await expect(phone.getText('Pending')).toBeVisible();

  const otherPhone = await openPhone({ athlete: await server.createAthlete() });
  await expect(otherPhone.getText('No parks here yet')).toBeVisible();

  const moderatorPhone = await openPhone({ athlete: await server.createModerator() });
  await moderatorPhone.openLink('moderation');
  await selectRadio(moderatorPhone, 'Places · 1');
  await moderatorPhone.tapButton('Approve');
  await expect(moderatorPhone.getText('All caught up')).toBeVisible();

  await otherPhone.restartApp();
  await otherPhone.page
    .getByRole('button', { name: /^Riverside Bars/ })
    .last()
    .click();
  await expect(otherPhone.page.getByRole('list', { name: 'Equipment' })).toHaveText('Bars2 votes');
  await expect(
    otherPhone.page.getByRole('listitem', { name: 'Lighting', exact: true }),
  ).toBeVisible();
});

test('Acceptance 4: Equipment votes', async ({ server, openPhone }) => {
  const place = await server.insertPlace({ equipment: ['bars'] });
  await sendVote(await server.createAthlete(), place, 'rings');
  const phone = await openPlace(openPhone, await server.createAthlete(), place);
  const equipmentList = phone.page.getByRole('list', { name: 'Equipment' });
  await expect(equipmentList).not.toContainText('Rings');

  await phone.tapButton('Vote');
  const ringsRow = phone.page.getByRole('group', { name: 'Rings' });
  await expect(ringsRow).toContainText('To confirm');
  await ringsRow.getByRole('checkbox', { name: 'Yes · 1' }).click();
  await phone.tapButton('Close');

  await expect(equipmentList).toContainText('Rings');
});

test('Acceptance 5: Check-in distance', async ({ server, openPhone }) => {
  const [athlete, place] = await Promise.all([server.createAthlete(), server.insertPlace()]);
  const phone = await openPlace(openPhone, athlete, place, {
    controls: { position: offsetNorth(place, 500) },
  });

  await phone.tapButton('Check in');
  await expect(phone.getText('You are too far away')).toBeVisible();
  expect((await getPlace(athlete, place)).lastCheckInAt).toBeNull();

  await phone.setControls({ position: offsetNorth(place, 50) });
  await phone.tapButton('Retry');
  await phone.tapButton('Confirm check-in');
  await expect(phone.getText('Checked in · +5 XP')).toBeVisible();
  expect(await getXp(athlete)).toBe(5);
});

test('Acceptance 10: Offline review', async ({ server, openPhone }) => {
  const place = await server.insertPlace();
  await sendReview(await server.createAthlete(), place, { stars: 2 });
  const phone = await openPlace(openPhone, await server.createAthlete(), place);
  await phone.setOffline(true);

  await selectRadio(phone, '5 stars');
  await phone.page.getByLabel('Comment').fill('Great bars');
  await phone.tapButton('Save');
  await expect(phone.getText('Review queued')).toBeVisible();

  await phone.setOffline(false);
  await expect(phone.getText('Review queued')).toBeHidden();
  await expect(phone.page.getByLabel('3.5 out of 5 stars').last()).toBeVisible();
});

test('"Only me" chosen offline reaches the server before the check-in', async ({
  server,
  openPhone,
}) => {
  const [athlete, place] = await Promise.all([server.createAthlete(), server.insertPlace()]);
  const phone = await openPlace(openPhone, athlete, place);
  let audienceAtCheckIn;
  await phone.page.route('**/check-ins', async route => {
    audienceAtCheckIn = (await athlete.call(userRoutes.getMe)).whereabouts;
    await route.continue();
  });
  await phone.setOffline(true);
  await phone.tapButton('Check in');
  await selectRadio(phone, 'Only me');
  await phone.tapButton('Confirm check-in');
  await expect(phone.getText('Check-in queued')).toBeVisible();

  await phone.restartApp();
  await phone.setOffline(false);

  await expect.poll(() => getXp(athlete)).toBe(5);
  expect(audienceAtCheckIn).toBe('private');
});

test('the answer to the question after a check-in is a vote', async ({ server, openPhone }) => {
  const [athlete, place] = await Promise.all([server.createAthlete(), server.insertPlace()]);
  await sendVote(await server.createAthlete(), place, 'rings');
  const phone = await openPlace(openPhone, athlete, place);
  await phone.tapButton('Check in');
  await phone.tapButton('Confirm check-in');

  await expect(phone.getText('Are there rings here?')).toBeVisible();
  await phone.tapButton('Yes');

  await expect.poll(() => getPlace(athlete, place)).toMatchObject({ equipment: ['rings'] });
});

test('a place seen only on the map opens offline, with directions', async ({
  server,
  openPhone,
}) => {
  await server.insertPlace({ equipment: ['rings'] });
  const phone = await openPhone({ athlete: await server.createAthlete() });
  const placeButtons = phone.page.getByRole('button', { name: /^Test Park/ });
  await expect(placeButtons).toHaveCount(2);
  await phone.setOffline(true);

  await placeButtons.last().click();
  await phone.tapButton('Directions');

  await expect(phone.page.getByRole('list', { name: 'Equipment' })).toHaveText('Rings');
  expect(await phone.getDeviceEvents('directions')).toHaveLength(1);
});

test('a dragged pin is the position submitted', async ({ server, openPhone }) => {
  const phone = await openPhone({
    athlete: await server.createAthlete(),
    controls: { position: { lat: 45, lon: 5 } },
  });
  await phone.tapButton('Add a place');
  await phone.page.getByLabel('Name', { exact: true }).fill('Riverside Bars');

  const pin = phone.page.getByRole('img', { name: 'Pin of the place' });
  await pin.hover();
  const { x, y } = await pin.boundingBox();
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 100, y + 24, { steps: 5 });
  await phone.page.mouse.up();
  await phone.tapButton('Submit place');

  await expect(phone.getText('Pending')).toBeVisible();
  const { items } = await (await server.createModerator()).call(placeModerationRoutes.listPlaces);
  expect(items[0].place.lon).toBeGreaterThan(5.0005);
});

test('an approved report becomes a notice on the place', async ({ server, openPhone }) => {
  const place = await server.insertPlace();
  const phone = await openPlace(openPhone, await server.createAthlete(), place);
  await phone.tapButton('Report');
  await selectRadio(phone, 'Construction');
  await phone.tapButton('Send');
  await expect(phone.getText(/^Unconfirmed/)).toBeVisible();

  const moderatorPhone = await openPhone({ athlete: await server.createModerator() });
  await moderatorPhone.openLink('moderation');
  await selectRadio(moderatorPhone, 'Reports · 1');
  await moderatorPhone.tapButton('Approve');
  await moderatorPhone.page.getByLabel('Public message').fill('Closed for resurfacing');
  await moderatorPhone.tapButton('Approve');
  await expect(moderatorPhone.getText('All caught up')).toBeVisible();

  await moderatorPhone.openLink(`places/${place.id}`);
  await expect(moderatorPhone.getText('Closed for resurfacing')).toBeVisible();
});

test('Save stays reachable with a 1,000-character review above the keyboard', async ({
  server,
  openPhone,
}) => {
  const phone = await openPlace(
    openPhone,
    await server.createAthlete(),
    await server.insertPlace(),
  );
  await selectRadio(phone, '4 stars');

  // Chromium has no on-screen keyboard: this is the space that one leaves on a 320 × 568 phone.
  await phone.page.setViewportSize({ width: 320, height: 568 - 253 });
  await phone.page.getByLabel('Comment').fill('Good bars.'.repeat(100));

  await expect(phone.getButton('Save')).toBeInViewport({ ratio: 1 });
});

test('a moderator merges a place that an athlete marks as a duplicate', async ({
  server,
  openPhone,
}) => {
  const athlete = await server.createAthlete();
  const original = await server.insertPlace({ name: 'Original Park' });
  const duplicate = await server.insertPlace(offsetNorth(original, 20));
  const phone = await openPlace(openPhone, athlete, duplicate);
  await phone.tapButton('Correct');
  await selectRadio(phone, 'It is on the map twice');
  await selectRadio(phone, 'Original Park');
  await phone.tapButton('Send');
  await expect(phone.getButton('Directions')).toBeVisible();

  const moderatorPhone = await openPhone({ athlete: await server.createModerator() });
  await moderatorPhone.openLink('moderation');
  await selectRadio(moderatorPhone, 'Corrections · 1');
  await moderatorPhone.tapButton('Approve');
  await moderatorPhone.tapButton('Merge');

  await expect.poll(() => getPlace(athlete, duplicate)).toMatchObject({ id: original.id });
});

test('a link to a removed place leads back to the map', async ({ server, openPhone }) => {
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.openLink('places/00000000-0000-4000-8000-000000000000');

  await phone.tapButton('Open the map');

  await expect(phone.getButton('Near me')).toBeVisible();
});

test('Moderation opens on the first queue that has items', async ({ server, openPhone }) => {
  await server.insertPlace({ status: 'pending', createdBy: (await server.createAthlete()).id });
  const phone = await openPhone({ athlete: await server.createModerator() });
  await phone.openTab('Profile');

  await phone.tapButton(/^Moderation.*1 waiting/);

  await expect(phone.page.getByRole('radio', { name: 'Places · 1' })).toBeChecked();
});
