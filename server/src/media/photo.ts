import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_PHOTO_PIXELS, mediaRefusals } from '@traction/core/api/media';
import { RefusalError } from '@traction/core/refusal';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { convertHeic } from './heic';
import { encodeJpeg, FULL_EDGE_PIXELS } from './jpeg';

const THUMBNAIL_EDGE_PIXELS = 480;

// Every upload is read once, so libvips's operation cache would only hold memory.
sharp.cache(false);
// One at a time, because converting a 48-megapixel photo takes about 40 MB.
const limitConversions = pLimit(1);

async function convertPhoto(path: string): Promise<Buffer> {
  const { width, height, compression } = await sharp(path, { limitInputPixels: false }).metadata();
  if (width * height > MAX_PHOTO_PIXELS) throw new RefusalError(mediaRefusals.photoTooLarge);
  if (compression === 'hevc') return convertHeic(path);
  const image = sharp(path, { autoOrient: true, failOn: 'truncated' });
  return limitConversions(() => encodeJpeg(image, FULL_EDGE_PIXELS));
}

async function encodeFullImage(path: string): Promise<Buffer> {
  try {
    return await convertPhoto(path);
  } catch (cause) {
    throw cause instanceof RefusalError
      ? cause
      : new RefusalError(mediaRefusals.corruptFile, { cause });
  }
}

/** Writes the two upright JPEG variants of an image to `outputDirectory`, and returns their names. */
export async function preparePhoto(inputPath: string, outputDirectory: string): Promise<string[]> {
  const fullImage = await encodeFullImage(inputPath);
  const thumbnail = await encodeJpeg(sharp(fullImage), THUMBNAIL_EDGE_PIXELS);
  await writeFile(join(outputDirectory, 'full.jpg'), fullImage);
  await writeFile(join(outputDirectory, 'thumbnail.jpg'), thumbnail);
  return ['full.jpg', 'thumbnail.jpg'];
}
