import { afterEach, describe, beforeEach, expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import {
  createVideo,
  SHOULD_SKIP_VIDEO_TESTS,
  VIDEO_SKIP_REASON,
} from '../../../../test/support/videos';

const MP4_HEADER = Buffer.from('\0\0\0\x18ftypisom\0\0\0\0isommp41', 'latin1');

const server = setUpTestServer({ settings: { logLevel: 'silent' } });

async function uploadFile(bytes) {
  return (await server.createAthlete()).upload(bytes);
}

afterEach(() => vi.unstubAllEnvs());

test('refuses a video with the cause when ffprobe is not installed', async () => {
  vi.stubEnv('PATH', server.mediaDirectory);

  await expect(uploadFile(MP4_HEADER)).rejects.toThrow(/status=503.*ffmpeg is not installed/);
});

describe('with ffmpeg', () => {
  beforeEach(({ skip }) => skip(SHOULD_SKIP_VIDEO_TESTS, VIDEO_SKIP_REASON));

  test('accepts a recording that overruns 60 s by a few frames', async () => {
    await expect(uploadFile(await createVideo({ durationSec: 60.2 }))).resolves.toBeDefined();
  });

  test('refuses a 61 s video', async () => {
    await expect(uploadFile(await createVideo({ durationSec: 61 }))).rejects.toThrow(
      'video_too_long',
    );
  });

  test('refuses an MP4 header followed by other bytes', async () => {
    const file = Buffer.concat([MP4_HEADER, Buffer.alloc(8000, 7)]);

    await expect(uploadFile(file)).rejects.toThrow('corrupt_media');
  });

  test.each([
    { indexPosition: 'start', outputArgs: ['-movflags', '+faststart'] },
    { indexPosition: 'end', outputArgs: [] },
  ])('refuses a truncated file with its index at the $indexPosition', async ({ outputArgs }) => {
    const video = await createVideo({ durationSec: 20, outputArgs });

    await expect(uploadFile(video.subarray(0, video.length * 0.7))).rejects.toThrow(
      'corrupt_media',
    );
  });

  test('refuses an MP4 without a video stream', async () => {
    await expect(uploadFile(await createVideo({ codecArgs: ['-vn'] }))).rejects.toThrow(
      'unsupported_media',
    );
  });

  test('stores nothing for a refused video', async () => {
    const athlete = await server.createAthlete();

    await athlete.upload(MP4_HEADER).catch(() => undefined);

    expect(
      await server.db.selectFrom('media').select('id').where('userId', '=', athlete.id).execute(),
    ).toEqual([]);
  });
});
