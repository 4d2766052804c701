import { join } from 'node:path';
import { MINUTE_MS } from '@traction/core/duration';
import { MAX_VIDEO_DURATION_SEC } from '@traction/core/skills/recordLimits';
import { preparePhoto } from './photo';
import { probeVideo } from './videoProbe';
import { hasFfmpegFilter, runVideoTool } from './videoTools';

const TRANSCODE_TIMEOUT_MS = 15 * MINUTE_MS;
const STREAM_FILE_NAME = 'video.mp4';

// Fits 1280x720 or 720x1280 without enlarging. ffmpeg applies the rotation before this filter.
const SCALE_FILTER =
  "scale=w='min(iw,if(gt(iw,ih),1280,720))':h='min(ih,if(gt(iw,ih),720,1280))'" +
  ':force_original_aspect_ratio=decrease:force_divisible_by=2';

const TONE_MAPPING_FILTERS = [
  'zscale=transfer=linear:npl=100',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=hable:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=tv',
];

const STREAM_ARGS = [
  ['-map', '0:V:0', '-map', '0:a:0?'],
  ['-map_metadata', '-1', '-map_chapters', '-1', '-fflags', '+bitexact'],
  // The duration in the header, which the upload checked, can understate the real one.
  ['-t', String(MAX_VIDEO_DURATION_SEC + 1), '-fpsmax', '60'],
  ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '25', '-pix_fmt', 'yuv420p'],
  ['-maxrate', '4M', '-bufsize', '8M'],
  // One keyframe per second keeps seeking fast.
  ['-force_key_frames', 'expr:gte(t,n_forced)'],
  ['-c:a', 'aac', '-b:a', '96k', '-ac', '2'],
  ['-movflags', '+faststart'],
].flat();

/** Writes the H.264 stream and the poster images to `outputDirectory`, and returns their names. */
export async function transcodeVideo(
  inputPath: string,
  outputDirectory: string,
): Promise<string[]> {
  const { durationSec, isHdr } = await probeVideo(inputPath);
  // A build of ffmpeg without zscale still converts HDR, with desaturated colors.
  const usesToneMapping = isHdr && (await hasFfmpegFilter('zscale'));
  const filters = [SCALE_FILTER, ...(usesToneMapping ? TONE_MAPPING_FILTERS : [])];
  const streamPath = join(outputDirectory, STREAM_FILE_NAME);
  await runVideoTool('ffmpeg', {
    inputPath,
    args: ['-vf', filters.join(','), ...STREAM_ARGS, streamPath],
    timeoutMs: TRANSCODE_TIMEOUT_MS,
  });

  // Each keyframe of the first half overwrites the file. A seek would find no frame when the
  // audio stream is much longer than the video stream.
  const framePath = join(outputDirectory, 'frame.png');
  const frameFilter = `select='key*(lte(t,${durationSec / 2})+eq(n,0))',setpts=N/FRAME_RATE/TB`;
  await runVideoTool('ffmpeg', {
    inputPath: streamPath,
    args: ['-vf', frameFilter, '-update', '1', framePath],
    timeoutMs: MINUTE_MS,
  });
  return [STREAM_FILE_NAME, ...(await preparePhoto(framePath, outputDirectory))];
}
