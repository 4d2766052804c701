import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isFfmpegInstalled, runFfmpeg } from '../../dev/server/videos';
import { runInTemporaryDirectory } from '../../server/src/media/temporaryDirectory';

/** False in CI, where a missing ffmpeg must fail the video tests. */
export const SHOULD_SKIP_VIDEO_TESTS = !process.env.CI && !isFfmpegInstalled();
export const VIDEO_SKIP_REASON = 'ffmpeg or ffprobe is not on PATH';

const H264_ARGS = ['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p'];

/** Returns a test pattern with a sine tone. */
export function createVideo({
  durationSec = 1,
  size = '160x90',
  format = 'mp4',
  codecArgs = H264_ARGS,
  outputArgs = [],
} = {}) {
  return runInTemporaryDirectory(async directory => {
    const outputPath = join(directory, `video.${format}`);
    await runFfmpeg(
      [
        ['-f', 'lavfi', '-i', `testsrc2=size=${size}:rate=5`],
        ['-f', 'lavfi', '-i', 'sine=sample_rate=16000'],
        ['-t', String(durationSec), ...codecArgs, ...outputArgs, outputPath],
      ].flat(),
    );
    return readFile(outputPath);
  });
}

/** Returns a file for Playwright's file chooser. */
export async function createVideoFile(durationSec) {
  return { name: 'set.mp4', mimeType: 'video/mp4', buffer: await createVideo({ durationSec }) };
}

/** Sets the first track's display matrix to 90°, as a phone held upright does. */
export function setPortraitRotation(video) {
  // ffmpeg's option for this differs between versions. The offset is that of a version 0 box.
  const matrixOffset = video.indexOf('tkhd') + 44;
  const matrix = [0, 0x10000, 0, -0x10000, 0, 0, 0, 0, 0x40000000];
  matrix.forEach((value, index) => video.writeInt32BE(value, matrixOffset + 4 * index));
  return video;
}

export function probeVideoBytes(video) {
  return runInTemporaryDirectory(async directory => {
    const path = join(directory, 'video');
    await writeFile(path, video);
    const args = ['-loglevel', 'error', '-show_streams', '-show_format', '-of', 'json', path];
    return JSON.parse(execFileSync('ffprobe', args, { encoding: 'utf8' }));
  });
}
