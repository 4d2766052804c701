import { moderationRoutes } from '@traction/core/api/moderation';
import { placeModerationRoutes as routes } from '@traction/core/api/placeModeration';
import { submissionRoutes } from '@traction/core/api/submissions';
import { beforeEach, expect, test } from 'vitest';
import { getPlace, getXp, sendDecision, submitPlace } from '../../../../test/support/contributions';
import { createJpeg } from '../../../../test/support/photos';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();
let athlete, moderator;

beforeEach(async () => {
  await server.db.deleteFrom('places').execute();
  [athlete, moderator] = await Promise.all([server.createAthlete(), server.createModerator()]);
});

function decidePlace(place, fields = {}) {
  return sendDecision(moderator, routes.decidePlace, place, fields);
}

async function submitPlaceWithPhoto() {
  return submitPlace(athlete, { mediaIds: [await athlete.upload(await createJpeg())] });
}

test('a plain approval publishes the place with the submitted equipment', async () => {
  const place = await submitPlace(athlete, { equipment: ['bars', 'rings'] });

  await decidePlace(place);

  expect(await getPlace(await server.createGuest(), place)).toMatchObject({
    status: 'approved',
    equipment: ['bars', 'rings'],
  });
});

test('an item that the moderator unticks stays unconfirmed', async () => {
  const place = await submitPlace(athlete, { equipment: ['bars', 'rings'] });

  await decidePlace(place, { equipment: ['bars'] });

  expect((await getPlace(athlete, place)).equipment).toEqual(['bars']);
});

test('an approval pays the submitter 30 XP', async () => {
  await decidePlace(await submitPlace(athlete));

  expect(await getXp(athlete)).toBe(30);
});

test('an approval publishes the photos sent with the place', async () => {
  const place = await submitPlaceWithPhoto();

  await decidePlace(place);

  expect(await getPlace(await server.createGuest(), place)).toMatchObject({
    photoCount: 1,
    photos: [{ status: 'approved' }],
  });
});

test('an approval can leave a photo out', async () => {
  const place = await submitPlaceWithPhoto();

  await decidePlace(place, { rejectedPhotoIds: [place.photos[0].id] });

  expect((await getPlace(athlete, place)).photos).toEqual([]);
});

test('a rejection deletes the photos sent with the place', async () => {
  await decidePlace(await submitPlaceWithPhoto(), { decision: 'reject' });

  expect(
    await server.db.selectFrom('media').selectAll().where('userId', '=', athlete.id).execute(),
  ).toEqual([]);
});

test('the submitter sees the reason for a rejection', async () => {
  await decidePlace(await submitPlace(athlete), { decision: 'reject', reason: 'Private garden' });

  expect((await athlete.call(submissionRoutes.listSubmissions)).items).toMatchObject([
    {
      subject: 'place',
      status: 'rejected',
      rejectReason: 'Private garden',
      place: { name: 'New Park' },
    },
  ]);
});

test('the submitter is notified of the decision', async () => {
  const place = await submitPlace(athlete);

  await decidePlace(place);

  const notifications = await server.db
    .selectFrom('notifications')
    .select('payload')
    .where('userId', '=', athlete.id)
    .execute();
  expect(notifications).toMatchObject([
    { payload: { subject: 'place', outcome: 'approved', placeId: place.id } },
  ]);
});

test('merging a submission sends its photos to the photo queue of the existing place', async () => {
  const original = await server.insertPlace();

  await decidePlace(await submitPlaceWithPhoto(), { decision: 'reject', mergeIntoId: original.id });

  expect((await moderator.call(routes.listPhotos)).items).toMatchObject([
    { place: { id: original.id } },
  ]);
});

test('one of two concurrent decisions is refused', async () => {
  const place = await submitPlace(athlete);
  const otherModerator = await server.createModerator();

  const responses = await Promise.all([
    decidePlace(place),
    sendDecision(otherModerator, routes.decidePlace, place, { decision: 'reject' }),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
});

test('a moderator cannot decide on their own place', async () => {
  expect((await decidePlace(await submitPlace(moderator))).body.code).toBe('own_submission');
});

test('an athlete cannot decide', async () => {
  const place = await submitPlace(moderator);

  expect((await sendDecision(athlete, routes.decidePlace, place)).status).toBe(403);
});

test('the queue lists the oldest place first', async () => {
  await submitPlace(athlete, { name: 'First' });
  await submitPlace(athlete, { name: 'Second' });

  const { items } = await moderator.call(routes.listPlaces);

  expect(items.map(item => item.place.name)).toEqual(['First', 'Second']);
});

test('the queue warns of a duplicate', async () => {
  const original = await server.insertPlace();
  await submitPlace(athlete);

  expect((await moderator.call(routes.listPlaces)).items).toMatchObject([
    { duplicates: [{ id: original.id }] },
  ]);
});

test('the summary counts only what the moderator can decide', async () => {
  await submitPlaceWithPhoto();
  await submitPlace(moderator);

  expect(await moderator.call(moderationRoutes.getSummary)).toMatchObject({ places: 1, photos: 0 });
});

test('the log says who decided what', async () => {
  await decidePlace(await submitPlace(athlete), { decision: 'reject', reason: 'Closed' });

  expect((await moderator.call(moderationRoutes.listLog)).items[0]).toMatchObject({
    moderatorId: moderator.id,
    queue: 'places',
    targetName: 'New Park',
    action: 'reject',
    reason: 'Closed',
  });
});
