import { accountRoutes } from '@traction/core/api/accounts';
import { photoRoutes } from '@traction/core/api/photos';
import { placeModerationRoutes as routes } from '@traction/core/api/placeModeration';
import { beforeEach, expect, test } from 'vitest';
import { getPlace, sendDecision, submitPhoto } from '../../../../test/support/contributions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();
let athlete, stranger, moderator, place, photo, mediaId;

beforeEach(async () => {
  [athlete, stranger, moderator, place] = await Promise.all([
    server.createAthlete(),
    server.createAthlete(),
    server.createModerator(),
    server.insertPlace(),
  ]);
  photo = await submitPhoto(athlete, place);
  ({ mediaId } = await server.db
    .selectFrom('photos')
    .select('mediaId')
    .where('id', '=', photo.id)
    .executeTakeFirstOrThrow());
});

function decidePhoto(fields = {}) {
  return sendDecision(moderator, routes.decidePhoto, photo, fields);
}

async function hasStoredFile() {
  await server.runJobs();
  return (await server.context.adapters.mediaStore.getFileSize(mediaId, 'full.jpg')) !== null;
}

test('hides a pending photo from other athletes', async () => {
  expect(await getPlace(stranger, place)).toMatchObject({ photos: [], photoCount: 0 });
});

test('lists an approved photo at a public URL', async () => {
  await decidePhoto();

  const { items } = await stranger.call(photoRoutes.listPhotos, { params: { id: place.id } });

  expect(items).toMatchObject([{ url: expect.stringMatching(/full\.jpg$/), isMine: false }]);
  expect((await fetch(`${server.url}/media/${mediaId}/full.jpg`)).status).toBe(200);
});

test('deletes the file of a rejected photo', async () => {
  await decidePhoto({ decision: 'reject' });

  expect(await hasStoredFile()).toBe(false);
});

test('adds nothing when the same upload is submitted again', async () => {
  await athlete.call(photoRoutes.addPhotos, {
    params: { id: place.id },
    body: { mediaIds: [mediaId] },
  });

  expect((await getPlace(athlete, place)).photos).toHaveLength(1);
});

test('lets the owner delete a photo and its file', async () => {
  await athlete.call(photoRoutes.deletePhoto, { params: { id: photo.id } });

  expect(await hasStoredFile()).toBe(false);
});

test('refuses to delete another athlete’s photo', async () => {
  expect((await stranger.send(photoRoutes.deletePhoto, { params: { id: photo.id } })).status).toBe(
    404,
  );
});

test('hides the photo of a blocked athlete', async () => {
  await decidePhoto();

  await server.db
    .insertInto('blocks')
    .values({ blockerId: stranger.id, blockedId: athlete.id })
    .execute();

  expect((await getPlace(stranger, place)).photos).toEqual([]);
});

test('stops counting the photo of a deleted account', async () => {
  await decidePhoto();

  await athlete.call(accountRoutes.deleteAccount);

  expect(await getPlace(stranger, place)).toMatchObject({ photos: [], photoCount: 0 });
});
