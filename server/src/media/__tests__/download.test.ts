import { userRoutes } from '@traction/core/api/users';
import { expect, test, vi } from 'vitest';
import { createJpeg } from '../../../../test/support/photos';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { deleteUnattachedMediaJob } from '../cleanup';
import { buildPublicMediaUrl, buildSignedMediaUrl } from '../urls';

const server = setUpTestServer();

async function uploadPhoto() {
  const athlete = await server.createAthlete();
  return { athlete, mediaId: await athlete.upload(await createJpeg()) };
}

async function uploadAvatar() {
  const { athlete, mediaId } = await uploadPhoto();
  const { avatarUrl } = await athlete.call(userRoutes.updateMe, {
    body: { avatarMediaId: mediaId },
  });
  return { athlete, mediaId, avatarUrl };
}

async function runCleanupAfterExpiry() {
  await server.db.updateTable('media').set({ createdAt: '2020-01-01T00:00:00Z' }).execute();
  await deleteUnattachedMediaJob.run(server.context, {});
  await server.runJobs();
}

test('does not serve private media without a signature', async () => {
  const { mediaId } = await uploadPhoto();

  const response = await fetch(buildPublicMediaUrl(server.context.settings, mediaId, 'full.jpg'));

  expect(response.status).toBe(404);
});

test('does not serve private media after its signature expires', async () => {
  const { mediaId } = await uploadPhoto();
  vi.spyOn(Date, 'now').mockReturnValueOnce(0);
  const expiredUrl = buildSignedMediaUrl(server.context.settings, mediaId, 'full.jpg');

  expect((await fetch(expiredUrl)).status).toBe(404);
});

test('serves the requested byte range', async () => {
  const { avatarUrl } = await uploadAvatar();

  const response = await fetch(avatarUrl, { headers: { range: 'bytes=0-1' } });

  expect(response.status).toBe(206);
  expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([0xff, 0xd8]);
});

test("refuses to attach another athlete's upload", async () => {
  const { mediaId } = await uploadPhoto();
  const stranger = await server.createAthlete();

  const response = await stranger.send(userRoutes.updateMe, { body: { avatarMediaId: mediaId } });

  expect(response.body.code).toBe('upload_missing');
});

test('clean-up deletes the files of an unattached upload', async () => {
  const { mediaId } = await uploadPhoto();

  await runCleanupAfterExpiry();

  expect(await server.context.adapters.mediaStore.getFileSize(mediaId, 'full.jpg')).toBeNull();
});

test('clean-up keeps attached media', async () => {
  const { avatarUrl } = await uploadAvatar();

  await runCleanupAfterExpiry();

  expect((await fetch(avatarUrl)).status).toBe(200);
});
