import { recordRoutes } from '@traction/core/api/records';
import { expect, test } from '../support/journey';
import { createPendingRecord, createValidatedRecord, decideRecord } from '../support/records';
import {
  createVideo,
  createVideoFile,
  SHOULD_SKIP_VIDEO_TESTS,
  VIDEO_SKIP_REASON,
} from '../support/videos';

async function openFrontLever(phone) {
  await phone.openTab('Arena');
  await phone.page.getByRole('radio', { name: 'Static' }).click();
  await phone.tapButton(/^Front lever,/);
}

async function openForm(phone) {
  await openFrontLever(phone);
  await phone.tapButton('Submit a record');
}

async function pickLibraryVideo(phone, durationSec) {
  await phone.pickFiles(() => phone.tapButton(/library/i), await createVideoFile(durationSec));
}

async function fillForm(phone, durationSec = 14) {
  await openForm(phone);
  await phone.page.getByRole('textbox', { name: 'Seconds held' }).fill('12');
  await phone.tapButton(/^Film or choose a video/);
  await pickLibraryVideo(phone, durationSec);
}

async function listRecords(athlete) {
  return (await athlete.call(recordRoutes.listOwnRecords, { query: {} })).items;
}

function listUploads(server) {
  return server.db.selectFrom('media').select('id').execute();
}

async function seekToFraction({ page }, fraction) {
  const seekBar = page.getByRole('slider').last();
  const { width, height } = await seekBar.boundingBox();
  await seekBar.click({ position: { x: width * fraction, y: height / 2 } });
}

test('Acceptance 7: Pending record limit', async ({ server, openPhone }) => {
  const athlete = await server.createAthlete();
  for (const value of [5, 6, 7]) await createPendingRecord(server, athlete, { value });
  const phone = await openPhone({ athlete });

  await openForm(phone);

  await expect(phone.getText('You already have 3 pending records')).toBeVisible();
  await expect(phone.getButton('Send for validation')).toBeDisabled();
  await expect(createPendingRecord(server, athlete)).rejects.toThrow('too_many_pending_records');
});

test('withdrawing a pending record unblocks the form', async ({ server, openPhone }) => {
  const athlete = await server.createAthlete();
  for (const value of [5, 6, 7]) await createPendingRecord(server, athlete, { value });
  const phone = await openPhone({ athlete });
  await openForm(phone);

  await phone.tapButton('My records');
  await phone.tapButton(/7 s/);
  await phone.tapButton('Withdraw');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(phone.getText('Record withdrawn')).toBeVisible();
  await phone.tapButton('Back');

  await expect(phone.getButton('Send for validation')).toBeEnabled();
});

test('a rejected record shows its reason and prefills a new attempt', async ({
  server,
  openPhone,
}) => {
  const athlete = await server.createAthlete();
  const place = await server.insertPlace();
  const record = await createPendingRecord(server, athlete, { placeId: place.id });
  await decideRecord(server, record, { decision: 'reject', reason: 'Bent arms' });
  const phone = await openPhone({ athlete });

  await phone.openLink(`records/${record.id}`);
  await expect(phone.getText('Bent arms')).toBeVisible();
  await phone.tapButton('Submit a new attempt');

  await expect(phone.page.getByRole('textbox', { name: 'Seconds held' })).toHaveValue('12');
  await expect(phone.getText(place.name)).toBeVisible();
});

test('a park board lists only the records set there', async ({ server, openPhone }) => {
  const athlete = await server.createAthlete();
  const place = await server.insertPlace();
  await createValidatedRecord(server, await server.createAthlete({ displayName: 'Local' }), {
    placeId: place.id,
  });
  await createValidatedRecord(server, await server.createAthlete(), { value: 30 });
  const phone = await openPhone({ athlete });
  await openFrontLever(phone);
  await expect(phone.getButton('2 Local 12 s')).toBeVisible();

  await phone.openTab('Park');
  await phone.tapButton(/Test Park/);

  await expect(phone.getButton('1 Local 12 s')).toBeVisible();
});

test('a moderator revokes a validated record with a reason', async ({ server, openPhone }) => {
  const athlete = await server.createAthlete();
  const record = await createValidatedRecord(server, athlete);
  const phone = await openPhone({ athlete: await server.createModerator() });

  await phone.openLink(`records/${record.id}`);
  await phone.tapButton('Revoke record');
  await phone.page.getByRole('radio', { name: 'The standard is not met' }).click();
  await phone.tapButton('Revoke record');

  await expect
    .poll(() => listRecords(athlete))
    .toMatchObject([{ isRevoked: true, rejectReason: 'The standard is not met' }]);
});

