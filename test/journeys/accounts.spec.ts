import { readFile } from 'node:fs/promises';
import { accountRoutes } from '@traction/core/api/accounts';
import { userRoutes } from '@traction/core/api/users';
import { readLastEmailCode, requestEmailCode } from '../support/emailCodes';
import { expect, test } from '../support/journey';
import { createJpeg } from '../support/photos';

async function openSettings(server, openPhone) {
  const athlete = await server.createAthlete();
  const phone = await openPhone({ athlete });
  await phone.openTab('Profile');
  await phone.tapButton('Settings');
  return { athlete, phone };
}

test('Acceptance 1: New account onboarding', async ({ openPhone }) => {
  const phone = await openPhone({ controls: { login: { subject: 'new', name: 'New Athlete' } } });

  await phone.tapButton('Continue with Google');
  await phone.page.getByRole('radio', { name: /Beginner/ }).click();
  await phone.tapButton('Continue');
  await phone.page.getByRole('checkbox', { name: /Strength/ }).click();
  await phone.tapButton('Continue');
  await phone.tapButton('Continue');
  await phone.tapButton('Find my park');

  await expect(phone.page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await phone.openTab('Profile');
  await expect(phone.getText('Beginner')).toBeVisible();
  await expect(phone.getText(/^0\sXP$/)).toBeVisible();
});

test('signs in with an e-mailed code', async ({ server, openPhone }) => {
  const phone = await openPhone();

  await phone.tapButton('Use e-mail');
  await phone.page.getByLabel('E-mail address').fill('athlete@example.org');
  await phone.tapButton('Send me a code');
  await phone.getText('We sent a code').waitFor();
  await phone.page.getByLabel('6-digit code').fill(readLastEmailCode(server));
  await phone.tapButton('Continue');

  await expect(phone.getText('Where are you starting?')).toBeVisible();
});

test('a guest is asked to sign in outside the map', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.tapButton('Look around');
  await phone.openTab('Workout');
  await phone.tapButton('Sign in');

  await expect(phone.getButton('Continue with Apple')).toBeVisible();
});

test('a guest returns to the open place after signing in', async ({ server, openPhone }) => {
  await server.insertPlace();
  const { subject } = await server.createAthlete();
  const phone = await openPhone({ controls: { login: { subject } } });
  await phone.tapButton('Look around');
  await phone.tapButton(/^Test Park/);
  await phone.tapButton('Check in');

  await phone.tapButton('Sign in');
  await phone.tapButton('Continue with Google');

  await expect(phone.getButton('Check in')).toBeVisible();
});

test('a language chosen offline reaches the server after reconnecting', async ({
  server,
  openPhone,
}) => {
  const { athlete, phone } = await openSettings(server, openPhone);

  await phone.setOffline(true);
  await phone.page.getByRole('radio', { name: 'Français' }).click();
  await expect(phone.getText('1 élément à envoyer')).toBeVisible();
  await phone.setOffline(false);

  await expect.poll(() => athlete.call(userRoutes.getMe)).toMatchObject({ locale: 'fr' });
});

test('edits the name and the photo', async ({ server, openPhone }) => {
  const { athlete, phone } = await openSettings(server, openPhone);
  const photo = { name: 'me.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };

  await phone.tapButton(/Edit profile/);
  await phone.tapButton('Change photo');
  await phone.pickFiles(() => phone.tapButton(/library/i), photo);
  await phone.getButton('Remove').waitFor();
  await phone.page.getByLabel('Your name').fill('Zoé Lefèvre');
  await phone.tapButton('Save');

  await expect(phone.getButton(/Zoé Lefèvre/)).toBeVisible();
  expect((await athlete.call(userRoutes.getMe)).avatarUrl).toContain('/media/');
});

test('exports all data as JSON', async ({ server, openPhone }) => {
  const { athlete, phone } = await openSettings(server, openPhone);

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton(/Export all my data/),
  ]);

  expect(JSON.parse(await readFile(await download.path(), 'utf8')).user.id).toBe(athlete.id);
});

test('deletes the account in the app', async ({ server, openPhone }) => {
  const { athlete, phone } = await openSettings(server, openPhone);

  await phone.tapButton('Delete account');
  await phone.tapButton('Delete for good');

  await expect(phone.getButton('Continue with Google')).toBeVisible();
  expect((await athlete.send(userRoutes.getMe)).status).toBe(401);
});

test('deletes the account from the web page', async ({ server, page }) => {
  const athlete = await server.createAthlete();
  const emailCode = await requestEmailCode(server);
  await athlete.call(accountRoutes.linkEmail, { body: emailCode });

  await page.goto(`${server.url}/account/delete`);
  await page.getByLabel('E-mail address').fill(emailCode.email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Code from the e-mail').waitFor();
  await page.getByLabel('Code from the e-mail').fill(readLastEmailCode(server));
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Delete my account for good' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect((await athlete.send(userRoutes.getMe)).status).toBe(401);
});
