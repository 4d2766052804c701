import { feedRoutes } from '@traction/core/api/feed';
import { safetyRoutes } from '@traction/core/api/safety';
import { userRoutes } from '@traction/core/api/users';
import { HOUR_MS } from '@traction/core/duration';
import { followAthlete, insertActivity, postWorkout } from '../support/community';
import { servePreview } from '../../dev/automation/servePreview';
import { expect, test } from '../support/journey';
import { startServerProcess } from '../support/serverProcess';
import { buildSets } from '../support/sessions';
import { readStoredText } from '../support/storedText';

function insertWorkoutCard(server, author, totalReps, columns = {}) {
  const session = {
    setCount: 4,
    totalReps,
    totalHoldSec: 0,
    durationSec: 1800,
    exerciseIds: ['pull-up'],
  };
  return insertActivity(server, author, { details: JSON.stringify({ session }), ...columns });
}

function getChip({ page }, name) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** Opens the Community feed, and waits until the phone has subscribed to `topic`. */
async function openLiveFeed(phone, topic) {
  let lastSentFrame = '';
  phone.page.on('websocket', socket =>
    socket.on('framesent', ({ payload }) => {
      lastSentFrame = payload;
    }),
  );
  // Only sockets opened from now on are observed.
  await phone.restartApp();
  await phone.openTab('Feed');
  await phone.openTab('Community');
  await expect.poll(() => lastSentFrame).toContain(topic);
}

test('an athlete finds and follows another, whose workouts then reach the feed', async ({
  server,
  openPhone,
}) => {
  const friend = await server.createAthlete({ displayName: 'Inès Martin' });
  await postWorkout(friend, { sets: buildSets('pull-up', [60, 63]) });
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.openTab('Feed');
  await expect(phone.getText('Athletes to follow')).toBeVisible();

  await phone.tapButton('Find athletes');
  await phone.page.getByRole('searchbox', { name: 'Search by name' }).fill('ines');
  await expect(phone.getText('Athletes to follow')).toBeHidden();
  await phone.getText('Inès Martin').click();
  await phone.tapButton('Follow Inès Martin');
  await expect(phone.getButton('1 follower')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await expect(phone.getText(/^123$/)).toBeVisible();

  await postWorkout(friend, { sets: buildSets('dip', [70, 75]) });
  await expect(phone.getText(/^145$/)).toBeVisible();
});

test('the last 50 feed items are shown after an offline launch', async ({ server, openPhone }) => {
  const [athlete, friend] = [await server.createAthlete(), await server.createAthlete()];
  await followAthlete(athlete, friend);
  for (let position = 1; position <= 60; position++) {
    const createdAt = new Date(Date.now() - position * HOUR_MS).toISOString();
    await insertWorkoutCard(server, friend, 100 + position, { createdAt });
  }
  const phone = await openPhone({ athlete });
  await phone.openTab('Feed');
  await expect.poll(() => readStoredText(phone)).toContain('"totalReps":150');

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.openTab('Feed');

  await phone.getText(/^101$/).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    await expect(phone.getText(/^150$/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 60_000 });
});

test("two phones on two server processes see each other's reactions live", async ({
  server,
  openPhone,
}) => {
  const otherServer = await startServerProcess(server);
  const otherPreview = await servePreview(otherServer.url);
  try {
    const [author, viewer] = [await server.createAthlete(), await server.createAthlete()];
    const activity = await insertWorkoutCard(server, author, 40);
    const authorPhone = await openPhone({ athlete: author });
    const viewerPhone = await openPhone({ athlete: viewer, previewUrl: otherPreview.url });
    await openLiveFeed(authorPhone, activity.id);
    await openLiveFeed(viewerPhone, activity.id);
    for (const { page } of [authorPhone, viewerPhone]) {
      await page.route(`**/api${feedRoutes.listFeed.path}*`, route => route.abort());
    }

    await getChip(viewerPhone, 'Fire, 0').click();
    await expect(getChip(authorPhone, 'Fire, 1')).toBeVisible();

    await getChip(authorPhone, 'Strong, 0').click();
    await expect(getChip(viewerPhone, 'Strong, 1')).toBeVisible();
  } finally {
    await otherPreview.close();
    await otherServer.stop();
  }
});

test('blocking an athlete hides them until they are unblocked in Settings', async ({
  server,
  openPhone,
}) => {
  await insertWorkoutCard(server, await server.createAthlete({ displayName: 'Hugo Petit' }), 40);
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.openTab('Feed');
  await phone.openTab('Community');

  await phone.getText('Hugo Petit').click();
  await phone.tapButton('More options');
  await phone.tapButton('Block');
  await expect(phone.getText('Block Hugo Petit?')).toBeVisible();
  await phone.tapButton('Block');
  await expect(phone.getText('Nothing here yet')).toBeVisible();

  await phone.openTab('Profile');
  await phone.tapButton('Settings');
  await phone.getText('Blocked athletes').click();
  await phone.tapButton('Unblock Hugo Petit');
  await expect(phone.getText('Nobody is blocked')).toBeVisible();
  await phone.openLink('feed?segment=community');
  await expect(phone.getText(/^Hugo Petit$/)).toBeVisible();
});

test('a reported profile is taken down and its author reads the reason', async ({
  server,
  openPhone,
}) => {
  const author = await server.createAthlete({ displayName: 'Cheap Whey' });
  const reporterPhone = await openPhone({ athlete: await server.createAthlete() });
  await reporterPhone.openLink(`athletes/${author.id}`);
  await reporterPhone.tapButton('More options');
  await reporterPhone.tapButton('Report');
  await reporterPhone.page.getByRole('radio', { name: 'Spam' }).click();
  await reporterPhone.page.getByLabel('Details (optional)').fill('The name is an advert');
  await reporterPhone.tapButton('Send report');
  await expect(reporterPhone.getText('Report sent. Thank you.')).toBeVisible();

  const moderatorPhone = await openPhone({ athlete: await server.createModerator() });
  await moderatorPhone.openLink('moderation');
  await moderatorPhone.page.getByRole('radio', { name: /^Content/ }).click();
  await expect(moderatorPhone.getText('The name is an advert')).toBeVisible();
  await moderatorPhone.tapButton('Take down');
  await moderatorPhone.tapButton('Reset name and photo');
  await moderatorPhone.page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await moderatorPhone.tapButton('Take down');
  await expect(moderatorPhone.getText('Nothing is reported')).toBeVisible();

  const authorPhone = await openPhone({ athlete: author });
  await authorPhone.openLink('inbox');
  await expect(authorPhone.getText('Spam or advertising')).toBeVisible();
  expect((await author.call(userRoutes.getMe)).displayName).not.toBe('Cheap Whey');
});

test('a suspension reaches an open app with its reason', async ({ server, openPhone }) => {
  const [athlete, moderator] = [await server.createAthlete(), await server.createModerator()];
  const phone = await openPhone({ athlete });
  await openLiveFeed(phone, 'community');

  await moderator.call(safetyRoutes.suspendAthlete, {
    params: { id: athlete.id },
    body: { reason: 'Repeated insults' },
  });

  await expect(phone.getText('Repeated insults')).toBeVisible();
});
