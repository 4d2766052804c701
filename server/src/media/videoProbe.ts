import { mediaRefusals } from '@traction/core/api/media';
import { videoRefusals } from '@traction/core/api/records';
import { MINUTE_MS } from '@traction/core/duration';
import { RefusalError } from '@traction/core/refusal';
import { isVideoTooLong } from '@traction/core/skills/recordLimits';
import { z } from 'zod';
import { runVideoTool, VideoToolError } from './videoTools';

const ACCEPTED_CODECS = ['h264', 'hevc', 'av1', 'vp9', 'mpeg4', 'prores'];
const HDR_TRANSFER_FUNCTIONS = ['smpte2084', 'arib-std-b67'];
const MAX_FRAME_PIXELS = 8192 * 4320;

const probeOutputSchema = z.object({
  format: z.object({ duration: z.coerce.number().positive() }),
  streams: z.array(
    z.object({
      codec_name: z.string().default(''),
      color_transfer: z.string().default(''),
      width: z.int().positive(),
      height: z.int().positive(),
      nb_read_packets: z.coerce.number().positive(),
    }),
  ),
});

export interface VideoInfo {
  durationSec: number;
  isHdr: boolean;
}

async function runProbe(inputPath: string): Promise<z.output<typeof probeOutputSchema>> {
  // Counting packets reads the whole file, which detects a truncated one with an intact header.
  const args = ['-select_streams', 'V:0', '-count_packets', '-of', 'json'];
  const entries = 'format=duration:stream=codec_name,color_transfer,width,height,nb_read_packets';
  try {
    const { stdout, stderr } = await runVideoTool('ffprobe', {
      inputPath,
      args: [...args, '-show_entries', entries],
      timeoutMs: MINUTE_MS,
    });
    if (stderr.includes('partial file')) throw new RefusalError(mediaRefusals.corruptFile);
    return probeOutputSchema.parse(JSON.parse(stdout));
  } catch (cause) {
    const isCorrupt = cause instanceof VideoToolError || cause instanceof z.ZodError;
    throw isCorrupt ? new RefusalError(mediaRefusals.corruptFile, { cause }) : cause;
  }
}

/** Refuses a file that is corrupt, has no usable video stream, or is too long. */
export async function probeVideo(inputPath: string): Promise<VideoInfo> {
  const { format, streams } = await runProbe(inputPath);
  const [stream] = streams;
  const isSupported =
    stream &&
    ACCEPTED_CODECS.includes(stream.codec_name) &&
    stream.width * stream.height <= MAX_FRAME_PIXELS;
  if (!isSupported) throw new RefusalError(mediaRefusals.unsupportedType);
  if (isVideoTooLong(format.duration)) throw new RefusalError(videoRefusals.tooLong);
  return {
    durationSec: format.duration,
    isHdr: HDR_TRANSFER_FUNCTIONS.includes(stream.color_transfer),
  };
}
