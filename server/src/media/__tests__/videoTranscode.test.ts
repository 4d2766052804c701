import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import {
  createVideo,
  probeVideoBytes,
  setPortraitRotation,
  SHOULD_SKIP_VIDEO_TESTS,
  VIDEO_SKIP_REASON,
} from '../../../../test/support/videos';
import { runInTemporaryDirectory } from '../temporaryDirectory';
import { hasFfmpegFilter } from '../videoTools';
import { transcodeVideo } from '../videoTranscode';

const LOCATION = '+48.8566+002.3522/';

const HDR_HEVC_ARGS = [
  ['-c:v', 'libx265', '-preset', 'ultrafast', '-tag:v', 'hvc1', '-pix_fmt', 'yuv420p10le'],
  ['-color_primaries', 'bt2020', '-color_trc', 'arib-std-b67', '-colorspace', 'bt2020nc'],
].flat();

beforeEach(({ skip }) => skip(SHOULD_SKIP_VIDEO_TESTS, VIDEO_SKIP_REASON));

function transcodeBytes(video) {
  return runInTemporaryDirectory(async directory => {
    await writeFile(join(directory, 'input'), video);
    await transcodeVideo(join(directory, 'input'), directory);
    const bytes = await readFile(join(directory, 'video.mp4'));
    const poster = await sharp(join(directory, 'full.jpg')).metadata();
    return { bytes, poster, probe: await probeVideoBytes(bytes) };
  });
}

test('converts 1080p to 720p H.264 with AAC audio', async () => {
  const { probe } = await transcodeBytes(
    await createVideo({ size: '1920x1080', durationSec: 0.4 }),
  );

  expect(probe.streams).toMatchObject([
    { codec_name: 'h264', width: 1280, height: 720 },
    { codec_name: 'aac' },
  ]);
});

test('converts a video without audio, and does not enlarge it', async () => {
  const { probe } = await transcodeBytes(await createVideo({ outputArgs: ['-an'] }));

  expect(probe.streams).toMatchObject([{ width: 160, height: 90 }]);
});

test('converts a one-frame video', async () => {
  const { poster } = await transcodeBytes(await createVideo({ durationSec: 0.2 }));

  expect(poster.format).toBe('jpeg');
});

test('applies the rotation of a MOV to the stream and the poster', async () => {
  const { probe, poster } = await transcodeBytes(
    setPortraitRotation(await createVideo({ format: 'mov' })),
  );

  expect([probe.streams[0], poster]).toMatchObject([
    { width: 90, height: 160 },
    { width: 90, height: 160 },
  ]);
  expect(JSON.stringify(probe)).not.toContain('rotation');
});

test.each([
  { phone: 'Android', outputArgs: ['-metadata', `location=${LOCATION}`] },
  {
    phone: 'iPhone',
    outputArgs: [
      '-movflags',
      'use_metadata_tags',
      '-metadata',
      `com.apple.quicktime.location.ISO6709=${LOCATION}`,
    ],
  },
])('removes the position from a MOV geotagged as on $phone', async ({ outputArgs }) => {
  const video = await createVideo({ format: 'mov', outputArgs });
  expect(JSON.stringify(await probeVideoBytes(video))).toContain('48.8566');

  const { bytes, probe, poster } = await transcodeBytes(video);

  expect(bytes.includes('48.8566')).toBe(false);
  expect(JSON.stringify(probe.format.tags)).not.toContain('location');
  expect(poster.exif).toBeUndefined();
});

test('converts 10-bit HEVC to 8-bit H.264', async () => {
  const { probe } = await transcodeBytes(
    await createVideo({ format: 'mov', codecArgs: HDR_HEVC_ARGS }),
  );

  expect(probe.streams[0]).toMatchObject({ codec_name: 'h264', pix_fmt: 'yuv420p' });
});

test('tone-maps HDR to BT.709', async ({ skip }) => {
  skip(!process.env.CI && !(await hasFfmpegFilter('zscale')), 'ffmpeg has no zscale filter');

  const { probe } = await transcodeBytes(await createVideo({ codecArgs: HDR_HEVC_ARGS }));

  expect(probe.streams[0]).toMatchObject({ color_transfer: 'bt709', color_primaries: 'bt709' });
});

test('writes the index before the media data, so playback starts during the download', async () => {
  const { bytes } = await transcodeBytes(await createVideo());

  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
});

test('does not follow a concat script to another file', () =>
  runInTemporaryDirectory(async directory => {
    await writeFile(join(directory, 'other.mp4'), await createVideo());
    await writeFile(join(directory, 'input'), 'ffconcat version 1.0\nfile other.mp4\nduration 1\n');

    await expect(transcodeVideo(join(directory, 'input'), directory)).rejects.toThrow(
      'corrupt_media',
    );
  }));
