import { randomUUID } from 'node:crypto';
import { sessionRoutes } from '@traction/core/api/sessions';
import sharp from 'sharp';
import { expect, test } from '../support/journey';
import { readStoredText } from '../support/storedText';

test('shares the profile as a 1080×1920 story image', async ({ server, openPhone }) => {
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.openTab('Profile');
  await phone.tapButton('Share my profile');

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton('Share'),
  ]);

  expect(await sharp(await download.path()).metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1920,
  });
});

test('celebrates a badge earned while the phone was offline', async ({ server, openPhone }) => {
  const athlete = await server.createAthlete();
  const phone = await openPhone({ athlete });
  await phone.openTab('Profile');
  await phone.getButton(/First rep, Locked/).waitFor();
  await phone.setOffline(true);
  const now = new Date().toISOString();

  await athlete.call(sessionRoutes.saveSession, {
    params: { id: randomUUID() },
    body: {
      startedAt: now,
      endedAt: now,
      utcOffsetMin: 0,
      sets: [{ exerciseId: 'pull-up', reps: 5, restSec: 60 }],
    },
  });
  await phone.setOffline(false);

  await expect(phone.getText('New badge')).toBeVisible();
});

test('a celebration waits until the open sheet closes', async ({ server, openPhone }) => {
  const place = await server.insertPlace();
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.openLink(`places/${place.id}`);
  await phone.tapButton('Check in');
  await phone.tapButton('Confirm check-in');
  await expect.poll(() => readStoredText(phone)).toContain('"badgeCodes":["first_checkin"]');
  expect(await phone.page.getByText('New badge').count()).toBe(0);

  await phone.tapButton('Close');

  await expect(phone.getText('New badge')).toBeVisible();
});