test.describe('with a video file', () => {
  test.skip(SHOULD_SKIP_VIDEO_TESTS, VIDEO_SKIP_REASON);

  test('Acceptance 6: Record validation', async ({ server, openPhone }) => {
    const phone = await openPhone({
      athlete: await server.createAthlete({ displayName: 'Camille' }),
    });
    await fillForm(phone);
    await phone.tapButton('Send for validation');
    await expect(phone.getText(/^Pending$/)).toBeVisible();
    await phone.tapButton('Back');
    await expect(phone.getText('First place is open')).toBeVisible();

    const moderatorPhone = await openPhone({ athlete: await server.createModerator() });
    await moderatorPhone.openTab('Profile');
    await moderatorPhone.tapButton(/^Moderation/);
    await moderatorPhone.tapButton(/Front lever.*Camille/);
    await moderatorPhone.tapButton('Play');
    await expect(moderatorPhone.getText(/0:0[1-9] \/ 0:14/)).toBeVisible();
    await moderatorPhone.tapButton('Approve');

    await expect
      .poll(() => phone.getDeviceEvents('push'))
      .toMatchObject([{ title: 'Record validated' }]);
    await expect(phone.getButton('1 Camille 12 s')).toBeVisible();
    await phone.tapButton('Back');
    await expect(phone.getButton(/^Front lever, 12 s, Silver/)).toBeVisible();
  });

  test('a 61 s library video is refused before any upload', async ({ server, openPhone }) => {
    const phone = await openPhone({ athlete: await server.createAthlete() });

    await fillForm(phone, 61);

    await expect(phone.getText('A video can last up to 60 seconds')).toBeVisible();
    await expect(phone.getButton('Replace video')).toBeHidden();
  });

  test('the library works when the camera is denied', async ({ server, openPhone }) => {
    const phone = await openPhone({
      athlete: await server.createAthlete(),
      controls: { cameraPermission: 'denied' },
    });
    await openForm(phone);
    await phone.tapButton(/^Film or choose a video/);
    await phone.page
      .getByRole('dialog')
      .getByRole('button', { name: /film|record/i })
      .click();
    await expect(phone.getButton('Open settings')).toBeVisible();

    await pickLibraryVideo(phone, 1);

    await expect(phone.getButton('Replace video')).toBeVisible();
  });

  test('a cancelled upload can be sent again', async ({ server, openPhone }) => {
    const athlete = await server.createAthlete();
    const phone = await openPhone({ athlete });
    await fillForm(phone);
    await phone.page.route('**/api/media', () => undefined, { times: 1 });
    await Promise.all([
      phone.page.waitForRequest('**/api/media'),
      phone.tapButton('Send for validation'),
    ]);

    await phone.tapButton('Cancel upload');
    await phone.tapButton('Send for validation');

    await expect(phone.getText(/^Pending$/)).toBeVisible();
    expect(await listRecords(athlete)).toHaveLength(1);
  });

  test('a retry after a lost response creates one record from one upload', async ({
    server,
    openPhone,
  }) => {
    const athlete = await server.createAthlete();
    const phone = await openPhone({ athlete });
    await fillForm(phone);
    await phone.page.route('**/api/records', route => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await phone.tapButton('Send for validation');

    await phone.tapButton('Retry');

    await expect(phone.getText(/^Pending$/)).toBeVisible();
    expect([await listRecords(athlete), await listUploads(server)]).toMatchObject([[{}], [{}]]);
  });

  test('a retry uploads again when the clean-up has deleted the first upload', async ({
    server,
    openPhone,
  }) => {
    const phone = await openPhone({ athlete: await server.createAthlete() });
    await fillForm(phone);
    await phone.page.route('**/api/records', route => route.abort(), { times: 1 });
    await phone.tapButton('Send for validation');
    await expect(phone.getButton('Retry')).toBeVisible();
    await server.db.deleteFrom('media').execute();

    await phone.tapButton('Retry');

    await expect(phone.getText(/^Pending$/)).toBeVisible();
    await expect(phone.getText('0:00 / 0:14')).toBeVisible();
  });

  test('start and stop marks lower a hold to its timed length', async ({ server, openPhone }) => {
    const athlete = await server.createAthlete();
    const mediaId = await athlete.upload(await createVideo({ durationSec: 14 }));
    const record = await createPendingRecord(server, athlete, { mediaId, value: 12 });
    const phone = await openPhone({ athlete: await server.createModerator() });
    await phone.openLink(`records/${record.id}`);
    await phone.tapButton('Judge this record');
    await expect(phone.getButton('Mark start')).toBeVisible();
    await expect(phone.getText('0:00 / 0:14')).toBeVisible();

    await seekToFraction(phone, 0.1);
    await phone.tapButton('Mark start');
    await seekToFraction(phone, 0.7);
    await phone.tapButton('Mark stop');
    await phone.tapButton('Approve 8 s');
    await phone.page.getByRole('radio', { name: 'The hold was shorter' }).click();
    await phone.tapButton('Approve 8 s');

    await expect
      .poll(() => listRecords(athlete))
      .toMatchObject([{ status: 'validated', value: 8, tier: 'Bronze' }]);
  });
});
